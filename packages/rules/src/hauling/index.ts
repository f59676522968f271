export * from './balance';
export * from './boxes';
export { groupedBy, type HaulStop } from './cargo';
export * from './form';
export * from './haul-map';
export * from './order-stops';
export * from './plan-haul';
export * from './progress';
export * from './same-contract';
