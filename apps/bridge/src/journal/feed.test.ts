import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { eventId, journalUpdateSchema, MAX_UPDATE_BYTES } from '@companion/shared/journal';
import * as log from './demo/lines';
import { Feed } from './feed';
import { logOf, parsed, SEEDED, T0 } from './test/parsing';

const FOLLOWING = { state: 'following', channel: null };
const award = (amount) => log.notice(`Awarded ${amount} aUEC`);
const awards = (count) => Array.from({ length: count }, (_, index) => award(index + 1));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function bridgeOver(bytes) {
  const feed = new Feed();
  const parser = feed.openLog();
  const write = (more) => {
    parser.push(Buffer.from(more));
    feed.publish(FOLLOWING);
  };
  write(bytes);
  return { feed, parser, write };
}

function phone() {
  const app = { updates: [], events: [], cursor: null, drop: () => undefined };
  app.connect = (feed) => {
    app.drop();
    app.drop = feed.subscribe(app.cursor, (update) => {
      app.updates.push(journalUpdateSchema.parse(update));
      app.events.push(...update.events);
      app.cursor = update.cursor;
    });
  };
  return app;
}

test('a new subscriber gets the last 500 events, and totals over the whole log', () => {
  const app = phone();
  app.connect(bridgeOver(logOf(...awards(1_300))).feed);
  vi.runAllTimers();
  expect(app.events.map(({ data }) => data.amount)).toEqual(awards(500).map((_, n) => 801 + n));
  expect(app.updates.at(-1)).toMatchObject({
    more: false,
    totals: { earned: (1_300 * 1_301) / 2 },
  });
});

test('drops and bridge restarts at any moment lose nothing and repeat nothing', () => {
  const entries = [
    award(1),
    log.buy('Tin', 1, 5),
    log.sell('Tin', 1, 9),
    log.refuse('Buying', 'X'),
  ];
  const step = fc.constantFrom(
    ...entries,
    ...entries,
    'drop',
    'connect',
    'restart',
    'tick',
    'wait',
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      let [file, now] = [logOf().toString(), T0];
      let bridge = bridgeOver(file);
      const app = phone();
      for (const next of [...steps, 'wait', 'connect']) {
        if (next === 'drop' || next === 'restart') app.drop();
        if (next === 'restart') bridge = bridgeOver(file);
        if (next === 'connect') app.connect(bridge.feed);
        if (next === 'tick') vi.advanceTimersByTime(40);
        if (next === 'wait') for (const at of [now, (now += 4_000)]) bridge.parser.idle(at);
        const written = entries.includes(next) ? log.stamped(next, (now += 700)) : '';
        file += written;
        bridge.write(written);
      }
      vi.runAllTimers();
      expect(app.events.map(eventId).sort()).toEqual(parsed(file).events.map(eventId).sort());
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('after the game restarts, a returning app gets the rest of the old session and a new app does not', () => {
  const { feed, write } = bridgeOver(logOf(award(1)));
  const [returning, fresh] = [phone(), phone()];
  returning.connect(feed);
  returning.drop();
  write(log.stamped(award(2)));
  feed.openLog().push(Buffer.from(log.stamped(award(3))));
  returning.connect(feed);
  fresh.connect(feed);
  const amounts = ({ events }) => events.flatMap(({ data }) => data?.amount ?? []);
  expect([amounts(returning), amounts(fresh)]).toEqual([[1, 2, 3], [3]]);
  expect(fresh.updates[0].totals.earned).toBe(3);
});

test('trades reach an app however many events have followed them', () => {
  const app = phone();
  app.connect(bridgeOver(logOf(log.buy('Tin', 1, 5), ...awards(1_300))).feed);
  vi.runAllTimers();
  expect(app.events).toHaveLength(501);
  expect(app.events[0].text).toBe('Bought 1 SCU Tin for 5 aUEC');
});

test.each([
  ['this', (cursor) => cursor],
  ['the first', ({ ts: _, ...cursor }) => cursor],
])('a log that was cut back while %s version of the app was away skips no event', (_, stored) => {
  const app = phone();
  app.connect(bridgeOver(logOf(...awards(5))).feed);
  app.cursor = stored(app.cursor);
  const later = [100, 200, 300, 400, 500, 600, 700];
  app.connect(bridgeOver(logOf(60_000, ...later.map(award))).feed);
  expect(app.events.flatMap(({ data }) => data?.amount ?? [])).toEqual([1, 2, 3, 4, 5, ...later]);
});

test('a flood is paced, and every update fits a frame', () => {
  const { feed, write } = bridgeOver(logOf());
  const app = phone();
  app.connect(feed);
  for (let ms = 0; ms < 400; ms++) {
    write(log.stamped(log.acceptContract('字'.repeat(300), ms + 1)));
    vi.advanceTimersByTime(1);
  }
  expect(app.updates.length).toBeLessThanOrEqual(11);
  vi.runAllTimers();
  expect(app.events).toHaveLength(401);
  for (const update of app.updates) {
    expect(Buffer.byteLength(JSON.stringify(update))).toBeLessThanOrEqual(MAX_UPDATE_BYTES);
  }
});

test('nothing is sent while nothing changes', () => {
  const { feed, write } = bridgeOver(logOf());
  const app = phone();
  app.connect(feed);
  vi.runAllTimers();
  write(log.stamped('noise'));
  expect(app.updates).toHaveLength(1);
});
