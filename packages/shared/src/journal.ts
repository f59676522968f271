import { z } from 'zod';

/** How many events the bridge and the app each hold. */
export const JOURNAL_LENGTH = 500;
export const MAX_EVENT_TEXT = 240;
export const MAX_EVENT_NAME = 120;
export const MAX_EVENTS_PER_UPDATE = 50;
/** An update's JSON never takes more UTF-8 bytes than this, so it fits one encrypted frame. */
export const MAX_UPDATE_BYTES = 24_000;
/** How many log lines may wait at once for the game to confirm or refuse them. */
export const MAX_UNDECIDED = 32;

const name = z.string().max(MAX_EVENT_NAME);
const money = z.number().nonnegative();
/** A digest of the log's first line, which differs on every start of the game. */
const session = z.string().regex(/^[0-9a-f]{12}$/);
const offset = z.number().int().nonnegative();

const common = z.object({
  session,
  /** Where the event's line starts in the log, in bytes. */
  offset,
  /** The game's own time for it, on the PC's clock. */
  ts: z.number(),
  text: z.string().max(MAX_EVENT_TEXT),
});

const placeSchema = z.object({ name, system: name.nullable() });

const tradeSchema = z.object({
  side: z.enum(['buy', 'sell']),
  commodity: name.nullable(),
  scu: z.number().positive(),
  total: money,
  /** Where the player was last seen. The kiosk's own line names no place. */
  place: placeSchema.nullable(),
});

/** Only a ship that the player has boarded and that is not someone else's. No maker in `hull`. */
const shipSchema = z.object({ hull: name });

const contractSchema = z.object({
  state: z.enum(['accepted', 'objective', 'completed', 'failed', 'abandoned']),
  title: name.nullable(),
});

export const journalEventSchema = z.discriminatedUnion('kind', [
  common.extend({ kind: z.enum(['session', 'travel', 'zone', 'health', 'claim', 'crash']) }),
  common.extend({ kind: z.literal('location'), data: placeSchema }),
  common.extend({ kind: z.literal('ship'), data: shipSchema.optional() }),
  // A refused trade or purchase has no data.
  common.extend({ kind: z.literal('trade'), data: tradeSchema.optional() }),
  common.extend({
    kind: z.literal('purchase'),
    data: z.object({ side: z.enum(['buy', 'sell']), total: money }).optional(),
  }),
  common.extend({ kind: z.literal('contract'), data: contractSchema }),
  common.extend({ kind: z.literal('payout'), data: z.object({ amount: money }) }),
  common.extend({ kind: z.literal('combat'), data: z.object({ fine: money }).optional() }),
]);

/** What the app has received: every event of `session` up to `through`, except the `undecided`. */
export const journalCursorSchema = z.object({
  session,
  through: offset,
  /** A trade waits out its refusal window while later lines go ahead of it. */
  undecided: z.array(offset).max(2 * MAX_UNDECIDED),
});

/** The log's path is never sent, since it can hold the Windows user's name. */
export const followStatusSchema = z.object({
  state: z.enum([
    /** No install of the game was found. */
    'searching',
    /** The place is known, but holds no log yet. */
    'waiting',
    'unreadable',
    /** Catching up on what was logged before the bridge started. */
    'reading',
    'following',
    'demo',
  ]),
  /** LIVE, PTU and so on, when the log's folder is named after one. */
  channel: name.nullable(),
});

/** Over the whole of the present log, not only the events that are still held. */
export const sessionTotalsSchema = z.object({
  place: placeSchema.nullable(),
  ship: name.nullable(),
  earned: money,
  spent: money,
});

/** The one message from the bridge. The app subscribes with the last `cursor` it got, or null. */
export const journalUpdateSchema = z.object({
  /** Oldest first. */
  events: z.array(journalEventSchema).max(MAX_EVENTS_PER_UPDATE),
  /** More events are already waiting to be sent. */
  more: z.boolean(),
  cursor: journalCursorSchema.nullable(),
  status: followStatusSchema,
  totals: sessionTotalsSchema,
  /** The PC's clock, so that the app can set event times against its own. */
  sentAt: z.number(),
});

export type JournalEvent = z.infer<typeof journalEventSchema>;
export type JournalKind = JournalEvent['kind'];
export type LoggedPlace = z.infer<typeof placeSchema>;
export type LoggedTrade = z.infer<typeof tradeSchema>;
export type LoggedContract = z.infer<typeof contractSchema>;
export type JournalCursor = z.infer<typeof journalCursorSchema>;
export type FollowStatus = z.infer<typeof followStatusSchema>;
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;
export type JournalUpdate = z.infer<typeof journalUpdateSchema>;

export const NO_TOTALS: SessionTotals = { place: null, ship: null, earned: 0, spent: 0 };

/** The same for an event however often the log is read, and whichever end restarts. */
export const eventId = (event: Pick<JournalEvent, 'session' | 'offset'>): string =>
  `${event.session}:${event.offset}`;

/** What an event added to the player's balance, or took from it. */
export function balanceChange(event: JournalEvent): number {
  if (event.kind === 'payout') return event.data.amount;
  if (event.kind === 'combat' && event.data) return -event.data.fine;
  if ((event.kind !== 'trade' && event.kind !== 'purchase') || !event.data) return 0;
  return event.data.side === 'sell' ? event.data.total : -event.data.total;
}
