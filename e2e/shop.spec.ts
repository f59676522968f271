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

    const asked = provider.requests.length;
    await button(page, 'Refresh stock').click();
    await expect.poll(() => provider.requests.length).toBeGreaterThan(asked);
    await expect(button(page, 'Refresh stock')).toBeEnabled();

    await search.fill('s1 guns');
    const guns = button(page, /Gun · Size 1\b/);
    await expect(guns.first()).toBeVisible();
    const top = await guns.first().innerText();
    const underFinger = () =>
      page.evaluate<string | undefined>(
        "document.elementFromPoint(100, 500).closest('button')?.innerText",
      );
    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 1200);
    await expect(shown(page, top.split('\n')[0]!)).toHaveCount(0);
    await expect.poll(underFinger).toContain('Size 1');
    const place = await underFinger();
    await page.mouse.click(100, 500);
    await expect(page.getByRole('group', { name: /^Rarity index/ })).toBeVisible();
    await button(page, 'Back').click();
    await expect(search).toBeVisible();
    await expect.poll(underFinger).toBe(place);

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
