import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { projectRoot } from '@companion/testing/needs';
import { largeBackup } from '@companion/testing/player-backup';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  field,
  install,
  mayClose,
  openTab,
  restart,
  shown,
  test,
  untilSaved,
} from './support/app';
import { backUp, pickBackup, restore } from './support/backup';
import { storedText } from './support/stored';

const backupOf = (runs: number) => largeBackup({ runs, cargoNotes: 3, contracts: 2 }, 1.79e12);
const recordsIn = async (page: Page) => JSON.parse(await backUp(page)).records;

/** The file in which version 0.1.0 kept the player's database: a path, its flags and digest, then SQLite's bytes. */
function releasedFile(): number[] {
  const header = Buffer.alloc(4096);
  header.write('/player.db');
  header.write('0000010630486e7c064d9c83', 512, 'hex');
  return [...header, ...readFileSync(join(projectRoot, 'apps/mobile/test/formats/database-1.db'))];
}

test('records that version 0.1.0 kept in the browser open, and erasing them leaves no copy', async ({
  page,
}) => {
  await page.goto('/metadata.json');
  await page.evaluate(async (bytes) => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for (const [index, contents] of [bytes, [], [], [], [], []].entries()) {
      const file = await (
        await folder.getFileHandle(`f${index}`, { create: true })
      ).createWritable();
      await file.write(new Uint8Array(contents));
      await file.close();
    }
  }, releasedFile());

  await page.goto('/fleet');
  await expect(shown(page, 'Night Owl').first()).toBeVisible();
  await restart(page, '/fleet');
  await expect(shown(page, 'Night Owl').first()).toBeVisible();
  expect(await recordsIn(page)).toMatchObject({
    runs: [{ budget: 500_000 }],
    contracts: [{ title: 'Small Haul' }],
  });

  await button(page, 'Erase everything').click();
  await button(page, 'Erase').click();
  await expect(button(page, 'Skip')).toBeVisible();
  await page.goto('/metadata.json');
  expect(await storedText(page)).not.toContain('Night Owl');
});

test('a page closed in the middle of a write keeps the old records, never a mix', async ({
  page,
  context,
}) => {
  await install(page, 'Skip');
  await restore(page, backupOf(2));
  const before = await recordsIn(page);

  await pickBackup(page, backupOf(300));
  await expect(button(page, 'Replace records')).toBeVisible();
  // Only the first blocks are written, and then the browser's transaction is kept busy for good.
  const stalled = page.workers()[0]!.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const { put } = IDBObjectStore.prototype;
        const spin = (store) => (store.count().onsuccess = () => (resolve(), spin(store)));
        let puts = 0;
        IDBObjectStore.prototype.put = function (...args) {
          if (++puts === 5) spin(this);
          return puts < 5 ? put.apply(this, args) : this.count();
        };
      }),
  );
  await button(page, 'Replace records').click();
  await stalled;
  expect(await mayClose(page)).toBe(false);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  expect(await recordsIn(reopened)).toEqual(before);
});

test('a tab that has not heard of another still cannot overwrite it', async ({ page, context }) => {
  const setStaleHours = async (tab: Page, hours: string) => {
    await field(tab, 'Prices are stale after').fill(hours);
    await field(tab, 'Prices are stale after').blur();
    await untilSaved(tab);
  };
  // As when a tablet has suspended the first tab.
  await context.addInitScript(() => (BroadcastChannel.prototype.postMessage = () => {}));
  await install(page, 'Skip');
  await openTab(page, 'Profile');
  const second = await context.newPage();
  await second.goto('/profile');
  await setStaleHours(second, '12');

  await setStaleHours(page, '3');
  await expect(shown(page, 'That was not saved, because another tab')).toBeVisible();
  await restart(page);
  await expect(field(page, 'Prices are stale after')).toHaveValue('12');
});
