export * from './boxes';
export type { HaulStop } from './cargo';
export * from './order-stops';
export * from './progress';
