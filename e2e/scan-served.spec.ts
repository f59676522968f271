import { button, expect, openTab } from './support/app';
import { drawContract } from './support/contract-picture';
import { servedUrl } from './support/server';
import { test } from './support/tablet';

const READING = { timeout: 90_000 };

test(
  'a page on plain http scans with the picker and the camera app',
  { tag: '@served' },
  async ({ page, browser, bridge }) => {
    async function answer(choice: RegExp, buffer: Buffer) {
      const opening = page.waitForEvent('filechooser');
      await button(page, choice).tap();
      const chooser = await opening;
      const capture = await chooser.element().getAttribute('capture');
      await chooser.setFiles({ name: 'picture', mimeType: 'image/png', buffer });
      return capture;
    }
    const picture = await drawContract(browser);
    await page.goto(servedUrl(bridge));
    expect(await page.evaluate(() => isSecureContext)).toBe(false);
    await button(page, 'Skip').tap();
    await openTab(page, 'Hauling');
    await button(page, 'Scan a contract').tap();

    expect(await answer(/Choose a screenshot/, Buffer.from('not a picture'))).toBeNull();
    await expect(page.getByRole('alert')).toContainText('not a picture', READING);
    expect(await answer(/Use the camera/, picture)).toBe('environment');
    await expect(button(page, /^96 SCU Titanium/)).toBeVisible(READING);
    expect(page.workers().filter((worker) => worker.url().startsWith('blob:null'))).toHaveLength(1);
  },
);
