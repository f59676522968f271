import { readFileSync } from 'node:fs';
import { imitatePhoto, PHOTO_FLAWS } from '@companion/ocr/node/imitate-photo';
import { lackingRecordings, recording } from '@companion/testing/needs';
import type { Page } from '@playwright/test';
import {
  ACCEPTANCE,
  button,
  expect,
  field,
  heading,
  install,
  openTab,
  photograph,
  setAirplaneMode,
  shown,
  test,
} from './support/app';
import { drawContract } from './support/contract-picture';

const READING = { timeout: 90_000 };
const DRAWN_LOADS = [
  /^96 SCU Titanium\s*Everus Harbor → Port Tressler/,
  /^118 SCU Medical Supplies\s*Everus Harbor → Baijini Point/,
];

const loadLines = (page: Page) => button(page, /^\d+ SCU /);

async function openScan(page: Page) {
  await openTab(page, 'Hauling');
  await button(page, 'Scan a contract').click();
}

async function pick(page: Page, buffer: Buffer, mimeType = 'image/png') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a screenshot/).click();
  await (await chooser).setFiles({ name: 'contract', mimeType, buffer });
}

async function expectContracts(page: Page, count: string) {
  await openTab(page, 'Missions');
  await expect(shown(page, count)).toBeVisible();
}

test(
  'check 6: a screenshot fills the review, and only Confirm saves it',
  ACCEPTANCE,
  async ({ page, browser }) => {
    const picture = await drawContract(browser);
    const requests: string[] = [];
    page.on('request', (request) => requests.push(request.url()));
    await install(page, 'Try with sample data');
    await expectContracts(page, '0 contracts');
    expect(requests.filter((url) => url.includes('reader'))).toEqual([]);

    await openScan(page);
    await photograph(page, 'scan-choices');
    await pick(page, picture);
    await expect(loadLines(page)).toHaveText(DRAWN_LOADS, READING);
    await button(page, /68,750 aUEC/).click();
    await expect(field(page, 'Payout')).toHaveValue('68,750');
    await expect(field(page, 'Title')).toHaveValue('Junior Rank - Medium Cargo Haul');
    await expect(field(page, 'Largest box')).toHaveValue('16');
    await button(page, 'Discard').click();
    await expectContracts(page, '0 contracts');

    await openScan(page);
    await pick(page, picture);
    await button(page, 'Confirm').click(READING);
    await expect(heading(page, 'Hauling')).toBeVisible();
    await expectContracts(page, '1 contract');

    const pictures = requests.filter((url) => url.startsWith('blob:http'));
    const kept = (urls: string[]) =>
      Promise.all(
        urls.map((url) =>
          fetch(url).then(
            async (file) => (await file.blob()).type,
            () => 'gone',
          ),
        ),
      );
    expect(await page.evaluate(kept, pictures)).not.toContain('image/png');
  },
);

test('a real screenshot is read with no key and the network off', async ({ page, context }) => {
  test.skip(lackingRecordings());
  await install(page, 'Skip');
  await setAirplaneMode(context, true);
  const outside: string[] = [];
  context.on('request', (request) => {
    if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url())) outside.push(request.url());
  });
  await openScan(page);
  await pick(page, readFileSync(recording('contracts', 'images', 'shot-28.jpg')), 'image/jpeg');

  await expect(button(page, /172,250 aUEC/)).toBeVisible(READING);
  await expect(loadLines(page)).toHaveText([
    /^8 SCU .*Fallow Field → Rustville/,
    /^11 SCU .*Fallow Field → Last Landings/,
  ]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await photograph(page, 'scan-review');
  await button(page, 'Confirm').click();
  await expect(heading(page, 'Hauling')).toBeVisible();
  await expectContracts(page, '1 contract');
  expect(outside).toEqual([]);
});

test('a tilted photo from the camera is read', async ({ page, browser }) => {
  const photo = await imitatePhoto(await drawContract(browser), PHOTO_FLAWS.steady);
  await page.addInitScript(
    (source) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const scene = Object.assign(new Image(), { src: source });
        await scene.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width: scene.width,
          height: scene.height,
        });
        setInterval(() => canvas.getContext('2d')!.drawImage(scene, 0, 0), 500);
        return canvas.captureStream();
      };
    },
    `data:image/jpeg;base64,${photo.toString('base64')}`,
  );
  await install(page, 'Skip');
  await openScan(page);
  await button(page, /Use the camera/).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await photograph(page, 'scan-camera');
  await button(page, 'Take photo').click();
  await expect(page.getByRole('progressbar', { name: 'Reading the contract' })).toBeVisible();
  await expect(button(page, /68,750 aUEC/)).toBeVisible(READING);
  await expect(loadLines(page)).toHaveText([/^96 SCU/, /^118 SCU/]);
});

test('bad pictures, a cancelled reading and a denied camera each leave a way on', async ({
  page,
  browser,
}) => {
  const picture = await drawContract(browser);
  await install(page, 'Skip');
  await openScan(page);
  const problem = page.getByRole('alert');

  await pick(page, Buffer.from('not a picture'));
  await expect(problem).toContainText('damaged or is not a picture', READING);
  const huge = Buffer.from(picture);
  huge.writeUInt32BE(30_000, 16);
  huge.writeUInt32BE(30_000, 20);
  await pick(page, huge);
  await expect(problem).toContainText('too large: 30000 × 30000 pixels');
  await pick(page, picture.subarray(0, picture.length / 2));
  await expect(problem).toContainText('damaged or is not a picture', READING);

  await pick(page, picture);
  await expect(page.getByRole('progressbar', { name: 'Reading the contract' })).toBeVisible();
  await button(page, 'Cancel').click();
  await pick(page, await drawContract(browser, ['◇ Find the missing pilot.']));
  await expect(problem).toContainText('not a hauling contract', READING);

  await button(page, /Use the camera/).click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await photograph(page, 'scan-refused');
  await button(page, /Enter by hand/).click();
  await expect(field(page, 'Payout')).toHaveValue('');
});
