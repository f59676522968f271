import { BLANK_TILE, withBuiltIns } from '..';

export const STANDARD = withBuiltIns([]);

export const standard = (id) => STANDARD.find((tile) => tile.id === id);

export const ownTile = (order, rest = {}) => ({
  ...BLANK_TILE,
  id: `own-${order}`,
  label: `Own ${order}`,
  keys: ['f13'],
  order,
  hidden: false,
  builtIn: false,
  ...rest,
});

export const binding = (action, keys, rest = {}) => ({
  action,
  keys,
  problem: keys.length > 0 ? null : 'unbound',
  activation: null,
  ...rest,
});
