// Runs a command with the workspace installed, so that every npm script works on a fresh clone.
// Set-up writes to standard error only: `replay` and `bench` own standard output.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);
const read = (path) => readFileSync(new URL(path, root), 'utf8');
const stampPath = 'node_modules/.installed-lockfile';
const lockHash = createHash('sha256').update(read('pnpm-lock.yaml')).digest('hex');

// The build tools would otherwise report usage and look for updates.
const env = {
  DO_NOT_TRACK: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  ...process.env,
};

function exitOnFailure({ status, error }) {
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

if (!existsSync(new URL(stampPath, root)) || read(stampPath) !== lockHash) {
  const { packageManager } = JSON.parse(read('package.json'));
  exitOnFailure(
    spawnSync(`npx -y ${packageManager} install --frozen-lockfile`, {
      cwd: root,
      env,
      shell: true,
      stdio: ['ignore', 2, 2],
    }),
  );
  writeFileSync(new URL(stampPath, root), lockHash);
}

const [command, ...args] = process.argv.slice(2);
if (command) {
  // Imported late, since it is one of the packages just installed.
  const { default: spawn } = await import('cross-spawn');
  // Ctrl+C reaches the command too; wait for it, so that it can clean up before the prompt returns.
  process.on('SIGINT', () => {});
  const child = spawn(command, args, { cwd: fileURLToPath(root), env, stdio: 'inherit' });
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('error', (error) => exitOnFailure({ status: 1, error }));
  child.on('exit', (status) => process.exit(status ?? 1));
}
