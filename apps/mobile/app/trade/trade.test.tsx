import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { readCargo } from '@/lib/cargo/store';
import { databaseOf } from '@/lib/db/databases';
import { addShip } from '@/lib/fleet/store';
import { cachedList } from '@/lib/market/fetching';
import { readRuns, readRunTotals } from '@/lib/runs/store';
import { launchApp, write } from '@/test/launch';

const read = (work) => databaseOf().read(work);
const tap = (element) => act(async () => fireEvent.press(element));
const press = async (text) => tap(await screen.findByText(text));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function takeTopRoute() {
  const [top] = await screen.findAllByTestId('route');
  await tap(within(top).getByText(/ aUEC$/));
}

test('a route becomes a run, which records real figures and chains from its buyer', async () => {
  await launchApp();
  const hulls = await cachedList('hulls');
  await act(() =>
    write((sql) =>
      addShip(
        sql,
        hulls.find(({ name }) => name === 'Constellation Andromeda'),
      ),
    ),
  );
  await takeTopRoute();

  await press('Adjust');
  await type('Amount', '0');
  await press('Mark bought');
  await screen.findByText(/^Enter a number from 0.01/);
  await type('Amount', ' 50 SCU');
  await type('Price per SCU', '1k');
  await press('Mark bought');
  await screen.findByText(/^Sell 50 SCU /);

  await press('Adjust');
  await type('Amount', '40');
  await type('Price per SCU', '1500');
  await press('Mark sold');
  await screen.findByLabelText('Real profit: +20,000');
  expect(await read(readRunTotals)).toMatchObject({ profit: 20_000, soldScu: 40 });

  await screen.findByText('10 SCU is in Cargo Notes.');
  await screen.findByLabelText('Aboard: 10 SCU');
  expect(await read(readCargo)).toMatchObject([{ scu: 10, cost: 10_000 }]);

  await press('Chain next leg from here');
  await screen.findByText('86 SCU');
  await takeTopRoute();
  await screen.findByText('Added to the run');
  const [{ legs }] = await read((sql) => readRuns(sql, 'active'));
  expect(legs).toMatchObject([
    { status: 'sold', real: { loadedScu: 50, soldScu: 40 } },
    { status: 'planned', fromTerminalId: legs[0].toTerminalId },
  ]);
  expect(legs[1].scu).toBeLessThanOrEqual(86);
});
