import { appendFileSync } from 'node:fs';
import { stamped } from '@companion/bridge/journal/demo/lines';
import type { Page } from '@playwright/test';
import { button, expect, openTab, shown } from './app';
import type { BridgeProcess } from './bridge';
import { pair } from './pairing';

export const strip = (page: Page) => page.getByRole('region', { name: 'Next step' });

/** The last line is from later in the game, which ends the wait for a trade's refusal. */
export const writeLog = (bridge: BridgeProcess, ...entries: string[]): void =>
  appendFileSync(
    bridge.logPath,
    [...entries.map((entry) => stamped(entry)), stamped('idle', Date.now() + 4_000)].join(''),
  );

/** Sets how many legs Trade searches for, from its first value of two. */
export async function allowLegs(page: Page, count: number): Promise<void> {
  await openTab(page, 'Trade');
  for (let legs = 3; legs <= count; legs++) {
    await button(page, 'More legs').click();
    await expect(page.getByLabel(`Max legs: ${legs}`)).toBeVisible();
  }
}

/** Pairs an installed app and opens Controls. */
export async function boardShip(
  page: Page,
  bridge: BridgeProcess,
  following: 'automatic' | 'by tap',
) {
  await pair(page, bridge);
  if (following === 'automatic') {
    await openTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Apply suggestions automatically' }).click();
  }
  await openTab(page, 'Controls');
  await expect(shown(page, /^Connected to/)).toBeVisible();
}
