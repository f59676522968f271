import * as ledger from '@companion/rules/ledger';
import { LEG_STATUSES } from '@companion/shared/ledger';
import { largeBackup } from '@companion/testing/player-backup';
import fc from 'fast-check';
import { parseBackup } from '@/lib/backup/format';
import { readRecords, restoreRecords } from '@/lib/backup/records';
import { readCargo } from '@/lib/cargo/store';
import { openRecords } from '@/lib/db/databases';
import { newId } from '@/lib/db/records';
import { recordedEvents, recordTrade } from '@/lib/runs/logged';
import { readProfitSince, readRunTotals } from '@/lib/runs/store';
import { readSightings } from '@/lib/sightings/store';
import { booksAtHand } from './useLedger';
import { undoReceipt, writeBooks } from './write';

const GOODS = { commodityId: '47', commodityName: 'Laranite' };
const PILOT = {
  ships: [
    { id: 'ship', cargoScu: 696 },
    { id: 'other', cargoScu: 46 },
  ],
  activeShipId: 'ship',
};
const SELLER = [{ id: 'terminal:8', name: 'ArcCorp 056' }];
const LEGS = ['leg0-1', 'leg0-2', 'leg0-3', 'leg1-1'];

let database, clock;

/** One active run and one done run, of three legs each. */
async function begin() {
  clock = 1.8e12;
  jest.spyOn(Date, 'now').mockImplementation(() => clock);
  database = await openRecords();
  await restoreRecords(
    parseBackup(largeBackup({ runs: 2, cargoNotes: 0, contracts: 0 }, clock)).records,
  );
}

afterEach(() => jest.restoreAllMocks());

const apply = (rule) => async (sql) => {
  const books = await booksAtHand(sql, { runIds: ['run0', 'run1'] });
  return writeBooks(sql, books, rule(books, Date.now(), newId));
};

const log =
  (side, scu, total, more = {}) =>
  async (sql) => {
    const trade = {
      ...GOODS,
      eventId: `event ${clock}`,
      side,
      scu,
      total,
      at: clock,
      terminals: [],
      shipId: null,
    };
    return (await recordTrade(sql, { ...trade, ...more }, PILOT)).receipt;
  };

const [scu, total] = [fc.integer({ min: 1, max: 120 }), fc.nat(900_000)];
const shipId = fc.constantFrom('ship', 'other', null);
const step = fc.oneof(
  fc
    .tuple(fc.constantFrom('buy', 'sell'), scu, total, fc.record({ shipId }))
    .map((trade) => log(...trade)),
  fc
    .record({
      kind: fc.constantFrom('buy', 'sell', 'note'),
      scu,
      total,
      shipId,
      legId: fc.constantFrom(null, ...LEGS),
    })
    .map((given) =>
      apply((books, now, newId) =>
        ledger.entered(books, { ...ledger.entryFor('note', GOODS, now), ...given }, newId),
      ),
    ),
  fc
    .tuple(shipId, scu)
    .map(([id, amount]) =>
      apply((books, ...rest) => ledger.recounted(books, { ...GOODS, shipId: id }, amount, ...rest)),
    ),
  fc
    .tuple(fc.constantFrom(...LEGS), fc.constantFrom(...LEG_STATUSES))
    .map((change) => apply((books, ...rest) => ledger.withStatus(books, ...change, ...rest))),
  shipId.map((id) => apply((books, ...rest) => ledger.writtenOff(books, id, ...rest))),
  fc.nat(),
);

test('what the database sums up equals the rules’ sums over every deal, after any changes and Undo', async () => {
  async function check(steps) {
    await begin();
    const receipts = [];
    for (const each of steps) {
      clock += 420_000;
      if (typeof each === 'function') receipts.push(JSON.stringify(await database.write(each)));
      else
        for (const receipt of receipts.splice(each % receipts.length, 1))
          await database.write((sql) => undoReceipt(sql, JSON.parse(receipt)));
    }
    const all = await readRecords();
    const counted = all.deals.filter(
      ({ legId }) => !all.legs.find(({ id }) => id === legId)?.deferred,
    );
    const profitOf = (profits) => ledger.sum(profits, ({ profit }) => profit);
    const profit = profitOf(ledger.lotsOf(counted).map(ledger.lotSums));
    expect(await database.read(readCargo)).toEqual(ledger.cargoOf(all.deals));
    expect((await database.read(readRunTotals)).profit).toBeCloseTo(profit, 3);
    expect(profitOf(await database.read((sql) => readProfitSince(sql, 0)))).toBeCloseTo(profit, 3);
    expect(all.runs.map(({ status }) => status)).toEqual(
      ledger.runsOf(all).map(({ status }) => status),
    );
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), check), {
    seed: 13,
    numRuns: 25,
    endOnFailure: true,
  });
}, 120_000);

test('a logged or typed price is a sighting for as long as its deal stands, and a planned one is not', async () => {
  await begin();
  const prices = async () => (await database.read(readSightings)).map(({ price }) => price);
  const recorded = () => database.read((sql) => recordedEvents(sql, [`event ${clock}`]));
  await database.write(
    apply((books, ...rest) => ledger.withStatus(books, 'leg0-1', 'bought', ...rest)),
  );
  expect(await prices()).toEqual([]);

  const logged = await database.write(log('buy', 10, 71_000, { terminals: SELLER }));
  expect([await prices(), (await recorded()).size]).toEqual([[7100], 1]);
  const [{ id }] = logged.change.after.deals;
  const free = await database.write(apply((books) => ledger.corrected(books, id, { total: 0 })));
  expect(await prices()).toEqual([]);
  await database.write((sql) => undoReceipt(sql, free));
  expect(await prices()).toEqual([7100]);
  await database.write((sql) => undoReceipt(sql, logged));
  expect([await prices(), (await recorded()).size]).toEqual([[], 0]);
});
