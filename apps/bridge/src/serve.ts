import { once } from 'node:events';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { appFolder } from '#app-folder';
import { isLoopback, lanAddresses } from './addresses';
import { appSite } from './app/site';
import { BindingsFile, findActionMaps } from './bindings/bindings-file';
import { Bridge } from './bridge';
import { BridgeConsole } from './console';
import type { Devices } from './devices';
import { Backups } from './files/backups';
import { startJournal } from './journal/index';
import { openDesktop } from './keys/open-desktop';
import type { Log } from './log';
import { PUBLIC_NETWORK } from './notices';
import type { Options } from './options';
import { reasonOf } from './problem';
import { isOnPublicNetwork } from './public-network';
import { startServer, type ServerHooks } from './server';

/** Windows raises SIGHUP when the console's window is closed, and SIGBREAK on Ctrl+Break. */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK'];

/** Lets no device in before the pairings that are due to be revoked have been. */
const afterReview = (bridge: Bridge, window: BridgeConsole, log: Log): ServerHooks => ({
  turnedAway: bridge.turnedAway,
  accept(socket, from) {
    try {
      window.reviewPages(!isLoopback(from));
    } catch (error) {
      log.warn(reasonOf(error));
      socket.close();
      return { receive: () => undefined, closed: () => undefined };
    }
    return bridge.accept(socket, from);
  },
});

async function warnOfPublicNetwork(host: string, log: Log): Promise<void> {
  const [address] = lanAddresses(host);
  if (address && (await isOnPublicNetwork(address))) log.warn(PUBLIC_NETWORK);
}

/** Runs the bridge until it is told to stop. */
export async function serve(options: Options, devices: Devices, log: Log): Promise<void> {
  const site = appSite(appFolder(), () => {
    bridge.reloadDevices();
    return devices.shareApp === true;
  });
  const desktop = await openDesktop(options, log);
  const journal = startJournal({ source: options.journal, report: log.info });
  const bridge: Bridge = new Bridge({
    devices,
    desktop,
    journal,
    log,
    dryRun: options['dry-run'],
    backups: new Backups(join(dirname(options.config), 'backups')),
    bindings: new BindingsFile(
      async () => options.actionmaps || findActionMaps(await journal.gameFolder()),
    ),
    onPairing: (state) => window.showPairing(state),
  });
  const stopping = new AbortController();
  const quit = () => stopping.abort();
  const where = () => ({ addresses: lanAddresses(options.host), port: server.port });
  const window: BridgeConsole = new BridgeConsole({ bridge, devices, log, where, quit });
  // Runs after a crash too, so that no key stays down.
  process.on('exit', () => bridge.stop());

  const server = await startServer(options, afterReview(bridge, window, log), site).catch(
    (error: unknown) => {
      journal.stop();
      throw error;
    },
  );
  for (const signal of STOP_SIGNALS) process.on(signal, quit);
  createInterface({ input: process.stdin })
    .on('error', () => undefined)
    .on('line', (line) => window.take(line));
  window.greet(options.pair);
  if (process.platform === 'win32') void warnOfPublicNetwork(options.host, log);

  await once(stopping.signal, 'abort');
  bridge.stop();
  journal.stop();
  server.close();
  log.info('Stopped');
}
