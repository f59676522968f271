import type { Load, Trade } from '../market/market-index';
import type { Supply } from '../market/supply';
import type { CargoHold } from './hold';

/** What is aboard for one hop. */
interface Cargo {
  loads: Load[];
  scu: number;
  cost: number;
  profit: number;
}

const marginOf = ({ offer, bid }: Trade) => bid.price - offer.price;
const returnOf = ({ offer, bid }: Trade) => bid.price / offer.price;
const widestMarginFirst = (a: Trade, b: Trade) => marginOf(b) - marginOf(a);
const bestReturnFirst = (a: Trade, b: Trade) => returnOf(b) - returnOf(a);

/** Takes each trade in turn by the profit formula, with the hold and cash that are left. */
function loadInOrder(trades: readonly Trade[], hold: CargoHold, supply: Supply, cash: number) {
  const cargo: Cargo = { loads: [], scu: 0, cost: 0, profit: 0 };
  for (let at = 0; at < trades.length && cargo.scu < hold.scu; at++) {
    const { offer, bid } = trades[at]!;
    const affordable = Math.floor((cash - cargo.cost) / offer.price);
    const most = Math.min(hold.scu - cargo.scu, supply[offer.at]!, supply[bid.at]!, affordable);
    const scu = hold.fit(most, offer.boxes & bid.boxes, cargo.loads);
    if (scu === 0) continue;
    cargo.loads.push({ offer, bid, scu });
    cargo.scu += scu;
    cargo.cost += scu * offer.price;
    cargo.profit += scu * (bid.price - offer.price);
  }
  return cargo;
}

/**
 * A mixed cargo from trades that share their two terminals. Widest margin first is best while the
 * cash lasts. Where it does not, best return first is tried too, and so is the best single good
 * topped up in that order.
 */
export function fillHold(trades: Trade[], hold: CargoHold, supply: Supply, cash: number): Cargo {
  if (trades.length === 1) return loadInOrder(trades, hold, supply, cash);
  let best = loadInOrder(trades.sort(widestMarginFirst), hold, supply, cash);
  const spare = cash - best.cost;
  if (trades.every(({ offer }) => offer.price <= spare)) return best;

  trades.sort(bestReturnFirst);
  const alone = trades.map((trade) => loadInOrder([trade], hold, supply, cash).profit);
  const lead = trades[alone.indexOf(Math.max(...alone))]!;
  const orders = [trades];
  if (lead !== trades[0]) orders.push([lead, ...trades.filter((trade) => trade !== lead)]);
  for (const order of orders) {
    const cargo = loadInOrder(order, hold, supply, cash);
    if (cargo.profit > best.profit) best = cargo;
  }
  return best;
}
