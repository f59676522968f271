import { eventId } from '@companion/shared/journal';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openRecords } from '@/lib/db/databases';
import { loggedEvents } from '@/lib/db/tables/journal';
import { files, newFile, pathOf } from '@/test/sqlite';
import { claim, keepEvents, readTrades, readWaiting, settle } from './store';

const TIN = { side: 'sell', commodity: 'Tin', scu: 1, total: 5, place: null };

function arrival(offset, more = { data: TIN }) {
  const event = { session: 'abcdef012345', offset, ts: 7, text: '', kind: 'trade', ...more };
  return { id: eventId(event), event, at: 7, hull: null, demo: false };
}

const offsetsOf = (kept) => kept.map(({ event }) => event.offset);

test('what format 1 stored as answered is not offered again', async () => {
  const file = await newFile(readFileSync(join(__dirname, '../../test/formats/database-1.db')));
  file.run("insert into answered_events values ('abcdef012345:1', 7)");
  files.set(pathOf('player'), file);
  const database = await openRecords();
  await database.write((sql) => keepEvents(sql, [arrival(1), arrival(2), arrival(2)]));
  expect(offsetsOf(await database.read(readWaiting))).toEqual([2]);
});

test('an event is answered once, and a trade that hung before its answer is not offered', async () => {
  const database = await openRecords();
  await database.write((sql) => keepEvents(sql, [arrival(1), arrival(2)]));
  const [first, hung] = await database.read(readWaiting);
  await database.write((sql) => keepEvents(sql, [arrival(3, { withdraws: { offset: 2, ts: 7 } })]));
  const claims = [first, first, hung].map((kept) => database.write((sql) => claim(sql, [kept])));
  expect(await Promise.all(claims)).toEqual([true, false, false]);
  expect(await database.read((sql) => readTrades(sql, 9))).toMatchObject([
    { state: 'withdrawn' },
    { state: 'settled' },
  ]);
});

test('the table keeps the latest answered events, and every waiting one', async () => {
  const database = await openRecords();
  await database.write((sql) => keepEvents(sql, [arrival(0)]));
  for (const from of [1, 1_601, 3_201]) {
    const batch = Array.from({ length: 1_600 }, (_, index) => arrival(from + index));
    await database.write((sql) => keepEvents(sql, batch).then(() => settle(sql, batch)));
  }
  const kept = offsetsOf(await database.read((sql) => sql.select().from(loggedEvents)));
  expect(kept).toHaveLength(3_001);
  expect(kept).toEqual(expect.arrayContaining([0, 1_801, 4_800]));
});
