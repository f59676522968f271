import type { Page } from '@playwright/test';
import { button, expect, field, openTab, test as base } from './app';
import { PACKAGED_BRIDGE, startBridge, type BridgeProcess } from './bridge';
import { servedUrl } from './server';

/** The app's `test`, with a real bridge of its own for each test that asks for `bridge`. */
export const test = base.extend<{ bridge: BridgeProcess }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  bridge: async ({}, use) => {
    const bridge = await startBridge();
    await use(bridge);
    await bridge.stop();
  },
  // A served page pairs only with the bridge that it came from.
  ...(PACKAGED_BRIDGE && { baseURL: ({ bridge }, use) => use(servedUrl(bridge)) }),
});

/** Pairs an installed app by typing what the bridge shows. It ends on Bridge pairing, connected. */
export async function pair(page: Page, bridge: BridgeProcess): Promise<void> {
  await openTab(page, 'Profile');
  await button(page, 'Pair with your PC').click();
  if (!PACKAGED_BRIDGE) {
    await field(page, 'PC address').fill(bridge.host);
    await field(page, 'Port').fill(`${bridge.port}`);
  }
  await field(page, '6-digit code').fill(bridge.code);
  await button(page, 'Pair').click();
  await expect(button(page, 'Open Controls')).toBeVisible();
}
