import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Problem, reasonOf } from '../problem';
import { inSource } from './bundle';

/** The Node inside the .exe. */
export const NODE_VERSION = 'v22.22.2';
const CACHED = inSource(`../.cache/node-${NODE_VERSION}.exe`);
const DOWNLOAD_MS = 300_000;

/** A Windows node.exe that is already on this machine, if there is one. */
export const localWindowsNode = (): string | undefined =>
  process.env.WINDOWS_NODE || (existsSync(CACHED) ? CACHED : undefined);

async function download(file: string): Promise<Buffer> {
  const url = `${process.env.NODEJS_ORG_MIRROR ?? 'https://nodejs.org/dist'}/${NODE_VERSION}/${file}`;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_MS) });
    if (!response.ok) throw new Error(`status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new Problem(
      `Cannot download ${url} (${reasonOf(error)}). Set WINDOWS_NODE to a 64-bit node.exe ${NODE_VERSION}.`,
    );
  }
}

export async function windowsNode(): Promise<Buffer> {
  const local = localWindowsNode();
  if (local) {
    const program = existsSync(local) ? readFileSync(local) : null;
    if (program?.toString('latin1', 0, 2) === 'MZ' && program.includes(NODE_VERSION))
      return program;
    throw new Problem(`${local} is not Node ${NODE_VERSION} for Windows.`);
  }
  const sums = await download('SHASUMS256.txt');
  const program = await download('win-x64/node.exe');
  if (!sums.includes(`${createHash('sha256').update(program).digest('hex')}  win-x64/node.exe`)) {
    throw new Problem('The downloaded node.exe does not match its published checksum.');
  }
  mkdirSync(dirname(CACHED), { recursive: true });
  writeFileSync(CACHED, program);
  return program;
}
