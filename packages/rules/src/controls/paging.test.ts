import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MIN_TILE, PANEL_GAP, PANEL_HEADING, TILE_GAP, TILE_GROUPS } from '.';
import { inGroups, pageTabs, paginate } from '.';
import { STANDARD, ownTile } from './test/tiles';

const span = (size, count, gap) => size * count + gap * (count - 1);

test.each([
  ['a small phone', 304, 330, 6, '2x3'],
  ['a phone', 366, 540, 6, '2x3'],
  ['a phone on its side', 760, 150, 6, '6x1'],
  ['a small tablet beside the journal', 576, 364, 2, '6x1'],
  ['a small tablet', 864, 420, 1, '3x2'],
  ['a tablet beside the journal', 896, 600, 1, '3x2'],
  ['a tablet', 1184, 600, 1, '3x2'],
  ['an upright tablet beside the journal', 408, 930, 1, '2x3'],
  ['an upright tablet', 700, 950, 1, '6x1'],
])('the built-in tiles on %s', (_, width, height, pageCount, grid) => {
  const { pages } = paginate(STANDARD, { width, height });
  expect(pages).toHaveLength(pageCount);
  expect(new Set(pages.flat().map(({ columns, rows }) => `${columns}x${rows}`))).toEqual(
    new Set([grid]),
  );
});

test('a lone tile is the same size as those of a full group', () => {
  const { pages } = paginate([...STANDARD, ownTile(0)], { width: 366, height: 540 });
  expect(pages[6][0].tile).toEqual(pages[0][0].tile);
});

test('a long group continues on further pages', () => {
  const own = Array.from({ length: 40 }, (_, at) => ownTile(at));
  const paging = paginate([...STANDARD, ...own], { width: 366, height: 540 });
  expect(pageTabs(paging).slice(5)).toEqual([
    { groups: ['systems'], pages: [5] },
    { groups: ['custom'], pages: [6, 7, 8] },
  ]);
  expect(paging.pages.slice(6).map(([panel]) => panel.tiles.length)).toEqual([15, 15, 10]);
});

test('a tab names every group on its page', () => {
  expect(pageTabs(paginate(STANDARD, { width: 880, height: 380 }))).toEqual([
    { groups: ['power', 'flight', 'landing'], pages: [0] },
    { groups: ['targeting', 'defence', 'systems'], pages: [1] },
  ]);
});

test('no tiles make no pages, and no room still shows one tile at a time', () => {
  expect(paginate([], { width: 900, height: 700 }).pages).toEqual([]);
  expect(paginate(STANDARD, { width: 0, height: 0 }).pages).toHaveLength(36);
});

test('any tiles on any screen: each appears once, in order, large enough and in view', () => {
  const length = fc.integer({ min: MIN_TILE, max: 1500 });
  const groups = fc.array(fc.constantFrom(...TILE_GROUPS), { maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(length, length, groups, (width, height, list) => {
      const tiles = list.map((group, at) => ownTile(at, { group }));
      const { across, down, frame, pages } = paginate(tiles, { width, height });
      const heading = across * down > 1 ? PANEL_HEADING : 0;
      const ids = (sections) => sections.flatMap((each) => each.tiles.map(({ id }) => id));

      expect(ids(pages.flat())).toEqual(ids(inGroups(tiles)));
      expect(span(frame.width, across, PANEL_GAP)).toBeLessThanOrEqual(width);
      expect(span(frame.height + heading, down, PANEL_GAP)).toBeLessThanOrEqual(height);
      expect(pages.filter((page) => page.length > across * down)).toEqual([]);
      const misfits = pages
        .flat()
        .filter(
          ({ columns, rows, tile, tiles: some }) =>
            Math.min(tile.width, tile.height) < MIN_TILE ||
            columns * rows < some.length ||
            span(tile.width, columns, TILE_GAP) > frame.width ||
            span(tile.height, rows, TILE_GAP) > frame.height,
        );
      expect(misfits).toEqual([]);
    }),
    { seed: 88, numRuns: 200 },
  );
});
