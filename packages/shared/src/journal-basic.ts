import type { JournalEvent, JournalUpdate } from './journal';

function basicEvent(event: JournalEvent): JournalEvent {
  const { session, offset, ts, text } = event;
  const line = { session, offset, ts, text };
  switch (event.kind) {
    case 'travel':
    case 'health':
      return { ...line, kind: event.kind };
    case 'combat':
      return event.data && 'fine' in event.data ? event : { ...line, kind: 'combat' };
    case 'trade':
      return event.withdraws ? { ...line, kind: 'trade' } : event;
    case 'contract':
      return { ...event, data: { state: event.data.state, title: event.data.title } };
    case 'payout':
      return { ...event, data: { amount: event.data.amount } };
    default:
      return event;
  }
}

/** An update with only what version 0.1 of the app understands. Every event keeps its text. */
export function basicUpdate(update: JournalUpdate): JournalUpdate {
  const { cursor } = update;
  const { place, ship, earned, spent } = update.totals;
  return {
    ...update,
    events: update.events.map(basicEvent),
    cursor: cursor && {
      session: cursor.session,
      through: cursor.through,
      undecided: cursor.undecided,
    },
    totals: { place, ship, earned, spent },
  };
}
