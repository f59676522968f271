import type { LinkState } from './types';

/**
 * What this end understands beyond the first release, which lists nothing. `hello` and `welcome`
 * carry these names, so one may be added but never changed.
 */
export const FEATURES = ['backups', 'screenshots', 'journal-details'] as const;

export type Feature = (typeof FEATURES)[number];

/** True only while connected to a bridge that is too old for the feature. */
export const bridgeLacks = (state: LinkState, feature: Feature): boolean =>
  state.status === 'connected' && !state.understands.includes(feature);
