import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readPictureFile } from './read-file';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#123' } });

it('refuses a picture by the size in its header', async () => {
  const file = await blank(100, 100).png().toBuffer();
  file.writeUInt32BE(40_000, 16);
  file.writeUInt32BE(40_000, 20);
  await expect(readPictureFile(file)).rejects.toThrow('too large: 40000 × 40000 pixels');
  await expect(readPictureFile(new Uint8Array(51e6))).rejects.toThrow('too large: 51 MB');
  await expect(readPictureFile(await blank(500, 9).png().toBuffer())).rejects.toThrow('too small');
});

it('refuses a cut-off picture, a drawing and random bytes', async () => {
  const whole = await blank(800, 800).jpeg().toBuffer();
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>');
  const noise = fc.sample(fc.uint8Array({ maxLength: 300 }), { seed: 6, numRuns: 50 });
  for (const file of [whole.subarray(0, whole.length / 2), drawing, ...noise]) {
    await expect(readPictureFile(file)).rejects.toThrow('damaged or is not a picture');
  }
});

it('finds no text in a blank grey picture', { timeout: 120_000 }, async () => {
  const file = await blank(200, 120).toColourspace('b-w').png().toBuffer();
  expect(await readPictureFile(file)).toEqual([]);
});
