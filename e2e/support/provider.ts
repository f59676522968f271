import { UEX_HOSTS } from '@companion/market/uex/live';
import type { ReplyFiles } from '@companion/testing/provider-files';
import { startProvider, VALID_KEY, type ProviderServer } from '@companion/testing/provider-server';
import type { BrowserContext, Page, Route } from '@playwright/test';
import { button, expect, field, heading, openTab, test as appTest } from './app';

async function forward(route: Route, url: string): Promise<void> {
  const request = route.request();
  // A routed request would get through in airplane mode, so ask the page whether it is on.
  if (!(await request.frame().evaluate(() => navigator.onLine))) {
    return route.abort('internetdisconnected');
  }
  const { authorization } = await request.allHeaders();
  const reply = await fetch(url, { headers: authorization ? { authorization } : {} });
  await route.fulfill({
    status: reply.status,
    contentType: reply.headers.get('content-type')!,
    headers: { 'access-control-allow-origin': '*' },
    body: Buffer.from(await reply.arrayBuffer()),
  });
}

/** Sends the app's requests for both of the provider's hosts to the test server instead. */
export async function routeToProvider(
  context: BrowserContext,
  provider: ProviderServer,
): Promise<void> {
  for (const host of UEX_HOSTS) {
    await context.route(`${host}**`, (route) =>
      forward(route, route.request().url().replace(host, provider.url))
        .catch(() => route.abort('connectionfailed'))
        // The page may have closed or moved on meanwhile.
        .catch(() => {}),
    );
  }
}

/** The app's `test`, with a stand-in provider that serves `smallMarket()` until told otherwise. */
export const test = appTest.extend<{ provider: ProviderServer }>({
  provider: [
    async ({ context }, use) => {
      const provider = await startProvider();
      await routeToProvider(context, provider);
      await use(provider);
      await provider.close();
    },
    { auto: true },
  ],
});

/** Types a key into onboarding or Profile, and has it tested. */
export async function enterKey(page: Page, key = VALID_KEY): Promise<void> {
  await page.getByLabel(/UEX API key$/).fill(key);
  await button(page, 'Test and save key').click();
}

/** Adds a hull by its exact name, and stays on Fleet. */
export async function addShip(page: Page, hull: string): Promise<void> {
  await openTab(page, 'Fleet');
  await button(page, 'Add').click();
  await field(page, 'Search by ship or maker').fill(hull);
  await page.getByRole('dialog').getByText(hull, { exact: true }).click();
  await expect(page.getByText(`${hull} added`)).toBeVisible();
}

/** A fresh install, through onboarding with a valid key, ending on Fleet. */
export async function startWithKey(
  page: Page,
  provider: ProviderServer,
  { market, ship }: { market?: ReplyFiles; ship?: string } = {},
): Promise<void> {
  if (market) provider.serve(market);
  await page.goto('/');
  await enterKey(page);
  await expect(heading(page, 'Fleet')).toBeVisible();
  if (ship) await addShip(page, ship);
}
