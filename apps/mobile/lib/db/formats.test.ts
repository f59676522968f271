import { cargoOf, runFigures, runsOf } from '@companion/rules/ledger';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BACKUP_FORMAT, decodeBackup, parseBackup } from '@/lib/backup/format';
import { checkRecords, readRecords, restoreRecords } from '@/lib/backup/records';
import { backedUp } from '@/lib/backup/tables';
import { files, newFile, pathOf, query } from '@/test/sqlite';
import { openRecords, openSample } from './databases';
import { MIGRATIONS } from './migrations';

// Each released format, as the app of that time wrote it for the same records and what was new in it.
// Never edit one.
const released = (name) => readFileSync(join(__dirname, '../../test/formats', name));
const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

function expectTheSampleRecords(records, format) {
  expect(records).toMatchObject({
    ships: [
      { hull: { name: 'Constellation Andromeda', cargoScu: 96 } },
      { nickname: 'Night Owl', corrections: { cargoScu: 40 } },
    ],
    contracts: [{ title: 'Small Haul', payout: 50_250, status: 'inProgress' }],
    contractStops: [{ done: true }, { locationName: 'A depot of my own', boxes: 12 }],
    loadouts: [{ resistance: 42.5, consumableIds: ['sabir'] }],
    tiles: [{ label: 'Doors', builtIn: false, doubleTap: false }],
  });
  expect(records.settings).toContainEqual({ key: 'staleHours', value: '12' });
  const [run, ...later] = runsOf(records);
  expect(run).toMatchObject({ shipName: 'Night Owl', budget: 500_000 });
  expect(run.legs).toMatchObject([
    {
      status: 'sold',
      illegal: false,
      scu: 40,
      real: { loadedScu: 38, unitCost: 7010, income: 38 * 8490.5 },
    },
    { status: 'deferred', shares: [], real: { loadedScu: 40, leftScu: 0 } },
  ]);
  expect(runFigures(run)).toMatchObject({ planned: 60_000, real: 56_259, cash: 476_259 });
  expect(cargoOf(records.deals)).toMatchObject([
    { commodityName: 'Iron', scu: 40, shipId: null, cost: null },
  ]);
  if (format < 2) return expect(later).toEqual([]);

  const deals = [{ source: 'logged', eventId: 'event' }, { kind: 'writeOff' }];
  const leg = {
    status: 'sold',
    shares: [{ scu: 40 }],
    detours: [{ terminalName: 'Seraphim' }],
    deals,
  };
  expect(later).toMatchObject([{ shipId: null, legs: [leg] }]);
  expect(records.sightings).toMatchObject([{ side: 'buy', price: 7100 }]);
  const filters = records.settings.find(({ key }) => key === 'trade.options');
  expect(JSON.parse(filters.value)).toMatchObject({ stationsOnly: true });
}

async function freshFile() {
  await openSample();
  return files.get(pathOf('sample'));
}

test.each(upTo(MIGRATIONS.length))('a database of format %d opens whole', async (format) => {
  files.set(pathOf('player'), await newFile(released(`database-${format}.db`)));
  await openRecords();
  expectTheSampleRecords(await readRecords(), format);

  const schemaOf = (file) => query(file, 'select name, sql from sqlite_schema order by 1');
  const fresh = await freshFile();
  expect(schemaOf(files.get(pathOf('player')))).toEqual(schemaOf(fresh));
});

test.each(upTo(BACKUP_FORMAT))('a backup of format %d restores whole', async (format) => {
  await openRecords();
  const { records } = parseBackup(released(`backup-${format}.json`).toString());
  await checkRecords(records);
  expect((await readRecords()).ships).toEqual([]);
  await restoreRecords(records);
  expect(await readRecords()).toEqual(records);
  expectTheSampleRecords(records, format);
});

test('the drizzle tables match the database, and a backup covers all but the passing ones', async () => {
  const fresh = await freshFile();
  const configsIn = (chosen) =>
    readdirSync(join(__dirname, 'tables'))
      .filter(chosen)
      .flatMap((file) => Object.values(require(`./tables/${file}`)))
      .map(getTableConfig);
  const configs = configsIn(() => true);
  const namesOf = (things) => things.map(({ name }) => name).sort();
  const tables = query(fresh, "select name from sqlite_schema where type = 'table'");
  expect(namesOf(configs)).toEqual(namesOf(tables));
  for (const { name, columns } of configs) {
    expect(namesOf(columns)).toEqual(namesOf(query(fresh, `PRAGMA table_info(${name})`)));
  }
  const inBackup = backedUp.map(([, { table }]) => getTableConfig(table));
  const passing = configsIn((file) => /^(journal|drafts)\./.test(file));
  expect(namesOf([...inBackup, ...passing])).toEqual(namesOf(tables));
});

describe('a bad backup is refused with its cause', () => {
  const changed = (change) => {
    const backup = JSON.parse(released('backup-1.json'));
    change(backup, backup.records);
    return JSON.stringify(backup);
  };

  test.each([
    ['cut short', () => changed(() => {}).slice(0, 900), /cut short/],
    ['empty', () => '', /not a backup/],
    ['another app’s', () => '{"ships": []}', /not a backup of this app/],
    ['newer', () => changed((backup) => (backup.format = BACKUP_FORMAT + 1)), /newer version/],
    ['a list missing', () => changed((_, all) => delete all.runs), /its runs are missing/],
    [
      'a wrong type',
      () => changed((_, all) => (all.legs[1].scu = '40')),
      /entry 2 of its legs has no usable “scu”/,
    ],
    [
      'a broken hull',
      () => changed((_, all) => (all.ships[0].hull = {})),
      /entry 1 of its ships has no usable “hull”/,
    ],
    [
      'an unknown key',
      () => changed((_, all) => (all.tiles[0].keys = ['format c:'])),
      /entry 1 of its tiles/,
    ],
    ['a pairing', () => changed((_, all) => (all.settings[0].key = 'bridgePairing')), /settings/],
    [
      'out of range',
      () => changed((_, all) => (all.contractStops[0].boxes = 0)),
      /: one of its contract stops has a figure that cannot be right.$/,
    ],
    [
      'an id twice',
      () => changed((_, all) => all.ships.push(all.ships[0])),
      /: one of its ships is there twice.$/,
    ],
    [
      'an orphan',
      () => changed((_, all) => (all.runs = [])),
      /: one of its legs belongs to a record that is missing.$/,
    ],
    [
      'a run with no legs',
      () => changed((_, all) => (all.legs = [])),
      /entry 1 of its runs has no legs/,
    ],
    [
      'countless empty legs',
      () => changed((_, all) => (all.legs = Array(300_000).fill({}))),
      /entry 1 of its legs/,
    ],
    [
      'countless faults in one row',
      () => changed((_, all) => (all.tiles[0].keys = Array(300_000).fill(0))),
      /too long/,
    ],
    [
      'not UTF-8',
      () =>
        decodeBackup(
          Buffer.from(
            changed((_, all) => (all.ships[0].nickname = 'Café')),
            'latin1',
          ),
        ),
      /not UTF-8/,
    ],
  ])('%s', async (_name, text, cause) => {
    await openRecords();
    await expect(async () => checkRecords(parseBackup(text()).records)).rejects.toThrow(cause);
  });
});
