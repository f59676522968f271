import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pointFrom } from './grey';
import { levelled, mainDirection } from './level';

const PICTURE = { width: 4000, height: 4000, pixels: new Uint8Array() };

it('joins the pieces of a line and keeps columns apart, at any tilt', () => {
  fc.assert(
    fc.property(fc.double({ min: -1.5, max: 1.5, noNaN: true }), (angle) => {
      const screen = { x: 2000, y: 2000, length: 0, thickness: 0, angle };
      const piece = (left, right, row) => ({
        ...pointFrom(screen, (left + right) / 2, 20 * row),
        length: right - left,
        thickness: 20,
        angle: right - left > 100 ? angle : 0,
        directed: right - left > 100,
      });
      const strips = [piece(0, 400, 0), piece(500, 800, 0), piece(810, 860, 0), piece(500, 560, 1)];
      const boxes = levelled(strips, mainDirection(strips), PICTURE).map(({ box }) => box);
      const [{ left: x, top: y }] = boxes;
      const places = boxes.map(({ left, right, top }) =>
        [left - x, right - x, top - y].map((length) => Math.abs(Math.round(length))).join(),
      );
      expect(places.sort()).toEqual(['0,400,0', '500,560,20', '500,860,0']);
    }),
    { seed: 6 },
  );
});
