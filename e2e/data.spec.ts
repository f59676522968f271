import { largeBackup } from '@companion/testing/player-backup';
import { VALID_KEY } from '@companion/testing/provider-server';
import type { Page } from '@playwright/test';
import { button, expect, install, openTab, photograph, restart, shown } from './support/app';
import { backUp, pickBackup, restore } from './support/backup';
import { startWithKey, test } from './support/provider';
import { storedText } from './support/stored';

const backupOf = (runs: number) => largeBackup({ runs, cargoNotes: 3, contracts: 2 }, 1.79e12);
const recordsIn = async (page: Page) => JSON.parse(await backUp(page)).records;

async function pickFile(page: Page, opener: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('a backup has no secret, erasing leaves nothing, and a restore brings it all back', async ({
  page,
  provider,
}) => {
  await startWithKey(page, provider, { ship: 'Constellation Andromeda' });
  await openTab(page, 'Trade');
  await button(page, 'Remove Legal only').click();
  const backup = await backUp(page);
  expect(backup).toContain('legalOnly');
  expect(backup).not.toContain(VALID_KEY);
  await photograph(page, 'data');

  await page.goto('/metadata.json');
  expect(await storedText(page)).toContain('Andromeda');
  expect(await storedText(page)).not.toContain(VALID_KEY);

  await restart(page, '/profile');
  await button(page, 'Erase everything').click();
  const restarted = page.waitForEvent('load');
  await button(page, 'Erase').click();
  await restarted;
  await page.goto('/metadata.json');
  expect(await storedText(page)).not.toContain('Andromeda');

  await page.goto('/');
  const edited = `\ufeff${JSON.stringify(JSON.parse(backup), null, 2).replace(/\n/g, '\r\n')}`;
  await pickFile(page, 'Restore a backup', Buffer.from(edited));
  await expect(shown(page, '0 now, 1 after')).toBeVisible();
  await photograph(page, 'restore');
  await button(page, 'Replace records').click();
  await expect(shown(page, 'Your records are back')).toBeVisible();
  await photograph(page, 'restored');
  await button(page, 'Skip').click();
  await expect(page.getByRole('group', { name: 'Total cargo: 96 SCU' })).toBeVisible();
  await openTab(page, 'Trade');
  await expect(shown(page, 'Key needed').first()).toBeVisible();
  expect(await recordsIn(page)).toEqual(JSON.parse(backup).records);
});

test('a damaged backup names its fault and changes nothing', async ({ page }) => {
  await install(page, 'Skip');
  await restore(page, backupOf(2));
  const before = await recordsIn(page);
  await pickBackup(page, backupOf(5).replace('"runId":"run4"', '"runId":"lost"'));
  await expect(shown(page, 'one of its legs belongs to a record that is missing')).toBeVisible();
  await pickFile(page, 'Restore', Buffer.from(backupOf(5).replace('Good 1', 'Café'), 'latin1'));
  await expect(shown(page, 'That file is not UTF-8 text')).toBeVisible();
  expect(await recordsIn(page)).toEqual(before);
});

test('on the sample market, a restore says that it replaces the real records', async ({ page }) => {
  await install(page, 'Try with sample data');
  await pickBackup(page, backupOf(2));
  await expect(shown(page, 'This replaces your real records')).toBeVisible();
  await button(page, 'Replace records').click();
  await expect(shown(page, 'Back up and Restore work on your real records')).toBeVisible();
  expect((await recordsIn(page)).runs).toHaveLength(2);
  await openTab(page, 'Fleet');
  await expect(shown(page, 'Add your first ship')).toBeVisible();
});

test('full storage is said to be so, and loses nothing', async ({ page, context, baseURL }) => {
  // Set before the first write, since Chromium remembers the room that it found then.
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 2e6 });
  await install(page, 'Skip');
  await restore(page, backupOf(2));
  const before = await recordsIn(page);
  await pickBackup(page, backupOf(1500));
  await expect(button(page, 'Replace records')).toBeVisible();

  await button(page, 'Replace records').click();
  await expect(shown(page, 'storage is full')).toBeVisible();

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await restart(page);
  expect(await recordsIn(page)).toEqual(before);
});
