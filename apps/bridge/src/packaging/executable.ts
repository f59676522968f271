import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'postject';
import { appFolder } from '../app/folder';
import { NODE_FLAGS } from '../node-flags';
import { bundle, inSource, installed, licenceOf } from './bundle';
import { carriedFiles } from './carried-app';
import { NODE_VERSION, windowsNode } from './windows-node';
import { startWine, type Wine } from './wine';

export const WINDOWS_KOFFI = installed('@koromix/koffi-win32-x64/win32_x64/koffi.node');
const SENTINEL_FUSE = 'NODE_SEA_FUSE_fce680ab2cc467b6e072b8b5df1996b2';
const SEA_CONFIG = {
  main: 'bridge.cjs',
  output: 'sea.blob',
  execArgv: NODE_FLAGS,
  disableExperimentalSEAWarning: true,
};

/** Copies what the .exe embeds into `folder`, and names it as Node's config wants. */
function gatherAssets(folder: string, webBuild: string): Record<string, string> {
  const files = carriedFiles(webBuild);
  const hash = createHash('sha256');
  for (const name of files) {
    cpSync(join(webBuild, name), join(folder, 'app', name));
    hash.update(name).update(readFileSync(join(webBuild, name)));
  }
  const digest = hash.digest('hex').slice(0, 12);
  writeFileSync(join(folder, 'app.json'), JSON.stringify({ digest, files }));
  copyFileSync(WINDOWS_KOFFI, join(folder, 'koffi.node'));
  const names = ['koffi.node', 'app.json', ...files.map((name) => `app/${name}`)];
  return Object.fromEntries(names.map((name) => [name, name]));
}

/** Only the very Node that goes into the .exe can prepare its contents. */
function prepareBlob(folder: string, running?: Wine): Buffer {
  const command = [join(folder, 'node.exe'), '--experimental-sea-config', 'sea.json'];
  const wine = process.platform === 'win32' ? null : (running ?? startWine(join(folder, 'wine')));
  const [program, ...args] = wine ? ['wine', ...command] : command;
  try {
    // Under Wine, Node cannot write to a pipe.
    execFileSync(program!, args, { cwd: folder, env: wine?.env, stdio: 'ignore' });
  } finally {
    if (!running) wine?.stop();
  }
  return readFileSync(join(folder, SEA_CONFIG.output));
}

/** Writes the single Windows program, and returns the licences of what is in it. */
export async function buildExecutable(
  path: string,
  wine?: Wine,
  webBuild = appFolder(),
): Promise<string[]> {
  const { script, licences } = await bundle('main.ts', {
    alias: {
      koffi: inSource('packaging/embedded-koffi.ts'),
      '#app-folder': inSource('packaging/embedded-app.ts'),
    },
  });
  const folder = mkdtempSync(join(tmpdir(), 'bridge-exe-'));
  const draft = join(folder, 'node.exe');
  try {
    writeFileSync(draft, await windowsNode());
    writeFileSync(join(folder, SEA_CONFIG.main), script);
    const assets = gatherAssets(folder, webBuild);
    writeFileSync(join(folder, 'sea.json'), JSON.stringify({ ...SEA_CONFIG, assets }));
    await inject(draft, 'NODE_SEA_BLOB', prepareBlob(folder, wine), {
      sentinelFuse: SENTINEL_FUSE,
    });
    copyFileSync(draft, path);
  } finally {
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
  return [
    `== Node.js (MIT) ==\n\nhttps://github.com/nodejs/node/blob/${NODE_VERSION}/LICENSE\n`,
    licenceOf(installed('koffi')),
    ...licences,
  ];
}
