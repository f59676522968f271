export {
  FUEL_RESERVE,
  planFlight,
  type FlightPlan,
  type FlightStage,
  type QuantumDrive,
} from './flight-plan';
export { fuelStopsIn, type FuelStops } from './fuel-stops';
export { quotesAt } from './terminal-prices';
export { treeRows, type TreeRow } from './tree';
