export { fleetTotals, type FleetTotals, type KnownSum } from './totals';
export { holdOfFleet, holdOfShip, leftOutReason } from './hold';
export { activeShipIn, hullFigures, ownedShip, ownedShips } from './ship';
export { shipForm, shipFormValues, type ShipEdit, type ShipFormValues } from './form';
