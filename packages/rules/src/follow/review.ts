import type { JournalEvent } from '@companion/shared/journal';
import { suggestForContract } from './contracts';
import { suggestForTrade } from './deals';
import { ownedShip } from './ships';
import type { Change, KeptEvent, Question, Situation, Suggestion } from './types';

function changeForPlace(event: JournalEvent, situation: Situation): Change | null {
  if (event.kind !== 'location' || event.data.name !== situation.present?.place) return null;
  const place = situation.findPlace(event.data);
  if (!place?.terminals[0]) return null;
  const ids = [place.id, ...place.terminals.map(({ id }) => id)];
  if (ids.some((id) => id === situation.tradeStartId)) return null;
  const locationId = place.terminals.length === 1 ? place.terminals[0].id : place.id;
  return { kind: 'start', locationId, name: event.data.name };
}

function changeForShip(event: JournalEvent, situation: Situation): Change | null {
  const hull = event.kind === 'ship' && event.data?.hull;
  const ship = hull && situation.present?.ship?.endsWith(hull) && ownedShip(hull, situation);
  if (!ship || ship.id === situation.activeShipId) return null;
  return { kind: 'ship', shipId: ship.id, name: ship.name };
}

/** Events of one subject, which are answered in order. */
interface Queue {
  takes(event: JournalEvent): boolean;
  /** For the first event. Null if that calls for nothing. */
  suggest(events: readonly KeptEvent[], situation: Situation): Suggestion | null;
}

const latestOnly =
  (changeFor: typeof changeForPlace): Queue['suggest'] =>
  (events, situation) => {
    const change = events.length === 1 && changeFor(events[0]!.event, situation);
    return change ? { change, events, certain: true } : null;
  };

const ENDINGS = ['completed', 'failed', 'abandoned'];

const LASTING: Queue[] = [
  {
    takes: (event) => event.kind === 'trade' && !!(event.data ?? event.withdraws),
    suggest: suggestForTrade,
  },
  {
    takes: (event) =>
      event.kind === 'contract'
        ? !!event.data.stop || ENDINGS.includes(event.data.state)
        : event.kind === 'payout' && !!event.data.contracts,
    suggest: suggestForContract,
  },
];

/** These matter only while the player is still aboard, or still there. */
const MOMENTARY: Queue[] = [
  { takes: (event) => event.kind === 'ship' && !!event.data, suggest: latestOnly(changeForShip) },
  { takes: ({ kind }) => kind === 'location', suggest: latestOnly(changeForPlace) },
];

const QUEUES = [...LASTING, ...MOMENTARY];

export const couldChangeRecords = (event: JournalEvent): boolean =>
  QUEUES.some(({ takes }) => takes(event));

export const endsContract = (event: JournalEvent): boolean =>
  event.kind === 'contract' && ENDINGS.includes(event.data.state);

/** A haul that is reviewed only after its pickup still has that pickup offered. */
const awaitsDraft = ({ event }: KeptEvent, { drafted }: Situation) =>
  event.kind === 'contract' && drafted.some((key) => key === event.data.key);

export interface Review {
  /** At most one each for trades, contracts, the ship and the place, in that order. */
  suggestions: Suggestion[];
  /** Events that call for no change. Left waiting, they would undo the player's later edits. */
  passed: KeptEvent[];
}

/** Finds what to offer for the waiting events, which are oldest first. */
export function review(waiting: readonly KeptEvent[], situation: Situation): Review {
  const found: Review = { suggestions: [], passed: [] };
  for (const { takes, suggest } of situation.present ? QUEUES : LASTING) {
    const events = waiting.filter(({ event }) => takes(event));
    while (events.length > 0) {
      const suggestion = suggest(events, situation);
      if (suggestion) {
        found.suggestions.push(suggestion);
        break;
      }
      const idle = events.shift()!;
      if (!awaitsDraft(idle, situation)) found.passed.push(idle);
    }
  }
  return found;
}

export const isQuestion = (change: Change | Question): change is Question =>
  change.kind === 'whichGoods' || change.kind === 'whichContract';
