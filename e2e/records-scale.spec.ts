import { largeBackup } from '@companion/testing/player-backup';
import { button, DEVICES, expect, openTab, shown } from './support/app';
import { restore } from './support/backup';
import { startWithKey, test } from './support/provider';

test('long lists draw only a screenful of rows, even beneath another screen', async ({
  page,
  provider,
}) => {
  const expectFew = async (rows: RegExp) =>
    expect(await page.getByText(rows).count()).toBeLessThan(40);
  await startWithKey(page, provider);
  await restore(page, largeBackup({ runs: 1000, cargoNotes: 200, contracts: 200 }, Date.now()));
  await openTab(page, 'Missions');
  await expect(shown(page, /of 2 stops done/).first()).toBeVisible();

  await openTab(page, 'Trade');
  await button(page, 'Runs').click();
  await page.getByRole('radio', { name: 'Done (900)' }).click();
  await shown(page, '3 of 3 sold').first().click();
  await expect(button(page, 'Chain next leg from here')).toBeVisible();
  await expectFew(/of 3 sold/);
  await expectFew(/of 2 stops done/);

  await openTab(page, 'Trade');
  await button(page, 'Cargo Notes').click();
  await expect(shown(page, '10 SCU Good 1').first()).toBeVisible();
  await expectFew(/ SCU Good /);
});

test('a list keeps its place when a tablet is turned', async ({ page, provider }) => {
  const upright = { width: 744, height: 1133 };
  await page.setViewportSize(upright);
  await startWithKey(page, provider);
  await restore(page, largeBackup({ runs: 0, cargoNotes: 60, contracts: 60 }, Date.now()));
  const scrolled = () =>
    page
      .getByRole('main')
      .evaluate((main) =>
        Math.max(...[...main.querySelectorAll('*')].map((node) => node.scrollTop)),
      );

  async function expectPlaceKept(row: RegExp) {
    await shown(page, row).first().hover();
    await page.mouse.wheel(0, 2000);
    await expect.poll(scrolled).toBe(2000);
    for (const size of [DEVICES.tablet, upright]) {
      await page.setViewportSize(size);
      await expect(shown(page, /^Second Screen$/)).toHaveCount(size === upright ? 0 : 1);
      expect(await scrolled()).toBeGreaterThan(1000);
    }
  }
  await openTab(page, 'Missions');
  await expectPlaceKept(/of 2 stops done/);
  await openTab(page, 'Trade');
  await button(page, 'Cargo Notes').click();
  await expectPlaceKept(/ SCU Good /);
});
