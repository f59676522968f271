import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { button, expect, openTab, shown } from './app';

/** Has the app make a backup, and gives the file's text. */
export async function backUp(page: Page): Promise<string> {
  await openTab(page, 'Profile');
  const download = page.waitForEvent('download');
  await button(page, 'Back up').click();
  return text(await (await download).createReadStream());
}

/** Picks a file under Restore, and stops before the question. */
export async function pickBackup(page: Page, contents: string): Promise<void> {
  await openTab(page, 'Profile');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(contents) };
  await (await chooser).setFiles(file);
}

export async function restore(page: Page, contents: string): Promise<void> {
  await pickBackup(page, contents);
  await button(page, 'Replace records').click();
  await expect(shown(page, 'Backup restored')).toBeVisible();
}
