import type { Location } from '@companion/shared/market';

export interface TreeRow {
  location: Location;
  depth: number;
}

/** The rows on screen: every system, and the children of each location that is open. */
export function treeRows(
  childrenOf: (id: string | null) => readonly Location[],
  isOpen: (id: string) => boolean,
): TreeRow[] {
  const rows: TreeRow[] = [];
  function add(parentId: string | null, depth: number): void {
    for (const location of childrenOf(parentId)) {
      rows.push({ location, depth });
      if (isOpen(location.id)) add(location.id, depth + 1);
    }
  }
  add(null, 0);
  return rows;
}
