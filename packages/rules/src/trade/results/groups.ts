import type { RouteLeg, TradeRoute } from '../types';

/** Routes that stand or fall with one trade: the same good from the same seller. */
export interface RouteGroup {
  key: string;
  /** The leg that earns most on the best of them. */
  mainLeg: RouteLeg;
  best: TradeRoute;
  others: TradeRoute[];
}

/** Takes routes best first, and keeps that order. */
export function groupRoutes(routes: readonly TradeRoute[]): RouteGroup[] {
  const groups = new Map<string, RouteGroup>();
  for (const route of routes) {
    const mainLeg = route.legs.reduce((main, leg) => (leg.profit > main.profit ? leg : main));
    const key = `${mainLeg.fromTerminalId} ${mainLeg.commodityId}`;
    const group = groups.get(key);
    if (group) group.others.push(route);
    else groups.set(key, { key, mainLeg, best: route, others: [] });
  }
  return [...groups.values()];
}
