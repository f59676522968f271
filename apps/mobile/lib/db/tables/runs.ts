import {
  DEAL_KINDS,
  DEAL_SOURCES,
  RUN_STATUSES,
  type Detour,
  type Share,
} from '@companion/shared/ledger';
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
  /** Follows from the legs and deals. It is kept so that lists can be paged by it. */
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
  scu: real('scu').notNull(),
  buyPrice: real('buy_price').notNull(),
  sellPrice: real('sell_price').notNull(),
  buyObservedAt: integer('buy_observed_at').notNull(),
  sellObservedAt: integer('sell_observed_at').notNull(),
  shares: text('shares', { mode: 'json' }).$type<Share[]>().notNull(),
  detours: text('detours', { mode: 'json' }).$type<Detour[]>().notNull(),
  deferred: integer('is_deferred', { mode: 'boolean' }).notNull(),
});

export const deals = sqliteTable('deals', {
  id: text('id').primaryKey(),
  kind: text('kind', { enum: DEAL_KINDS }).notNull(),
  shipId: text('ship_id'),
  commodityId: text('commodity_id').notNull(),
  commodityName: text('commodity_name').notNull(),
  terminalId: text('terminal_id'),
  terminalName: text('terminal_name'),
  scu: real('scu').notNull(),
  total: real('total'),
  at: integer('at').notNull(),
  legId: text('leg_id').references(() => legs.id, { onDelete: 'set null' }),
  lotId: text('lot_id').notNull(),
  source: text('source', { enum: DEAL_SOURCES }).notNull(),
  eventId: text('event_id'),
});
