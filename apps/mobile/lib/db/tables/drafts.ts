import type { LoggedHaul } from '@companion/shared/journal';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Hauls that the game's log shows as accepted. They are no records, so a backup leaves them out. */
export const drafts = sqliteTable('drafts', {
  mission: text('mission').primaryKey(),
  title: text('title'),
  haul: text('haul', { mode: 'json' }).$type<LoggedHaul>().notNull(),
  /** False once confirmed or discarded. The row stays, since every login announces it again. */
  waiting: integer('waiting', { mode: 'boolean' }).notNull(),
});
