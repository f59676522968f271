import type { Hold } from '@companion/shared/fleet';
import { planBoxes, type BoxPlan } from '../trade';
import { aboardScu, type CargoLine } from './cargo';
import { actionOf, type QuotesOf } from './next-action';
import { isOpen, runFigures, type Leg, type Load, type Run } from './run';
import { scuOf, sum } from './sums';

/** Part of an SCU takes the room of a whole one. */
const freeScu = (cargo: readonly CargoLine[], shipId: string, cargoScu: number) =>
  Math.max(0, Math.floor(cargoScu - aboardScu(cargo, shipId)));

/** A hold less the cargo that its ships have aboard. */
export function freeHold(hold: Hold, cargo: readonly CargoLine[]): Hold {
  if (hold.shipId !== null)
    return { ...hold, cargoScu: freeScu(cargo, hold.shipId, hold.cargoScu) };
  const hulls = hold.hulls?.map((hull) => ({
    ...hull,
    cargoScu: freeScu(cargo, hull.shipId, hull.cargoScu),
  }));
  return hulls ? { ...hold, hulls, cargoScu: sum(hulls, ({ cargoScu }) => cargoScu) } : hold;
}

/** The cargo that stays aboard once some legs are sold. */
export const cargoAfter = (cargo: readonly CargoLine[], sold: readonly Leg[]): CargoLine[] =>
  cargo.map((line) => {
    const parcels = line.parcels.filter(({ legId }) => !sold.some(({ id }) => id === legId));
    return { ...line, parcels, scu: scuOf(parcels) };
  });

/** A load in the boxes that its ship and both terminals take. */
export function boxesOf(leg: Leg, { scu, maxBoxScu }: Load, quotesOf: QuotesOf): BoxPlan {
  const sizesAt = (id: string) =>
    quotesOf(leg.commodityId).find(({ terminalId }) => terminalId === id)?.boxSizes ?? [];
  return planBoxes(scu, sizesAt(leg.toTerminalId), sizesAt(leg.fromTerminalId), maxBoxScu);
}

/** Stock seen or reported since the plan. None at all blocks a leg, which is not the same as cutting it. */
function newerStock(leg: Leg, quotesOf: QuotesOf): number {
  const quote = quotesOf(leg.commodityId).find(
    ({ terminalId }) => terminalId === leg.fromTerminalId,
  );
  return (quote && quote.observedAt > leg.buyObservedAt && quote.stockScu) || Infinity;
}

/** Whoever has spent past the budget has more than it says. The half allows for rounded cash. */
function spendable(run: Run): number {
  const { cash } = runFigures(run);
  return cash === null || cash < 0 ? Infinity : cash + 0.5;
}

/**
 * The run with each planned load cut to the whole boxes that there are stock, room and cash for.
 * Cash cuts only the next hop, since a later one is paid for by sales that are still to come.
 */
export function fitted(run: Run, cargo: readonly CargoLine[], quotesOf: QuotesOf): Run {
  const nextHop = run.legs.find(isOpen)?.order;
  let cash = spendable(run);
  function fit(leg: Leg): Leg {
    const earlier = run.legs.filter(
      ({ status, order }) => status === 'bought' && order < leg.order,
    );
    const staying = cargoAfter(cargo, earlier);
    const { price } = actionOf(leg, 'buy', quotesOf);
    const affordable = leg.order === nextHop ? cash / price : Infinity;
    let available = Math.floor(Math.min(newerStock(leg, quotesOf), affordable));
    const loads = leg.loads.map((load) => {
      const room = load.shipId === null ? load.scu : freeScu(staying, load.shipId, load.cargoScu);
      const most = Math.min(room, available);
      const scu =
        most >= load.scu
          ? load.scu
          : most - boxesOf(leg, { ...load, scu: most }, quotesOf).looseScu;
      available -= scu;
      cash -= scu * price;
      return { ...load, scu };
    });
    return { ...leg, loads };
  }
  return { ...run, legs: run.legs.map((leg) => (leg.status === 'planned' ? fit(leg) : leg)) };
}
