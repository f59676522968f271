import { createHash } from 'node:crypto';
import { constants, type Stats } from 'node:fs';
import { lstat, open, readdir } from 'node:fs/promises';
import type { RemoteFile } from '@companion/link/file-messages';
import { codeOf } from '../problem';

/** A file that a device may fetch. Only `remote` ever leaves the PC. */
export interface OfferedFile {
  path: string;
  remote: RemoteFile;
}

/** Never waits on a pipe that was put in a file's place. Windows has no such flag. */
const READ_FLAGS = constants.O_RDONLY | (constants.O_NONBLOCK ?? 0);

/** Null where a file or folder is not there, which is no failure. */
export async function unlessMissing<Result>(work: Promise<Result>): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    if (codeOf(error) === 'ENOENT' || codeOf(error) === 'ENOTDIR') return null;
    throw error;
  }
}

export const namesIn = async (folder: string): Promise<string[]> =>
  (await unlessMissing(readdir(folder))) ?? [];

const idOf = (path: string, { ino, size, mtimeMs }: Stats): string =>
  createHash('sha256').update(`${ino} ${size} ${mtimeMs} ${path}`).digest('hex').slice(0, 24);

/** Null for anything but a plain file: a link of either kind could lead anywhere on the PC. */
export async function offer(path: string): Promise<OfferedFile | null> {
  const stats = await unlessMissing(lstat(path));
  if (!stats?.isFile() || stats.nlink > 1) return null;
  const savedAt = Math.round(stats.mtimeMs);
  return { path, remote: { id: idOf(path, stats), size: stats.size, savedAt } };
}

/** Null unless what opens at the path is still the very file that was offered. */
export async function readPart({ path, remote }: OfferedFile, offset: number, length: number) {
  const file = await unlessMissing(open(path, READ_FLAGS));
  try {
    if (!file || idOf(path, await file.stat()) !== remote.id) return null;
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file?.close();
  }
}
