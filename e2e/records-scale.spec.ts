import { largeBackup } from '@companion/testing/player-backup';
import { button, expect, openTab, shown } from './support/app';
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
