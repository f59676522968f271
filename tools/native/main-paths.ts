// Takes each pure package down its main path, so that two engines' results can be compared.
import { createBridgeClient } from '@companion/link/client';
import { FakeBridge } from '@companion/link/fake-bridge';
import { createAtlas } from '@companion/market/atlas';
import { pack, unpack } from '@companion/market/columns';
import { hullText } from '@companion/market/hull-search';
import { sampleHulls } from '@companion/market/sample/hulls';
import { sampleLocations, sampleTravel } from '@companion/market/sample/map';
import { samplePrices } from '@companion/market/sample/prices';
import { draftContract, gazetteerOf, placeFinder } from '@companion/rules/contract-text';
import { haulMap, orderStops } from '@companion/rules/hauling';
import { applyMods } from '@companion/rules/mining';
import { fuelStopsIn, planFlight } from '@companion/rules/nav';
import { indexMarket, runToEnd, searchRoutes } from '@companion/rules/trade';
import { createTravelModel } from '@companion/rules/travel';
import { hullSchema } from '@companion/shared/fleet';
import { ageLabel, auec, compact } from '@companion/shared/format';
import { searchOver } from '@companion/shared/search';

const now = 1_790_000_000_000;
const locations = sampleLocations();
const prices = samplePrices(now);
const travel = createTravelModel(locations, sampleTravel());
const terminals = [...new Set(prices.quotes.map(({ terminalId }) => terminalId))];

const CONTRACT = `Reward 68,750
Deliver 0/96 SCU of Titanium to Port Tressler above microTech.
Collect Titanium from Everus Harbor.`;

function routes() {
  const index = runToEnd(indexMarket({ locations, prices, travel }));
  const ship = { cargoScu: 96, maxBoxScu: 32, needsLoadingDock: false };
  return terminals.slice(0, 6).flatMap((startId, at) => {
    const options = { fill: at % 2 === 0 };
    const query = { startId, ship, budget: 400_000, maxLegs: 4, now, staleHours: 6, options };
    return runToEnd(searchRoutes(index, query)).routes.slice(0, 3);
  });
}

function haul() {
  const map = haulMap(locations, travel, placeFinder(locations));
  const places = ['Everus Harbor', 'Port Tressler', 'Baijini Point', 'Everus Harbor'];
  const stops = places.map((locationName, id) => ({
    id,
    kind: id % 2 === 0 ? ('pickup' as const) : ('drop' as const),
    load: String(id >> 1),
    place: map.placeOf({ locationId: null, locationName }),
    scu: 75,
    estimated: false,
  }));
  return orderStops(stops, { ...map.chartOf([]), holdScu: 96, start: null });
}

async function link() {
  const bridge = new FakeBridge(() => 0);
  const client = createBridgeClient({ ...bridge, deviceName: 'Zoë’s tablet' });
  const paired = await client.pair({ host: '192.168.1.20', port: 47_821 }, bridge.code);
  if (!paired.ok) return paired;
  client.setTiles([{ id: 'gear', label: 'Gear', keys: ['n'], mode: 'tap', pressMs: 60 }]);
  await new Promise<void>((settled) => {
    client.connect(paired.pairing);
    client.subscribe(() => client.getState().status !== 'connecting' && settled());
  });
  const state = client.getState();
  const press = await client.press('gear');
  client.disconnect();
  return { paired, state, press, received: bridge.received };
}

export const mainPaths = async () => ({
  routes: routes(),
  haul: haul(),
  contract: draftContract(CONTRACT, gazetteerOf(locations, prices.commodities)),
  flight: planFlight({
    travel,
    fuelStops: fuelStopsIn(createAtlas(locations).byId, sampleTravel().refuelTerminalIds),
    drive: { tankScu: 1, scuPerGm: 0.02 },
    fromId: terminals[0]!,
    toId: terminals.at(-1)!,
  }),
  rock: applyMods(42.5, [-0.3, 0.1]),
  cache: unpack(pack(prices)),
  hulls: searchOver(sampleHulls(), hullText)('andromeda').map((hull) => hullSchema.parse(hull)),
  words: [auec(-1_234_567.5), compact(1_250_000), ageLabel(now - 8 * 3_600_000, now)],
  link: await link(),
});
