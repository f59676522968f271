import fc from 'fast-check';
import { LEG_STATUSES } from '@companion/shared/runs';
import { addPurchase, addSale, withCargoNoted, withPurchase, withSale, withStatus } from '../leg';

export const SEEDED = { seed: 20270106, numRuns: 200 };

export const leg = (given = {}) => {
  const { scu = 96, buyPrice = 100, sellPrice = 150 } = given;
  return {
    id: 'leg',
    runId: 'run',
    order: 1,
    fromTerminalId: 'A',
    fromName: 'Terminal A',
    toTerminalId: 'B',
    toName: 'Terminal B',
    commodityId: 'gold',
    commodityName: 'Gold',
    illegal: false,
    status: 'planned',
    scu,
    buyPrice,
    sellPrice,
    soldScu: 0,
    notedScu: 0,
    plannedScu: scu,
    plannedBuyPrice: buyPrice,
    plannedSellPrice: sellPrice,
    buyObservedAt: 1000,
    sellObservedAt: 1000,
    boughtAt: null,
    soldAt: null,
    ...given,
  };
};

export const run = (legs, given = {}) => ({
  id: 'run',
  shipId: 'ship',
  shipName: 'Andromeda',
  cargoScu: 96,
  maxBoxScu: null,
  needsLoadingDock: false,
  budget: 20_000,
  routeKey: 'route',
  createdAt: 2000,
  status: 'active',
  legs,
  ...given,
});

export const quote = (terminalId, given = {}) => ({
  terminalId,
  commodityId: 'gold',
  buy: null,
  sell: null,
  stockScu: null,
  demandScu: null,
  demandEstimated: false,
  boxSizes: [],
  observedAt: 1000,
  ...given,
});

export const deals = fc.record({
  scu: fc.integer({ min: 1, max: 700 }),
  price: fc.integer({ min: 0, max: 30_000 }),
});

const changes = fc.oneof(
  fc.constantFrom(...LEG_STATUSES).map((status) => (before) => withStatus(before, status, 5000)),
  fc.tuple(fc.constantFrom(withPurchase, withSale, addPurchase, addSale), deals).map(
    ([record, deal]) =>
      (before) =>
        record(before, deal, 5000),
  ),
  fc.constant((before) => (before.status === 'bought' ? before : withCargoNoted(before))),
);

/** A leg after any history of changes. */
export const flownLegs = fc
  .tuple(deals, fc.integer({ min: 1, max: 500 }), fc.array(changes, { maxLength: 6 }))
  .map(([{ scu, price }, margin, history]) =>
    history.reduce(
      (before, change) => change(before),
      leg({ scu, buyPrice: price, sellPrice: price + margin }),
    ),
  );

export const flownRuns = fc
  .array(fc.tuple(flownLegs, fc.integer({ min: 1, max: 4 })), { minLength: 1, maxLength: 6 })
  .map((legs) =>
    run(
      legs
        .map(([each, order], index) => ({ ...each, order, id: `leg ${index}` }))
        .sort((a, b) => a.order - b.order),
    ),
  );
