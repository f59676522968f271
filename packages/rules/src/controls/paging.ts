import { inGroups, type Placed, type TileGroup } from './groups';

export interface Size {
  width: number;
  height: number;
}

/** The least width and height of a tile, in points: enough for a blind tap. */
export const MIN_TILE = 88;
export const TILE_GAP = 8;
export const PANEL_GAP = 12;
/** The line that names a panel, where several share a page. */
export const PANEL_HEADING = 20;

const MAX_TILE: Size = { width: 260, height: 200 };
/** In no more room than this a group keeps a page to itself: on a phone, large tiles beat many. */
const PHONE: Size = { width: 520, height: 640 };
/** A group past this size is split, so that one long group does not undo the sharing. */
const WHOLE_GROUP = 12;
/** Smaller groups leave blanks, so that tiles are the same size from group to group. */
const USUAL_GROUP = 6;

export interface Grid {
  columns: number;
  rows: number;
  tile: Size;
}

export interface Panel<T> extends Grid {
  group: TileGroup;
  tiles: T[];
}

export interface Paging<T> {
  /** Panels side by side, and one above another, on a page. */
  across: number;
  down: number;
  /** The room for each panel's tiles, below its heading. */
  frame: Size;
  pages: Panel<T>[][];
}

const share = (length: number, parts: number, gap: number) =>
  Math.floor((length - gap * (parts - 1)) / parts);
const howMany = (length: number, size: number, gap: number) =>
  Math.max(1, Math.floor((length + gap) / (size + gap)));
const shortSide = ({ width, height }: Size) => Math.min(width, height);
const capacityOf = ({ width, height }: Size) =>
  howMany(width, MIN_TILE, TILE_GAP) * howMany(height, MIN_TILE, TILE_GAP);

function chunks<T>(items: readonly T[], size: number): T[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** The grid with the largest tiles that holds `slots`, which must be within the frame's capacity. */
function gridFor(slots: number, frame: Size): Grid {
  const side = (length: number, parts: number, most: number) =>
    Math.min(most, Math.max(MIN_TILE, share(length, parts, TILE_GAP)));
  const grids = Array.from({ length: howMany(frame.width, MIN_TILE, TILE_GAP) }, (_, at) => {
    const columns = at + 1;
    const rows = Math.ceil(slots / columns);
    const width = side(frame.width, columns, MAX_TILE.width);
    return { columns, rows, tile: { width, height: side(frame.height, rows, MAX_TILE.height) } };
  }).filter(({ rows }) => rows <= howMany(frame.height, MIN_TILE, TILE_GAP));
  // Judged by the short side per slot, which prefers a full grid to one with a ragged last row.
  const merit = ({ columns, rows, tile }: Grid) => shortSide(tile) / Math.sqrt(columns * rows);
  return grids.reduce((best, grid) => (merit(grid) > merit(best) ? grid : best));
}

/** Every way to divide `area` into panels of which each shows a group of `slots`. */
function sharedFrames(area: Size, slots: number) {
  if (area.width <= PHONE.width && area.height <= PHONE.height) return [];
  const frames = [];
  for (let across = 1; across <= howMany(area.width, MIN_TILE, PANEL_GAP); across++) {
    for (let down = 1; down <= howMany(area.height, MIN_TILE, PANEL_GAP); down++) {
      const frame = {
        width: share(area.width, across, PANEL_GAP),
        height: share(area.height, down, PANEL_GAP) - PANEL_HEADING,
      };
      if (across * down === 1 || shortSide(frame) < MIN_TILE) continue;
      if (capacityOf(frame) >= slots) frames.push({ across, down, frame });
    }
  }
  return frames;
}

/**
 * Lays tiles out in pages that fit `area` with no scrolling. A phone gets a group to a page, and a
 * tablet as many groups as fit. A group that is too long continues in a further panel.
 */
export function paginate<T extends Placed>(tiles: readonly T[], area: Size): Paging<T> {
  const sections = inGroups(tiles);
  const longest = Math.max(1, ...sections.map((section) => section.tiles.length));

  const pagings = [
    { across: 1, down: 1, frame: area },
    ...sharedFrames(area, Math.min(longest, WHOLE_GROUP)),
  ].map(({ across, down, frame }) => {
    const capacity = capacityOf(frame);
    const usual = Math.min(longest, USUAL_GROUP, capacity);
    const panels = sections.flatMap(({ group, tiles: all }) =>
      chunks(all, capacity).map((some) => ({
        group,
        tiles: some,
        ...gridFor(Math.max(some.length, usual), frame),
      })),
    );
    const size = shortSide(gridFor(usual, frame).tile);
    return { size, paging: { across, down, frame, pages: chunks(panels, across * down) } };
  });

  return pagings.reduce((best, next) => {
    const fewerPages = best.paging.pages.length - next.paging.pages.length;
    return fewerPages > 0 || (fewerPages === 0 && next.size > best.size) ? next : best;
  }).paging;
}

export interface PageTab {
  groups: TileGroup[];
  /** Positions in `Paging.pages`. Pressing the tab again turns to the next. */
  pages: number[];
}

/** Pages that begin with the same group share a tab, so there are never more tabs than groups. */
export function pageTabs<T>({ pages }: Paging<T>): PageTab[] {
  const tabs = new Map<TileGroup, PageTab>();
  pages.forEach((page, at) => {
    const groups = page.map(({ group }) => group);
    const tab = tabs.get(groups[0]!) ?? { groups: [], pages: [] };
    tabs.set(groups[0]!, {
      groups: [...new Set([...tab.groups, ...groups])],
      pages: [...tab.pages, at],
    });
  });
  return [...tabs.values()];
}
