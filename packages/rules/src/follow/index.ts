export * from './feed';
export * from './places';
export * from './review';
export type * from './types';
export * from './wording';
