import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import spawn from 'cross-spawn';
import { installed } from '../packaging/bundle';
import { NAME, buildTarball } from '../packaging/tarball';

/** Builds the npm package, installs it in the empty folder `cwd`, and returns its script. */
export async function installTarball(cwd: string, webBuild?: string): Promise<string> {
  writeFileSync(join(cwd, 'package.json'), '{}');
  // Its one dependency is linked from here, so that a test needs no registry.
  const packages = [await buildTarball(cwd, webBuild), installed('koffi')];
  const flags = ['--offline', '--ignore-scripts', '--no-audit', '--omit=optional'];
  const { status, stderr } = spawn.sync('npm', ['install', ...flags, ...packages], { cwd });
  if (status !== 0) throw new Error(`npm install failed: ${stderr}`);
  return join(cwd, 'node_modules', NAME, 'bridge.cjs');
}
