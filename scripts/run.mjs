// Runs a command with the workspace installed, so that every npm script works on a fresh clone.
// Set-up writes to standard error only: `replay` and `bench` own standard output.
import { fileURLToPath } from 'node:url';
import { install, root } from './install.mjs';

// The build tools would otherwise report usage and look for updates.
const env = {
  DO_NOT_TRACK: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  ...process.env,
};

const failed = await install(env);
if (failed) process.exit(failed);

const [command, ...args] = process.argv.slice(2);
if (command) {
  // Imported late, since it is one of the packages just installed.
  const { default: spawn } = await import('cross-spawn');
  // Ctrl+C reaches the command too; wait for it, so that it can clean up before the prompt returns.
  process.on('SIGINT', () => {});
  const child = spawn(command, args, { cwd: fileURLToPath(root), env, stdio: 'inherit' });
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('error', (error) => {
    console.error(error.message);
    process.exit(1);
  });
  child.on('exit', (status) => process.exit(status ?? 1));
}
