import type { Atlas } from '@companion/market/atlas';
import type { Planning } from '@companion/rules/ledger';
import {
  explainNoRoutes,
  findNearbyStarts,
  indexMarket,
  searchRoutes,
  type NearbyStart,
  type NoRouteReason,
  type RouteQuery,
  type RouteResult,
  type Task,
  type TradeIndex,
  type TradeMarket,
  type TradeShip,
} from '@companion/rules/trade';
import { useMemo } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { newId } from '@/lib/db/records';
import { commoditiesOf, useAtlas, usePrices, useTravelModel } from '@/lib/market/hooks';
import { staleHoursPreference } from '@/lib/settings/general';
import { routeOptionsPreference } from './preferences';
import { useTask } from './useTask';

const NEARBY_STARTS = 5;

/** What a screen chooses. The clock, the staleness threshold and the filters are the same for all. */
export type RouteWish<Ship extends TradeShip = TradeShip> = Pick<
  RouteQuery,
  'startId' | 'budget' | 'maxLegs' | 'ledger'
> & { ship: Ship };

export interface NamedMarket extends TradeMarket, Planning {
  atlas: Atlas;
}

/** A finished search, with the inputs that it answers: the screen's may have moved on. */
export interface Found<Ship extends TradeShip = TradeShip> extends RouteResult {
  query: RouteQuery & { ship: Ship };
  market: NamedMarket;
  /** Set when there are no routes. */
  reason?: NoRouteReason;
  nearby: NearbyStart[];
}

let indexed: { market: TradeMarket; index: TradeIndex } | undefined;

/** Trade and Chain share one index, until the market changes. */
export function* indexOf(market: TradeMarket): Task<TradeIndex> {
  const parts = ['locations', 'prices', 'travel'] as const;
  if (!indexed || parts.some((part) => indexed?.market[part] !== market[part])) {
    indexed = { market, index: yield* indexMarket(market) };
  }
  return indexed.index;
}

function* find<Ship extends TradeShip>(
  market: NamedMarket,
  asked: Omit<Found<Ship>['query'], 'now'>,
  report: (interim: Found<Ship>) => void,
): Task<Found<Ship>> {
  const index = yield* indexOf(market);
  const query = { ...asked, now: Date.now() };
  const foundOf = (result: RouteResult) => ({ ...result, query, market, nearby: [] });
  const onProgress = (result: RouteResult) => report(foundOf(result));
  const found = foundOf(yield* searchRoutes(index, query, { onProgress }));
  if (found.routes.length > 0) return found;
  const reason = yield* explainNoRoutes(index, query);
  if (query.startId === null || reason.kind === 'noHold') return { ...found, reason };
  return { ...found, reason, nearby: yield* findNearbyStarts(index, query, NEARBY_STARTS) };
}

export function useNamedMarket(): NamedMarket | null {
  const atlas = useAtlas();
  const prices = usePrices().data;
  const travel = useTravelModel();
  return useMemo(() => {
    if (!atlas || !prices || !travel) return null;
    const names = { terminalName: atlas.name, commodityName: commoditiesOf(prices).name };
    return { locations: atlas.all, prices, travel, atlas, newId, ...names };
  }, [atlas, prices, travel]);
}

/** Routes that follow `wish`, which has to keep its identity between renders. */
export function useRouteSearch<Ship extends TradeShip>(wish: RouteWish<Ship> | null) {
  const market = useNamedMarket();
  const [options] = usePreference(routeOptionsPreference);
  const [staleHours] = usePreference(staleHoursPreference);
  const start = useMemo(
    () =>
      market &&
      wish &&
      ((report: (interim: Found<Ship>) => void) =>
        find(market, { ...wish, options, staleHours }, report)),
    [market, wish, options, staleHours],
  );
  const { result, working } = useTask(start);
  return { found: start ? result : undefined, searching: working };
}
