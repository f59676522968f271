import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { UEX_HOSTS } from '@companion/market/uex/live';
import { projectRoot } from '@companion/testing/needs';
import { replyBody, rowsOf } from '@companion/testing/provider-files';
import { smallMarket } from '@companion/testing/provider-market';
import {
  button,
  expect,
  openTab,
  photograph,
  restart,
  setAirplaneMode,
  shown,
} from './support/app';
import { enterKey, startWithKey, test } from './support/provider';
import { routes } from './support/trade';

const MINUTE = 60_000;
const PRICES = 'commodities_prices_all';
const SHIP = 'Cutlass Black';

/** One trade, on which a hold of 46 earns 46 times `margin`, among `others` quotes that make none. */
const goldAt = (margin, others = 8) =>
  smallMarket({
    quotes: [
      { terminal: 'Baijini Point', commodity: 'Gold', buy: 1000 },
      { terminal: 'Everus Harbor', commodity: 'Gold', sell: 1000 + margin },
      ...Array.from({ length: others }, (_, at) => ({
        terminal: 'Everus Harbor',
        commodity: `Good ${at}`,
        sell: 1,
      })),
    ],
  });

const earns = (page, profit) => expect(routes(page).first()).toContainText(profit);
const stored = (page, list) => page.evaluate((key) => localStorage.getItem(key), `market.${list}`);

async function startTrading(page, provider, time = Date.now()) {
  await page.clock.install({ time });
  await startWithKey(page, provider, { market: goldAt(100), ship: SHIP });
  await openTab(page, 'Trade');
  await earns(page, '4,600');
}

test('the prices get over a refused key, a short reply, a hang and airplane mode', async ({
  page,
  context,
  provider,
}) => {
  await startTrading(page, provider);
  // A download that was still under way would meet the 403 first.
  await expect.poll(() => stored(page, 'travel')).toBeTruthy();
  const refresh = () => button(page, 'Refresh prices').click();
  const keyTests = () =>
    provider.requests.filter(({ resource }) => resource === 'commodities_averages').length;

  await test.step('after a 403, Refresh works', async () => {
    provider.fail('rejected');
    await refresh();
    await expect(shown(page, 'UEX rejected your key.')).toBeVisible();
    await expect.poll(keyTests).toBe(2);
    provider.recover();
    provider.serve(goldAt(110));
    await refresh();
    await earns(page, '5,060');
  });

  await test.step('and so does the timer', async () => {
    provider.fail('rejected');
    await refresh();
    await expect(shown(page, 'UEX rejected your key.')).toBeVisible();
    provider.recover();
    provider.serve(goldAt(120));
    await page.clock.fastForward('05:01');
    await earns(page, '5,520');
    await expect(shown(page, /Key needed|Refresh failed/)).toHaveCount(0);
  });

  await test.step('a short reply is believed only half an hour later', async () => {
    provider.serve(goldAt(130, 1));
    await refresh();
    await expect(shown(page, 'UEX sent far less than usual.')).toBeVisible();
    await expect.poll(() => stored(page, 'prices')).toContain('doubts');
    await restart(page);
    await earns(page, '5,520');
    await page.clock.fastForward('30:01');
    await earns(page, '5,980');
    await expect(shown(page, 'Refresh failed')).toHaveCount(0);
  });

  await test.step("offline, the age is the prices' own", async () => {
    await page.clock.fastForward('03:00');
    await setAirplaneMode(context, true);
    await expect(shown(page, /^Showing data from [34] min ago/)).toBeVisible();
    await setAirplaneMode(context, false);
  });

  await test.step('a hang gets a notice within 10 s', async () => {
    provider.fail('silent', PRICES);
    await refresh();
    await expect(button(page, 'Refresh prices')).toBeDisabled();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 9000));
    await expect(shown(page, 'UEX is slow to answer')).toBeVisible();
    await page.clock.resume();
    await photograph(page, 'market-slow');
  });
});

test('missing distances are named, and prices from a clock that ran ahead refresh', async ({
  page,
  provider,
}) => {
  provider.fail('serverFault', 'orbits_distances');
  await startTrading(page, provider, Date.now() + 9000 * MINUTE);
  await expect(shown(page, 'Distances and times are guesses.')).toBeVisible();
  await photograph(page, 'market-no-distances');
  provider.recover();
  await page.clock.fastForward('05:01');
  await expect(shown(page, 'Distances did not load')).toHaveCount(0);

  provider.serve(goldAt(110));
  await page.clock.setSystemTime(Date.now() + 4000 * MINUTE);
  await page.clock.fastForward('01:00');
  await earns(page, '5,060');

  await expect.poll(() => stored(page, 'prices')).toContain('1110');
  provider.serve(goldAt(120));
  await page.clock.setSystemTime(Date.now());
  await restart(page);
  await earns(page, '5,520');
});

test('a shop category that comes back empty keeps its stock', async ({ page, provider }) => {
  const files = smallMarket();
  const [atlas] = rowsOf(files, 'items_prices_all');
  const cooler = { id: 3, id_category: 19, name: 'Snowpack' };
  const coolerAt = (price_buy) => ({ ...atlas, id_item: 3, id_category: 19, price_buy });
  const selling =
    (...items_prices_all) =>
    (resource) => {
      const rows = { items: [...rowsOf(files, 'items'), cooler], items_prices_all }[resource];
      return rows ? replyBody(rows) : files(resource);
    };
  await startWithKey(page, provider, { market: selling(atlas, coolerAt(7001)) });
  await openTab(page, 'Shop');
  await expect(shown(page, '7,001')).toBeVisible();

  provider.serve(selling(coolerAt(7002)));
  await button(page, 'Refresh stock').click();
  await expect(shown(page, '7,002')).toBeVisible();
  await expect(shown(page, '42,000')).toBeVisible();
});

test('a browser that may not send the key goes on without it', async ({
  page,
  context,
  provider,
}) => {
  // Playwright answers the preflight itself while any route is set, so the page calls the stand-in.
  await context.addInitScript(
    ({ hosts, standIn }) => {
      const { open } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.open = function (method, url) {
        const local = hosts.reduce((address, host) => address.replace(host, standIn), String(url));
        open.call(this, method, local, true);
      };
    },
    { hosts: UEX_HOSTS, standIn: provider.url },
  );
  await context.unrouteAll();
  provider.fail('preflight');
  await startTrading(page, provider);
  await openTab(page, 'Profile');
  await restart(page);
  await expect(shown(page, 'Key not checked')).toBeVisible();
  await photograph(page, 'profile-key-unchecked');
  expect(provider.requests.filter(({ authorization }) => authorization)).toEqual([]);

  await test.step('"Keep the present key" drops a test in flight', async () => {
    provider.fail('silent');
    await button(page, 'Replace key').click();
    await enterKey(page);
    await expect.poll(() => provider.requests.at(-1).resource).toBe('commodities_averages');
    const dropped = page.waitForEvent('requestfailed');
    await button(page, 'Keep the present key').click();
    expect((await dropped).failure().errorText).toBe('net::ERR_ABORTED');
    await expect(shown(page, 'Key not checked')).toBeVisible();
  });

  provider.recover();
  await button(page, 'Test again').click();
  await expect(shown(page, 'Key accepted')).toBeVisible();
});

test('lists stored by release 0.1 give routes offline, and are then refreshed', async ({
  page,
  context,
  provider,
}) => {
  const file = join(projectRoot, 'e2e/support/market-cache-0.1.json');
  const { storedAt, entries } = JSON.parse(readFileSync(file, 'utf8'));
  await page.clock.install({ time: storedAt + 5 * MINUTE });
  await startWithKey(page, provider, { market: goldAt(100), ship: SHIP });
  await setAirplaneMode(context, true);
  await restart(page);
  await page.evaluate((lists) => Object.assign(localStorage, lists), entries);
  await restart(page);
  await openTab(page, 'Trade');
  await earns(page, 'Laranite');
  await expect(shown(page, /^Showing data from [56] min ago/)).toBeVisible();

  await setAirplaneMode(context, false);
  await earns(page, '4,600');
});
