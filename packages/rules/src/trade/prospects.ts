import type { Bounds } from './bounds';
import type { Scout, Stage } from './candidates';
import type { SearchSpace } from './search-space';
import type { Pacer, Task } from './task';

/** The moves that a better route could make on one leg, as parallel lists. */
export interface Prospects {
  from: number[];
  move: number[];
  /** The most that any route could load. */
  scu: number[];
}

/**
 * Lists them by legs left, for routes that go on from `now` at any of the `origins`. Each terminal
 * is scouted as its richest arrival would find it, so no move that could beat the floor is missed.
 */
export function* listProspects(
  { moves }: SearchSpace,
  pacer: Pacer,
  scout: Scout,
  bounds: Bounds,
  now: Stage,
  origins: readonly number[],
): Task<Prospects[]> {
  const byLegs: Prospects[] = [];
  let richest = new Map(origins.map((terminal) => [terminal, now.profit]));
  for (let legs = now.legs; legs > 0; legs--) {
    const prospects: Prospects = (byLegs[legs] = { from: [], move: [], scu: [] });
    const next = new Map<number, number>();
    for (const [terminal, profit] of richest) {
      const position = { terminal, legs, profit, minutes: now.minutes, fresh: now.fresh };
      const found = scout.candidates(position, bounds, Infinity);
      for (const { move, gain } of found) {
        prospects.from.push(terminal);
        prospects.move.push(move);
        prospects.scu.push(gain / moves.margin[move]!);
        const to = moves.to[move]!;
        if (profit + gain > (next.get(to) ?? 0)) next.set(to, profit + gain);
      }
      if (pacer.due(8 * found.length)) yield;
    }
    richest = next;
  }
  return byLegs;
}
