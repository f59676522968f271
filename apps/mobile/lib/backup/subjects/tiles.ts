import { tileSchema } from '@companion/rules/controls';
import { tiles } from '@/lib/db/tables/tiles';
import type { BackedUp } from './subject';

export const TILE_LISTS = {
  tiles: {
    table: tiles,
    row: tileSchema,
    label: 'Added or changed tiles',
    fromFormat1: (lists) => (lists.tiles ?? []).map((tile) => ({ ...tile, doubleTap: false })),
  },
} satisfies Record<string, BackedUp>;
