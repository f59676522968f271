export {
  FUEL_RESERVE,
  planFlight,
  shortestDrive,
  type FlightPlan,
  type FlightStage,
  type QuantumDrive,
} from './flight-plan';
export { fuelStopsIn, type FuelStops } from './fuel-stops';
export { treeRows, type TreeRow } from './tree';
