import { TILE_GROUPS, TILE_ICONS } from '@companion/rules/controls';
import type { KeyName } from '@companion/shared/controls';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();

/** The player's own tiles, and the built-in ones that they have changed. */
export const tiles = sqliteTable('tiles', {
  id: text('id').primaryKey(),
  label: text('label').notNull(),
  keys: text('keys', { mode: 'json' }).$type<KeyName[]>().notNull(),
  mode: text('mode', { enum: ['tap', 'hold'] }).notNull(),
  pressMs: integer('press_ms').notNull(),
  doubleTap: flag('double_tap'),
  group: text('tile_group', { enum: TILE_GROUPS }).notNull(),
  order: integer('position').notNull(),
  icon: text('icon', { enum: TILE_ICONS }).notNull(),
  guarded: flag('guarded'),
  hidden: flag('hidden'),
  builtIn: flag('built_in'),
});
