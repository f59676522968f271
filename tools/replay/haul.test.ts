import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { saveFiles } from '@companion/testing/provider-files';
import { smallMarket } from '@companion/testing/provider-market';
import { afterAll, expect, test, vi } from 'vitest';
import { replay } from './haul';

const folder = mkdtempSync(join(tmpdir(), 'haul-'));
saveFiles(
  smallMarket({
    terminals: {
      Harbor: { planet: 'Home' },
      Refinery: { planet: 'Home' },
      Outpost: {},
      Quarry: {},
    },
  }),
  folder,
);
afterAll(() => rmSync(folder, { recursive: true }));

function run(queries) {
  vi.spyOn(process, 'stdin', 'get').mockReturnValue(Readable.from([JSON.stringify(queries)]));
  return replay(['--market', folder]);
}

const stops = [
  { id: 'unload', load: 1, place: 'Depot', kind: 'drop', scu: 100 },
  { id: 7, load: 1, place: 'Mine', kind: 'pickup', scu: 60 },
  { id: 8, load: 1, place: 'Farm', kind: 'pickup', scu: null },
];

test('gives an order or a shortfall for each query', async () => {
  expect(
    await run([
      { scu: 100, stops },
      { scu: 96, stops },
      { scu: 0, stops: [] },
    ]),
  ).toEqual([{ order: [7, 8, 'unload'], gm: 0 }, { exceedsBy: 4 }, { order: [], gm: 0 }]);
});

test('measures from the start, and gives the shortest order when asked', async () => {
  const query = {
    scu: 96,
    start: 'Harbor',
    stops: ['Refinery', 'Outpost', 'Quarry', 'Refinery'].map((place, id) => ({
      id,
      load: Math.floor(id / 2),
      place,
      kind: id % 2 ? 'drop' : 'pickup',
      scu: 90,
    })),
  };
  expect(await run([query, { ...query, shortest: true }])).toEqual([
    { order: [0, 1, 2, 3], gm: 60.15 },
    { order: [2, 3, 0, 1], gm: 60 },
  ]);
});

test.each([
  [[{ ...stops[0], kind: 'leave' }], '[0].stops[0].kind'],
  [[{ ...stops[0], scu: -1 }], '[0].stops[0].scu'],
  [[{ ...stops[0], scu: null }], 'A drop needs its scu'],
  [[stops[0], stops[0]], 'Two stops have the same id'],
])('names what is wrong with a bad query (%#)', async (bad, cause) => {
  await expect(run([{ scu: 96, stops: bad }])).rejects.toThrow(cause);
});
