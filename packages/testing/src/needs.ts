import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

function findRoot(folder: string): string {
  if (existsSync(join(folder, 'pnpm-workspace.yaml'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run this from inside the project.');
  return findRoot(dirname(folder));
}

export const projectRoot = findRoot(process.cwd());

/** A path among the real recordings, which are other people's and so live outside the project. */
export const recording = (...parts: string[]): string =>
  join(projectRoot, '..', 'shared', 'data', ...parts);

/**
 * For `skipIf`: says why tests are skipped. `.ci/run` sets NO_SKIPS, which makes it a failure.
 */
export function lacking(available: boolean, what: string): boolean {
  if (available) return false;
  if (process.env.NO_SKIPS) throw new Error(`These tests need ${what}, and may not be skipped.`);
  process.stderr.write(`Skipping tests that need ${what}.\n`);
  return true;
}

export const lackingRecordings = (): boolean =>
  lacking(existsSync(recording()), 'the recordings in ../shared/data');

/** The time of the newest recorded quote. Freeze the clock here to see the prices' real ages. */
export const RECORDED_AT = 1_785_511_314_000;
