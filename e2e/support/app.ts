import { join } from 'node:path';
import { chromiumPath, DEVICES } from '@companion/testing/browser';
import { lacking, projectRoot } from '@companion/testing/needs';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { serveApp } from './server';

export { DEVICES, expect };

const noChromium = lacking(chromiumPath() !== undefined, 'Chromium on PATH or in CHROMIUM_PATH');

/** The production web build in Chromium, as a fresh install. An uncaught error fails the test. */
export const test = base.extend<object, { appUrl: string }>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, use) => {
      test.skip(noChromium, 'Chromium is not installed');
      const server = await serveApp();
      await use(server.url);
      server.close();
    },
    { scope: 'worker', auto: true },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  context: async ({ context }, use) => {
    const errors: Error[] = [];
    context.on('weberror', (event) => errors.push(event.error()));
    await use(context);
    expect(errors).toEqual([]);
  },
});

/** Marks one of the twelve acceptance checks: `test('…', ACCEPTANCE, async () => …)`. */
export const ACCEPTANCE = { tag: '@acceptance' };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Opens a tab or one of More's screens by tapping, on a phone or a tablet. */
export async function openTab(page: Page, name: string): Promise<void> {
  const tab = (label: string) => page.getByRole('tab', { name: label, exact: true });
  // A screen may be closing by itself, so a Back button can vanish before it is pressed.
  await expect(async () => {
    if (!(await tab('More').isVisible())) await button(page, 'Back').click({ timeout: 2000 });
    expect(await tab('More').isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
  if (await tab(name).isVisible()) return tab(name).click();
  await tab('More').click();
  await button(page, new RegExp(`^${name}`)).click();
}

/** Opens the app for the first time and leaves onboarding by one of its buttons. */
export async function install(page: Page, way: 'Skip' | 'Try with sample data'): Promise<void> {
  await page.goto('/');
  await button(page, way).click();
  await expect(heading(page, 'Fleet')).toBeVisible();
}

/** Whether a reload would go ahead without the browser asking first. */
export const mayClose = (page: Page): Promise<boolean> =>
  page.evaluate("dispatchEvent(new Event('beforeunload', { cancelable: true }))");

/** Waits for the app to finish writing, as a player who heeds the browser's question would. */
export const untilSaved = (page: Page): Promise<void> =>
  expect.poll(() => mayClose(page)).toBe(true);

/** Starts the app again, on the same screen or at a path. */
export async function restart(page: Page, path?: string): Promise<void> {
  await untilSaved(page);
  await (path ? page.goto(path) : page.reload());
}

/** Airplane mode. The app's own files stay at hand, as they would on a phone. */
export async function setAirplaneMode(context: BrowserContext, on: boolean): Promise<void> {
  const ownFiles = /^http:\/\/(127\.0\.0\.1|gaming-pc\.local):\d+\//;
  await context.unroute(ownFiles);
  if (on) {
    await context.route(ownFiles, async (route) => {
      const url = route.request().url().replace('gaming-pc.local', '127.0.0.1');
      await route.fulfill({ response: await route.fetch({ url }) });
    });
  }
  await context.setOffline(on);
}

/** With SCREENSHOTS set, saves the screen as a phone and a tablet, light and dark. */
export async function photograph(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  const viewport = page.viewportSize()!;
  for (const [device, size] of Object.entries(DEVICES)) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      const file = `${name}-${device}-${colorScheme}.png`;
      await page.screenshot({ path: join(projectRoot, 'screenshots', file) });
    }
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: null });
}
