import { setMaxListeners } from 'node:events';
import { inspect } from 'node:util';
import { startProvider, VALID_KEY } from '@companion/testing/provider-server';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { liveMarket } from './live';
import { openReply } from './reply';
import { problemFrom } from './test/saved';

// The shop's 29 requests all listen to one signal, which Node takes for a leak.
setMaxListeners(40);

let first, second, clock;
beforeEach(async () => {
  [first, second, clock] = [await startProvider(), await startProvider(), 1000];
});
afterEach(() => Promise.all([first.close(), second.close()]));

const market = (options = {}) =>
  liveMarket({ key: VALID_KEY, now: () => clock, hosts: [first.url, second.url], ...options });
const failBoth = (...fault) => [first, second].forEach((host) => host.fail(...fault));

test('one uncacheable call proves a key, which travels in the header alone', async () => {
  await market().testKey();
  expect([...first.requests, ...second.requests]).toEqual([
    {
      resource: 'commodities_averages',
      params: { id_commodity: '1', at: '1000' },
      authorization: `Bearer ${VALID_KEY}`,
    },
  ]);
});

test('a wrong key is rejected without asking the other host', async () => {
  expect(await problemFrom(market({ key: 'wrong' }).testKey())).toEqual({ kind: 'keyRejected' });
  expect(second.requests).toEqual([]);
});

test.each([
  ['rejected', { kind: 'keyRejected' }],
  ['blocked', { kind: 'blocked' }],
  ['serverFault', { kind: 'serverFault', status: 500 }],
  ['dropped', { kind: 'unreachable' }],
  ['broken', { kind: 'badReply', flaw: 'broken' }],
  ['empty', { kind: 'badReply', flaw: 'empty' }],
  ['noRows', { kind: 'badReply', flaw: 'empty' }],
  ['html', { kind: 'badReply', flaw: 'html' }],
  ['oversized', { kind: 'badReply', flaw: 'oversized' }],
])('a %s reply becomes %o, with no trace of the key', async (fault, problem) => {
  failBoth(fault);
  const error = await market()
    .hulls()
    .catch((thrown) => thrown);
  expect(error.problem).toEqual(problem);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(VALID_KEY);
});

test.each([
  [401, '{"status":"not_allowed"}', 'keyRejected'],
  [403, '{"error":"1020"}', 'blocked'],
  [403, '{"status":"requests_limit_reached"}', 'rateLimited'],
  [200, '{"status":"requests_limit_reached"}', 'rateLimited'],
  [429, '<html>', 'rateLimited'],
  [200, '{"status":"error","data":[]}', 'badReply'],
])('HTTP %i with %s is %s', async (status, body, kind) => {
  expect((await problemFrom((async () => openReply('x', status, body))())).kind).toBe(kind);
});

test.each(['blocked', 'dropped', 'serverFault', 'html'])(
  'when one host is %s the other answers, and is asked first from then on',
  async (fault) => {
    first.fail(fault);
    const live = market();
    expect((await live.hulls()).list).toHaveLength(6);
    await live.hulls();
    expect([first.requests.length, second.requests.length]).toEqual([1, 2]);
  },
);

test('silence is a time-out, not a rejected key', async () => {
  failBoth('silent');
  expect(await problemFrom(market({ timeoutMs: 30 }).testKey())).toEqual({ kind: 'timeout' });
});

test('a call can be cancelled in flight', async () => {
  failBoth('silent');
  const controller = new AbortController();
  const problem = problemFrom(market().hulls({ signal: controller.signal }));
  await vi.waitUntil(() => first.requests.length > 0, 5000);
  controller.abort();
  expect(await problem).toEqual({ kind: 'cancelled' });
  expect(second.requests).toEqual([]);
});

test('a 429 is not taken to the other host', async () => {
  first.fail('rateLimited');
  expect(await problemFrom(market().hulls())).toEqual({ kind: 'rateLimited' });
  expect(second.requests).toEqual([]);
});

test('a browser with no network does not take that for a blocked key', async () => {
  const live = market({ inBrowser: true });
  failBoth('dropped');
  expect(await problemFrom(live.testKey())).toEqual({ kind: 'unreachable' });
  expect(live.withholdsKey()).toBe(false);
});

test('the shop asks by category, and not again for lists that are held', async () => {
  const live = market();
  const held = { locations: (await live.locations()).list, hulls: (await live.hulls()).list };
  first.requests.length = 0;
  await live.shopStock(held);
  expect(new Set(first.requests.map(({ resource }) => resource))).toEqual(
    new Set(['items', 'items_prices', 'vehicles_purchases_prices_all']),
  );
  expect(first.requests.filter(({ params }) => !params.id_category)).toHaveLength(1);
});
