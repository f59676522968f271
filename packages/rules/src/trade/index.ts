export { planBoxes } from './boxes';
export { DEFAULT_ROUTE_OPTIONS, LISTED_ROUTES, MAX_LEGS } from './options';
export {
  bestRoutePerShip,
  explainNoRoutes,
  findNearbyStarts,
  indexMarket,
  searchRoutes,
  type TradeIndex,
} from './simple';
export { runInSlices, runToEnd, type Slicing, type Task } from './task';
export type * from './types';
