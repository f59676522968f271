import { locationText, type Atlas } from '@companion/market/atlas';
import { treeRows } from '@companion/rules/nav';
import { searchOver } from '@companion/shared/search';
import { useState } from 'react';
import { oncePer } from '@/lib/market/hooks';

export const searchOf = oncePer((atlas: Atlas) =>
  searchOver(atlas.all, (each) => locationText(atlas, each)),
);

/** The tree with its open branches or, while something is typed, the matches as a flat list. */
export function useLocationTree(atlas: Atlas) {
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const searching = typed.trim() !== '';
  const rows = searching
    ? searchOf(atlas)(typed).map((location) => ({ location, depth: 0 }))
    : treeRows(atlas.children, (id) => open.has(id));

  function toggle(id: string): void {
    const next = new Set(open);
    if (!next.delete(id)) next.add(id);
    setOpen(next);
  }

  /** Leaves the search for the tree, open down to this location. Gives its row's index. */
  function reveal(id: string): number {
    const next = new Set(atlas.path(id).map((each) => each.id));
    setOpen(next);
    setTyped('');
    const revealed = treeRows(atlas.children, (each) => next.has(each));
    return revealed.findIndex(({ location }) => location.id === id);
  }

  return { typed, setTyped, searching, rows, open, toggle, reveal };
}

export type TreeState = ReturnType<typeof useLocationTree>;
