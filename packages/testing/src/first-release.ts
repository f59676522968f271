import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { projectRoot } from './needs';

const COMMIT = '6a53cd23890299b994cbb391418b7562e5a1ec6b';

/** A shallow clone or a source archive lacks it, and no set-up step can mend that. */
export function lackingFirstRelease(): boolean {
  const lacking = spawnSync('git', ['cat-file', '-e', COMMIT], { cwd: projectRoot }).status !== 0;
  if (lacking) process.stderr.write(`Skipping tests that need commit ${COMMIT} in git history.\n`);
  return lacking;
}

/** Writes the first release's sources into `folder`: all of them, or those under `paths`. */
export function unpackFirstRelease(folder: string, paths: readonly string[] = []): void {
  const archive = join(folder, 'sources.tar');
  execFileSync('git', ['archive', '-o', archive, COMMIT, ...paths], { cwd: projectRoot });
  execFileSync('tar', ['-xf', 'sources.tar'], { cwd: folder });
}
