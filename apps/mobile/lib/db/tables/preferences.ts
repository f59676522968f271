import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const preferences = sqliteTable('preferences', {
  key: text('key').primaryKey(),
  /** JSON, checked against the preference's own schema when it is read. */
  value: text('value').notNull(),
});
