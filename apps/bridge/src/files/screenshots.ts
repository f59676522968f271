import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import { namesIn, offer, readPart, type OfferedFile } from './offered-file';

const PICTURE_NAME = /\.(jpe?g|png)$/i;
/** The first bytes of a JPEG and of a PNG, in hex. */
const PICTURE_START = /^(ffd8ff|89504e470d0a1a0a)/;

async function isPicture(file: OfferedFile): Promise<boolean> {
  // Windows may refuse a file that the game is still writing. It is offered the next time.
  const start = await readPart(file, 0, 8).catch(() => null);
  return start !== null && PICTURE_START.test(Buffer.from(start).toString('hex'));
}

/** The pictures that the game has saved since its log began, oldest first. */
export async function screenshotsOf(log: { folder: string; startedAt: number }) {
  // The game varies the case of its folders, which matters on Linux.
  const folderName = (await namesIn(log.folder)).find((name) => /^screenshots$/i.test(name));
  const folder = folderName && join(log.folder, folderName);
  if (!folder || !(await lstat(folder)).isDirectory()) return [];

  const pictures: OfferedFile[] = [];
  for (const name of await namesIn(folder)) {
    const file = PICTURE_NAME.test(name) ? await offer(join(folder, name)) : null;
    if (file && file.remote.savedAt > log.startedAt && (await isPicture(file))) pictures.push(file);
  }
  return pictures.sort((a, b) => a.remote.savedAt - b.remote.savedAt);
}
