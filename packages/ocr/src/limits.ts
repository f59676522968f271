export const MAX_MEGABYTES = 50;
/** Takes a phone camera's full 50 megapixels, and three 4K monitors side by side. */
export const MAX_MEGAPIXELS = 52;
/** Pictures are shrunk to this many pixels, which leaves a 4K screenshot as it is. */
const WORKING_PIXELS = 12_500_000;
const MIN_SIDE = 64;

export const UNREADABLE = 'This file is damaged or is not a picture. Use a JPEG, PNG or WebP.';

interface Size {
  width: number;
  height: number;
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1e6) {
    throw new Error(
      `This file is too large: ${Math.ceil(bytes / 1e6)} MB. The limit is ${MAX_MEGABYTES} MB.`,
    );
  }
}

/** The size to read a picture at. Throws for one too large to decode safely, or too small to read. */
export function workingSize({ width, height }: Size): Size {
  const pixels = `${width} × ${height} pixels`;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Error(
      `This picture is too large: ${pixels}. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE) {
    throw new Error(`This picture is too small to read: ${pixels}.`);
  }
  const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (width * height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
