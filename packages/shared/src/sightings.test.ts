import { expect, test } from 'vitest';
import { freshnessOf, sideOf } from './market';
import { withSightings } from './sightings';

const HOUR = 3_600_000;
const AT = { terminalId: 'A', commodityId: 'ore' };
const OFFER = {
  ...AT,
  buy: 10,
  sell: null,
  stockScu: 500,
  demandScu: null,
  demandEstimated: false,
  boxSizes: [],
  observedAt: HOUR,
};
const BID = { ...OFFER, buy: null, stockScu: null, sell: 8, demandScu: 70, demandEstimated: true };

const saw = (hour, more) => ({
  ...AT,
  side: 'buy',
  price: null,
  scu: null,
  seenAt: hour * HOUR,
  ...more,
});
const quoteAt = (hour, sightings, quote = OFFER) =>
  withSightings({ commodities: [], quotes: [quote] }, sightings, hour * HOUR).quotes[0];

test('a sighting stands in for its quote, with its own age and a mark', () => {
  const quote = quoteAt(5, [saw(4, { price: 12, scu: 40 })]);
  expect(quote).toMatchObject({ buy: 12, stockScu: 40, observedAt: 4 * HOUR });
  expect(sideOf(quote, 'buy')).toMatchObject({ seen: true, observedAt: 4 * HOUR });
  expect(sideOf(OFFER, 'buy')).toMatchObject({ price: 10, seen: false });
});

test('an amount lapses after three hours, and a price stays', () => {
  expect(quoteAt(7, [saw(4, { scu: 0 })]).stockScu).toBe(0);
  expect(quoteAt(7.01, [saw(4, { scu: 0 })])).toBe(OFFER);
  expect(quoteAt(99, [saw(4, { price: 12, scu: 0 })])).toMatchObject({ buy: 12, stockScu: 500 });
});

test("the provider's newer report takes over", () => {
  expect(quoteAt(2, [saw(0.5, { price: 12, scu: 0 })])).toBe(OFFER);
});

test('the newest price and the newest amount each count, in any order', () => {
  const sightings = [saw(4, { price: 13 }), saw(3, { price: 12, scu: 40 })];
  expect(quoteAt(5, sightings)).toMatchObject({
    buy: 13,
    stockScu: 40,
    seen: { buy: { priceAt: 4 * HOUR, scuAt: 3 * HOUR } },
  });
});

test('a seen room is no estimate', () => {
  expect(quoteAt(5, [saw(4, { side: 'sell', scu: 9 })], BID)).toMatchObject({
    demandScu: 9,
    demandEstimated: false,
  });
});

test('one with no quote to correct is skipped', () => {
  const strays = [saw(4, { side: 'sell', price: 9 }), saw(4, { commodityId: 'tea', price: 9 })];
  expect(quoteAt(5, strays)).toBe(OFFER);
});

test('seeing one side does not freshen the other', () => {
  const quote = quoteAt(5, [saw(4, { price: 12 })], { ...OFFER, sell: 8 });
  expect(sideOf(quote, 'buy')).toMatchObject({ seen: true, observedAt: 4 * HOUR });
  expect(sideOf(quote, 'sell')).toMatchObject({ seen: false, observedAt: HOUR });
});

test.each([
  [6, 6, 'fresh'],
  [6.1, 6, 'stale'],
  [169, 6, 'veryOld'],
  [169, 200, 'fresh'],
])('%s hours old, at a threshold of %s, is %s', (hours, staleHours, freshness) => {
  expect(freshnessOf(0, hours * HOUR, staleHours)).toBe(freshness);
});
