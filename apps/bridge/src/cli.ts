import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isatty } from 'node:tty';
import { version } from '../package.json';
import { forgetDevices, listDevices } from './device-commands';
import { Devices } from './devices';
import { openLog, type Log } from './log';
import { HELP, readOptions } from './options';
import { Problem } from './problem';
import { serve } from './serve';
import { revokeStrayPages } from './sharing';

const TITLE = `Second Screen bridge ${version}`;
const FLUSH_MS = 1000;
const onWindowsConsole = process.platform === 'win32' && isatty(1);

async function run(args: string[], log: Log): Promise<void> {
  if (onWindowsConsole) (await import('./keys/windows')).switchConsoleToUtf8();
  const options = readOptions(args);
  if (options.help) return log.show(HELP);
  if (options.version) return log.show(TITLE);
  const devices = new Devices(options.config);
  if (options.shareApp !== undefined) devices.setShareApp(options.shareApp);
  if (options.shareApp === false) revokeStrayPages(devices, false).forEach(log.show);
  if (options.forget !== undefined) return log.show(forgetDevices(devices, options.forget));
  if (options.devices) return log.show(listDevices(devices));
  log.show(TITLE);
  await serve(options, devices, log);
}

async function main(args: string[]): Promise<void> {
  const log = openLog();
  const failure = await run(args, log).catch((error: unknown) => error);
  await Promise.race([log.close(), sleep(FLUSH_MS)]).catch(() => undefined);
  if (failure) console.error(failure instanceof Problem ? failure.message : failure);
  // Started by a double click, the window would close before the message could be read.
  if (failure && onWindowsConsole && args.length === 0) {
    console.error('Press Enter to close.');
    await once(process.stdin, 'data');
  }
  process.exit(failure ? 1 : 0);
}

void main(process.argv.slice(2));
