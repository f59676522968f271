import * as z from 'zod';

/** How many events the bridge and the app each hold. */
export const JOURNAL_LENGTH = 500;
/** How many trades the bridge holds from before those. */
export const TRADES_HELD = 1_000;
export const MAX_EVENT_TEXT = 240;
export const MAX_EVENT_NAME = 120;
export const MAX_EVENTS_PER_UPDATE = 50;
/** An update's JSON never takes more UTF-8 bytes than this, so it fits one encrypted frame. */
export const MAX_UPDATE_BYTES = 24_000;
/** How many log lines may wait at once for the game to confirm or refuse them. */
export const MAX_UNDECIDED = 32;
/** With names at their longest, a haul of this many still fits one update. */
export const MAX_DELIVERIES = 16;

const name = z.string().max(MAX_EVENT_NAME);
const money = z.number().nonnegative();
const side = z.enum(['buy', 'sell']);
const digest = z.string().regex(/^[0-9a-f]{12}$/);
/** Of the log's first line, which differs on every start of the game. */
const session = digest;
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
  side,
  commodity: name.nullable(),
  scu: z.number().positive(),
  total: money,
  /** Where the player was last seen. The kiosk's own line names no place. */
  place: placeSchema.nullable(),
});

/** Only a ship that the player has boarded and that is not someone else's. No maker in `hull`. */
const shipSchema = z.object({ hull: name });

/** An earlier trade of the same log, which has turned out to hang. */
const withdrawalSchema = z.object({ offset, ts: z.number(), side, total: money });

/** A quantum route was set, or flown to its end. The place is null where the log's code names none. */
const travelSchema = z.object({
  step: z.enum(['target', 'arrival']),
  place: placeSchema.nullable(),
});

/** One Deliver line. The game often leaves it out, and then only the commodity may be known. */
const deliverySchema = z.object({
  commodity: name.nullable(),
  destination: name.nullable(),
  amount: z.number().positive().nullable(),
  unit: z.enum(['scu', 'boxes']),
});

/** The log gives no reward, and no pickup's name. `pickups` is 0 where it marked none. */
const haulSchema = z.object({
  pickups: z.number().int().nonnegative(),
  deliveries: z.array(deliverySchema).max(MAX_DELIVERIES),
});

/** A pickup or drop that has been made for a delivery, and where the player was last seen. */
const stopSchema = deliverySchema.extend({
  kind: z.enum(['pickup', 'drop']),
  place: placeSchema.nullable(),
});

const contractSchema = z.object({
  state: z.enum(['accepted', 'objective', 'completed', 'failed', 'abandoned']),
  title: name.nullable(),
  /** A digest of the mission's id: the same on all of a contract's events, in any game session. */
  key: digest.optional(),
  /** All that is known of a haul: on its acceptance, and again whenever a line adds to it. */
  haul: haulSchema.optional(),
  stop: stopSchema.optional(),
});

const payoutSchema = z.object({
  amount: money,
  /** An award names no contract. These were completed just before it, and it is for one of them. */
  contracts: z.array(z.object({ key: digest, title: name.nullable() })).optional(),
});

/** `lostShip` is the hull of the player's own destroyed ship, or null if it is an unknown one. */
const combatSchema = z.union([z.object({ fine: money }), z.object({ lostShip: name.nullable() })]);

/** Data that only a later bridge could send is left out, and the event's text still shows. */
const ifKnown = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined).optional();

export const journalEventSchema = z.discriminatedUnion('kind', [
  common.extend({ kind: z.enum(['session', 'zone', 'claim', 'crash']) }),
  common.extend({ kind: z.literal('location'), data: placeSchema }),
  common.extend({ kind: z.literal('travel'), data: ifKnown(travelSchema) }),
  common.extend({ kind: z.literal('ship'), data: ifKnown(shipSchema) }),
  // A refused trade or purchase has no data, and nor has a withdrawal.
  common.extend({
    kind: z.literal('trade'),
    data: ifKnown(tradeSchema),
    withdraws: ifKnown(withdrawalSchema),
  }),
  common.extend({ kind: z.literal('purchase'), data: ifKnown(z.object({ side, total: money })) }),
  common.extend({ kind: z.literal('contract'), data: contractSchema }),
  common.extend({ kind: z.literal('payout'), data: payoutSchema }),
  common.extend({ kind: z.literal('health'), data: ifKnown(z.object({ died: z.literal(true) })) }),
  common.extend({ kind: z.literal('combat'), data: ifKnown(combatSchema) }),
]);

/** What the app has received: every event of `session` up to `through`, except the `undecided`. */
export const journalCursorSchema = z.object({
  session,
  through: offset,
  /** The time of the event at `through`. A log that was cut back has another there, or none. */
  ts: z.number().optional(),
  /** A trade waits out its refusal window while later lines go ahead of it. */
  undecided: z.array(offset).max(2 * MAX_UNDECIDED),
});

/** The log's path is never sent, since it can hold the Windows user's name. */
export const followStatusSchema = z.object({
  state: z
    .enum([
      /** No install of the game was found. */
      'searching',
      /** The place is known, but holds no log yet. */
      'waiting',
      'unreadable',
      /** Catching up on what was logged before the bridge started. */
      'reading',
      'following',
      'demo',
    ])
    .catch('following'),
  /** LIVE, PTU and so on, when the log's folder is named after one. */
  channel: name.nullable(),
});

/** Over the whole of the present log, not only the events that are still held. */
export const sessionTotalsSchema = z.object({
  place: placeSchema.nullable(),
  ship: name.nullable(),
  earned: money,
  spent: money,
  /** The log has kiosk requests and none could be read, as after a patch of the game. */
  kioskUnreadable: z.boolean().optional(),
});

/** The one message from the bridge. The app subscribes with the last `cursor` it got, or null. */
export const journalUpdateSchema = z.object({
  /** Oldest first. One of a kind that this version does not know is skipped. */
  events: z
    .array(journalEventSchema.nullable().catch(null))
    .max(MAX_EVENTS_PER_UPDATE)
    .transform((events) => events.filter((event) => event !== null)),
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
export type LoggedDelivery = z.infer<typeof deliverySchema>;
export type LoggedHaul = z.infer<typeof haulSchema>;
export type LoggedStop = z.infer<typeof stopSchema>;
export type LoggedPayout = z.infer<typeof payoutSchema>;
export type JournalCursor = z.infer<typeof journalCursorSchema>;
export type FollowStatus = z.infer<typeof followStatusSchema>;
export type SessionTotals = z.infer<typeof sessionTotalsSchema>;
export type JournalUpdate = z.infer<typeof journalUpdateSchema>;

/** Of a stored event. `settled` is applied, dismissed or in need of neither; `withdrawn` hung. */
export const EVENT_STATES = ['waiting', 'settled', 'withdrawn'] as const;
export type EventState = (typeof EVENT_STATES)[number];

export const NO_TOTALS: SessionTotals = { place: null, ship: null, earned: 0, spent: 0 };

/** Asks for the whole of a game session, and of those after it. */
export const startOf = (session: string): JournalCursor => ({ session, through: 0, undecided: [] });

/**
 * The same for an event however often the log is read, and whichever end restarts. The time is part
 * of it because a log that was cut back uses its offsets again.
 */
export const eventId = (event: Pick<JournalEvent, 'session' | 'offset' | 'ts'>): string =>
  `${event.session}:${event.offset}:${event.ts}`;

/** The id of the trade that an event withdraws. */
export const withdrawnId = (event: JournalEvent): string | null =>
  event.kind === 'trade' && event.withdraws
    ? eventId({ session: event.session, ...event.withdraws })
    : null;

const proceeds = (deal: Pick<LoggedTrade, 'side' | 'total'>) =>
  deal.side === 'sell' ? deal.total : -deal.total;

/** What an event added to the player's balance, or took from it. */
export function balanceChange(event: JournalEvent): number {
  if (event.kind === 'payout') return event.data.amount;
  if (event.kind === 'combat' && event.data && 'fine' in event.data) return -event.data.fine;
  if (event.kind === 'trade' && event.withdraws) return -proceeds(event.withdraws);
  if ((event.kind !== 'trade' && event.kind !== 'purchase') || !event.data) return 0;
  return proceeds(event.data);
}

export type Loss = { of: 'life' } | { of: 'ship'; hull: string | null };

/** The player's own death or destroyed ship. Neither counts in Arena Commander. */
export function lossIn(event: JournalEvent): Loss | null {
  if (event.kind === 'health' && event.data) return { of: 'life' };
  if (event.kind !== 'combat' || !event.data || 'fine' in event.data) return null;
  return { of: 'ship', hull: event.data.lostShip };
}
