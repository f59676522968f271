import { blankContract, blankLoad, blankStop } from '@companion/rules/hauling';
import { contractFormSchema } from '@companion/shared/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { databaseOf } from '@/lib/db/databases';
import { contractStops } from '@/lib/db/tables/contracts';
import {
  addContract,
  clearDoneStops,
  listContracts,
  setContractStatus,
  setPayout,
  tickStops,
} from '@/lib/hauling/contracts';
import { launchApp, visit, write } from '@/test/launch';

const stop = (kind, locationName) => ({ ...blankStop(kind), locationName, boxes: '168' });
const entry = contractFormSchema.parse({
  ...blankContract(),
  title: 'Small Cargo Haul',
  payout: '90,250',
  maxBoxScu: '32',
  loads: [
    {
      ...blankLoad(),
      commodityName: 'Waste',
      stops: [stop('pickup', 'Depot One'), stop('drop', 'Port Tressler')],
    },
  ],
});

const saved = async () => (await databaseOf().read((sql) => listContracts(sql)))[0];
const press = async (role, name) => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};

beforeEach(async () => {
  await launchApp({ sample: false });
  await write((sql) => addContract(sql, entry, 'log', '0123456789ab'));
});

test('a contract is hauled in boxes, and deleted with its stops', async () => {
  await visit('HaulRoute');
  expect(await screen.findAllByText('Boxes: 5 × 32, 1 × 8')).toHaveLength(2);
  await press('button', 'Done at Depot One');
  expect(await screen.findByLabelText('Stops left: 1')).toBeOnTheScreen();
  await press('checkbox', /Unload 168 SCU Waste/);
  expect(await screen.findByLabelText('Stops left: 0')).toBeOnTheScreen();
  const contract = await saved();
  expect(contract).toMatchObject({ status: 'done', finishedAt: expect.any(Number) });

  await visit('Contract', { contractId: contract.id });
  await press('button', 'Delete');
  await screen.findByText('Small Cargo Haul deleted');
  expect(await databaseOf().read((sql) => sql.select().from(contractStops))).toEqual([]);
});

test('status and ticks agree after each change, and each undo gives back what was there', async () => {
  const { id, stops } = await saved();
  const changes = [
    [(sql) => setContractStatus(sql, id, 'abandoned'), 'abandoned', 0],
    [(sql) => tickStops(sql, [stops[0]], true), 'inProgress', 1],
    [(sql) => setContractStatus(sql, id, 'done'), 'done', 2],
    [(sql) => setPayout(sql, id, 91_000), 'done', 2],
    [(sql) => tickStops(sql, [stops[0]], false), 'accepted', 0],
  ];
  const steps = [];
  for (const [change, status, ticks] of changes) {
    steps.unshift({ before: await saved(), undo: await databaseOf().write(change) });
    const after = await saved();
    expect([after.status, after.stops.filter(({ done }) => done).length]).toEqual([status, ticks]);
  }
  expect((await saved()).payout).toBe(91_000);
  for (const { before, undo } of steps) {
    await databaseOf().write(undo);
    expect(await saved()).toEqual(before);
  }
});

test('cleared stops return ahead of those ticked since', async () => {
  const { stops } = await saved();
  await databaseOf().write((sql) => tickStops(sql, [stops[0]], true));
  const undo = await databaseOf().write((sql) => clearDoneStops(sql, stops[0]));
  await databaseOf().write((sql) => tickStops(sql, [stops[1]], true));
  expect((await saved()).stops.map(({ turn }) => turn)).toEqual([null, 1]);
  await databaseOf().write(undo);
  expect((await saved()).stops.map(({ turn }) => turn)).toEqual([1, 2]);
});
