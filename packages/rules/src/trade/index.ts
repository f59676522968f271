export { bestRoutePerShip, findNearbyStarts } from './alternatives';
export { planBoxes } from './boxes';
export { indexMarket, type TradeIndex } from './market-index';
export { explainNoRoutes } from './no-routes';
export { DEFAULT_ROUTE_OPTIONS, LISTED_ROUTES, MAX_LEGS } from './options';
export { searchRoutes } from './search';
export { runInSlices, runToEnd, type Slicing, type Task } from './task';
export type * from './types';
