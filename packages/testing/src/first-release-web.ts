import { execFile } from 'node:child_process';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { unpackFirstRelease } from './first-release';
import { projectRoot } from './needs';

const BUILT = join(projectRoot, '.cache', 'first-release-web');
const SOURCES = join(projectRoot, '.cache', 'first-release');
const MODULES = join(projectRoot, 'node_modules');

/** The folder of the first release's web build, if it needs no building. */
export const readyFirstWebBuild = (): string | undefined =>
  process.env.FIRST_RELEASE_WEB ?? (existsSync(BUILT) ? BUILT : undefined);

/** Builds the first release's web app from git history, with the libraries installed now. */
export async function buildFirstWebBuild(): Promise<string> {
  const scope = join(SOURCES, 'node_modules', '@companion');
  const app = join(SOURCES, 'apps', 'mobile');
  rmSync(SOURCES, { recursive: true, force: true });
  mkdirSync(scope, { recursive: true });
  unpackFirstRelease(SOURCES);
  for (const name of readdirSync(join(SOURCES, 'packages'))) {
    symlinkSync(join(SOURCES, 'packages', name), join(scope, name), 'junction');
  }
  // Metro looks no further than the unpacked workspace unless it is told to.
  appendFileSync(
    join(app, 'metro.config.js'),
    `config.watchFolders.push(${JSON.stringify(MODULES)});
     config.server.unstable_serverRoot = ${JSON.stringify(projectRoot)};`,
  );
  const expo = [join(MODULES, 'expo', 'bin', 'cli'), 'export', '--platform', 'web', '--no-minify'];
  await promisify(execFile)(process.execPath, expo, { cwd: app });
  renameSync(join(app, 'dist'), BUILT);
  rmSync(SOURCES, { recursive: true });
  return BUILT;
}
