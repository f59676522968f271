import { useToast } from '@/lib/feedback/toast';
import { files, newFile, pathOf, query } from '@/test/sqlite';
import { inSampleMode, setSampleMode } from '@/lib/settings/sampleMode';
import { databaseOf, openRecords } from './databases';
import { MIGRATIONS } from './migrations';
import { explainFailure } from './problems';
import { saveRecords } from './records';
import { preferences } from './tables/preferences';

const save = (work) => saveRecords({ tables: [preferences] }, work);
const put = (sql, key, value = '1') => sql.insert(preferences).values({ key, value });
const keys = async () =>
  (await databaseOf().read((sql) => sql.select().from(preferences))).map(({ key }) => key);

test('overlapping writes take turns, and a failed one leaves nothing behind', async () => {
  await openRecords();
  const pair = (first, second) =>
    databaseOf()
      .write(async (sql) => {
        await put(sql, first);
        await put(sql, second);
      })
      .then(
        () => ({ ok: true }),
        () => ({ ok: false }),
      );
  const outcomes = await Promise.all([pair('a', 'b'), pair('c', 'a'), keys(), pair('d', 'e')]);
  expect(outcomes).toMatchObject([{ ok: true }, { ok: false }, ['a', 'b'], { ok: true }]);
  expect(await keys()).toEqual(['a', 'b', 'd', 'e']);
});

test('reads that are asked for together answer together, and never pass a write', async () => {
  const database = await openRecords();
  const events = [];
  const counting = (name, times) =>
    database
      .readTogether(async (sql) => {
        while (--times) await sql.$count(preferences);
        events.push(`${name} read`);
        return sql.$count(preferences);
      })
      .then((count) => events.push(`${name} saw ${count}`));
  await Promise.allSettled([
    counting('quick', 1),
    database.readTogether((sql) => sql.run('no such statement')),
    counting('slow', 5),
    database.write((sql) => put(sql, 'a')),
    counting('late', 1),
  ]);
  expect(events).toEqual([
    'quick read',
    'slow read',
    'quick saw 0',
    'slow saw 0',
    'late read',
    'late saw 1',
  ]);
});

test('a full disk is said to be so, and loses nothing', async () => {
  await openRecords();
  await save((sql) => put(sql, 'kept'));
  const file = files.get(pathOf('player'));
  file.run(`PRAGMA max_page_count = ${query(file, 'PRAGMA page_count')[0].page_count}`);

  const large = JSON.stringify('x'.repeat(100_000));
  expect(await save((sql) => put(sql, 'large', large))).toEqual({ ok: false });
  expect(useToast.getState().toast.message).toMatch(/storage is full/);

  file.run('PRAGMA max_page_count = 100000');
  await save((sql) => put(sql, 'later'));
  expect(await keys()).toEqual(['kept', 'later']);
});

describe('a file that cannot be trusted is explained and never changed', () => {
  const healthy = async (version) =>
    (await newFile()).run(`${MIGRATIONS[0].join('')}; PRAGMA user_version = ${version}`).export();

  // sql.js gives out the bytes of databases only, so anything else must stay unreadable.
  function contents() {
    try {
      return Buffer.from(files.get(pathOf('player')).export());
    } catch {
      return Buffer.from('not a database');
    }
  }

  test.each([
    ['newer', () => healthy(MIGRATIONS.length + 1), /newer version/],
    ['not a database', () => Buffer.alloc(8192, 'x'), /damaged/],
    [
      'partly overwritten',
      async () => (await healthy(MIGRATIONS.length)).fill(7, 4096, 3 * 4096),
      /damaged/,
    ],
  ])('%s', async (_name, bytes, message) => {
    files.set(pathOf('player'), await newFile(await bytes()));
    const before = contents();
    expect(await openRecords().catch(explainFailure)).toMatch(message);
    expect(contents().equals(before)).toBe(true);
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
