import {
  eventId,
  type JournalEvent,
  type LoggedContract,
  type LoggedPlace,
  type SessionTotals,
} from '@companion/shared/journal';
import { plainWords } from '@companion/shared/search';
import { roundScu } from '../cargo';
import { changeForTrade } from './trades';
import type { Change, Situation, Suggestion } from './types';

/** Language packs add tags such as "[Solo]", which a typed title would not have. */
const titleKey = (title: string) => plainWords(title.replace(/\[[^\]]*\]/g, ' '));
/** The log and the provider order a hull's words differently: "Starlifter C2", "C2 Starlifter". */
const hullKey = (name: string) => plainWords(name).split(' ').sort().join(' ');

function changeForPlace(logged: LoggedPlace, situation: Situation): Change | null {
  const place = situation.findPlace(logged);
  if (!place?.terminals[0]) return null;
  const ids = [place.id, ...place.terminals.map(({ id }) => id)];
  if (ids.some((id) => id === situation.tradeStartId)) return null;
  const locationId = place.terminals.length === 1 ? place.terminals[0].id : place.id;
  return { kind: 'start', locationId, name: logged.name };
}

function changeForShip(hull: string, { ships, activeShipId }: Situation): Change | null {
  const owned = ships.filter((ship) => hullKey(ship.hull.name) === hullKey(hull));
  if (!owned[0] || owned.some(({ id }) => id === activeShipId)) return null;
  return { kind: 'ship', shipId: owned[0].id, name: owned[0].name };
}

function changeForEnding(logged: LoggedContract, at: number, situation: Situation): Change | null {
  const key = titleKey(logged.title ?? '');
  const choices = situation.openContracts.filter(
    ({ title, createdAt }) => createdAt <= at && titleKey(title) === key,
  );
  if (!key || choices.length === 0) return null;
  return { kind: 'contract', status: logged.state === 'completed' ? 'done' : 'abandoned', choices };
}

export const timeOf = ({ ts }: JournalEvent, { clockSkew }: Pick<Situation, 'clockSkew'>): number =>
  Math.round(ts + clockSkew);

function changeFor(event: JournalEvent, situation: Situation): Change | null {
  const at = timeOf(event, situation);
  if (event.kind === 'location') return changeForPlace(event.data, situation);
  if (event.kind === 'contract') return changeForEnding(event.data, at, situation);
  if (event.kind === 'ship' && event.data) return changeForShip(event.data.hull, situation);
  if (event.kind === 'trade' && event.data) return changeForTrade(event.data, at, situation);
  return null;
}

const isEnding = (event: JournalEvent) =>
  event.kind === 'contract' && event.data.state !== 'accepted' && event.data.state !== 'objective';

/**
 * The events that could change a record, in the order they are offered: trades as they happened,
 * ended contracts, and last the present ship and place. `events` are newest first.
 */
export function actionable(events: readonly JournalEvent[], totals: SessionTotals): JournalEvent[] {
  const inOrder = [...events].reverse();
  const boarding = events.find((event) => event.kind === 'ship' && event.data);
  const arrival = events.find(({ kind }) => kind === 'location');
  const stillAboard = boarding?.kind === 'ship' && totals.ship?.endsWith(boarding.data?.hull ?? '');
  const stillThere = arrival?.kind === 'location' && arrival.data.name === totals.place?.name;
  return [
    ...inOrder.filter((event) => event.kind === 'trade' && event.data),
    ...inOrder.filter(isEnding),
    ...(stillAboard ? [boarding] : []),
    ...(stillThere ? [arrival] : []),
  ];
}

const targetOf = (change: Change | null) =>
  change?.kind === 'leg'
    ? `${change.side} ${change.before.id}`
    : change?.kind === 'cargo' && `${change.changeScu > 0} ${change.commodityId}`;

/** The kiosk deals in one box size at a time, so one load is often several trades in a row. */
function withLikeTrades(
  first: Suggestion,
  events: JournalEvent[],
  situation: Situation,
): Suggestion {
  const [opening, ...rest] = events;
  if (opening?.kind !== 'trade' || !opening.data) return first;
  let [suggestion, sum] = [first, opening.data];
  for (const event of rest) {
    if (event.kind !== 'trade' || !event.data) break;
    if (event.data.commodity !== sum.commodity || event.data.side !== sum.side) break;
    if (targetOf(changeFor(event, situation)) !== targetOf(first.change)) break;
    const at = timeOf(event, situation);
    sum = { ...sum, scu: roundScu(sum.scu + event.data.scu), total: sum.total + event.data.total };
    const change = changeForTrade(sum, at, situation);
    if (!change || targetOf(change) !== targetOf(first.change)) break;
    suggestion = { change, at, eventIds: [...suggestion.eventIds, eventId(event)] };
  }
  return suggestion;
}

export interface Review {
  suggestion: Suggestion | null;
  /** Events that call for no change. Left unanswered, they would undo the player's later edits. */
  passed: JournalEvent[];
}

/** Finds the next thing to offer among `actionable` events. */
export function review(events: readonly JournalEvent[], situation: Situation): Review {
  const open = events.filter((event) => !situation.answered.has(eventId(event)));
  const passed: JournalEvent[] = [];
  let suggestion: Suggestion | null = null;
  let tradeWaits = false;
  for (const [index, event] of open.entries()) {
    // What a trade means depends on the answer to the one before.
    if (tradeWaits && event.kind === 'trade') continue;
    const change = changeFor(event, situation);
    if (!change) {
      passed.push(event);
    } else if (!suggestion) {
      const alone = { change, at: timeOf(event, situation), eventIds: [eventId(event)] };
      suggestion = withLikeTrades(alone, open.slice(index), situation);
      tradeWaits = event.kind === 'trade';
    }
  }
  return { suggestion, passed };
}
