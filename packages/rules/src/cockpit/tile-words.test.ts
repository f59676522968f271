import { expect, test } from 'vitest';
import { fitTileWords } from '.';
import { BUILT_INS, MIN_TILE, pressText } from '../controls';

const SMALLEST = { width: MIN_TILE, height: MIN_TILE };
const CHORD = 'Hold Right Ctrl + Right Alt + Right Shift + Num Enter';

test('a large tile gets large type', () => {
  const large = { width: 180, height: 170 };
  expect(fitTileWords('Flight ready', 'U', large)).toMatchObject({ icon: 64, label: 17 });
});

test('on the smallest tile, every built-in key keeps its icon and its full name', () => {
  for (const { tile } of BUILT_INS.filter((each) => each.tile.keys.length > 0)) {
    const { icon, captionText } = fitTileWords(tile.label, pressText(tile), SMALLEST);
    expect([tile.id, icon > 0, captionText]).toEqual([tile.id, true, pressText(tile)]);
  }
});

test('long words push the icon out, and then the modifiers’ sides are shortened', () => {
  expect(fitTileWords('Ramp', CHORD, { width: 120, height: 120 }).captionText).toBe(CHORD);
  expect(fitTileWords('Ramp', CHORD, SMALLEST)).toMatchObject({
    icon: 0,
    label: 11,
    caption: 11,
    captionText: 'Hold RCtrl + RAlt + RShift + Num Enter',
  });
});
