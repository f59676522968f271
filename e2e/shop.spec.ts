import { lackingRecordings, RECORDED_AT } from '@companion/testing/needs';
import { recordedFiles } from '@companion/testing/provider-recordings';
import {
  button,
  expect,
  field,
  install,
  openTab,
  photograph,
  setAirplaneMode,
  shown,
} from './support/app';
import { startWithKey, test } from './support/provider';

test('Shop asks for a key, and never calls unloaded stock rare', async ({ page, provider }) => {
  await install(page, 'Skip');
  await openTab(page, 'Shop');
  await expect(shown(page, /^Key needed$/)).toBeVisible();
  await expect(shown(page, /Rarity|Not stocked/)).toHaveCount(0);
  expect(provider.requests).toEqual([]);
});

test.describe('on the recorded market', () => {
  test.skip(lackingRecordings(), 'The recordings are not here');

  test.beforeEach(async ({ page, provider }) => {
    await page.clock.setSystemTime(RECORDED_AT);
    await startWithKey(page, provider, { market: recordedFiles() });
  });

  test('Shop shows terminals, rarity and what nobody stocks, offline too', async ({
    page,
    context,
    provider,
  }) => {
    const askedForItems = () => JSON.stringify(provider.requests).includes('items');
    expect(askedForItems()).toBe(false);
    await openTab(page, 'Shop');
    const search = field(page, 'Search components and ships');
    await search.fill('s2 quantum');
    await expect(shown(page, /^Quantum drive · Size 2/).first()).toBeVisible();
    await expect(shown(page, 'Not stocked').first()).toBeVisible();
    await photograph(page, 'shop');
    expect(JSON.stringify(provider.requests)).not.toContain('items_prices_all');

    await setAirplaneMode(context, true);
    await search.fill('raft');
    await button(page, /^RAFT/).click();
    await expect(page.getByRole('group', { name: /^Rarity index: \d+$/ })).toContainText(
      /\d of \d terminals/,
    );
    await expect(shown(page, 'New Deal Lorville')).toBeVisible();
    await expect(shown(page, /^Offline/)).toBeVisible();
    await photograph(page, 'shop-item');
  });
});
