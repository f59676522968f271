import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { databaseOf } from '@/lib/db/databases';
import { contractStops } from '@/lib/db/tables/contracts';
import { listContracts } from '@/lib/hauling/contracts';
import { holdScan } from '@/lib/scan/scanned';
import { launchApp, visit } from '@/test/launch';

jest.mock('@/lib/scan/pictureFile');

const read = (value, doubt = null) => ({ value, doubt, id: null });
const scan = {
  source: 'camera',
  picture: { uri: 'file:///contract.jpg', width: 1920, height: 1080 },
  draft: {
    title: read('Small Cargo Haul'),
    payout: read(90_250),
    notices: [{ kind: 'cutOff', message: 'The list may go on below.' }],
    loads: [
      {
        commodity: read('Waste'),
        scu: read(188, 'This could be 168.'),
        drop: read('Port Tressler'),
        pickups: [read('Depot One'), read('Depot Two')],
      },
    ],
  },
};

const saved = () => databaseOf().read((sql) => listContracts(sql));
const press = async (role, name) => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};
const typeDelivery = (text) =>
  act(async () => fireEvent.changeText(screen.getAllByLabelText('Boxes')[2], text));

test('a scan is corrected, saved on Confirm alone, hauled and deleted with its stops', async () => {
  await launchApp({ sample: false });
  holdScan(scan);
  await visit('ScanReview', { from: 'scan' });
  expect(await screen.findByText('This could be 168.')).toBeOnTheScreen();
  expect(screen.getByText('The list may go on below.')).toBeOnTheScreen();
  expect(screen.getByLabelText('The scanned picture')).toBeOnTheScreen();

  await typeDelivery('0');
  expect(await screen.findByText('Enter a number from 1 to 999.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await typeDelivery('168');
  expect(screen.queryByText('This could be 168.')).toBeNull();
  expect(await saved()).toEqual([]);

  await press('button', 'Confirm');
  await waitFor(async () => expect(await saved()).toHaveLength(1));
  const [contract] = await saved();
  expect(contract).toMatchObject({ payout: 90_250, source: 'camera', status: 'accepted' });
  expect(contract.stops.map(({ boxes, estimated }) => [boxes, estimated])).toEqual([
    [84, true],
    [84, true],
    [168, false],
  ]);
  await waitFor(() =>
    expect(require('@/lib/scan/pictureFile').discardPicture).toHaveBeenCalledWith(scan.picture),
  );

  await visit('HaulRoute');
  await press('checkbox', /Unload 168 SCU Waste/);
  expect(await screen.findByLabelText('Stops left: 0')).toBeOnTheScreen();
  expect(await saved()).toMatchObject([{ status: 'done' }]);

  await visit('Contract', { contractId: contract.id });
  await press('button', 'Delete');
  await screen.findByText('Small Cargo Haul deleted');
  expect(await databaseOf().read((sql) => sql.select().from(contractStops))).toEqual([]);
});
