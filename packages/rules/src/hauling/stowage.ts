import type { ContractStop } from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { toGrains, totalScu, type BoxCount } from './boxes';
import { mergedBoxes, takeBoxes, type Parcel } from './parcels';

export interface HaulHull {
  name: string;
  cargoScu: number;
  maxBoxScu: number | null;
}

export interface Stowed {
  /** Null for boxes that no hull takes. */
  hull: HaulHull | null;
  boxes: BoxCount[];
}

export const largestBoxIn = (parcels: readonly Parcel[]): number =>
  parcels.reduce((largest, { boxes }) => Math.max(largest, boxes[0]?.scuPerBox ?? 0), 1);

export const hullsTaking = (hulls: readonly HaulHull[], boxScu: number): HaulHull[] =>
  hulls.filter(({ maxBoxScu }) => boxScu <= (maxBoxScu ?? Infinity));

/**
 * The SCU that the hulls carry together. A box cannot straddle two hulls, so in all but one of them
 * only whole boxes of the haul's largest size count. With no hull, capacity is not checked.
 */
export function roomIn(hulls: readonly HaulHull[], boxScu: number): number {
  if (hulls.length === 0) return Infinity;
  const taking = hullsTaking(hulls, boxScu);
  const holds = (taking.length > 0 ? taking : hulls).map(({ cargoScu }) => cargoScu);
  const inWholeBoxes = holds.reduce((sum, scu) => sum + scu - (scu % boxScu), 0);
  return inWholeBoxes + Math.max(...holds.map((scu) => scu % boxScu));
}

/** Each stop's parcels. */
export function parcelsByStop(parcels: readonly Parcel[]): (stop: ContractStop) => Parcel[] {
  const ends = {
    pickup: groupBy(parcels, ({ pickup }) => pickup),
    drop: groupBy(parcels, ({ drop }) => drop),
  };
  return (stop) => ends[stop.kind].get(stop) ?? [];
}

/**
 * Which hull each stop's boxes go on or come off, when the stops are made in this order. A parcel
 * stays on one hull where it can. Cargo that was loaded before the first of them takes room, but
 * nobody knows where, so its drops name no hull.
 */
export function stow(
  order: readonly ContractStop[],
  parcels: readonly Parcel[],
  hulls: readonly HaulHull[],
): Map<ContractStop, Stowed[]> {
  const free = new Map(hulls.map((hull) => [hull, toGrains(hull.cargoScu)]));

  function load({ boxes }: Parcel): Stowed[] {
    const tryOn = (hull: HaulHull, pile: BoxCount[]) =>
      takeBoxes(pile, free.get(hull)!, hull.maxBoxScu);
    const whole = hulls.find((hull) => tryOn(hull, boxes).left.length === 0);
    const shares: Stowed[] = [];
    let pile = boxes;
    for (const hull of whole ? [whole] : hulls) {
      const { taken, left, room } = tryOn(hull, pile);
      shares.push({ hull, boxes: taken });
      free.set(hull, room);
      pile = left;
    }
    return [...shares, { hull: null, boxes: pile }].filter((share) => share.boxes.length > 0);
  }

  const listed = new Set<ContractStop | null>(order);
  const isPast = (stop: ContractStop | null) => stop?.done && !listed.has(stop);
  const aboard = parcels.filter(({ pickup, drop }) => (!pickup || isPast(pickup)) && !isPast(drop));
  const places = new Map(aboard.map((parcel) => [parcel, load(parcel)]));

  function move(stop: ContractStop, parcel: Parcel): Stowed[] {
    if (stop.kind === 'pickup') return places.set(parcel, load(parcel)).get(parcel)!;
    const shares = places.get(parcel) ?? [];
    for (const { hull, boxes } of shares) {
      if (hull) free.set(hull, free.get(hull)! + toGrains(totalScu(boxes)));
    }
    return listed.has(parcel.pickup) ? shares : [];
  }

  const parcelsAt = parcelsByStop(parcels);
  return new Map(
    order.map((stop) => {
      const shares = parcelsAt(stop).flatMap((parcel) => move(stop, parcel));
      const byHull = [...groupBy(shares, ({ hull }) => hull)].map(([hull, own]) => ({
        hull,
        boxes: mergedBoxes(own.flatMap(({ boxes }) => boxes)),
      }));
      return [stop, byHull];
    }),
  );
}
