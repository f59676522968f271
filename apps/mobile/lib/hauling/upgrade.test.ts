import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseBackup } from '@/lib/backup/format';
import { readRecords } from '@/lib/backup/records';
import { openRecords } from '@/lib/db/databases';
import { files, newFile, pathOf, query } from '@/test/sqlite';

const released = (name) => readFileSync(join(__dirname, '../../test/formats', name));
const ticksIn = ({ contractStops }) => contractStops.map(({ done, turn }) => ({ done, turn }));

test('a contract of format 1 that was marked done with stops left has them ticked', async () => {
  const backup = JSON.parse(released('backup-1.json'));
  expect(ticksIn(backup.records)).toContainEqual({ done: false, turn: null });
  const allTicked = backup.records.contractStops.map(() => ({ done: true, turn: null }));

  for (const contract of backup.records.contracts) contract.status = 'done';
  expect(ticksIn(parseBackup(JSON.stringify(backup)).records)).toEqual(allTicked);

  const file = await newFile(released('database-1.db'));
  query(file, "UPDATE contracts SET status = 'done'");
  files.set(pathOf('player'), file);
  await openRecords();
  expect(ticksIn(await readRecords())).toEqual(allTicked);
});
