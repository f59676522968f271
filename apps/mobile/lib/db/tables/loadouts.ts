import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const loadouts = sqliteTable('loadouts', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  resistance: real('resistance'),
  instability: real('instability'),
  consumableIds: text('consumable_ids', { mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer('created_at').notNull(),
});
