import { lackingRecordings, RECORDED_AT } from '@companion/testing/needs';
import { recordedFiles } from '@companion/testing/provider-recordings';
import { button, expect, field, heading, install, openTab, photograph, shown } from './support/app';
import { addShip, startWithKey, test } from './support/provider';
import { choose } from './support/trade';

test('Nav asks for a key', async ({ page, provider }) => {
  await install(page, 'Skip');
  await openTab(page, 'Nav');
  await expect(shown(page, /^Key needed$/)).toBeVisible();
  expect(provider.requests).toEqual([]);
});

test.describe('on the recorded market', () => {
  test.skip(lackingRecordings(), 'The recordings are not here');

  test.beforeEach(async ({ page, provider }) => {
    await page.clock.setSystemTime(RECORDED_AT);
    await startWithKey(page, provider, { market: recordedFiles() });
  });

  test('the tree leads to a terminal’s prices, and on to a trade search', async ({ page }) => {
    await addShip(page, 'Cutlass Black');
    await openTab(page, 'Nav');
    await button(page, /^Nyx System/).click();
    await expect(button(page, /^Levski/)).toBeVisible();
    await field(page, 'Search the map').fill('wala');
    await button(page, /^Wala Moon/).click();
    await button(page, /^ArcCorp Mining Area 056 Outpost/).click();
    await photograph(page, 'nav');

    await button(page, /056 Trade terminal/).click();
    await expect(shown(page, /^You can buy \(\d+\)$/)).toBeVisible();
    await expect(shown(page, /^\d+ (min|h|d)$/).first()).toBeVisible();
    await photograph(page, 'terminal');
    await button(page, 'Trade from here').click();
    await expect(heading(page, 'Trade')).toBeVisible();
    await expect(button(page, /^Start.*056/)).toBeVisible();
  });

  test('a plan to Pyro uses the gateways, and follows the ship’s tank', async ({ page }) => {
    const planWith = async (hull: string) => {
      await addShip(page, hull);
      await openTab(page, 'Nav');
      await button(page, /^Ship:/).click();
      await page.getByRole('dialog').getByRole('button', { name: hull }).click();
    };
    await addShip(page, 'C2 Hercules Starlifter');
    await openTab(page, 'Nav');
    await page.getByRole('radio', { name: 'Route planner' }).click();
    await choose(page, 'Origin', 'Area 18');
    await choose(page, 'Destination', 'Ruin Station');
    await expect(shown(page, /^(Fly|Jump) to/)).toHaveText([/Pyro Gate/, /Stanton Gate/, /Ruin/]);
    await expect(shown(page, /^3\.6\d? SCU of 20\.9 SCU$/)).toBeVisible();
    await expect(shown(page, 'as in game 4.10.2')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Map of/ })).toHaveAccessibleName(
      'Map of Stanton and Pyro. Stop 1, Area 18. Stop 2, Ruin Station',
    );
    await expect(shown(page, 'Little fuel to spare')).toBeHidden();

    await planWith('C1 Spirit');
    await expect(shown(page, 'Refuel here').first()).toBeVisible();
    await photograph(page, 'planner');

    await planWith('Merchantman');
    await expect(shown(page, 'Unknown tank size and fuel rate')).toBeVisible();
    await button(page, 'Enter figures').click();
    await field(page, 'Quantum tank').fill('1');
    await field(page, 'Fuel per Gm').fill('0,5');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').getByText('Not enough fuel')).toBeVisible();

    // The Mustang's 103 Gm only just cover the 100 Gm.
    await planWith('Mustang Alpha');
    await expect(shown(page, 'reach Ruin Station with under 10% of the tank')).toBeVisible();
  });
});
