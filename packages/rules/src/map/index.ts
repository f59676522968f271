export { createChart, type Chart, type Orbit } from './chart';
export type { SystemPanel } from './panels';
export * from './sketch';
