import { groupRoutes, type TradeRoute } from '@companion/rules/trade';
import { useState } from 'react';
import type { Found } from './search';

export interface RouteRow {
  /** Its place in the list as shown. */
  position: number;
  /** Its place among all the routes, from 1. */
  rank: number;
  route: TradeRoute;
  found: Found;
  /** It stands under the best route of its group. */
  nested: boolean;
  open: boolean;
  toggle: () => void;
  /** On the best route of a group: the others that share its main trade. */
  similar?: { count: number; label: string; shown: boolean; toggle: () => void };
}

interface Unfolded {
  question: string;
  /** Undefined, or a route that is gone, leaves the top one open. */
  routeKey?: string | null;
  groupKey?: string;
}

/** The list's rows, with one route open. A new question starts again at its best answer. */
export function useRouteRows(found: Found | undefined, alwaysOpen: boolean) {
  const { startId, budget, maxLegs, options, ship } = found?.query ?? {};
  const question = JSON.stringify([startId, budget, maxLegs, options, ship]);
  const [last, setUnfolded] = useState<Unfolded>();
  const unfolded = last?.question === question ? last : { question };
  if (!found) return { question, rows: [] };

  const groups = groupRoutes(found.routes);
  const listed = groups.flatMap(({ key, mainLeg, best, others }) => {
    // With no other trade to make room for, there is nothing to fold.
    if (groups.length === 1) return found.routes.map((route) => ({ route, nested: false }));
    const shown = key === unfolded.groupKey;
    const similar = {
      count: others.length,
      label: `${shown ? 'Hide ' : ''}${others.length} more with ${found.market.commodityName(mainLeg.commodityId)}`,
      shown,
      toggle: () => setUnfolded({ ...unfolded, groupKey: shown ? undefined : key }),
    };
    return [
      { route: best, nested: false, similar: others.length > 0 ? similar : undefined },
      ...(shown ? others.map((route) => ({ route, nested: true })) : []),
    ];
  });
  const chosen = listed.findIndex(({ route }) => route.key === unfolded.routeKey);
  const openAt = unfolded.routeKey === null && !alwaysOpen ? -1 : Math.max(0, chosen);
  const rows = listed.map((row, position): RouteRow => {
    const open = position === openAt;
    const toggle = () =>
      setUnfolded({ ...unfolded, routeKey: open && !alwaysOpen ? null : row.route.key });
    return { ...row, found, position, rank: found.routes.indexOf(row.route) + 1, open, toggle };
  });
  return { question, rows };
}
