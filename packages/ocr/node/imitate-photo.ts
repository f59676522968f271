import sharp from 'sharp';

/** How a hand-held photo of a monitor differs from a screenshot. */
export interface PhotoFlaws {
  degrees: number;
  /** How much nearer one side of the screen is than the other, such as 0.1. */
  perspective: number;
  /** The blur's standard deviation, in pixels of a 1080p screen. */
  blur: number;
  /** The brightness, from 0 to 1, of a reflection that lies over the objectives. */
  glare: number;
  /** The amplitude of sensor noise and of moiré bands, in levels of 255. */
  noise: number;
}

export const PHOTO_FLAWS = {
  steady: { degrees: 3, perspective: 0.05, blur: 0.8, glare: 0.25, noise: 6 },
  careless: { degrees: -7, perspective: -0.12, blur: 1.2, glare: 0.5, noise: 10 },
  shaken: { degrees: 5, perspective: 0.1, blur: 1.8, glare: 0.7, noise: 14 },
} satisfies Record<string, PhotoFlaws>;

const [WIDTH, HEIGHT] = [2560, 1920];
const SCREEN_WIDTH = 2400;

/** A JPEG that imitates a photo of the screenshot. The same input gives the same picture. */
export async function imitatePhoto(screenshot: Uint8Array, flaws: PhotoFlaws): Promise<Buffer> {
  const { data, info } = await sharp(screenshot)
    .resize(2 * SCREEN_WIDTH)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const angle = (flaws.degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const tilted = Buffer.alloc(WIDTH * HEIGHT);
  for (let at = 0; at < tilted.length; at++) {
    const [x, y] = [(at % WIDTH) - WIDTH / 2, Math.floor(at / WIDTH) - HEIGHT / 2];
    const [across, down] = [x * cos + y * sin, y * cos - x * sin];
    const depth = 2 / (1 + (flaws.perspective * across) / (WIDTH / 2));
    const column = Math.round(across * depth + info.width / 2);
    const row = Math.round(down * depth + info.height / 2);
    const onScreen = column >= 0 && column < info.width && row >= 0 && row < info.height;
    const value = onScreen ? data[row * info.width + column]! : 30;
    const shine = flaws.glare * Math.exp(-((across - 550) ** 2 + (down + 100) ** 2) / 350 ** 2);
    tilted[at] = value + (255 - value) * shine;
  }

  const raw = { width: WIDTH, height: HEIGHT, channels: 1 } as const;
  const blurred = sharp(tilted, { raw }).blur((flaws.blur * SCREEN_WIDTH) / 1920);
  const pixels = new Uint8ClampedArray(await blurred.greyscale().raw().toBuffer());
  let state = 1;
  for (let at = 0; at < pixels.length; at++) {
    state = (state * 48271) % 2147483647;
    const moire = Math.sin((at % WIDTH) * 0.31 + (at / WIDTH) * 0.17) / 2;
    pixels[at]! += flaws.noise * ((2 * state) / 2147483647 - 1 + moire);
  }
  return sharp(pixels, { raw }).jpeg({ quality: 85 }).toBuffer();
}
