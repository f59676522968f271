import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PC_NAME } from '@companion/testing/browser';
import { DEVICES } from './app';
import { startBridge, type BridgeProcess } from './bridge';
import { test as base } from './provider';
import { servedUrl } from './server';

/** A tablet on the page that `bridge` serves, with the stand-in provider. */
export const test = base.extend<{ bridge: BridgeProcess }>({
  viewport: DEVICES.tablet,
  hasTouch: true,
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  bridge: async ({}, use) => {
    const bridge = await startBridge(['--share-app']);
    await use(bridge);
    await bridge.stop();
  },
  baseURL: ({ bridge }, use) => use(servedUrl(bridge)),
});

/** The address in the bridge's last QR code, with a name in place of loopback's number. */
export const qrLink = (bridge: BridgeProcess, host = PC_NAME): string =>
  bridge
    .output()
    .match(/http:\S+#code=\d+/g)!
    .at(-1)!
    .replace(bridge.host, host);

/** The text of each pairing's newest backup on the PC. */
export function newestCopies(bridge: BridgeProcess): string[] {
  const root = join(bridge.folder, 'backups');
  return (existsSync(root) ? readdirSync(root) : []).flatMap((pairing) => {
    const numbers = readdirSync(join(root, pairing)).flatMap((name) => name.match(/\d+/) ?? []);
    const newest = join(root, pairing, `backup-${Math.max(...numbers.map(Number))}.json`);
    return numbers.length > 0 ? readFileSync(newest, 'utf8') : [];
  });
}
