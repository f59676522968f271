import { staleBefore } from '@companion/shared/format';
import type { RouteOptions } from '../options';
import type { Side, Terminal, TradeIndex } from './market-index';

/** An option that can hide routes. */
export type RouteFilter = Exclude<keyof RouteOptions, 'fill' | 'rankBy' | 'emptyFirstHop'>;

interface Filter<Value> {
  /** The value that hides nothing. */
  off: Value;
  keepsTerminal?(terminal: Terminal, value: NonNullable<Value>): boolean;
  keepsSide?(side: Side, value: NonNullable<Value>, now: number): boolean;
}

/** Those with no test here limit a load or a whole route, so the search reads them. */
const FILTERS: { [Name in RouteFilter]: Filter<RouteOptions[Name]> } = {
  legalOnly: { off: false, keepsSide: ({ illegal }) => !illegal },
  avoidCommodityIds: { off: [], keepsSide: ({ quote }, ids) => !ids.includes(quote.commodityId) },
  avoidLocationIds: {
    off: [],
    keepsTerminal: ({ lineage }, ids) => !lineage.some((id) => ids.includes(id)),
  },
  sameSystem: { off: false },
  stationsOnly: { off: false, keepsTerminal: ({ inSpace }) => inSpace },
  loadingServiceOnly: {
    off: false,
    keepsTerminal: ({ facts }) => facts.hasLoadingService === true,
  },
  freightElevatorOnly: {
    off: false,
    keepsTerminal: ({ facts }) => facts.hasFreightElevator !== false,
  },
  wholeBoxes: { off: false },
  reportedDemandOnly: {
    off: false,
    keepsSide: ({ side, scu, estimated }) => side === 'buy' || (scu !== null && !estimated),
  },
  maxPriceAgeHours: {
    off: null,
    keepsSide: ({ observedAt }, hours, now) => observedAt >= staleBefore(now, hours),
  },
  maxMinutes: { off: null },
  endId: { off: null },
  loop: { off: false },
};

export const activeFilters = (options: RouteOptions): RouteFilter[] =>
  (Object.keys(FILTERS) as RouteFilter[]).filter((name) => {
    const value = options[name];
    return Array.isArray(value) ? value.length > 0 : value !== FILTERS[name].off;
  });

/** The options with these filters switched off. */
export const lifted = (options: RouteOptions, filters: readonly RouteFilter[]): RouteOptions => ({
  ...options,
  ...Object.fromEntries(filters.map((name) => [name, FILTERS[name].off])),
});

function keptBy<Name extends RouteFilter>(
  name: Name,
  value: NonNullable<RouteOptions[Name]>,
  { terminals, sides }: Pick<TradeIndex, 'terminals' | 'sides'>,
  now: number,
): Side[] {
  const { keepsTerminal, keepsSide }: Filter<RouteOptions[Name]> = FILTERS[name];
  if (keepsSide) return sides.filter((side) => keepsSide(side, value, now));
  if (!keepsTerminal) return sides;
  const kept = terminals.map((terminal) => keepsTerminal(terminal, value));
  return sides.filter(({ terminal }) => kept[terminal]);
}

/** The offers and bids that pass every filter. */
export const filterSides = (
  { terminals, sides }: Pick<TradeIndex, 'terminals' | 'sides'>,
  options: RouteOptions,
  now: number,
) =>
  activeFilters(options).reduce(
    (left, name) => keptBy(name, options[name]!, { terminals, sides: left }, now),
    sides,
  );
