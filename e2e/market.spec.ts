import { replyBody, rowsOf } from '@companion/testing/provider-files';
import { smallMarket } from '@companion/testing/provider-market';
import { VALID_KEY } from '@companion/testing/provider-server';
import {
  ACCEPTANCE,
  button,
  expect,
  heading,
  install,
  openTab,
  photograph,
  restart,
  setAirplaneMode,
  shown,
} from './support/app';
import { addShip, enterKey, startWithKey, test } from './support/provider';

const DAY = 86_400_000;
const storedHulls = (page) => page.evaluate(() => localStorage.getItem('market.hulls'));

async function restartLater(page, days) {
  await expect.poll(() => storedHulls(page)).not.toBeNull();
  await page.clock.setSystemTime(Date.now() + days * DAY + 60_000);
  await restart(page);
}

test(
  'check 1: a fresh install asks for a key, and the fleet is empty',
  ACCEPTANCE,
  async ({ page, provider }) => {
    await page.goto('/');
    await expect(heading(page, 'Add your market key')).toBeVisible();
    await expect(page.getByLabel('UEX API key')).toBeEmpty();
    await photograph(page, 'onboarding');

    await button(page, 'Skip').click();
    await expect(shown(page, 'No ships yet')).toBeVisible();
    await expect(shown(page, 'Add your first ship')).toBeVisible();
    await expect(shown(page, 'Key needed')).toBeVisible();
    await photograph(page, 'key-needed');
    await button(page, 'Open Settings').click();
    await expect(shown(page, 'No key')).toBeVisible();
    await photograph(page, 'profile-no-key');
    expect(provider.requests).toEqual([]);
  },
);

test('only a key that passes its test is kept, and it goes nowhere else', async ({
  page,
  provider,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.goto('/');
  await enterKey(page, 'not-my-key');
  await expect(shown(page, 'Key needed. UEX rejected this key.')).toBeVisible();
  provider.fail('blocked');
  await enterKey(page);
  await expect(shown(page, 'The bot filter in front of UEX')).toBeVisible();
  provider.recover();
  await enterKey(page, ` Bearer ${VALID_KEY} `);
  await addShip(page, 'Cutlass Black');

  const hosts = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(hosts).toEqual(
    new Set([new URL(baseURL).origin, 'https://api.uexcorp.uk', 'https://api.uexcorp.space']),
  );
  expect(requests.map((request) => request.url()).join()).not.toContain(VALID_KEY);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(VALID_KEY);

  await openTab(page, 'Profile');
  await button(page, 'Replace key').click();
  await enterKey(page, 'not-my-key');
  await expect(shown(page, 'UEX rejected this key.')).toBeVisible();
  await photograph(page, 'profile-key');
  await restart(page);
  await button(page, 'Test again').click();
  await expect(shown(page, 'UEX accepts your key')).toBeVisible();

  await button(page, 'Clear key').click();
  await button(page, 'Clear').click();
  await openTab(page, 'Fleet');
  await expect(shown(page, 'Key needed')).toBeVisible();
  await expect(shown(page, 'Flying Cutlass Black')).toBeVisible();
});

test('each bad reply is named, and leaves the cache and the fleet as they were', async ({
  page,
  provider,
}) => {
  await startWithKey(page, provider, { ship: 'Cutlass Black' });
  provider.fail('broken');
  await restartLater(page, 3);
  const before = await storedHulls(page);
  await expect(shown(page, 'could not be read. Showing data from 3 d ago.')).toBeVisible();
  await photograph(page, 'refresh-failed');

  for (const [fault, notice] of [
    ['empty', 'an empty reply'],
    ['html', 'a web page instead of data'],
    ['noRows', 'an empty reply'],
    ['oversized', 'too large'],
    ['rejected', 'UEX rejected your key'],
  ]) {
    provider.fail(fault);
    await button(page, 'Try again').click();
    await expect(shown(page, notice)).toBeVisible();
  }
  expect(await storedHulls(page)).toBe(before);
  await addShip(page, 'Hull C');
  await expect(page.getByLabel('Total cargo: 4,654 SCU')).toBeVisible();

  provider.recover();
  await restart(page);
  await expect.poll(() => storedHulls(page)).not.toBe(before);
  await expect(shown(page, 'Flying Cutlass Black')).toBeVisible();
  await expect(shown(page, 'Key needed')).toHaveCount(0);
});

test('the cache serves in airplane mode, and refreshes on reconnection', async ({
  page,
  context,
  provider,
}) => {
  await startWithKey(page, provider, { ship: 'Cutlass Black' });
  await setAirplaneMode(context, true);
  await restartLater(page, 40);
  await expect(shown(page, 'Showing data from 40 d ago.')).toBeVisible();
  await addShip(page, 'Hull C');

  provider.requests.length = 0;
  await setAirplaneMode(context, false);
  await expect.poll(() => provider.requests.map(({ resource }) => resource)).toContain('vehicles');
  await expect(shown(page, 'Offline')).toHaveCount(0);
});

test('after a 429 the app waits, then tries again by itself', async ({ page, provider }) => {
  await page.clock.install();
  provider.fail('rateLimited', 'vehicles');
  await startWithKey(page, provider);
  await button(page, 'Add').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('asked for a pause')).toBeVisible();
  provider.recover();
  await page.clock.fastForward('05:01');
  await expect(sheet.getByText('Cutlass Black')).toBeVisible();
});

test('full storage is announced, and the last stored list survives', async ({ page, provider }) => {
  await startWithKey(page, provider, { ship: 'Cutlass Black' });
  await expect.poll(() => storedHulls(page)).not.toBeNull();
  const before = await storedHulls(page);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Too large for what is left, so half of it is tried next.
      }
    }
  });
  const files = smallMarket();
  const hulls = rowsOf(files, 'vehicles').map((hull) => ({ ...hull, name: `${hull.name} Mk II` }));
  provider.serve((resource) => (resource === 'vehicles' ? replyBody(hulls) : files(resource)));
  await restartLater(page, 1);

  await expect(shown(page, 'Not saved for offline use')).toBeVisible();
  await expect(shown(page, 'Flying Cutlass Black Mk II')).toBeVisible();
  expect(await storedHulls(page)).toBe(before);
});

test('the sample market is labelled, and its fleet stays apart from the real one', async ({
  page,
  provider,
}) => {
  await install(page, 'Try with sample data');
  await addShip(page, 'RAFT');
  await expect(shown(page, 'Sample data, invented prices')).toBeVisible();
  expect(provider.requests).toEqual([]);

  await openTab(page, 'Profile');
  await enterKey(page);
  await expect(shown(page, 'Key saved')).toBeVisible();
  await openTab(page, 'Fleet');
  await expect(shown(page, 'Add your first ship')).toBeVisible();
  await expect(shown(page, 'Sample data, invented prices')).toHaveCount(0);
});
