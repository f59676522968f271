import { createAtlas } from '@companion/market/atlas';
import { fuelStopsIn, planFlight, treeRows } from '@companion/rules/nav';
import { catalogueOf } from '@companion/rules/shop';
import { createTravelModel } from '@companion/rules/travel';
import { lackingRecordings } from '@companion/testing/needs';
import { rowsOf } from '@companion/testing/provider-files';
import { recordedFiles } from '@companion/testing/provider-recordings';
import { beforeAll, describe, expect, test } from 'vitest';
import { loadMarket, marketOver, terminalId } from './replay/market';

describe.skipIf(lackingRecordings())('Nav and Shop on the recorded market', () => {
  let files, atlas, fly;

  beforeAll(async () => {
    files = recordedFiles();
    const { locations, travel } = await loadMarket(files);
    atlas = createAtlas(locations);
    const idOf = (name) => locations.find((each) => each.name === name).id;
    fly = (from, to, tankScu) =>
      planFlight({
        travel: createTravelModel(locations, travel),
        fuelStops: fuelStopsIn(atlas.byId, travel.refuelTerminalIds),
        drive: { tankScu, scuPerGm: 0.01 },
        fromId: idOf(from),
        toId: idOf(to),
      });
  }, 60_000);

  test('every live terminal appears once in the tree', () => {
    const live = rowsOf(files, 'terminals').filter((row) => row.is_available_live);
    const shown = treeRows(atlas.children, () => true).filter((row) => row.location.terminal);
    expect(shown.map(({ location }) => location.id).sort()).toEqual(
      live.map(({ id }) => terminalId(id)).sort(),
    );
  });

  test('Stanton to Pyro passes the gateways, with a stop or a warning for a small tank', () => {
    const direct = fly('Area 18', 'Ruin Station', 5);
    expect(direct.stages[0].steps.map(({ kind, toId }) => [kind, atlas.name(toId)])).toEqual([
      ['flight', expect.stringMatching(/^Pyro Gateway/)],
      ['jump', expect.stringMatching(/^Stanton Gateway/)],
      ['flight', 'Ruin Station'],
    ]);
    expect(direct.gm).toBeCloseTo(100, -1);

    const stopping = fly('Area 18', 'Ruin Station', 0.9);
    expect([stopping.fits, stopping.stages.length]).toEqual([true, 2]);
    expect(fly('Area 18', 'Ruin Station', 0.1).fits).toBe(false);
  });

  test('the shop lists parts that nobody stocks', async () => {
    const { list } = await marketOver(files).shopStock();
    const parts = catalogueOf(list).filter(({ item }) => item.kind === 'component');
    const unstocked = parts.filter(({ rarity }) => rarity.index === 100);
    expect(parts).toHaveLength(564);
    expect(unstocked.length).toBeGreaterThanOrEqual(161);
    expect(unstocked.flatMap(({ offers }) => offers)).toEqual([]);
  });
});
