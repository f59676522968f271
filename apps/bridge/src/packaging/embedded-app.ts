// Stands in for #app-folder inside the .exe. The app is unpacked to the user's own folder, and
// streamed from there, so that it takes no memory from the game.
import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getAsset, getRawAsset } from 'node:sea';
import { BRIDGE_FOLDER } from '../options';
import { Problem, reasonOf } from '../problem';

const VERSIONS = join(BRIDGE_FOLDER, 'app');

function unpack(name: string, path: string): void {
  const bytes = new Uint8Array(getRawAsset(`app/${name}`) as ArrayBuffer);
  // A file that an earlier start left unfinished is shorter.
  if (statSync(path, { throwIfNoEntry: false })?.size === bytes.length) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
}

export function appFolder(): string {
  const { digest, files } = JSON.parse(getAsset('app.json', 'utf8')) as {
    digest: string;
    files: string[];
  };
  try {
    for (const name of files) unpack(name, join(VERSIONS, digest, name));
    for (const other of readdirSync(VERSIONS).filter((each) => each !== digest)) {
      rmSync(join(VERSIONS, other), { recursive: true, force: true });
    }
  } catch (error) {
    throw new Problem(`The app cannot be unpacked into ${VERSIONS}: ${reasonOf(error)}`);
  }
  return join(VERSIONS, digest);
}
