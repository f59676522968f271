import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { inject } from 'postject';
import { bundle, inSource, licenceOf } from './bundle';
import { NODE_VERSION, windowsNode } from './windows-node';

export const WINDOWS_KOFFI = inSource(
  '../node_modules/@koromix/koffi-win32-x64/win32_x64/koffi.node',
);
const SENTINEL_FUSE = 'NODE_SEA_FUSE_fce680ab2cc467b6e072b8b5df1996b2';

/** The magic number; the flags for "no warning" and "has assets"; and "read NODE_OPTIONS". */
const BLOB_HEADER = Buffer.from('20da4301' + '09000000' + '01', 'hex');

function size(value: number): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes;
}

const sized = (content: string | Buffer): Buffer[] => [
  size(Buffer.byteLength(content)),
  Buffer.from(content),
];

/**
 * What `node --experimental-sea-config` writes for one script and one asset. That command must be
 * run by the very version that goes into the .exe, which would need Windows or Wine for the build.
 */
export const seaBlob = (script: string, assetName: string, asset: Buffer): Buffer =>
  Buffer.concat([
    BLOB_HEADER,
    ...sized('bridge.cjs'),
    ...sized(script),
    size(1),
    ...sized(assetName),
    ...sized(asset),
  ]);

/** Writes the single Windows program, and returns the licences of what is in it. */
export async function buildExecutable(path: string): Promise<string[]> {
  const { script, licences } = await bundle('main.ts', {
    alias: { koffi: inSource('packaging/embedded-koffi.ts') },
  });
  // Until the script is in it, this is a plain Node, which must not be left under the final name.
  const draft = `${path}.tmp`;
  writeFileSync(draft, await windowsNode());
  const blob = seaBlob(script, 'koffi.node', readFileSync(WINDOWS_KOFFI));
  await inject(draft, 'NODE_SEA_BLOB', blob, { sentinelFuse: SENTINEL_FUSE });
  renameSync(draft, path);
  return [
    `== Node.js (MIT) ==\n\nhttps://github.com/nodejs/node/blob/${NODE_VERSION}/LICENSE\n`,
    licenceOf(inSource('../node_modules/koffi')),
    ...licences,
  ];
}
