import { searchOver } from '@companion/shared/search';
import { lackingRecordings, RECORDED_AT } from '@companion/testing/needs';
import { enlarged } from '@companion/testing/provider-enlarged';
import { recordedFiles } from '@companion/testing/provider-recordings';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAtlas, locationText } from '../atlas';
import { pack } from '../columns';
import { hullText, sortedHulls } from '../hull-search';
import { adapterOver } from './test/saved';

describe.skipIf(lackingRecordings())('on the recorded replies', { timeout: 60_000 }, () => {
  const market = adapterOver(recordedFiles());
  let locations, atlas;
  beforeAll(async () => {
    locations = (await market.locations()).list;
    atlas = createAtlas(locations);
  });

  test('every live terminal hangs once under one of three systems', () => {
    const systems = atlas.children(null);
    expect(systems.map(({ name }) => name)).toEqual(['Nyx', 'Pyro', 'Stanton']);
    const terminals = systems.flatMap(({ id }) => atlas.terminalsUnder(id));
    expect([terminals.length, new Set(terminals).size]).toEqual([759, 759]);
    expect(atlas.where('terminal:6')).toBe('Wala · ArcCorp · Stanton');
    expect(atlas.where('terminal:148')).toBe('Area 18 · ArcCorp · Stanton');
    expect(atlas.path('terminal:259').at(-2).name).toBe('Seraphim Station');
    expect(atlas.where('terminal:778')).toBe('Nyx');
  });

  test('terminals are found by place, body and system', () => {
    const search = searchOver(
      locations.filter(({ terminal }) => terminal?.service === 'commodity'),
      (each) => locationText(atlas, each),
    );
    const ids = (query) => search(query).map(({ id }) => id);
    expect(ids('tdd area18')).toEqual(['terminal:12']);
    expect(ids('lyria')).toEqual(['terminal:77', 'terminal:78']);
    expect(ids('nyx')).toContain('terminal:778');
  });

  test('prices lose only their 4 duplicates and 17 closed quotes', async () => {
    const { list, skipped } = await market.prices({ locations });
    expect([list.quotes.length, skipped]).toEqual([2597 - 4 - 17, 0]);
    expect(list.commodities.filter(({ illegal }) => illegal)).toHaveLength(18);
    expect(Math.max(...list.quotes.map(({ observedAt }) => observedAt))).toBe(RECORDED_AT);
  });

  test('hulls are found as players name them', async () => {
    const { list } = await market.hulls();
    const names = (query) => searchOver(sortedHulls(list), hullText)(query).map(({ name }) => name);
    expect(list).toHaveLength(280);
    expect(names('c2')[0]).toBe('C2 Hercules Starlifter');
    expect(names('herc')).toHaveLength(3);
    expect(names('crusader')).toContain('Mercury Star Runner');
    expect(names('rsi connie taurus')).toEqual(['Constellation Taurus']);
    expect(names('caterpilar')[0]).toBe('Caterpillar');
  });

  test('travel joins all three systems', async () => {
    const { gateways, refuelTerminalIds } = (await market.travel({ locations })).list;
    expect([gateways.length, refuelTerminalIds.length]).toEqual([3, 97]);
  });

  test('the shop has every part and hull', async () => {
    expect((await market.shopStock({ locations })).list.items).toHaveLength(564 + 280);
  });

  test("ten times the market still fits Android's 2 MB for one entry", async () => {
    const large = adapterOver(enlarged(recordedFiles()));
    const { list } = await large.locations();
    const prices = (await large.prices({ locations: list })).list;
    expect(prices.quotes).toHaveLength(25_760);
    for (const each of [list, prices]) expect(JSON.stringify(pack(each)).length).toBeLessThan(2e6);
  });
});
