import { LEG_STATUSES, RUN_STATUSES } from '@companion/shared/runs';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const runs = sqliteTable('runs', {
  id: text('id').primaryKey(),
  shipId: text('ship_id'),
  shipName: text('ship_name').notNull(),
  cargoScu: real('cargo_scu').notNull(),
  maxBoxScu: real('max_box_scu'),
  needsLoadingDock: integer('needs_loading_dock', { mode: 'boolean' }).notNull(),
  budget: real('budget'),
  routeKey: text('route_key').notNull(),
  createdAt: integer('created_at').notNull(),
  status: text('status', { enum: RUN_STATUSES }).notNull(),
});

export const legs = sqliteTable('legs', {
  id: text('id').primaryKey(),
  runId: text('run_id')
    .notNull()
    .references(() => runs.id, { onDelete: 'cascade' }),
  order: integer('hop_order').notNull(),
  fromTerminalId: text('from_terminal_id').notNull(),
  fromName: text('from_name').notNull(),
  toTerminalId: text('to_terminal_id').notNull(),
  toName: text('to_name').notNull(),
  commodityId: text('commodity_id').notNull(),
  commodityName: text('commodity_name').notNull(),
  illegal: integer('illegal', { mode: 'boolean' }).notNull(),
  status: text('status', { enum: LEG_STATUSES }).notNull(),
  scu: real('scu').notNull(),
  buyPrice: real('buy_price').notNull(),
  sellPrice: real('sell_price').notNull(),
  soldScu: real('sold_scu').notNull(),
  notedScu: real('noted_scu').notNull(),
  plannedScu: real('planned_scu').notNull(),
  plannedBuyPrice: real('planned_buy_price').notNull(),
  plannedSellPrice: real('planned_sell_price').notNull(),
  buyObservedAt: integer('buy_observed_at').notNull(),
  sellObservedAt: integer('sell_observed_at').notNull(),
  boughtAt: integer('bought_at'),
  soldAt: integer('sold_at'),
});

export const cargoNotes = sqliteTable('cargo_notes', {
  id: text('id').primaryKey(),
  commodityId: text('commodity_id').notNull().unique(),
  commodityName: text('commodity_name').notNull(),
  scu: real('scu').notNull(),
  updatedAt: integer('updated_at').notNull(),
});
