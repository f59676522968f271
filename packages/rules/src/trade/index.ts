export { planBoxes } from './load/boxes';
export { activeFilters, lifted, type RouteFilter } from './market/filters';
export { lookUpCommodity, lookUpTerminal, type Listing } from './market/look-up';
export { indexMarket, type TradeIndex } from './market/market-index';
export {
  DEFAULT_ROUTE_OPTIONS,
  LISTED_ROUTES,
  MAX_LEGS,
  NEW_INSTALL_ROUTE_OPTIONS,
  routeOptionsSchema,
  type RouteOptions,
} from './options';
export {
  bestRoutePerShip,
  findNearbyStarts,
  gainFromLifting,
  type LiftingGain,
  type NearbyStart,
} from './results/alternatives';
export { groupRoutes, type RouteGroup } from './results/groups';
export { explainNoRoutes, type NoRouteReason } from './results/no-routes';
export {
  planSale,
  type CargoLine,
  type SalePlan,
  type SaleQuery,
  type SaleStop,
} from './sale/plan-sale';
export { bestRoute, searchRoutes } from './search/search-routes';
export { EMPTY_HOP_MINUTES } from './search/search-space';
export { runInSlices, runToEnd, type Slicing, type Task } from './task';
export type * from './types';
