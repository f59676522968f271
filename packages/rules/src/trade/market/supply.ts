import type { RouteOptions } from '../options';
import type { RouteQuery, TradeShip } from '../types';
import { filterSides } from './filters';
import type { Load, TradeIndex } from './market-index';

/** The SCU that each side has left, by its position. Infinite where it is not reported. */
export type Supply = number[];

interface Trader extends Pick<RouteQuery, 'now' | 'ledger'> {
  ship?: Pick<TradeShip, 'needsLoadingDock'>;
}

/** Stock and demand, less what the run already took. A side that is ruled out has none. */
export function supplyFor(index: TradeIndex, trader: Trader, options: RouteOptions): Supply {
  const { ship, now, ledger = [] } = trader;
  const fits = index.terminals.map(({ facts }) => !ship?.needsLoadingDock || facts.hasLoadingDock);
  const supply: Supply = new Array(index.sides.length).fill(0);
  filterSides(index, options, now).forEach(({ at, terminal, scu }) => {
    if (fits[terminal]) supply[at] = scu ?? Infinity;
  });
  for (const { commodityId, terminalId, side, scu, takenAt } of ledger) {
    const sides = index.goods.get(commodityId)?.[side === 'buy' ? 'offers' : 'bids'];
    const taken = sides?.find(({ quote }) => quote.terminalId === terminalId);
    // A price seen since says nothing of what is left.
    if (taken && (taken.quote.seen?.[side]?.scuAt ?? taken.observedAt) <= takenAt) {
      supply[taken.at]! -= scu;
    }
  }
  return supply;
}

function move(supply: Supply, loads: readonly Load[], sign: 1 | -1): void {
  for (let at = 0; at < loads.length; at++) {
    const { offer, bid, scu } = loads[at]!;
    supply[offer.at]! += sign * scu;
    supply[bid.at]! += sign * scu;
  }
}

export const take = (supply: Supply, loads: readonly Load[]): void => move(supply, loads, -1);
export const putBack = (supply: Supply, loads: readonly Load[]): void => move(supply, loads, 1);
