import type { HullHold } from '@companion/shared/fleet';
import type { Load, Trade } from '../market/market-index';
import type { TradeShip } from '../types';
import { boxedScu, boxMask, ONE_SCU_BOX } from './boxes';
import { splitLoad } from './split';

/** Less than this is what subtracting fractions leaves behind, not cargo. */
const CRUMB_SCU = 1e-6;
const BOX_MASKS = 128;

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
const boxesOf = ({ offer, bid }: Trade) => offer.boxes & bid.boxes;

/** The cargo space of one ship, or of a fleet in which each hull keeps its own box limit. */
export class CargoHold {
  readonly scu: number;
  /** Largest first, so that a small load takes few ships. */
  readonly hulls: (HullHold & { boxes: number })[];
  /** The box sizes that any of the hulls takes. */
  readonly boxes: number;
  private readonly fitted = new Map<number, number>();

  constructor(
    { cargoScu, maxBoxScu, hulls }: Omit<TradeShip, 'needsLoadingDock'>,
    private readonly wholeBoxes: boolean,
  ) {
    this.hulls = (hulls ?? [{ shipId: '', name: '', cargoScu, maxBoxScu }])
      .map((hull) => ({ ...hull, boxes: boxMask([], hull.maxBoxScu) }))
      .filter(({ boxes }) => boxes !== 0 || !wholeBoxes)
      .sort((a, b) => b.cargoScu - a.cargoScu);
    this.scu = Math.min(cargoScu, sum(this.hulls.map((hull) => hull.cargoScu)));
    this.boxes = this.hulls.reduce((mask, { boxes }) => mask | boxes, 0);
  }

  /** The most of `scu` that fits in these box sizes. `scu` is within the room that `aboard` leaves. */
  fit(scu: number, boxes: number, aboard?: readonly Load[]): number {
    if (scu < CRUMB_SCU) return 0;
    if (!this.wholeBoxes) return scu;
    if (boxes & ONE_SCU_BOX) return scu - (scu % 1);
    if (this.hulls.length === 1) return boxedScu(scu, boxes & this.boxes);
    const bulky = aboard?.filter((load) => this.isBulky(load));
    if (bulky?.length) return sum(this.share(scu, boxes, this.stow(bulky).rooms));
    const key = Math.floor(scu) * BOX_MASKS + boxes;
    if (!this.fitted.has(key)) {
      this.fitted.set(key, sum(this.share(scu, boxes, this.stow([]).rooms)));
    }
    return this.fitted.get(key)!;
  }

  /** Each load's SCU on each hull. Goods that come in 1 SCU boxes fit any gap, so they go last. */
  stow(loads: readonly Load[]): { shares: Map<Load, number[]>; rooms: number[] } {
    let rooms = this.hulls.map(({ cargoScu }) => cargoScu);
    const shares = new Map<Load, number[]>();
    const bulkyFirst = (a: Load, b: Load) => Number(this.isBulky(b)) - Number(this.isBulky(a));
    for (const load of [...loads].sort(bulkyFirst)) {
      const share = this.share(load.scu, boxesOf(load), rooms);
      shares.set(load, share);
      rooms = rooms.map((room, hull) => room - share[hull]!);
    }
    return { shares, rooms };
  }

  private isBulky(trade: Trade): boolean {
    return (boxesOf(trade) & ONE_SCU_BOX) === 0;
  }

  private share(scu: number, boxes: number, rooms: readonly number[]): number[] {
    const bays = this.hulls.map((hull, at) => ({
      room: rooms[at]!,
      boxes: this.wholeBoxes ? hull.boxes & boxes : ONE_SCU_BOX,
    }));
    return splitLoad(scu, bays);
  }
}
