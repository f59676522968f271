// Stands in for the koffi package inside the .exe. Windows loads a library only from a file, so the
// embedded copy is written to the user's own folder first.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getAsset } from 'node:sea';
import { BRIDGE_FOLDER } from '../options';

const library = Buffer.from(getAsset('koffi.node'));
const digest = createHash('sha256').update(library).digest('hex').slice(0, 12);
const path = join(BRIDGE_FOLDER, `koffi-${digest}.node`);

if (!existsSync(path) || !readFileSync(path).equals(library)) {
  mkdirSync(BRIDGE_FOLDER, { recursive: true });
  writeFileSync(path, library);
}

const native = { exports: {} };
process.dlopen(native, path);
export default native.exports;
