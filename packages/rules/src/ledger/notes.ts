import type { Deal, DealKind } from '@companion/shared/ledger';
import { withAmount, withDeals, type Books, type NewId } from './books';
import { cargoOf, type CargoLine, type Parcel } from './cargo';
import { entered, type Entry } from './entries';
import { roundScu } from './sums';

type Cargo = Pick<Deal, 'shipId' | 'commodityId' | 'commodityName' | 'scu'>;

/** An entry for some cargo that has no leg, terminal or price yet. */
export const entryFor = (
  kind: DealKind,
  { shipId, commodityId, commodityName, scu }: Cargo,
  at = 0,
): Entry => ({
  kind,
  shipId,
  commodityId,
  commodityName,
  scu,
  at,
  terminalId: null,
  terminalName: null,
  total: null,
  legId: null,
  source: 'typed',
  eventId: null,
});

export const isOfLine =
  (line: Pick<CargoLine, 'shipId' | 'commodityId'>) =>
  ({ shipId, commodityId }: Cargo): boolean =>
    shipId === line.shipId && commodityId === line.commodityId;

/** Takes cargo off with no sale. Writing it off loses its cost; unloading it does not. */
export function takenOff(
  books: Books,
  kind: Extract<DealKind, 'unload' | 'writeOff'>,
  chosen: (parcel: Parcel) => boolean,
  at: number,
  newId: NewId,
): Books {
  const parcels = cargoOf(books.deals).flatMap((line) => line.parcels.filter(chosen));
  return withDeals(
    books,
    parcels.map((parcel) => ({
      ...entryFor(kind, parcel, at),
      id: newId(),
      lotId: parcel.lotId,
      legId: parcel.legId,
    })),
  );
}

/** After a death or a lost ship. Its bought legs end, at a loss. */
export const writtenOff = (books: Books, shipId: string | null, at: number, newId: NewId): Books =>
  takenOff(books, 'writeOff', (parcel) => parcel.shipId === shipId, at, newId);

/** The deals that a line is the sum of. */
function dealsOfLine(books: Books, line: Cargo): Deal[] {
  const parcels = cargoOf(books.deals).find(isOfLine(line))?.parcels ?? [];
  return books.deals
    .filter(isOfLine(line))
    .filter((deal) => parcels.some(({ lotId }) => lotId === deal.lotId));
}

/** Puts a line's amount right. Unless it is a lone note, the difference is noted or unloaded. */
export function recounted(books: Books, line: Cargo, scu: number, at: number, newId: NewId): Books {
  const [note, ...others] = dealsOfLine(books, line);
  if (note?.kind === 'note' && others.length === 0) return withAmount(books, note, scu);
  const more = roundScu(scu - (cargoOf(books.deals).find(isOfLine(line))?.scu ?? 0));
  return entered(
    books,
    entryFor(more > 0 ? 'note' : 'unload', { ...line, scu: Math.abs(more) }, at),
    newId,
  );
}

/** Says that a whole line is aboard another ship. */
export function reassigned(books: Books, line: Cargo, shipId: string | null): Books {
  const moved = shipId === line.shipId ? [] : dealsOfLine(books, line);
  return {
    ...books,
    deals: books.deals.map((deal) => (moved.includes(deal) ? { ...deal, shipId } : deal)),
  };
}
