import { expect, test, vi } from 'vitest';
import { problemFrom } from '../uex/test/saved';
import { sampleMarket } from './market';

const NOW = 1_800_000_000_000;
const open = (switches = {}) => sampleMarket({ now: () => NOW, ...switches });

test('every id in the sample leads somewhere', async () => {
  const market = open();
  const [locations, prices, travel, shop] = await Promise.all(
    ['locations', 'prices', 'travel', 'shopStock'].map(async (call) => (await market[call]()).list),
  );
  const known = new Set(locations.flatMap(({ id, orbitId }) => [id, orbitId]));
  const used = [
    ...locations.map(({ parentId }) => parentId),
    ...[...prices.quotes, ...shop.stock].map(({ terminalId }) => terminalId),
    ...[...travel.distances, ...travel.gateways].flatMap((ends) => [
      ends.fromOrbitId,
      ends.toOrbitId,
    ]),
    ...travel.refuelTerminalIds,
  ];
  expect(used.filter((id) => !known.has(id))).toEqual([]);
  const pairs = prices.quotes.map((quote) => `${quote.terminalId} ${quote.commodityId}`);
  expect(new Set(pairs).size).toBe(pairs.length);
  expect(new Set(pairs.map((pair) => pair.split(' ')[0])).size).toBe(
    locations.filter(({ terminal }) => terminal?.service === 'commodity').length,
  );
});

test('most prices are fresh and some are stale, whatever the date', async () => {
  const { quotes } = (await open().prices()).list;
  const stale = quotes.filter(({ observedAt }) => observedAt < NOW - 6 * 3_600_000);
  expect(stale.length / quotes.length).toBeGreaterThan(0.1);
  expect(stale.length / quotes.length).toBeLessThan(0.5);
});

test('the switches fail, reject and delay', async () => {
  const market = open({ fail: true });
  expect(await problemFrom(market.prices())).toEqual({ kind: 'unreachable' });
  Object.assign(market.switches, { fail: false, reject: true });
  expect(await problemFrom(market.testKey())).toEqual({ kind: 'keyRejected' });

  vi.useFakeTimers();
  Object.assign(market.switches, { reject: false, delayMs: 5000 });
  const answered = vi.fn();
  market.hulls().then(answered);
  await vi.advanceTimersByTimeAsync(4999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalled();
  vi.useRealTimers();
});
