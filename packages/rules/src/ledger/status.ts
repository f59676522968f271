import type { Deal, LegStatus } from '@companion/shared/ledger';
import { withLeg, withoutDeals, type Books, type NewId } from './books';
import { cargoOf } from './cargo';
import { entered } from './entries';
import { notedCargoId } from './format-1';
import { actionOf } from './next-action';
import { isOfLine } from './notes';
import { findLeg, type Leg } from './run';
import { isLoading } from './sums';
import { asPlanned } from './typed';

/** The deals that a leg cannot keep if it is to have that status. */
export function dealsAgainst(leg: Leg, status: LegStatus): Deal[] {
  if (status === leg.status || status === 'deferred') return [];
  if (status === 'planned') return leg.deals;
  if (status === 'bought') return leg.deals.filter((deal) => !isLoading(deal));
  const ended = leg.real.soldScu > 0 || leg.real.leftScu > 0;
  return ended ? [] : leg.deals.filter(({ kind }) => kind === 'unload');
}

/** Cargo that format 1 had moved to a note comes back out of that note, or it would count twice. */
function withoutNotedCargo(books: Books, unloading: Deal, at: number, newId: NewId): Books {
  const note = { ...unloading, shipId: null, legId: null, at };
  const scu = Math.min(unloading.scu, cargoOf(books.deals).find(isOfLine(note))?.scu ?? 0);
  return scu > 0 ? entered(books, { ...note, scu }, newId) : books;
}

/** Any status can follow any other. Deals that it lacks are taken from the plan. */
export function withStatus(
  books: Books,
  legId: string,
  status: LegStatus,
  at: number,
  newId: NewId,
): Books {
  const leg = findLeg(books, legId)?.leg;
  if (!leg || leg.status === status) return books;
  if (status === 'deferred') return withLeg(books, legId, { deferred: true });

  const dropped = dealsAgainst(leg, status);
  let after = withoutDeals(books, (deal) => dropped.includes(deal));
  after = withLeg(after, legId, { deferred: false, detours: [] });
  const noted = dropped.find(({ id }) => id === notedCargoId(legId));
  if (noted) after = withoutNotedCargo(after, noted, at, newId);

  const now = findLeg(after, legId)!.leg;
  if (now.status === status) return after;
  return entered(after, asPlanned(actionOf(now, status === 'sold' ? 'sell' : 'buy'), at), newId);
}

/** Takes a deferred leg up where it was left. If all its cargo was unloaded, it is loaded again. */
export function resumed(books: Books, legId: string, at: number, newId: NewId): Books {
  const after = withLeg(books, legId, { deferred: false });
  const unloaded = findLeg(after, legId)?.leg.status === 'deferred';
  return unloaded ? withStatus(after, legId, 'bought', at, newId) : after;
}
