import { createInterface } from 'node:readline';
import { lanAddresses } from './addresses';
import { BindingsFile, findActionMaps } from './bindings/bindings-file';
import { Bridge } from './bridge';
import { forgetDevices, listDevices } from './device-commands';
import type { Devices } from './devices';
import { startJournal } from './journal/index';
import { openDesktop } from './keys/open-desktop';
import type { Log } from './log';
import { COMMANDS, addressNotice, pairingNotice } from './notices';
import type { Options } from './options';
import { reasonOf } from './problem';
import { startServer } from './server';

/** Windows raises SIGHUP when the console's window is closed, and SIGBREAK on Ctrl+Break. */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK'];

function answer(line: string, bridge: Bridge, devices: Devices, quit: () => void): string | null {
  const [command = '', ...words] = line.trim().split(/\s+/);
  bridge.reloadDevices();
  switch (command.toLowerCase()) {
    case 'pair':
      bridge.pairing.open();
      return null;
    case 'devices':
      return listDevices(devices);
    case 'forget': {
      const outcome = forgetDevices(devices, words.join(' '));
      bridge.reloadDevices();
      return outcome;
    }
    case 'quit':
      quit();
      return null;
    default:
      return COMMANDS;
  }
}

/** Runs the bridge until it is told to stop. */
export async function serve(options: Options, devices: Devices, log: Log): Promise<void> {
  const desktop = await openDesktop(options, log);
  const journal = startJournal({ source: options.journal, report: log.info });
  const bridge = new Bridge({
    devices,
    desktop,
    journal,
    log,
    dryRun: options['dry-run'],
    bindings: new BindingsFile(
      async () => options.actionmaps || findActionMaps(await journal.gameFolder()),
    ),
    onPairing: (state) => log.show(pairingNotice(state, lanAddresses(options.host), server.port)),
  });
  // Runs after a crash too, so that no key stays down.
  process.on('exit', () => bridge.stop());
  const server = await startServer(options, bridge).catch((error: unknown) => {
    journal.stop();
    throw error;
  });

  await new Promise<void>((quit) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => quit());
    createInterface({ input: process.stdin })
      .on('error', () => undefined)
      .on('line', (line) => {
        try {
          const reply = answer(line, bridge, devices, quit);
          if (reply) log.show(reply);
        } catch (error) {
          log.show(reasonOf(error));
        }
      });
    if (options.pair || devices.all.length === 0) bridge.pairing.open();
    else
      log.show(
        `${addressNotice(lanAddresses(options.host), server.port)}\n${listDevices(devices)}`,
      );
    log.show(`Ready. ${COMMANDS}`);
  });

  bridge.stop();
  journal.stop();
  server.close();
  log.info('Stopped');
}
