import { staleBefore } from '@companion/shared/format';
import { Loader } from './loader';
import { tripMinutesOf, type TradeIndex } from './market-index';
import { Moves } from './moves';
import { MAX_LEGS, optionsOf } from './options';
import { passageOf, type Passage } from './passage';
import { supplyFor } from './supply';
import type { Task } from './task';
import type { RouteOptions, RouteQuery } from './types';

/** A query in the index's terms. */
export interface SearchSpace {
  index: TradeIndex;
  options: RouteOptions;
  starts: number[];
  budget: number;
  maxLegs: number;
  staleBefore: number;
  /** Each side's SCU before the route takes any. */
  supply: Float64Array;
  loader: Loader;
  passage: Passage;
  moves: Moves;
}

export function startTerminals({ terminals }: TradeIndex, startId: string | null): number[] {
  const starts: number[] = [];
  terminals.forEach(({ lineage }, at) => {
    if (startId === null || lineage.includes(startId)) starts.push(at);
  });
  return starts;
}

export function* searchSpaceOf(index: TradeIndex, query: RouteQuery): Task<SearchSpace> {
  const options = optionsOf(query);
  const starts = startTerminals(index, query.startId);
  const maxLegs = query.maxLegs >= 1 ? Math.min(Math.floor(query.maxLegs), MAX_LEGS) : 1;
  const supply = yield* supplyFor(index, query, options);
  const newLoader = () => new Loader(index, query.ship, options.wholeBoxes, supply);
  const passage = passageOf(index, options);
  const perHour = options.rankBy === 'profitPerHour';
  const tripMinutes = perHour ? yield* tripMinutesOf(index, passage.travel) : null;
  return {
    index,
    options,
    starts,
    budget: query.budget === null ? Infinity : query.budget > 0 ? query.budget : 0,
    maxLegs,
    staleBefore: staleBefore(query.now, query.staleHours),
    supply,
    loader: newLoader(),
    passage,
    // Moves are listed in mid-route, so they need a ledger that no route takes from.
    moves: new Moves(index, newLoader(), options.fill, passage.allows, tripMinutes),
  };
}
