import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot } from '@companion/testing/needs';
import { largeBackup } from '@companion/testing/player-backup';
import { mergeTests, type Page } from '@playwright/test';
import { button, expect, restart } from './app';
import { restore } from './backup';
import type { BridgeProcess } from './bridge';
import { pair, test as bridgeTest } from './pairing';
import { enterKey, test as providerTest } from './provider';

export const test = mergeTests(providerTest, bridgeTest);

const PARAMS: Record<string, string> = {
  runId: 'run0',
  legId: 'leg1-3',
  shipId: 'ship',
  contractId: 'contract0',
  terminalId: 'terminal:2',
  commodityId: '1',
  itemId: 'item:1',
  from: 'manual',
};

/** Read from the source, so that a new screen joins the tour by itself. */
function everyScreen(): string[] {
  const source = readFileSync(join(projectRoot, 'apps/mobile/app/screens.ts'), 'utf8');
  return (
    [...source.matchAll(/screen\(\s*'(.+?)'/g)]
      // Chain needs a run with a sold leg.
      .map(([, path]) => path!.replace(':runId/chain', 'run1/chain'))
      .map((path) => path.replace(/:(\w+)\??/g, (_, name) => encodeURIComponent(PARAMS[name]!)))
  );
}

/** The buttons that open a screen's sheets. Each after the first opens one on top of the last. */
const SHEETS: Record<string, (string | RegExp)[][]> = {
  trade: [['Filters', 'Place or system'], [/^Ship:/], [/^Buy [\d,]+/], ['Look up prices']],
  'runs/run0': [['Adjust']],
  cargo: [['Add', /^Commodity:/]],
  fleet: [['Add']],
  mining: [['Add module']],
  layout: [['Add a tile', /^Keys:/]],
  pair: [['Change address']],
  profile: [['Erase everything']],
};

/** Takes a fresh install through onboarding, every screen and their sheets, and looks at each. */
export async function tour(
  page: Page,
  bridge: BridgeProcess,
  look: (where: string) => Promise<void>,
): Promise<void> {
  async function arrive(where: string) {
    await expect(page.getByRole('progressbar', { name: /^(Loading|Searching)/ })).toHaveCount(0);
    await untilStill(page);
    await look(where.replace(/\W+/g, '-'));
  }

  await page.goto('/');
  await expect(button(page, 'Skip')).toBeVisible();
  await arrive('onboarding');
  await enterKey(page);
  await restore(page, largeBackup({ runs: 3, cargoNotes: 2, contracts: 2 }, Date.now()));
  await pair(page, bridge);

  const screens = everyScreen();
  expect(screens).toEqual(expect.arrayContaining(Object.keys(SHEETS)));
  for (const path of screens) {
    await restart(page, `/${path}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await arrive(path);
    for (const buttons of SHEETS[path] ?? []) {
      for (const name of buttons) {
        await button(page, name).last().click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await arrive(`${path} ${name}`);
      }
      for (let open = buttons.length; open > 0; open--) await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }
}

/** Waits until a quarter of a second has passed with no element added or removed. */
const untilStill = (page: Page): Promise<unknown> =>
  page.evaluate(`new Promise((resolve) => {
    let timer = setTimeout(resolve, 250);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, 250);
    }).observe(document, { subtree: true, childList: true });
  })`);
