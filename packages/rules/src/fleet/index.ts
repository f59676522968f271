export { fleetTotals, type FleetTotals, type KnownSum } from './totals';
export { holdOfFleet, holdOfShip, leftOutReason } from './hold';
export { activeShipIn, correctionsFrom, hullFigures, ownedShip } from './ship';
