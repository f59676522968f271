import { tileSchema } from '@companion/rules/controls';
import { correctionsSchema, hullSchema } from '@companion/shared/fleet';
import { detourSchema, shareSchema } from '@companion/shared/ledger';
import { loadoutFormSchema } from '@companion/shared/mining';
import { maxTime } from 'date-fns/constants';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { contracts, contractStops } from '@/lib/db/tables/contracts';
import { ships } from '@/lib/db/tables/fleet';
import { loadouts } from '@/lib/db/tables/loadouts';
import { preferences } from '@/lib/db/tables/preferences';
import { deals, legs, runs } from '@/lib/db/tables/runs';
import { sightings } from '@/lib/db/tables/sightings';
import { tiles } from '@/lib/db/tables/tiles';

export type Row = Record<string, unknown>;

interface BackedUp {
  table: SQLiteTable;
  row: z.ZodType<Row>;
  /** What the player calls these, if they are worth counting before a restore. */
  label?: string;
}

/** The settings that a backup carries. The rest describe this device, its pairing or a form. */
export const BACKED_UP_SETTINGS = ['activeShipId', 'staleHours', 'appearance', 'trade.options'];

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** A row is checked by its table's columns, and by `rules` where a column's type says too little. */
const list = (table: SQLiteTable, label?: string, rules: z.ZodRawShape = {}): BackedUp => ({
  table,
  label,
  row: createSelectSchema(table).extend(rules),
});

/** Parents come before the rows that refer to them. */
const LISTS = {
  ships: list(ships, 'Ships', { hull: hullSchema, corrections: correctionsSchema }),
  runs: list(runs, 'Runs'),
  legs: list(legs, undefined, { shares: z.array(shareSchema), detours: z.array(detourSchema) }),
  deals: list(deals, 'Deals and notes', { at: z.int().min(0).max(maxTime) }),
  sightings: list(sightings, 'Sightings'),
  contracts: list(contracts, 'Contracts'),
  contractStops: list(contractStops),
  loadouts: list(loadouts, 'Mining loadouts', {
    consumableIds: loadoutFormSchema.shape.consumableIds,
  }),
  tiles: { table: tiles, label: 'Added or changed tiles', row: tileSchema },
  settings: {
    table: preferences,
    row: z.object({ key: z.enum(BACKED_UP_SETTINGS), value: z.string().refine(isJson) }),
  },
} satisfies Record<string, BackedUp>;

export type TableName = keyof typeof LISTS;
export type Records = Record<TableName, Row[]>;

export const backedUp = Object.entries(LISTS) as [TableName, BackedUp][];
