import { isInside, type Terminal } from '../market/market-index';

/** Where a route may make its last sale. A home is where a loop returns to; null without one. */
export class Ends {
  private readonly byHome = new Map<string | null, number[]>();

  constructor(
    private readonly terminals: readonly Terminal[],
    endId: string | null,
  ) {
    terminals.forEach((terminal, at) => {
      for (const homeId of isInside(terminal, endId) ? [null, ...terminal.lineage] : []) {
        if (!this.byHome.has(homeId)) this.byHome.set(homeId, []);
        this.byHome.get(homeId)!.push(at);
      }
    });
  }

  any(homeId: string | null): boolean {
    return this.byHome.has(homeId);
  }

  /** What stopping is worth at each terminal: nothing, or minus infinity where it is no end. */
  within(homeId: string | null): number[] {
    const worths = new Array<number>(this.terminals.length).fill(-Infinity);
    for (const at of this.byHome.get(homeId) ?? []) worths[at] = 0;
    return worths;
  }
}
