import { CONTRACT_SOURCES, CONTRACT_STATUSES, STOP_KINDS } from '@companion/shared/contracts';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const contracts = sqliteTable('contracts', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  payout: integer('payout').notNull(),
  status: text('status', { enum: CONTRACT_STATUSES }).notNull(),
  source: text('source', { enum: CONTRACT_SOURCES }).notNull(),
  mission: text('mission'),
  maxBoxScu: integer('max_box_scu'),
  createdAt: integer('created_at').notNull(),
  finishedAt: integer('finished_at'),
});

export const contractStops = sqliteTable('contract_stops', {
  id: text('id').primaryKey(),
  contractId: text('contract_id')
    .notNull()
    .references(() => contracts.id, { onDelete: 'cascade' }),
  load: integer('load').notNull(),
  order: integer('position').notNull(),
  kind: text('kind', { enum: STOP_KINDS }).notNull(),
  locationId: text('location_id'),
  locationName: text('location_name').notNull(),
  bodyName: text('body_name'),
  commodityId: text('commodity_id'),
  commodityName: text('commodity_name').notNull(),
  boxes: integer('boxes').notNull(),
  scuPerBox: real('scu_per_box').notNull(),
  estimated: integer('estimated', { mode: 'boolean' }).notNull(),
  done: integer('done', { mode: 'boolean' }).notNull(),
  turn: integer('turn'),
});
