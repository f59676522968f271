// Puts everything that a release consists of in release/.
import { execSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot } from '@companion/testing/needs';

const release = join(projectRoot, 'release');
const run = (script: string, name: string) =>
  execSync(`pnpm --filter @companion/${name} run ${script}`, { stdio: 'inherit' });

rmSync(release, { recursive: true, force: true });
for (const build of ['web', 'native']) {
  run(`build:${build}`, 'mobile');
  cpSync(join(projectRoot, 'apps/mobile/dist', build), join(release, build), { recursive: true });
}
// Last, since only the .exe needs more than Node.
run('package', 'bridge');
console.log(`In ${release}: ${readdirSync(release).join(', ')}`);
