import { correctionsSchema, hullSchema } from '@companion/shared/fleet';
import { loadoutFormSchema } from '@companion/shared/mining';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { ships } from '@/lib/db/tables/fleet';
import { loadouts } from '@/lib/db/tables/loadouts';
import { preferences } from '@/lib/db/tables/preferences';
import { CONTRACT_LISTS } from './subjects/contracts';
import { RUN_LISTS } from './subjects/runs';
import { SIGHTING_LISTS } from './subjects/sightings';
import type { BackedUp, Row } from './subjects/subject';
import { TILE_LISTS } from './subjects/tiles';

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

/** Parents come before the rows that refer to them. */
export const BACKUP_TABLES = {
  ships: {
    table: ships,
    row: createSelectSchema(ships).extend({ hull: hullSchema, corrections: correctionsSchema }),
    label: 'Ships',
  },
  ...RUN_LISTS,
  ...SIGHTING_LISTS,
  ...CONTRACT_LISTS,
  loadouts: {
    table: loadouts,
    row: createSelectSchema(loadouts).extend({
      consumableIds: loadoutFormSchema.shape.consumableIds,
    }),
    label: 'Mining loadouts',
  },
  ...TILE_LISTS,
  settings: {
    table: preferences,
    row: z.object({
      key: z.enum(BACKED_UP_SETTINGS),
      value: z.string().refine(isJson, 'Not valid JSON'),
    }),
  },
} satisfies Record<string, BackedUp>;

export type TableName = keyof typeof BACKUP_TABLES;
export type Records = Record<TableName, Row[]>;

export const backedUp = Object.entries(BACKUP_TABLES) as [TableName, BackedUp][];
