const DAY = 86_400_000;

interface Sizes {
  runs: number;
  cargoNotes: number;
  contracts: number;
}

const range = (length: number) => Array.from({ length }, (_, index) => index);

/** A backup file of as many made-up records as asked for, on ids of the real market. */
export function largeBackup(sizes: Sizes, now: number): string {
  const hull = {
    id: '35',
    name: 'C2 Hercules Starlifter',
    maker: 'Crusader Industries',
    cargoScu: 696,
    crewMin: 1,
    crewMax: 2,
    hardpoints: 6,
    quantumFuel: 20.9,
    fuelPerGm: 0.036,
    fuelVersion: '4.10.2',
    maxBoxScu: 32,
    category: 'ship',
    concept: false,
    needsLoadingDock: false,
  };
  const timeOf = (index: number) => now - Math.round((index * DAY) / 10);
  const isDone = (run: number) => run % 10 !== 0;

  const run = (index: number) => ({
    id: `run${index}`,
    shipId: 'ship',
    shipName: hull.name,
    cargoScu: hull.cargoScu,
    maxBoxScu: 32,
    needsLoadingDock: false,
    budget: 2_000_000,
    routeKey: `route${index}`,
    createdAt: timeOf(index),
    status: isDone(index) ? 'done' : 'active',
  });

  const leg = (run: number, order: number) => ({
    id: `leg${run}-${order}`,
    runId: `run${run}`,
    order,
    fromTerminalId: 'terminal:8',
    fromName: 'ArcCorp 056',
    toTerminalId: 'terminal:12',
    toName: 'TDD Area 18',
    commodityId: '47',
    commodityName: 'Laranite',
    illegal: false,
    status: isDone(run) ? 'sold' : 'planned',
    scu: 100,
    buyPrice: 7000,
    sellPrice: 8000 + (run % 7) * 100,
    soldScu: isDone(run) ? 100 : 0,
    notedScu: 0,
    plannedScu: 100,
    plannedBuyPrice: 7000,
    plannedSellPrice: 8200,
    buyObservedAt: timeOf(run),
    sellObservedAt: timeOf(run),
    boughtAt: isDone(run) ? timeOf(run) : null,
    soldAt: isDone(run) ? timeOf(run) : null,
  });

  const stop = (contract: number, order: number) => ({
    id: `stop${contract}-${order}`,
    contractId: `contract${contract}`,
    load: 0,
    order,
    kind: order === 0 ? 'pickup' : 'drop',
    locationId: null,
    locationName: order === 0 ? 'Everus Harbor' : 'Port Tressler',
    commodityId: null,
    commodityName: 'Quartz',
    boxes: 12,
    scuPerBox: 1,
    estimated: false,
    done: contract >= 10,
    turn: null,
  });

  const records = {
    ships: [{ id: 'ship', hullId: hull.id, nickname: '', hull, corrections: {}, createdAt: now }],
    runs: range(sizes.runs).map(run),
    legs: range(sizes.runs).flatMap((index) => [1, 2, 3].map((order) => leg(index, order))),
    cargoNotes: range(sizes.cargoNotes).map((index) => ({
      id: `note${index}`,
      commodityId: `${index + 1}`,
      commodityName: `Good ${index + 1}`,
      scu: 10 + index,
      updatedAt: timeOf(index),
    })),
    contracts: range(sizes.contracts).map((index) => ({
      id: `contract${index}`,
      title: `Cargo haul ${index + 1}`,
      payout: 50_250,
      status: index < 10 ? 'accepted' : 'done',
      source: 'manual',
      createdAt: timeOf(index),
    })),
    contractStops: range(sizes.contracts).flatMap((index) => [stop(index, 0), stop(index, 1)]),
    loadouts: [],
    tiles: [],
    settings: [],
  };
  return JSON.stringify({ app: 'second-screen', format: 1, createdAt: new Date(now), records });
}
