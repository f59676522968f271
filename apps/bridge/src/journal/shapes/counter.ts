import type { LoggedPlace } from '@companion/shared/journal';
import { lookup } from '../names/words';
import { field, type Entry } from './shape';

/** The misspellings are the game's. */
const reasonCoded = lookup({
  InsufficentFunds: 'not enough money',
  InsufficientFunds: 'not enough money',
  InsuffientStock: 'not enough stock',
  InsufficientStock: 'not enough stock',
  InvalidQuantityError: 'the amount was not accepted',
  CargoCreationFailed: 'the cargo could not be loaded',
  CargoRemovalFailed: 'the cargo could not be unloaded',
  TransactionCostMismatch: 'the price changed',
  WaitingForPendingResult: 'an earlier trade is still pending',
});

/** Kiosks and shops refuse with the same codes. */
export function refusal(what: string, entry: Entry): string {
  const reason = reasonCoded(field(entry, 'result') ?? '');
  return `${what} was refused${reason ? `: ${reason}` : ''}`;
}

export const placeNow = ({ game }: Entry): LoggedPlace | null => (game.landed ? game.place : null);

export function here(entry: Entry): string {
  const place = placeNow(entry);
  return place ? ` at ${place.name}` : '';
}
