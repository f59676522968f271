import type { ShipCorrections } from '@companion/shared/fleet';
import type { Hull } from '@companion/shared/market';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const ships = sqliteTable('ships', {
  id: text('id').primaryKey(),
  hullId: text('hull_id').notNull(),
  nickname: text('nickname').notNull(),
  hull: text('hull', { mode: 'json' }).$type<Hull>().notNull(),
  corrections: text('corrections', { mode: 'json' }).$type<ShipCorrections>().notNull(),
  createdAt: integer('created_at').notNull(),
});
