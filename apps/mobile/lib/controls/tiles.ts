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

/** Every tile, hidden ones too. Undefined while loading. */
export const useTiles = (): Tile[] | undefined =>
  useRecordsQuery({ ...TILES, key: ['tiles'], read: readTiles }).data;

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

function useChangeTiles() {
  const save = useRecordsMutation(TILES);
  return async (change: (all: Tile[]) => Tile[]) =>
    (await save((sql) => changeTiles(sql, change))).ok;
}

export function useAddTile() {
  const change = useChangeTiles();
  return (form: TileForm) =>
    change((all) => [
      { ...form, id: newId(), order: lastPlaceIn(all, form.group), hidden: false, builtIn: false },
    ]);
}

/** A tile that changes group goes to the end of the new one. */
export function useEditTiles() {
  const change = useChangeTiles();
  return (edits: readonly TileEdit[]) =>
    change((all) =>
      all.flatMap((tile) => {
        const edit = edits.find(({ id }) => id === tile.id);
        if (!edit) return [];
        const group = edit.group ?? tile.group;
        const order = group === tile.group ? tile.order : lastPlaceIn(all, group);
        return { ...tile, ...edit, order };
      }),
    );
}

export function useMoveTile() {
  const change = useChangeTiles();
  return (id: string, to: number) => change((all) => reordered(all, id, to));
}

function useRemoveTiles() {
  const save = useRecordsMutation(TILES);
  return (message: string, which: SQL) =>
    removeWithUndo(message, async () => {
      const removed = await save((sql) => sql.delete(tiles).where(which).returning());
      return removed.ok && (() => save((sql) => changeTiles(sql, () => removed.value)));
    });
}

export function useDeleteTile() {
  const remove = useRemoveTiles();
  return ({ id, label }: Tile) => remove(`Deleted “${label}”`, eq(tiles.id, id));
}

/** The player's own tiles are kept. */
export function useResetBuiltInTiles() {
  const remove = useRemoveTiles();
  return () => remove('Reset the built-in tiles', eq(tiles.builtIn, true));
}
