import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { journalEventSchema, MAX_UNDECIDED, sessionTotalsSchema } from '@companion/shared/journal';
import { lackingRecordings, recording } from '@companion/testing/needs';
import * as log from './demo/lines';
import { MAX_LINE_BYTES } from './lines';
import { LogParser } from './parser';
import { EXAMPLES } from './test/examples';
import { logOf, parsed, SEEDED, T0, textsOf } from './test/parsing';

const WHOLE = logOf(...EXAMPLES.flatMap(([, entries]) => entries));
const AWARD = log.stamped(log.notice('Awarded 5 aUEC'), T0);
const position = fc.nat({ max: WHOLE.length });
const told = ({ events }) => events.map(({ text }) => text);

const cutAt = (bytes, cuts) =>
  [0, ...cuts.sort((a, b) => a - b)].map((from, index) => bytes.subarray(from, cuts[index]));

test('any way of cutting a log into chunks gives the same events', () => {
  const expected = parsed(WHOLE);
  expect(expected.events.length).toBeGreaterThan(60);
  fc.assert(
    fc.property(fc.array(position, { maxLength: 300, size: 'max' }), (cuts) => {
      expect(parsed(...cutAt(WHOLE, cuts))).toEqual(expected);
    }),
    SEEDED,
  );
  expect(parsed(...[...WHOLE].map((byte) => [byte]))).toEqual(expected);
});

test('damage gives only valid events, and the parser reads on after it', () => {
  const filler = fc.oneof(
    fc.uint8Array({ maxLength: 40 }),
    fc.tuple(position, fc.nat(400)).map(([from, length]) => WHOLE.subarray(from, from + length)),
    fc
      .tuple(fc.constantFrom(...`<>[]'"|_9 \0\r\n`), fc.nat(9000))
      .map(([c, n]) => Buffer.from(c.repeat(n))),
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(position, fc.nat(60), filler), { maxLength: 60, size: 'max' }),
      (wounds) => {
        let bytes = WHOLE;
        for (const [at, lost, added] of wounds) {
          bytes = Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + lost)]);
        }
        const { events, totals } = parsed(bytes, `\r\n${AWARD}`);
        for (const event of events) journalEventSchema.parse(event);
        sessionTotalsSchema.parse(totals);
        expect(new Set(events.map(({ offset }) => offset)).size).toBe(events.length);
        expect(events.at(-1).text).toBe('Awarded 5 aUEC');
      },
    ),
    SEEDED,
  );
});

test('an endless line is dropped at the limit, and takes no other line with it', () => {
  const padded = (length) => `${AWARD.trimEnd().padEnd(length)}\n`;
  expect(told(parsed(padded(MAX_LINE_BYTES)))).toHaveLength(1);
  expect(told(parsed(padded(MAX_LINE_BYTES + 1)))).toHaveLength(0);
  const endless = Array(200).fill(Buffer.alloc(65_536, 'x'));
  const { events } = parsed(AWARD.trimEnd(), ...endless, '\n', AWARD);
  expect(events.map(({ offset }) => offset)).toEqual([AWARD.length - 1 + 200 * 65_536]);
});

test('bare line feeds, a byte-order mark, stray bytes and a missing last line end change nothing', () => {
  const text = WHOLE.toString();
  const expected = told(parsed(WHOLE));
  expect(told(parsed(text.replaceAll('\r\n', '\n')))).toEqual(expected);
  expect(told(parsed(`\ufeff${text.trimEnd()}`))).toEqual(expected);
  expect(told(parsed([0, 0, 0xff, 0xe9], AWARD))).toEqual(['Awarded 5 aUEC']);
});

test('a notice that never closes is given up', () => {
  const opened = log.tagged('SHUDEvent_OnNotification', 'Added notification "New Objective: Go');
  const closing = ': " [3] to queue.';
  expect(textsOf(opened, log.tagged('Other', 'line'), closing)).toEqual([]);
  expect(textsOf(opened, ...Array(8).fill('noise'), closing)).toEqual([]);
});

test('a line with no time of its own takes the time of the one before', () => {
  const { events } = parsed(AWARD, 'Cloud Imperium Games public crash handler taking over...\r\n');
  expect(events.at(-1)).toMatchObject({ kind: 'crash', ts: T0 });
});

test('a trade waits out its refusal window, and no other line waits with it', () => {
  const kinds = [];
  const parser = new LogParser(({ kind }) => kinds.push(kind));
  parser.push(logOf(log.buy('Tin', 1, 5), log.arriveAt('RR_P2_L4')));
  parser.idle(1_000);
  parser.idle(3_999);
  expect([kinds, parser.totals.spent]).toEqual([['session', 'location'], 0]);
  parser.idle(4_000);
  expect([kinds, parser.totals.spent]).toEqual([['session', 'location', 'trade'], 5]);

  parser.push(Buffer.from(log.stamped(log.buy('Tin', 1, 5), T0).repeat(100)));
  expect(parser.undecided).toHaveLength(MAX_UNDECIDED);
});

describe.skipIf(lackingRecordings())('real logs', () => {
  const read = (name) => parsed(readFileSync(recording('game-logs', name))).events;

  test('the hauling excerpt has 7 accepted contracts, their stops and 7 endings', () => {
    const contracts = read('excerpt-4.8-hauling.log').flatMap(({ data }) => data ?? []);
    const states = contracts.map(({ state }) => state).filter((state) => state !== 'objective');
    expect(states).toEqual([...Array(7).fill('accepted'), ...Array(7).fill('completed')]);
    const first = contracts.filter(({ key }) => key === contracts[0].key);
    expect(first[0].haul).toMatchObject({
      pickups: 1,
      deliveries: [{ commodity: 'Aluminum' }, { commodity: 'Aluminum' }],
    });
    expect(first.flatMap(({ stop }) => stop?.kind ?? [])).toEqual([
      'pickup',
      'pickup',
      'drop',
      'drop',
    ]);
  });

  test('the trade file has 4 trades, none cancelled by its error line', () => {
    const trades = read('lines-4.8-4.9-trade-haul-travel.log').filter(
      ({ kind }) => kind === 'trade',
    );
    expect(trades.map(({ data }) => [data.side, data.commodity, data.scu, data.total])).toEqual([
      ['sell', 'Corundum', 195, 1_978_794],
      ['sell', 'Methane', 224, 793_520],
      ['buy', 'Quartz', 288, 1_067_040],
      ['buy', 'Distilled Spirits', 128, 182_560],
    ]);
  });

  test("two hours of play hold two deaths, and none of the other players' wrecks", () => {
    const events = read('full-4.1.0-stanton-to-pyro.log');
    expect(events.filter(({ text }) => text.startsWith('Killed by'))).toHaveLength(2);
    expect(events.filter(({ kind }) => kind === 'combat')).toEqual([]);
  });

  test('no event holds a handle, an id or an address', () => {
    for (const name of readdirSync(recording('game-logs')).filter((file) =>
      file.endsWith('.log'),
    )) {
      const said = JSON.stringify(read(name).map(({ text, data }) => [text, data]));
      expect(said).not.toMatch(/TestPilot|Other_|\d{12}|1000001|192\.0\.2|GAMING-PC|winuser/);
    }
  });
});
