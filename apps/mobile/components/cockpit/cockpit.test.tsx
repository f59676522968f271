import { sampleHulls } from '@companion/market/sample/hulls';
import { sampleId } from '@companion/market/sample/map';
import { blankContract, blankLoad, blankStop } from '@companion/rules/hauling';
import { EMPTY_BOOKS } from '@companion/rules/ledger';
import { contractFormSchema } from '@companion/shared/contracts';
import { NO_TOTALS } from '@companion/shared/journal';
import { screen, waitFor } from '@testing-library/react-native';
import { pairedBridge } from '@/lib/bridge/test/fakeBridge';
import { addShip } from '@/lib/fleet/store';
import { addContract } from '@/lib/hauling/contracts';
import { connected, event, press, trade, write } from '@/lib/journal/test/game';
import { writeBooks } from '@/lib/ledger/write';
import { launchApp, visit } from '@/test/launch';

const says = (words) =>
  waitFor(() =>
    expect(screen.getByLabelText('Next step')).toHaveTextContent(words, { exact: false }),
  );

const stop = (kind, locationName) => ({
  ...blankStop(kind),
  ...{ locationName, locationId: sampleId('station', locationName), boxes: '40' },
});
const HAUL = contractFormSchema.parse({
  ...blankContract(),
  payout: '90,250',
  maxBoxScu: '16',
  loads: [
    {
      ...blankLoad(),
      commodityName: 'Waste',
      stops: [stop('pickup', 'Baijini Point'), stop('drop', 'Port Tressler')],
    },
  ],
});

/** A Cutlass that flies 45 Gm on a tank. */
function addCutlass(sql) {
  const hull = sampleHulls().find(({ name }) => name === 'Cutlass Black');
  return addShip(sql, { ...hull, quantumFuel: 45, fuelPerGm: 1 });
}

async function addRun(sql) {
  const { id: shipId } = await addCutlass(sql);
  const hold = {
    shipId,
    shipName: 'Cutlass',
    cargoScu: 46,
    maxBoxScu: 16,
    needsLoadingDock: false,
  };
  const [fromName, toName] = ['Nyx Gateway (Stanton)', 'Seraphim Station'];
  const leg = {
    ...{ id: 'leg', runId: 'run', order: 1, commodityId: '56', commodityName: 'Processed Food' },
    ...{ fromName, fromTerminalId: sampleId('terminal', fromName) },
    ...{ toName, toTerminalId: sampleId('terminal', toName) },
    ...{ scu: 4, buyPrice: 1000, sellPrice: 1400, buyObservedAt: 1, sellObservedAt: 1 },
    ...{ illegal: false, deferred: false, shares: [], detours: [] },
  };
  const run = { ...hold, id: 'run', budget: null, routeKey: '', createdAt: Date.now() };
  await writeBooks(sql, EMPTY_BOOKS, { runs: [run], legs: [leg], deals: [] });
}

const at = (name) => ({ totals: { ...NO_TOTALS, place: { name, system: 'Stanton' } } });

test('a haul is flown from the strip, with its refuel stop, and counts in the evening', async () => {
  const emit = await connected();
  await write(addCutlass);
  await write((sql) => addContract(sql, HAUL, 'manual'));
  await visit('Controls');
  await says('Load 40 SCU Waste at Baijini Point');
  await says('2 × 16, 1 × 8');
  await says('Out of range: refuel at Everus Harbor');

  await emit([], at('Baijini Point'));
  await press('Done');
  await says('Fly to Port Tressler to unload 40 SCU Waste');
  await emit([], at('Port Tressler'));
  await says('Unload 40 SCU Waste here at Port Tressler');
  await press('Done');
  await says('+90,250 aUEC profit this evening');
  await press('Undo');
  await says('Unload 40 SCU Waste here');
});

test('a haul with no start begins where the log last saw the pilot', async () => {
  const emit = await connected();
  await write((sql) => addContract(sql, HAUL, 'manual'));
  await visit('Hauling');
  await screen.findByLabelText('Start: At the first stop');
  await emit([], at('Everus Harbor'));
  expect(await screen.findByLabelText('Start: Everus Harbor')).toBeOnTheScreen();
});

test('a run and a haul share the strip, and a leg that cannot be bought is skipped', async () => {
  const emit = await connected();
  await write(addRun);
  await write((sql) => addContract(sql, HAUL, 'manual'));
  await visit('Controls');
  await says('Buy 4 SCU Processed Food');
  await emit([], at('Baijini Point'));
  await says('Load 40 SCU Waste here');
  await press('Run');
  await says('Fly to Nyx Gateway');

  await emit([], at('Nyx Gateway'));
  await press('Sold out');
  await says('New plan');
  await press('Dismiss');
  await press('Skip leg');
  await says('Fly to Baijini Point to load');
});

test('losing another ship than the run’s offers to write that ship’s cargo off', async () => {
  const emit = await connected();
  await write(addRun);
  const hull = sampleHulls().find(({ name }) => name === 'Constellation Andromeda');
  await write((sql) => addShip(sql, hull));
  await visit('Controls');
  const boarded = event('ship', 'Boarded', { hull: hull.name });
  const aboard = { totals: { ...NO_TOTALS, ship: hull.name } };
  await emit([boarded, trade('buy', 'Stims', 40, 160_000)], aboard);
  await press('Add cargo');
  await press('Make active');
  await says('Buy 4 SCU Processed Food');

  const wreck = event('combat', 'Lost', { lostShip: hull.name });
  await emit([{ ...wreck, ts: Date.now() + 1000 }], aboard);
  await says('Your ship was lost. Write off 40 SCU Stims?');
});

test('differing bindings never hide that the game is not in front', async () => {
  const bridge = await pairedBridge();
  const rebound = {
    action: 'spaceship_power/v_power_toggle',
    keys: ['f9'],
    problem: null,
    activation: null,
  };
  bridge.setBindings({ status: 'read', bindings: [rebound] });
  await launchApp();
  await visit('Controls');
  await screen.findByText('Your game uses other keys');
  bridge.gameInFront = false;
  expect(await screen.findByText('Star Citizen is not in front')).toBeOnTheScreen();
});
