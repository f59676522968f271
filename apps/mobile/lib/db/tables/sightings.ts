import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sightings = sqliteTable('sightings', {
  id: text('id').primaryKey(),
  terminalId: text('terminal_id').notNull(),
  commodityId: text('commodity_id').notNull(),
  side: text('side', { enum: ['buy', 'sell'] }).notNull(),
  price: real('price'),
  scu: real('scu'),
  seenAt: integer('seen_at').notNull(),
});
