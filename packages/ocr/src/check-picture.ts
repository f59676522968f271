import { imageMeta } from 'image-meta';
import { checkFileSize, UNREADABLE, workingSize } from './limits';

const FORMATS = ['jpg', 'png', 'webp', 'gif', 'avif', 'heic', 'bmp'];

function headerOf(file: Uint8Array) {
  try {
    return imageMeta(file);
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

/** Refuses a file by its header, before decoding it can exhaust the memory. */
export function checkPicture(file: Uint8Array): void {
  checkFileSize(file.length);
  const { type = '', width, height } = headerOf(file);
  if (!FORMATS.includes(type) || !width || !height) throw new Error(UNREADABLE);
  workingSize({ width, height });
}
