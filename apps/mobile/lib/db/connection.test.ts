import Sqlite from 'better-sqlite3';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { useToast } from '@/lib/feedback/toast';
import { files, pathOf } from '@/test/sqlite';
import { inSampleMode, setSampleMode } from '@/lib/settings/sampleMode';
import { databaseOf, openRecords } from './databases';
import { MIGRATIONS } from './migrations';
import { explainFailure } from './problems';
import { saveRecords } from './records';
import { preferences } from './tables/preferences';

const put = (sql, key, value = '1') => sql.insert(preferences).values({ key, value });
const keys = async () =>
  (await databaseOf().read((sql) => sql.select().from(preferences))).map(({ key }) => key);

test('overlapping writes take turns, and a failed one leaves nothing behind', async () => {
  await openRecords();
  const pair = (first, second) =>
    saveRecords(async (sql) => {
      await put(sql, first);
      await put(sql, second);
    });
  const outcomes = await Promise.all([pair('a', 'b'), pair('c', 'a'), keys(), pair('d', 'e')]);
  expect(outcomes).toMatchObject([{ ok: true }, { ok: false }, ['a', 'b'], { ok: true }]);
  expect(await keys()).toEqual(['a', 'b', 'd', 'e']);
});

test('a full disk is said to be so, and loses nothing', async () => {
  await openRecords();
  await saveRecords((sql) => put(sql, 'kept'));
  const file = files.get(pathOf('player'));
  file.pragma(`max_page_count = ${file.pragma('page_count', { simple: true })}`);

  const large = JSON.stringify('x'.repeat(100_000));
  expect(await saveRecords((sql) => put(sql, 'large', large))).toEqual({ ok: false });
  expect(useToast.getState().toast.message).toMatch(/storage is full/);

  file.pragma('max_page_count = 100000');
  await saveRecords((sql) => put(sql, 'later'));
  expect(await keys()).toEqual(['kept', 'later']);
});

describe('a file that cannot be trusted is explained and never changed', () => {
  const folder = mkdtempSync(join(tmpdir(), 'records-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  const healthy = (version) =>
    new Sqlite(':memory:')
      .exec(`${MIGRATIONS.join('')}; PRAGMA user_version = ${version}`)
      .serialize();

  test.each([
    ['newer', () => healthy(MIGRATIONS.length + 1), /newer version/],
    ['not a database', () => Buffer.alloc(8192, 'x'), /damaged/],
    ['partly overwritten', () => healthy(MIGRATIONS.length).fill(7, 4096, 3 * 4096), /damaged/],
  ])('%s', async (name, bytes, message) => {
    const path = join(folder, name);
    writeFileSync(path, bytes());
    const before = readFileSync(path);
    files.set(pathOf('player'), new Sqlite(path));
    expect(await openRecords().catch(explainFailure)).toMatch(message);
    files.get(pathOf('player')).close();
    expect(readFileSync(path).equals(before)).toBe(true);
  });
});

test.each([
  [[true, true], true],
  [[true, false], false],
  [[true, false, true], true],
])('sample mode switched to %j in one go ends as %s, with no failure', async (changes, on) => {
  await openRecords();
  expect(await Promise.all(changes.map(setSampleMode))).not.toContain(false);
  expect(inSampleMode()).toBe(on);
  expect(databaseOf().name).toBe(on ? 'sample' : 'player');
});
