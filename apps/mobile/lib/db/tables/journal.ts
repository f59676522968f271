import { EVENT_STATES, type JournalEvent } from '@companion/shared/journal';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The journal's events that could change a record. Each is stored once, and waits for its answer. */
export const loggedEvents = sqliteTable('logged_events', {
  id: text('id').primaryKey(),
  at: integer('at').notNull(),
  state: text('state', { enum: EVENT_STATES }).notNull(),
  /** Null in a row from format 1, whose id also lacks the event's time. */
  event: text('event', { mode: 'json' }).$type<JournalEvent>(),
  hull: text('hull'),
  demo: integer('demo', { mode: 'boolean' }).notNull(),
  isTrade: integer('is_trade', { mode: 'boolean' }).notNull(),
  /** What recording a trade changed, from which it can be undone at any later time. */
  receipt: text('receipt', { mode: 'json' }),
});
