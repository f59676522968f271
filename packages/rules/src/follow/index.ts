export * from './deals';
export * from './feed';
export * from './places';
export * from './review';
export * from './ships';
export type * from './types';
export * from './wording';
