import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import * as log from './demo/lines';
import { finderAt, finderOn, installsNamedIn } from './finder';
import { startJournal } from './index';

const award = (amount, ts) => log.stamped(log.notice(`Awarded ${amount} aUEC`), ts);
const soon = (read) => expect.poll(read, { interval: 10, timeout: 15_000 });

let root;
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'journal-'));
  return () => rmSync(root, { recursive: true });
});

function put(path, text = '', writtenAt = Date.now() / 1000) {
  const file = join(root, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, text);
  utimesSync(file, writtenAt, writtenAt);
  return file;
}

function follow(options, cursor = null) {
  const seen = { amounts: [], texts: [], last: null, sentences: [] };
  const journal = startJournal({ ...options, report: (line) => seen.sentences.push(line) });
  onTestFinished(journal.stop);
  journal.subscribe(cursor, (update) => {
    seen.amounts.push(...update.events.flatMap(({ data }) => data?.amount ?? []));
    seen.texts.push(...update.events.map(({ text }) => text));
    seen.last = update;
  });
  return { seen, journal };
}

describe('following', { timeout: 30_000 }, () => {
  test('a missing file, a half-written line, and restarts of the game', async () => {
    const path = join(root, 'LIVE', 'Game.log');
    const { seen } = follow({ source: { kind: 'path', path } });
    await soon(() => seen.last.status).toEqual({ state: 'waiting', channel: 'LIVE' });

    const second = award(2, 1_000);
    put('LIVE/Game.log', award(1, 1_000) + second.slice(0, 90));
    await soon(() => seen.amounts).toEqual([1]);
    appendFileSync(path, second.slice(90));
    await soon(() => seen.amounts).toEqual([1, 2]);

    // The new log is already longer than the old one, so only its first line gives it away.
    renameSync(put('next', award(3, 2_000) + award(4, 2_000) + award(5, 2_000)), path);
    await soon(() => seen.amounts).toEqual([1, 2, 3, 4, 5]);
    expect(seen.last.totals.earned).toBe(12);

    rmSync(path);
    await soon(() => seen.last.status.state).toBe('waiting');
    put('LIVE/Game.log', award(6, 3_000));
    await soon(() => seen.amounts).toEqual([1, 2, 3, 4, 5, 6]);
    expect(seen.sentences.at(-1)).toBe(`Following ${path}`);
    expect(JSON.stringify(seen.last)).not.toContain('journal-');
  });

  test('a log that is cut back to its first lines skips no event', async () => {
    const start = log.stamped(log.gameStart(), 1_000);
    const awards = (ts, ...amounts) => amounts.map((amount) => award(amount, ts)).join('');
    const path = put('Game.log', start + awards(2_000, 1, 2, 3));
    const { seen, journal } = follow({ source: { kind: 'path', path } });
    await soon(() => seen.amounts).toEqual([1, 2, 3]);
    expect(await journal.currentLog()).toEqual({ folder: root, startedAt: 1_000 });

    truncateSync(path, start.length);
    appendFileSync(path, awards(3_000, 4, 5));
    await soon(() => seen.amounts).toEqual([1, 2, 3, 4, 5]);
    // This time it has outgrown its former length before the bridge looks.
    renameSync(put('next', start + awards(4_000, 6, 7, 8, 9)), path);
    await soon(() => seen.amounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('what was logged while the bridge was off is read from the logs moved away', async () => {
    const path = put('Game.log', award(1, 1_000));
    const before = follow({ source: { kind: 'path', path } });
    await soon(() => before.seen.amounts).toEqual([1]);
    before.journal.stop();

    put('logbackups/c.log', award(9, 500), 1);
    put('logbackups/b.log', award(1, 1_000) + award(2, 1_500), 2);
    put('logbackups/a.log', award(3, 2_000), 3);
    put('Game.log', award(4, 3_000));
    const returning = follow({ source: { kind: 'path', path } }, before.seen.last.cursor);
    const fresh = follow({ source: { kind: 'path', path } });
    await soon(() => [returning.seen.amounts, fresh.seen.amounts]).toEqual([[2, 3, 4], [4]]);
  });

  test('a log of many chunks gives its last 500 events and no earlier ones', async () => {
    const amounts = Array.from({ length: 5_000 }, (_, index) => index + 1);
    const path = put('Game.log', amounts.map((amount) => award(amount)).join(''));
    const { seen } = follow({ source: { kind: 'path', path } });
    await soon(() => seen.amounts.at(-1)).toBe(5_000);
    expect(seen.amounts).toEqual(amounts.slice(-500));
  });

  test('a log that cannot be read is said to be so', async () => {
    mkdirSync(join(root, 'Game.log'));
    const { seen } = follow({ source: { kind: 'path', path: root } });
    await soon(() => seen.last.status.state).toBe('unreadable');
  });

  test('with no game on the PC, the bridge says what to do', async () => {
    const machine = { launcherLogs: [join(root, 'none.log')], drives: [root] };
    const { seen, journal } = follow({ source: { kind: 'auto' }, machine });
    await soon(() => seen.sentences[0]).toContain('--log');
    expect([seen.last.status.state, await journal.gameFolder()]).toEqual(['searching', null]);
  });

  test('the demo starts at once', async () => {
    const { seen } = follow({ source: { kind: 'demo' } });
    await soon(() => seen.texts).toContainEqual(expect.stringMatching(/^At /));
    expect(seen.last.status.state).toBe('demo');
  });
});

describe('finding', () => {
  test("the launcher's log names installs in each of its forms", () => {
    const text = String.raw`
      { "t":"1", "[main][info] ": "[Launcher::launch] Launching Star Citizen LIVE from (D:\\Games\\StarCitizen\\LIVE)"  },
      { "t":"2", "[main][info] ": "Launching Star Citizen PTU from (C:\Program Files (x86)\RSI\StarCitizen\PTU)" },
      { "t":"3", "[main][info] ": "Installing Star Citizen LIVE 4.10.0 at G:\\Spiele für mich\\StarCitizen" },`;
    expect(installsNamedIn(text)).toEqual([
      'D:\\Games\\StarCitizen',
      'C:\\Program Files (x86)\\RSI\\StarCitizen',
      'G:\\Spiele für mich\\StarCitizen',
    ]);
  });

  test('the channel that was played last wins, and a later launch takes over', async () => {
    const live = put('deep/in/here/StarCitizen/LIVE/Game.log', '', 2_000);
    const preview = put('deep/in/here/StarCitizen/TECH-PREVIEW/Game.log', '', 1_000);
    const launcher = put('log.log', `"Launching Star Citizen LIVE from (${dirname(live)})"`);
    const find = finderOn({ launcherLogs: [launcher], drives: [] });
    expect(await find(null)).toBe(live);
    utimesSync(preview, 2_001, 2_001);
    expect(await find(live)).toBe(live);
    utimesSync(preview, 2_100, 2_100);
    expect(await find(live)).toBe(preview);
  });

  test.each(['Program Files/Roberts Space Industries', 'Star Citizen', 'Games', '.'])(
    "without the launcher's log, an install under %s is found",
    async (library) => {
      const path = put(`E/${library}/StarCitizen/HOTFIX/Game.log`);
      const drives = [join(root, 'D'), join(root, 'E')];
      expect(await finderOn({ launcherLogs: [], drives })(null)).toBe(path);
    },
  );

  test('a given path may be the log or any of three folders above it', async () => {
    const path = put('Games/StarCitizen/LIVE/Game.log');
    for (const given of [path, join(path, '..'), join(path, '../..'), join(path, '../../..')]) {
      expect(await finderAt(given)(null)).toBe(path);
    }
  });
});
