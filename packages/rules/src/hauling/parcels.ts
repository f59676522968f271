import type {
  Contract,
  ContractStop,
  ContractWithStops,
  StopKind,
} from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { fromGrains, GAME_BOX_SIZES, scuOf, toGrains, type BoxCount } from './boxes';

/** The boxes that go from one pickup to one drop. They are stowed, carried and split as they are. */
export interface Parcel {
  /** Null for cargo that no pickup accounts for, which is taken to be aboard. */
  pickup: ContractStop | null;
  /** Null for cargo that no drop accounts for, which stays aboard. */
  drop: ContractStop | null;
  boxes: BoxCount[];
}

/** As the freight elevator usually hands it out: 15 SCU in boxes of up to 4 is 3 × 4, 2 and 1. */
export function largestFirst(scu: number, largest: number): BoxCount[] {
  const counts: BoxCount[] = [];
  let left = toGrains(scu);
  for (const size of [largest, ...GAME_BOX_SIZES.filter((each) => each < largest).reverse()]) {
    const boxes = Math.floor(left / toGrains(size));
    if (boxes > 0) counts.push({ boxes, scuPerBox: size });
    left -= boxes * toGrains(size);
  }
  return left > 0 ? [...counts, { boxes: 1, scuPerBox: fromGrains(left) }] : counts;
}

/** One count for each size, the largest first. */
export const mergedBoxes = (counts: readonly BoxCount[]): BoxCount[] =>
  [...groupBy(counts, ({ scuPerBox }) => scuPerBox)]
    .map(([scuPerBox, same]) => ({
      boxes: same.reduce((sum, { boxes }) => sum + boxes, 0),
      scuPerBox,
    }))
    .sort((a, b) => b.scuPerBox - a.scuPerBox);

/** A stop's size of 1 is only the default, so any other size that is given counts before it. */
function largestBox({ maxBoxScu }: Contract, ends: (ContractStop | null)[]): number {
  const sizes = ends.flatMap((stop) => (stop && stop.scuPerBox !== 1 ? stop.scuPerBox : []));
  if (maxBoxScu) sizes.push(maxBoxScu);
  return sizes.length > 0 ? Math.min(...sizes) : 1;
}

/** Fills the load's drops from its pickups, each in the contract's order. */
function parcelsOfLoad(contract: Contract, stops: readonly ContractStop[]): Parcel[] {
  const queue = (kind: StopKind) =>
    stops
      .filter((stop) => stop.kind === kind)
      .map((stop) => ({ stop, left: toGrains(scuOf(stop)) }));
  const [pickups, drops] = [queue('pickup'), queue('drop')];
  const lastDrop = drops.at(-1)?.stop;
  const parcels: Parcel[] = [];
  while (pickups.length + drops.length > 0) {
    const [from, to] = [pickups[0], drops[0]];
    const [pickup, drop] = [from?.stop ?? null, to?.stop ?? null];
    const grains = Math.min(from?.left ?? Infinity, to?.left ?? Infinity);
    const boxes = largestFirst(fromGrains(grains), largestBox(contract, [pickup, drop]));
    // Estimated shares are at least 1 SCU each, so they can add up to more than there is.
    const isExcess = !drop && pickup?.estimated && lastDrop;
    parcels.push(isExcess ? { pickup, drop: lastDrop, boxes: [] } : { pickup, drop, boxes });
    if (from && (from.left -= grains) === 0) pickups.shift();
    if (to && (to.left -= grains) === 0) drops.shift();
  }
  return parcels;
}

const known = new WeakMap<ContractWithStops, Parcel[]>();

/** Kept for each contract, since a tick changes only one of them. */
export function parcelsOf(contract: ContractWithStops): Parcel[] {
  if (!known.has(contract)) {
    const loads = [...groupBy(contract.stops, ({ load }) => load).values()];
    known.set(
      contract,
      loads.flatMap((stops) => parcelsOfLoad(contract, stops)),
    );
  }
  return known.get(contract)!;
}

/** Takes as many boxes as fit in `room` grains off the pile, the largest first. */
export function takeBoxes(
  pile: readonly BoxCount[],
  room: number,
  maxBoxScu: number | null = null,
) {
  const taken: BoxCount[] = [];
  const left: BoxCount[] = [];
  for (const { boxes, scuPerBox } of pile) {
    const size = toGrains(scuPerBox);
    const fitting = scuPerBox > (maxBoxScu ?? Infinity) ? 0 : Math.floor(room / size);
    const count = Math.max(0, Math.min(boxes, fitting));
    if (count > 0) taken.push({ boxes: count, scuPerBox });
    if (count < boxes) left.push({ boxes: boxes - count, scuPerBox });
    room -= count * size;
  }
  return { taken, left, room };
}
