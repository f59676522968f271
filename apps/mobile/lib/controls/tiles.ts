import {
  lastPlaceIn,
  reordered,
  withBuiltIns,
  type Tile,
  type TileForm,
} from '@companion/rules/controls';
import { MAX_TILES } from '@companion/shared/controls';
import { eq } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { newId, saveRecords, useRecordsQuery } from '@/lib/db/records';
import { tiles } from '@/lib/db/tables/tiles';

const readTiles = async (sql: Sql) => withBuiltIns(await sql.select().from(tiles));

/** Every tile, hidden ones too. Undefined while loading. */
export const useTiles = (): Tile[] | undefined =>
  useRecordsQuery({ key: ['tiles'], tables: [tiles], read: readTiles, scope: 'device' }).data;

const saved = async (work: (sql: Sql) => PromiseLike<unknown>) =>
  (await saveRecords({ tables: [tiles], scope: 'device' }, work)).ok;

/** Stores the tiles that `change` makes from the stored ones, so that quick edits add up. */
const changeTiles = (change: (all: Tile[]) => Tile[]): Promise<boolean> =>
  saved(async (sql) => {
    for (const tile of change(await readTiles(sql))) {
      await sql.insert(tiles).values(tile).onConflictDoUpdate({ target: tiles.id, set: tile });
    }
  });

export const NO_ROOM_TEXT = `A layout holds at most ${MAX_TILES} tiles. Delete one first.`;

function added(all: Tile[], tile: Tile): Tile[] {
  if (all.length >= MAX_TILES) throw new Error(NO_ROOM_TEXT);
  return [tile];
}

export const addTile = (form: TileForm): Promise<boolean> =>
  changeTiles((all) => {
    const order = lastPlaceIn(all, form.group);
    return added(all, { ...form, id: newId(), order, hidden: false, builtIn: false });
  });

export const restoreTile = (tile: Tile): Promise<boolean> => changeTiles((all) => added(all, tile));

export type TileEdit = Pick<Tile, 'id'> & Partial<TileForm & Pick<Tile, 'hidden'>>;

/** A tile that changes group goes to the end of the new one. */
export const editTiles = (edits: readonly TileEdit[]): Promise<boolean> =>
  changeTiles((all) =>
    all.flatMap((tile) => {
      const edit = edits.find(({ id }) => id === tile.id);
      if (!edit) return [];
      const { group = tile.group } = edit;
      const order = group === tile.group ? tile.order : lastPlaceIn(all, group);
      return { ...tile, ...edit, order };
    }),
  );

export const moveTile = (id: string, to: number): Promise<boolean> =>
  changeTiles((all) => reordered(all, id, to));

export const deleteTile = (id: string): Promise<boolean> =>
  saved((sql) => sql.delete(tiles).where(eq(tiles.id, id)));

/** The player's own tiles are kept. */
export const resetBuiltInTiles = (): Promise<boolean> =>
  saved((sql) => sql.delete(tiles).where(eq(tiles.builtIn, true)));
