import type { Hold } from '@companion/shared/fleet';
import { planBoxes, type BoxPlan } from '../trade';
import { aboardScu, type CargoLine } from './cargo';
import type { QuotesOf } from './next-action';
import type { Leg, Load, Run } from './run';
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

/** The run with each planned load cut to the whole boxes that there are stock and room for. */
export function fitted(run: Run, cargo: readonly CargoLine[], quotesOf: QuotesOf): Run {
  function fit(leg: Leg): Leg {
    const earlier = run.legs.filter(
      ({ status, order }) => status === 'bought' && order < leg.order,
    );
    const staying = cargoAfter(cargo, earlier);
    let stock = Math.floor(newerStock(leg, quotesOf));
    const loads = leg.loads.map((load) => {
      const room = load.shipId === null ? load.scu : freeScu(staying, load.shipId, load.cargoScu);
      const most = Math.min(room, stock);
      const scu =
        most >= load.scu
          ? load.scu
          : most - boxesOf(leg, { ...load, scu: most }, quotesOf).looseScu;
      stock -= scu;
      return { ...load, scu };
    });
    return { ...leg, loads };
  }
  return { ...run, legs: run.legs.map((leg) => (leg.status === 'planned' ? fit(leg) : leg)) };
}
