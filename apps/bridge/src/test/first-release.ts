import { execFileSync, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { projectRoot } from '@companion/testing/needs';
import { bundle, inSource } from '../packaging/bundle';

const COMMIT = '6a53cd23890299b994cbb391418b7562e5a1ec6b';
const SOURCES = [
  'apps/bridge/package.json',
  'apps/bridge/src',
  'packages/link/src',
  'packages/shared/src',
];

/** A shallow clone or a source archive lacks it, and no set-up step can mend that. */
export function lackingFirstRelease() {
  const lacking = spawnSync('git', ['cat-file', '-e', COMMIT], { cwd: projectRoot }).status !== 0;
  if (lacking) process.stderr.write(`Skipping tests that need commit ${COMMIT} in git history.\n`);
  return lacking;
}

/** Builds the first release's bridge and client in `folder`, from git history. */
export async function buildFirstRelease(folder) {
  const archive = join(folder, 'sources.tar');
  execFileSync('git', ['archive', '-o', archive, COMMIT, ...SOURCES], { cwd: projectRoot });
  execFileSync('tar', ['-xf', 'sources.tar'], { cwd: folder });

  async function build(entry, name) {
    const { script } = await bundle(entry, {
      entryPoints: [join(folder, 'apps/bridge/src', entry)],
      nodePaths: [inSource('../node_modules'), join(projectRoot, 'node_modules')],
      alias: {
        '@companion/link': join(folder, 'packages/link/src'),
        '@companion/shared': join(folder, 'packages/shared/src'),
      },
    });
    writeFileSync(join(folder, name), script);
    return join(folder, name);
  }

  return {
    command: [process.execPath, await build('main.ts', 'bridge.cjs')],
    ...createRequire(import.meta.url)(await build('testing/node-client.ts', 'client.cjs')),
  };
}
