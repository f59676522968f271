import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Problem } from '../problem';
import { inSource } from './bundle';
import { buildExecutable } from './executable';
import { NAME, buildTarball } from './tarball';

const release = inSource('../../../release');
const executable = join(release, `${NAME}.exe`);

try {
  mkdirSync(release, { recursive: true });
  console.log(`Wrote ${await buildTarball(release)}`);
  const licences = await buildExecutable(executable);
  writeFileSync(join(release, `${NAME}-licences.txt`), licences.join('\n'));
  console.log(`Wrote ${executable}`);
} catch (error) {
  console.error(error instanceof Problem ? error.message : error);
  process.exitCode = 1;
}
