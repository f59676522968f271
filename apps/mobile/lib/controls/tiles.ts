import {
  lastPlaceIn,
  reordered,
  withBuiltIns,
  type Tile,
  type TileForm,
} from '@companion/rules/controls';
import { MAX_TILES } from '@companion/shared/controls';
import { eq, type SQL } from 'drizzle-orm';
import { newId, useRecordsMutation, useRecordsQuery, type Resource } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { tiles } from '@/lib/db/tables/tiles';
import { removeWithUndo } from '@/lib/feedback/removal';

const TILES: Resource = { tables: [tiles], scope: 'device' };

export const NO_ROOM_TEXT = `A layout holds at most ${MAX_TILES} tiles. Delete one first.`;

type TileEdit = Pick<Tile, 'id'> & Partial<TileForm & Pick<Tile, 'hidden'>>;

const readTiles = async (sql: Sql) => withBuiltIns(await sql.select().from(tiles));

const NONE: Tile[] = [];

/** Every tile, hidden ones too. There are none only for a moment at start-up. */
export const useTiles = (): Tile[] =>
  useRecordsQuery({ ...TILES, key: ['tiles'], read: readTiles }).data ?? NONE;

/** Stores the tiles that `change` makes from the stored ones, so that quick edits add up. */
async function changeTiles(sql: Sql, change: (all: Tile[]) => Tile[]): Promise<void> {
  const all = await readTiles(sql);
  const changed = change(all);
  if (new Set([...all, ...changed].map(({ id }) => id)).size > Math.max(all.length, MAX_TILES)) {
    throw new Error(NO_ROOM_TEXT);
  }
  for (const tile of changed) {
    await sql.insert(tiles).values(tile).onConflictDoUpdate({ target: tiles.id, set: tile });
  }
}

/** A tile that changes group goes to the end of the new one. */
const edited = (all: Tile[], edits: readonly TileEdit[]) =>
  all.flatMap((tile) => {
    const edit = edits.find(({ id }) => id === tile.id);
    if (!edit) return [];
    const group = edit.group ?? tile.group;
    const order = group === tile.group ? tile.order : lastPlaceIn(all, group);
    return { ...tile, ...edit, order };
  });

/** Each resolves to whether the change was made. */
export function useTileChanges() {
  const save = useRecordsMutation(TILES);
  const change = async (make: (all: Tile[]) => Tile[]) =>
    (await save((sql) => changeTiles(sql, make))).ok;
  const remove = (message: string, which: SQL) =>
    removeWithUndo(message, async () => {
      const removed = await save((sql) => sql.delete(tiles).where(which).returning());
      return removed.ok && (() => change(() => removed.value));
    });
  return {
    add: (form: TileForm) =>
      change((all) => [
        {
          ...form,
          id: newId(),
          order: lastPlaceIn(all, form.group),
          hidden: false,
          builtIn: false,
        },
      ]),
    edit: (edits: readonly TileEdit[]) => change((all) => edited(all, edits)),
    move: (id: string, to: number) => change((all) => reordered(all, id, to)),
    remove: ({ id, label }: Tile) => remove(`Deleted “${label}”`, eq(tiles.id, id)),
    /** The player's own tiles are kept. */
    resetBuiltIn: () => remove('Reset the built-in tiles', eq(tiles.builtIn, true)),
  };
}
