import type { RouteOptions, RouteQuery } from './types';

export const MAX_LEGS = 8;
export const LISTED_ROUTES = 25;

export const DEFAULT_ROUTE_OPTIONS: RouteOptions = {
  legalOnly: false,
  sameSystem: false,
  fill: false,
  rankBy: 'profit',
  loop: false,
  maxPriceAgeHours: null,
  avoidLocationIds: [],
  avoidCommodityIds: [],
  stationsOnly: false,
  reportedDemandOnly: false,
  wholeBoxes: false,
};

export function optionsOf({ options = {} }: Pick<RouteQuery, 'options'>): RouteOptions {
  const given = Object.entries(options).filter(([, value]) => value !== undefined);
  return { ...DEFAULT_ROUTE_OPTIONS, ...Object.fromEntries(given) };
}
