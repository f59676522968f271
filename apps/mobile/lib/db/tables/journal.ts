import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Journal events that were applied, dismissed or called for no change. None is offered again. */
export const answeredEvents = sqliteTable('answered_events', {
  id: text('id').primaryKey(),
  /** When it happened, on this device's clock. */
  at: integer('at').notNull(),
});
