export const TILE_GROUPS = [
  'power',
  'flight',
  'landing',
  'targeting',
  'defence',
  'systems',
  'custom',
] as const;

export type TileGroup = (typeof TILE_GROUPS)[number];

/** Names are short, since seven tabs share a phone's width. Icons are Ionicons names. */
export const GROUP_LOOKS = {
  power: { name: 'Power', icon: 'power' },
  flight: { name: 'Flight', icon: 'rocket' },
  landing: { name: 'Landing', icon: 'download' },
  targeting: { name: 'Targets', icon: 'locate' },
  defence: { name: 'Defence', icon: 'shield-half' },
  systems: { name: 'Systems', icon: 'hardware-chip' },
  custom: { name: 'My tiles', icon: 'star' },
} as const satisfies Record<TileGroup, { name: string; icon: string }>;

export interface Placed {
  id: string;
  group: TileGroup;
  order: number;
}

/** The groups that have tiles, in their fixed order, each with its tiles in the player's order. */
export function inGroups<T extends Placed>(
  tiles: readonly T[],
): { group: TileGroup; tiles: T[] }[] {
  const ordered = [...tiles].sort((a, b) => a.order - b.order);
  return TILE_GROUPS.map((group) => ({
    group,
    tiles: ordered.filter((tile) => tile.group === group),
  })).filter((section) => section.tiles.length > 0);
}

/** The order that puts a tile after all others of `group`. */
export const lastPlaceIn = (tiles: readonly Placed[], group: TileGroup): number =>
  tiles.reduce((next, tile) => (tile.group === group ? Math.max(next, tile.order + 1) : next), 0);

/** Moves a tile to position `to` of its group, and returns the tiles whose order changes. */
export function reordered<T extends Placed>(tiles: readonly T[], id: string, to: number): T[] {
  const section = inGroups(tiles).find((each) => each.tiles.some((tile) => tile.id === id));
  if (!section) return [];
  const from = section.tiles.findIndex((tile) => tile.id === id);
  section.tiles.splice(Math.max(0, to), 0, ...section.tiles.splice(from, 1));
  return section.tiles.flatMap((tile, order) => (tile.order === order ? [] : { ...tile, order }));
}
