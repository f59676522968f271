import { copyFileSync, cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import spawn from 'cross-spawn';
import workspace from '../../../../package.json' with { type: 'json' };
import { appFolder } from '../app/folder';
import { NODE_FLAGS } from '../node-flags';
import { Problem } from '../problem';
import { bundle, inSource } from './bundle';
import { carriedFiles } from './carried-app';

export const NAME = 'second-screen-bridge';

const { version } = workspace;
const MANIFEST = {
  name: NAME,
  version,
  description: "The PC side of Second Screen: Star Citizen's flight keys and journal on a tablet.",
  license: workspace.license,
  engines: workspace.engines,
  bin: { [NAME]: 'bridge.cjs' },
  // Only koffi. It is native, so npm picks the build for the PC that installs it.
  dependencies: workspace.dependencies,
};

/** Fills `folder` with an npm package that needs nothing from this checkout. */
export async function writePackage(folder: string, webBuild = appFolder()): Promise<void> {
  const { script, licences } = await bundle('main.ts', {
    banner: { js: `#!/usr/bin/env -S node ${NODE_FLAGS.join(' ')}` },
  });
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'package.json'), JSON.stringify(MANIFEST, null, 2));
  writeFileSync(join(folder, 'bridge.cjs'), script, { mode: 0o755 });
  writeFileSync(join(folder, 'third-party-licences.txt'), licences.join('\n'));
  copyFileSync(inSource('../../../LICENSE'), join(folder, 'LICENSE'));
  copyFileSync(inSource('../../../docs/guide/bridge.md'), join(folder, 'README.md'));
  for (const name of carriedFiles(webBuild)) {
    cpSync(join(webBuild, name), join(folder, 'app', name));
  }
}

/** Packs that package, and returns the tarball's path. */
export async function buildTarball(destination: string, webBuild?: string): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), `${NAME}-`));
  try {
    await writePackage(folder, webBuild);
    const packed = spawn.sync('npm', ['pack', '--pack-destination', destination], { cwd: folder });
    if (packed.status !== 0) throw new Problem(`npm pack failed: ${packed.error ?? packed.stderr}`);
    return join(destination, `${NAME}-${version}.tgz`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
