import {
  isLawless,
  sideOf,
  type Location,
  type QuoteSide,
  type TerminalFacts,
} from '@companion/shared/market';
import type { TravelModel } from '../../travel';
import { boxMask } from '../load/boxes';
import type { Task } from '../task';
import type { TradeMarket } from '../types';

export interface Terminal {
  id: string;
  /** Its own id, then its place's, and so on up to its system's. */
  lineage: string[];
  systemId: string;
  inSpace: boolean;
  facts: Partial<TerminalFacts>;
}

/** An offer or a bid. */
export interface Side extends QuoteSide {
  /** Its position among the index's sides. */
  at: number;
  /** Its terminal's position. */
  terminal: number;
  /** The box sizes that it takes, as a mask. */
  boxes: number;
  illegal: boolean;
}

/** An offer, and a bid that pays more for the same good. */
export interface Trade {
  offer: Side;
  bid: Side;
}

export interface Load extends Trade {
  scu: number;
}

interface Good {
  offers: Side[];
  /** Highest price first. */
  bids: Side[];
}

/** A market prepared for searching. */
export interface TradeIndex {
  terminals: Terminal[];
  sides: Side[];
  /** By commodity id. */
  goods: Map<string, Good>;
  travel: TravelModel;
  /** Whether a location of any kind is in a lawless system. */
  isLawless(id: string): boolean;
}

const SIDES = ['buy', 'sell'] as const;
const SIDES_PER_PAUSE = 500;

/** Depends on no ship, budget, option or clock, so one index serves until the prices change. */
export function* indexMarket({ locations, prices, travel }: TradeMarket): Task<TradeIndex> {
  const byId = new Map(locations.map((location) => [location.id, location]));
  const illegalIds = new Set(prices.commodities.filter((c) => c.illegal).map(({ id }) => id));
  const terminals: Terminal[] = [];
  const positions = new Map<string, number>();
  const sides: Side[] = [];
  const goods = new Map<string, Good>();

  for (const quote of prices.quotes) {
    const location = byId.get(quote.terminalId);
    if (!location) continue;
    if (!positions.has(location.id)) {
      positions.set(location.id, terminals.push(terminalOf(location, byId)) - 1);
    }
    let good = goods.get(quote.commodityId);
    if (!good) goods.set(quote.commodityId, (good = { offers: [], bids: [] }));
    for (const name of SIDES) {
      const quoted = sideOf(quote, name);
      if (!quoted) continue;
      const side = Object.assign(quoted, {
        at: sides.length,
        terminal: positions.get(location.id)!,
        boxes: boxMask(quote.boxSizes, null),
        illegal: illegalIds.has(quote.commodityId),
      });
      (name === 'buy' ? good.offers : good.bids).push(side);
      if (sides.push(side) % SIDES_PER_PAUSE === 0) yield;
    }
  }
  for (const { bids } of goods.values()) {
    bids.sort((a, b) => b.price - a.price);
    yield;
  }
  const systemOf = (id: string) => byId.get(byId.get(id)?.systemId ?? '');
  return { terminals, sides, goods, travel, isLawless: (id) => isLawless(systemOf(id)) };
}

function terminalOf(location: Location, byId: Map<string, Location>): Terminal {
  const lineage: string[] = [];
  let inSpace = false;
  let at: Location | undefined = location;
  while (at && !lineage.includes(at.id)) {
    lineage.push(at.id);
    inSpace ||= at.site === 'space';
    at = byId.get(at.parentId ?? '');
  }
  const { id, systemId, terminal: facts = {} } = location;
  return { id, lineage, systemId, inSpace, facts };
}

/** A null location stands for anywhere. */
export const isInside = ({ lineage }: Terminal, locationId: string | null): boolean =>
  locationId === null || lineage.includes(locationId);
