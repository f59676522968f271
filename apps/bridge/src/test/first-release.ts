import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { unpackFirstRelease } from '@companion/testing/first-release';
import { projectRoot } from '@companion/testing/needs';
import { bundle } from '../packaging/bundle';

const SOURCES = [
  'apps/bridge/package.json',
  'apps/bridge/src',
  'packages/link/src',
  'packages/shared/src',
];

/** Builds the first release's bridge and client in `folder`, from git history. */
export async function buildFirstRelease(folder) {
  unpackFirstRelease(folder, SOURCES);

  async function build(entry, name) {
    const { script } = await bundle(entry, {
      entryPoints: [join(folder, 'apps/bridge/src', entry)],
      nodePaths: [join(projectRoot, 'node_modules')],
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
