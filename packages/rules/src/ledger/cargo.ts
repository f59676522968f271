import { groupBy } from '@companion/shared/groups';
import type { Deal, Goods } from '@companion/shared/ledger';
import { lotsOf, lotSums, roundScu, scuOf, sum } from './sums';

/** What one ship has of one lot. */
export interface Parcel extends Goods {
  lotId: string;
  legId: string | null;
  shipId: string | null;
  /** Below 0 when more has left than came aboard. */
  scu: number;
  unitCost: number | null;
  firstAt: number;
  lastAt: number;
}

export const parcelsOf = (deals: readonly Deal[]): Parcel[] =>
  lotsOf(deals).flatMap((lot) => {
    const { unitCost } = lotSums(lot);
    return [...groupBy(lot, ({ shipId }) => shipId).values()].map((own) => {
      const { lotId, legId, shipId, commodityId, commodityName } = own[0]!;
      const times = own.map(({ at }) => at);
      return {
        lotId,
        legId,
        shipId,
        commodityId,
        commodityName,
        unitCost,
        scu: lotSums(own).leftScu,
        firstAt: times.reduce((a, b) => Math.min(a, b)),
        lastAt: times.reduce((a, b) => Math.max(a, b)),
      };
    });
  });

/** One line of Cargo Notes: all that one ship has of one commodity. */
export interface CargoLine extends Goods {
  key: string;
  shipId: string | null;
  scu: number;
  /** What it cost, if that is known for all of it. */
  cost: number | null;
  updatedAt: number;
  /** Oldest first. */
  parcels: Parcel[];
}

/** A lot that gave more than it had took the rest from whatever else the ship held at the time. */
function whatIsLeft(parcels: Parcel[]): Parcel[] {
  const held = parcels.filter(({ scu }) => scu > 0).sort((a, b) => a.firstAt - b.firstAt);
  const overdrawn = parcels.filter(({ scu }) => scu < 0).sort((a, b) => a.lastAt - b.lastAt);
  for (const short of overdrawn) {
    for (const parcel of held.filter(({ firstAt }) => firstAt <= short.lastAt)) {
      const taken = Math.min(parcel.scu, -short.scu);
      parcel.scu = roundScu(parcel.scu - taken);
      short.scu = roundScu(short.scu + taken);
    }
  }
  return held.filter(({ scu }) => scu > 0);
}

/** What is aboard, by commodity. Lots that came out even may be left out of `deals`. */
export function cargoOf(deals: readonly Deal[]): CargoLine[] {
  const groups = groupBy(parcelsOf(deals), ({ shipId, commodityId }) => `${shipId} ${commodityId}`);
  return [...groups]
    .flatMap(([key, all]) => {
      const parcels = whatIsLeft(all);
      if (!parcels[0]) return [];
      const { shipId, commodityId, commodityName } = parcels[0];
      const known = parcels.every(({ unitCost }) => unitCost !== null);
      return {
        key,
        shipId,
        commodityId,
        commodityName,
        parcels,
        scu: scuOf(parcels),
        cost: known ? sum(parcels, ({ scu, unitCost }) => scu * unitCost!) : null,
        updatedAt: parcels.reduce((latest, { lastAt }) => Math.max(latest, lastAt), 0),
      };
    })
    .sort((a, b) => (`${a.commodityName}\n${a.key}` < `${b.commodityName}\n${b.key}` ? -1 : 1));
}

/** The room that cargo takes in one ship. */
export const aboardScu = (cargo: readonly CargoLine[], shipId: string): number =>
  scuOf(cargo.filter((line) => line.shipId === shipId));

/** What is still aboard of some legs. */
export const parcelsOfLegs = (
  cargo: readonly CargoLine[],
  legs: readonly { id: string }[],
): Parcel[] =>
  cargo.flatMap(({ parcels }) =>
    parcels.filter(({ legId }) => legs.some(({ id }) => id === legId)),
  );
