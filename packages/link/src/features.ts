import { hasHeldKey, type KeyName } from '@companion/shared/controls';
import type { LinkState } from './types';

/**
 * What this end understands beyond the first release, which lists nothing. `hello` and `welcome`
 * carry these names, so one may be added but never changed.
 */
export const FEATURES = [
  'backups',
  'screenshots',
  'journal-details',
  'double-tap',
  'held-key',
  'elevation',
] as const;

export type Feature = (typeof FEATURES)[number];

/** True only while connected to a bridge that is too old for the feature. */
export const bridgeLacks = (state: LinkState, feature: Feature): boolean =>
  state.status === 'connected' && !state.understands.includes(feature);

/** What an end must understand before it is told of a tile or binding with these keys. */
export const featuresOf = (stroke: { keys: KeyName[]; doubleTap?: boolean }): Feature[] => [
  ...(stroke.doubleTap ? (['double-tap'] as const) : []),
  ...(hasHeldKey(stroke.keys) ? (['held-key'] as const) : []),
];
