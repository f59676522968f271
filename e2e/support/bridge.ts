import { mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BridgeProcess } from '@companion/bridge/testing/process';

export type { BridgeProcess };

/** The installed package's script, under `npm run test:served`. */
export const { PACKAGED_BRIDGE } = process.env;

/** Starts the real bridge on loopback in a dry run, with pairing open. End it with `stop()`. */
export const startBridge = (args: string[] = []): Promise<BridgeProcess> =>
  BridgeProcess.start(
    PACKAGED_BRIDGE
      ? {
          command: [PACKAGED_BRIDGE],
          cwd: tmpdir(),
          args: ['--share-app', ...args],
        }
      : { args },
  );

/** Writes the player's bindings where the game keeps them. The bridge notices within 2 s. */
export function writeActionMaps(bridge: BridgeProcess, xml: string): void {
  const folder = join(bridge.folder, 'user', 'client', '0', 'Profiles', 'default');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'actionmaps.xml'), xml);
}
