import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MarketError } from '../problem';
import { problemFrom, withRows } from './test/saved';

const quotesFrom = async (...rows) => {
  const base = { id_terminal: 1, id_commodity: 1, date_modified: 100 };
  const market = withRows('commodities_prices_all', () => rows.map((row) => ({ ...base, ...row })));
  return (await market.prices()).list.quotes;
};
const hullFrom = async (fields) =>
  (await withRows('vehicles', ([row]) => [{ ...row, ...fields }]).hulls()).list[0];

describe('prices', () => {
  test.each([
    [{ status_sell: 7, scu_sell: 500 }, 0, false],
    [{ status_sell: 3, scu_sell: 500, scu_sell_avg: 80 }, 500, false],
    [{ status_sell: 3, scu_sell: 500, scu_sell_stock: 180 }, 320, false],
    [{ status_sell: 6, scu_sell: 500, scu_sell_stock: 600, scu_sell_avg: 80 }, 0, false],
    [{ status_sell: 1, scu_sell: 0, scu_sell_avg: 80 }, 80, true],
    [{ status_sell: 1, scu_sell: 0, scu_sell_stock: 900 }, null, false],
  ])('%o is a demand of %s', async (row, demandScu, demandEstimated) => {
    expect(await quotesFrom({ price_sell: 10, ...row })).toMatchObject([
      { buy: null, sell: 10, stockScu: null, demandScu, demandEstimated },
    ]);
  });

  test('a stock of 0 is a true zero, and numbers may come as text', async () => {
    const row = { price_buy: '12.5', scu_buy: 0, container_sizes: '16,8', date_modified: '7' };
    expect(await quotesFrom(row)).toMatchObject([
      { terminalId: 'terminal:1', buy: 12.5, stockScu: 0, boxSizes: [8, 16], observedAt: 7000 },
    ]);
  });

  test('the newest duplicate wins, in either order', async () => {
    const [old, recent] = [{ price_buy: 1 }, { price_buy: 2, date_modified: 200 }];
    expect(await quotesFrom(old, recent)).toMatchObject([{ buy: 2 }]);
    expect(await quotesFrom(recent, old)).toMatchObject([{ buy: 2 }]);
  });

  test('two sides make one quote with the older age', async () => {
    expect(await quotesFrom({ price_buy: 5, date_modified: 900 }, { price_sell: 4 })).toMatchObject(
      [{ buy: 5, sell: 4, observedAt: 100_000 }],
    );
  });

  test('quotes at terminals that are not live are dropped', async () => {
    const closed = withRows('terminals', ([first, ...rest]) => [
      { ...first, is_available_live: 0 },
      ...rest,
    ]);
    const { quotes } = (await closed.prices()).list;
    expect(quotes.map((quote) => quote.terminalId)).toEqual([
      'terminal:2',
      'terminal:2',
      'terminal:3',
    ]);
  });

  test('a malformed row is skipped and counted', async () => {
    const market = withRows('commodities_prices_all', (rows) => [
      ...rows,
      null,
      { ...rows[0], price_buy: -1 },
      { ...rows[0], price_buy: 'free' },
    ]);
    const { list, skipped } = await market.prices();
    expect([list.quotes.length, skipped]).toEqual([4, 3]);
  });

  test.each([
    ['empty', () => []],
    ['empty', () => null],
    [
      'empty',
      (rows) => rows.map(({ id_terminal, id_commodity }) => ({ id_terminal, id_commodity })),
    ],
    ['broken', () => ({ rows: 4 })],
    ['broken', ([row]) => [row, 'a', 'b', 'c']],
  ])('a list with nothing to trust is %s (%#)', async (flaw, change) => {
    const problem = await problemFrom(withRows('commodities_prices_all', change).prices());
    expect(problem).toEqual({ kind: 'badReply', flaw });
  });
});

describe('hulls', () => {
  test.each([
    ['1', 1, 1],
    ['2,5', 2, 5],
    [3, 3, 3],
    ['', null, null],
    [null, null, null],
  ])('a crew of %j is %s to %s', async (crew, crewMin, crewMax) => {
    expect(await hullFrom({ crew })).toMatchObject({ crewMin, crewMax });
  });

  test('names are unescaped once', async () => {
    const hull = await hullFrom({ company_name: 'Grey&apos;s Market', name: 'A &amp;lt; B' });
    expect([hull.maker, hull.name]).toEqual(["Grey's Market", 'A &lt; B']);
  });

  test.each([
    ['Carrack Expedition', 40, 39],
    ['Caterpillar Pirate Edition', 43, 41],
    ['Cutlass Black Best In Show Edition', 53, 52],
  ])("the %s has its hull's figures", async (_, edition, id) => {
    const hull = await hullFrom({ id });
    expect(hull.quantumFuel).toBeGreaterThan(0);
    expect(await hullFrom({ id: edition })).toEqual({ ...hull, id: String(edition) });
  });

  test('bundled figures fill in, and unknown ones are null rather than 0', async () => {
    expect(await hullFrom({ id: 35 })).toMatchObject({
      hardpoints: 6,
      quantumFuel: 20.9,
      fuelPerGm: 0.036,
      fuelVersion: '4.10.2',
    });
    expect(await hullFrom({ id: 9999, fuel_quantum: 0, container_sizes: 'null' })).toMatchObject({
      hardpoints: null,
      quantumFuel: null,
      fuelPerGm: null,
      maxBoxScu: null,
    });
  });
});

test('a 0 between two orbits is a gap, and a gateway pair is listed once', async () => {
  const zero = withRows('orbits_distances', (rows) =>
    rows.map((row) => ({ ...row, distance: '0' })),
  );
  expect((await zero.travel()).list.distances).toEqual([]);
  const twoWay = withRows('jump_points', (rows) => [
    ...rows,
    { id_orbit_origin: 398, id_orbit_destination: 360 },
  ]);
  expect((await twoWay.travel()).list.gateways).toHaveLength(1);
});

test('a travel table with no distances at all is an empty reply', async () => {
  const problem = await problemFrom(withRows('orbits_distances', () => []).travel());
  expect(problem).toEqual({ kind: 'badReply', flaw: 'empty' });
});

describe("a terminal's wares", () => {
  const at = (service, id = 'terminal:1') => ({ id, terminal: { service } });
  const market = withRows('items_prices_all', ([part]) => [
    part,
    { ...part, id_item: 9, id_category: 1, item_name: 'A Hat', price_buy: 90, price_sell: 40 },
    { ...part, price_buy: 1, date_modified: 1 },
  ]);

  test.each([
    [
      'item',
      [
        ['A Hat', 'buy', 90],
        ['A Hat', 'sell', 40],
        ['Atlas', 'buy', 42_000, 'item:1'],
      ],
    ],
    ['fuel', [['Quantum Fuel', 'buy', 1000]]],
    ['ore', [['Gold (Ore)', 'sell', 9000]]],
    ['shipSale', [['Cutlass Black', 'buy', 2_000_000, 'ship:52']]],
    ['shipRental', [['Cutlass Black', 'rent', 50_000, 'ship:52']]],
    ['refinery', []],
  ])('of kind %s are %j', async (service, wares) => {
    const { list } = await market.wares(at(service));
    expect(
      list.map((ware) => [ware.name, ware.side, ware.price].concat(ware.itemId ?? [])),
    ).toEqual(wares);
  });

  test('are none where nobody has reported any', async () => {
    expect((await market.wares(at('item', 'terminal:2'))).list).toEqual([]);
  });
});

describe('the shop', () => {
  test('lists parts and ships that nobody stocks', async () => {
    const { items, stock } = (await withRows('items', (rows) => rows).shopStock()).list;
    expect(items.map(({ name }) => name)).toEqual(expect.arrayContaining(['XL-1', 'Hull C']));
    expect(stock.map(({ itemId, price }) => [itemId, price])).toEqual([
      ['item:1', 42_000],
      ['ship:52', 2_000_000],
    ]);
  });

  test('fails when no part has a price, rather than calling all unstocked', async () => {
    const problem = await problemFrom(withRows('items_prices_all', () => []).shopStock());
    expect(problem).toEqual({ kind: 'badReply', flaw: 'empty' });
  });
});

test.each([
  ['terminals', 'locations'],
  ['commodities_prices_all', 'prices'],
  ['vehicles', 'hulls'],
  ['orbits_distances', 'travel'],
])('any value in any field of %s gives sound records or a named problem', (resource, call) =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.jsonValue({ maxDepth: 1 }), async (place, value) => {
      const market = withRows(resource, ([row, ...rest]) => {
        const fields = Object.keys(row);
        return [{ ...row, [fields[place % fields.length]]: value }, ...rest];
      });
      const outcome = await market[call]().catch((error) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(MarketError);
      // NaN, Infinity and undefined would not survive the trip.
      else expect(JSON.parse(JSON.stringify(outcome))).toStrictEqual(outcome);
    }),
    { seed: 1, numRuns: 60 },
  ),
);
