import { sampleHulls } from '@companion/market/sample/hulls';
import { sampleId } from '@companion/market/sample/map';
import { EMPTY_BOOKS, withLeg } from '@companion/rules/ledger';
import { screen } from '@testing-library/react-native';
import { readCargo } from '@/lib/cargo/store';
import { newId } from '@/lib/db/records';
import { addShip } from '@/lib/fleet/store';
import { connected, event, press, read, soon, trade, write } from '@/lib/journal/test/game';
import { readBooks } from '@/lib/ledger/read';
import { writeBooks } from '@/lib/ledger/write';
import { readRun } from '@/lib/runs/store';
import { readSightings } from '@/lib/sightings/store';

const [SELLER, BUYER] = ['HDMS-Bezdek', 'Area 18'];
const TIN = { commodityId: '103', commodityName: 'Tin' };
const buy = (scu, total) => trade('buy', 'Tin', scu, total, SELLER);
const sell = (scu, total, at = BUYER) => trade('sell', 'Tin', scu, total, at);

const add = (books) => write((sql) => writeBooks(sql, EMPTY_BOOKS, { ...EMPTY_BOOKS, ...books }));

/** A run of one leg, which has the run's id too. */
const plan = (id, shipId, deals = []) =>
  add({
    runs: [
      {
        ...{ id, shipId, shipName: 'Cutlass Black', cargoScu: 46, maxBoxScu: null, budget: null },
        ...{ needsLoadingDock: false, routeKey: id, createdAt: Date.now() - 60_000 },
      },
    ],
    legs: [
      {
        ...{ id, runId: id, order: 1, ...TIN, illegal: false, deferred: false },
        ...{ fromTerminalId: sampleId('terminal', SELLER), fromName: SELLER, shares: [] },
        ...{ toTerminalId: sampleId('terminal', 'TDD Area 18'), toName: BUYER, detours: [] },
        ...{ scu: 40, buyPrice: 100, sellPrice: 150, buyObservedAt: 1, sellObservedAt: 1 },
      },
    ],
    deals,
  });

const typed = (kind, scu, total, shipId, legId = null) => ({
  ...{ id: newId(), kind, ...TIN, scu, total, shipId, legId, lotId: legId ?? newId() },
  ...{ terminalId: null, terminalName: null, at: Date.now(), source: 'typed', eventId: null },
});

const legOf = async (id) => (await read((sql) => readRun(sql, id))).legs[0];
const dealsOf = (id) => async () =>
  (await legOf(id)).deals.map(({ kind, scu, total }) => [kind, scu, total]);
const holds = async () =>
  Object.fromEntries((await read(readCargo)).map(({ shipId, scu }) => [shipId, scu]));

async function evening() {
  const emit = await connected();
  const own = async (name) =>
    (
      await write((sql) =>
        addShip(
          sql,
          sampleHulls().find((hull) => hull.name === name),
        ),
      )
    ).id;
  const [cutlass, hauler] = [await own('Cutlass Black'), await own('Hull A')];
  async function answer(events, label, outcome) {
    await emit(events);
    await press(label);
    await screen.findByText(outcome);
  }
  return { emit, answer, cutlass, hauler };
}

test('logged trades replace typed ones, add up, and go to the run and the ship that made them', async () => {
  const { emit, answer, cutlass, hauler } = await evening();
  await plan('first', cutlass, [typed('buy', 40, 4_000, cutlass, 'first')]);
  await answer([buy(40, 4_200)], 'Update leg', 'Leg 1 bought: 40 SCU Tin');
  expect(await read(readSightings)).toMatchObject([{ side: 'buy', price: 105 }]);
  await answer([sell(30, 4_500)], 'Mark sold', 'Leg 1 sold: 30 SCU Tin');
  await answer([sell(6, 840)], 'Add to leg', 'Leg 1 sold: 36 SCU Tin');
  const flown = [
    ['buy', 40, 4_200],
    ['sell', 30, 4_500],
    ['sell', 6, 840],
  ];
  await soon(dealsOf('first'), flown);

  // The done run still has 4 SCU of the same goods aboard.
  await plan('second', cutlass);
  await answer([buy(32, 3_520)], 'Mark bought', 'Leg 1 bought: 32 SCU Tin');
  const board = (hull) => event('ship', 'Boarded', { hull });
  await answer([board('Hull A'), buy(8, 880)], 'Add cargo', "Added 8 SCU Tin to Hull A's cargo");
  await emit([board('Cutlass Black'), sell(32, 5_120, 'Orison')]);
  await screen.findByText('Mark leg 1 sold to TDD Orison?');
  await press('Mark sold');
  await soon(dealsOf('second'), [
    ['buy', 32, 3_520],
    ['sell', 32, 5_120],
  ]);
  await soon(dealsOf('first'), flown);
  await soon(holds, { [cutlass]: 4, [hauler]: 8 });
});

test('a logged sale takes a leg before a note, and shrinks cargo that was set aside', async () => {
  const { answer, cutlass } = await evening();
  await add({ deals: [typed('note', 5, null, null)] });
  await plan('run', cutlass, [typed('buy', 40, 4_000, cutlass, 'run')]);
  await answer([sell(5, 750)], 'Mark sold', 'Leg 1 sold: 5 SCU Tin');
  await soon(holds, { [cutlass]: 35, null: 5 });

  await write(async (sql) => {
    const books = await readBooks(sql, { runIds: ['run'] });
    await writeBooks(sql, books, withLeg(books, 'run', { deferred: true }));
  });
  await answer([sell(20, 3_000, 'Orison')], 'Add to leg', /^Leg 1 sold/);
  await soon(holds, { [cutlass]: 15, null: 5 });
});
