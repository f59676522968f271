import type { Deal } from '@companion/shared/ledger';
import { withDeals, type Books, type NewId } from './books';
import { cargoOf, parcelsOf, type Parcel } from './cargo';
import { findLeg, type LegOfRun } from './run';
import { isLoading, roundScu, scuLoadedOn, scuOf } from './sums';

/** A deal before it has been given its lot. */
export type Entry = Omit<Deal, 'id' | 'lotId'>;

type Part = Pick<Deal, 'lotId' | 'legId' | 'shipId' | 'scu'>;

/**
 * Fills `parts` in turn, one deal for each, which share the total by amount. The first takes
 * whatever is left over, so that no entry is ever cut.
 */
function spread(entry: Entry, parts: readonly Part[], newId: NewId): Deal[] {
  const over = Math.max(0, entry.scu - scuOf(parts));
  let left = entry.scu;
  return parts.flatMap(({ lotId, legId, shipId, scu: room }, index) => {
    const scu = roundScu(Math.min(left, room + (index === 0 ? over : 0)));
    left = roundScu(left - scu);
    const total = entry.total === null ? null : entry.total * (scu / entry.scu);
    return scu > 0 ? { ...entry, id: newId(), lotId, legId, shipId, scu, total } : [];
  });
}

const sameCargo = (entry: Entry) => (other: Pick<Deal, 'shipId' | 'commodityId'>) =>
  other.shipId === entry.shipId && other.commodityId === entry.commodityId;

/** The lot for a deal that is on no leg. */
export function looseLotFor(books: Books, entry: Entry, newId: NewId): string {
  const deals = books.deals.filter(sameCargo(entry)).filter(({ legId }) => legId === null);
  const parcels = parcelsOf(deals);
  if (!isLoading(entry)) return parcels.find(({ scu }) => scu > 0)?.lotId ?? newId();
  const soldAhead = parcels.find(({ scu, lastAt }) => scu < 0 && lastAt >= entry.at);
  // Joining a lot that has sold anything would change the profit of that sale.
  const untouched = parcels.find(
    ({ lotId, unitCost }) =>
      (unitCost === null) === (entry.total === null) &&
      books.deals.every((deal) => deal.lotId !== lotId || isLoading(deal)),
  );
  return (soldAhead ?? untouched)?.lotId ?? newId();
}

function onLeg({ run, leg }: LegOfRun, entry: Entry): Part[] {
  const lot = { lotId: leg.id, legId: leg.id };
  const shipId = entry.shipId ?? run.shipId;
  if (shipId !== null || leg.shares.length === 0) return [{ ...lot, shipId, scu: entry.scu }];
  return leg.shares.map((share) => {
    const loaded = scuLoadedOn(leg.deals, share.shipId);
    return { ...lot, shipId: share.shipId, scu: Math.max(0, share.scu - loaded) };
  });
}

/** What was sold must have been bought, and the plan is all that is known of that. */
const impliedPurchase = ({ leg }: LegOfRun, sale: Entry): Entry => ({
  ...sale,
  kind: 'buy',
  terminalId: leg.fromTerminalId,
  terminalName: leg.fromName,
  total: sale.scu * leg.buyPrice,
  source: 'planned',
  eventId: null,
});

/** The cargo that a sale or an unloading takes: its own lot's, then the rest in the same hold. */
function cargoFor(books: Books, entry: Entry, lotId: string | null): Parcel[] {
  const held = cargoOf(books.deals.filter((deal) => deal.commodityId === entry.commodityId))
    .flatMap(({ parcels }) => parcels)
    .sort((a, b) => Number(b.shipId === entry.shipId) - Number(a.shipId === entry.shipId));
  const own = held.filter((parcel) => parcel.lotId === lotId);
  const shipId = own[0] ? own[0].shipId : entry.shipId;
  const rest = held.filter((parcel) => parcel.lotId !== lotId);
  const beside = rest.filter((parcel) => parcel.shipId === shipId);
  const flying = (parcel: Parcel) => Number(findLeg(books, parcel.legId)?.leg.status === 'bought');
  // A leg under way is the first to be sold, and the last to be unloaded.
  const sign = entry.kind === 'sell' ? -1 : 1;
  beside.sort((a, b) => sign * (flying(a) - flying(b)));
  const shipless = entry.kind === 'sell' && shipId !== null;
  return [...own, ...beside, ...(shipless ? rest.filter((each) => each.shipId === null) : [])];
}

/**
 * Adds an entry to the books. It becomes one deal, or one for each hull and lot that it spans.
 * Cargo leaves from `lotId` first.
 */
export function entered(books: Books, entry: Entry, newId: NewId, lotId = entry.legId): Books {
  const found = findLeg(books, entry.legId);
  if (found?.leg.deals.length === 0 && entry.kind === 'sell') {
    return entered(entered(books, impliedPurchase(found, entry), newId), entry, newId);
  }
  let parts: Part[] = isLoading(entry) ? [] : cargoFor(books, entry, lotId);
  if (parts.length === 0) {
    parts = found
      ? onLeg(found, entry)
      : [{ ...entry, legId: null, lotId: looseLotFor(books, entry, newId) }];
  }
  return withDeals(books, spread(entry, parts, newId));
}
