import { staleBefore } from '@companion/shared/format';
import type { TravelModel } from '../../travel';
import { CargoHold } from '../load/hold';
import { Forecast } from '../market/likely';
import { isInside, type TradeIndex } from '../market/market-index';
import { supplyFor, type Supply } from '../market/supply';
import { TradeGraph } from '../market/trade-graph';
import { MAX_LEGS, optionsOf, type RouteOptions } from '../options';
import { STEPS_PER_MS } from '../task';
import type { RouteQuery } from '../types';
import { Ends } from './ends';

/** The longest flight that counts as "nearby" for an empty first hop. */
export const EMPTY_HOP_MINUTES = 10;
/** A route that takes exactly the time allowed fits, in whatever order its minutes are added. */
const ROUNDING_MINUTES = 1e-6;
/** In steps, for a market of up to the usual size. */
const LIMIT_OF_EFFORT = 550 * STEPS_PER_MS;
const USUAL_QUOTES = 2_600;
/** A larger market gets more, but less than in proportion, since its steps take longer. */
const EFFORT_GROWTH = 0.9;

export interface Start {
  terminal: number;
  /** Null for a terminal inside the query's start. */
  emptyHopMinutes: number | null;
  /** Where a loop from here ends; null without one. */
  homeId: string | null;
}

/** A query in the index's terms. */
export interface SearchSpace {
  index: TradeIndex;
  options: RouteOptions;
  startId: string | null;
  starts: Start[];
  ends: Ends;
  hold: CargoHold;
  budget: number;
  maxLegs: number;
  maxMinutes: number;
  /** The limit of effort. */
  maxSteps: number;
  staleBefore: number;
  /** Before the route takes any. */
  supply: Supply;
  graph: TradeGraph;
  /** Keeps out of the avoided systems. */
  travel: TravelModel;
  flightMinutes(from: number, to: number): number;
  forecasts: Record<'first' | 'later', Forecast>;
  /** By the legs left, the hop's own included. Null unless routes are ranked by likely profit. */
  rankedForecast(legsLeft: number): Forecast | null;
}

/** The terminals outside `startId` that the options let a ship fly to, quickest first. */
export function terminalsAround(index: TradeIndex, startId: string, options: RouteOptions) {
  const outside = new Map<string, number>();
  index.terminals.forEach((each, at) => isInside(each, startId) || outside.set(each.id, at));
  return index.travel
    .avoiding(options.avoidLocationIds)
    .nearest(startId, outside.keys())
    .filter(({ trip }) => !options.sameSystem || trip.jumps === 0)
    .map(({ id, trip }) => ({ id, trip, terminal: outside.get(id)! }));
}

function startsOf(index: TradeIndex, startId: string | null, options: RouteOptions): Start[] {
  const starts = index.terminals.flatMap((each, terminal): Start[] =>
    isInside(each, startId)
      ? [{ terminal, emptyHopMinutes: null, homeId: options.loop ? each.id : null }]
      : [],
  );
  if (startId === null || !options.emptyFirstHop) return starts;
  const homeId = options.loop ? startId : null;
  for (const { terminal, trip } of terminalsAround(index, startId, options)) {
    if (trip.minutes <= EMPTY_HOP_MINUTES)
      starts.push({ terminal, emptyHopMinutes: trip.minutes, homeId });
  }
  return starts;
}

export function searchSpaceOf(index: TradeIndex, query: RouteQuery): SearchSpace {
  const { startId, now } = query;
  const options = optionsOf(query);
  const supply = supplyFor(index, query, options);
  const travel = index.travel.avoiding(options.avoidLocationIds);
  const joins = (from: string, to: string) =>
    from === to || (!options.sameSystem && travel.joins(from, to));
  const ends = new Ends(index.terminals, options.endId);
  const maxLegs = query.maxLegs >= 1 ? Math.min(Math.floor(query.maxLegs), MAX_LEGS) : 1;
  const first = new Forecast(index.sides.length, now, 'first');
  const later = new Forecast(index.sides.length, now, 'later');
  return {
    index,
    options,
    startId,
    starts: startsOf(index, startId, options).filter(({ homeId }) => ends.any(homeId)),
    ends,
    hold: new CargoHold(query.ship, options.wholeBoxes),
    budget: query.budget === null ? Infinity : query.budget > 0 ? query.budget : 0,
    maxLegs,
    maxMinutes: (options.maxMinutes ?? Infinity) + ROUNDING_MINUTES,
    maxSteps: LIMIT_OF_EFFORT * Math.max(1, index.sides.length / USUAL_QUOTES) ** EFFORT_GROWTH,
    staleBefore: staleBefore(now, query.staleHours),
    supply,
    graph: new TradeGraph(index, supply, joins),
    travel,
    flightMinutes: travel.minutesAmong(index.terminals.map(({ id }) => id)),
    forecasts: { first, later },
    rankedForecast: (legsLeft) =>
      options.rankBy !== 'likely' ? null : legsLeft === maxLegs ? first : later,
  };
}
