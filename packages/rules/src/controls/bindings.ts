import { DANGEROUS_ACTIONS, type Binding } from '@companion/shared/controls';
import { BUILT_INS } from './built-in';
import { pressText, type Tile } from './tile';

/** The game actions whose bindings matter: those of the tiles, and those that need a guard. */
export const WATCHED_ACTIONS: readonly string[] = [
  ...new Set([...BUILT_INS, ...DANGEROUS_ACTIONS].map(({ action }) => action)),
];

export interface BindingChange {
  before: Tile;
  after: Tile;
  /** Why `after` has no keys, if it has none. */
  problem: Binding['problem'];
}

/**
 * The built-in tiles that do not press what the game expects. The game lists only departures from
 * its defaults, so an action that is not listed goes back to its default.
 */
export function bindingChanges(
  tiles: readonly Tile[],
  bindings: readonly Binding[],
): BindingChange[] {
  return BUILT_INS.flatMap(({ action, tile: standard }) => {
    const before = tiles.find(({ id }) => id === standard.id);
    if (!before) return [];
    const binding = bindings.find((each) => each.action === action);
    const { keys } = binding ?? standard;
    const { mode, pressMs } = binding?.activation ?? standard;
    const after = { ...before, keys, mode, pressMs, doubleTap: binding?.doubleTap ?? false };
    const problem = keys.length > 0 ? null : (binding?.problem ?? 'unbound');
    return pressText(before) === pressText(after) ? [] : { before, after, problem };
  });
}

/** Names a change, so that one which the player has declined is not offered again. */
export const changeKey = ({ after }: BindingChange): string =>
  [after.id, after.keys.join('+'), after.mode, after.pressMs].join(' ') +
  (after.doubleTap ? ' twice' : '');
