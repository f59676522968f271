import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { chromiumLaunch, DEVICES } from '@companion/testing/browser';
import { chromium } from '@playwright/test';
import { button, expect, install } from '../support/app';
import { addShip } from '../support/provider';
import { servedUrl } from '../support/server';
import { test } from '../support/tablet';
import { routes, searchFrom, tile } from '../support/trade';

const KILLS = 25;

/** A browser with a profile on disk. A plain context is a private window, which keeps nothing. */
async function openBrowser(profile: string, baseURL: string) {
  const options = { ...chromiumLaunch(), baseURL, viewport: DEVICES.tablet };
  const context = await chromium.launchPersistentContext(profile, options);
  return { context, page: context.pages()[0] };
}

test(`${KILLS} kills, each right after a confirmed write, lose nothing @served`, async ({
  baseURL,
}, info) => {
  test.setTimeout(900_000);
  for (let ships = 0; ships <= KILLS; ships++) {
    const { context, page } = await openBrowser(info.outputPath('profile'), baseURL);
    if (ships === 0) await install(page, 'Try with sample data');
    else {
      await page.goto('/fleet');
      await expect(
        tile(page, 'Total cargo', `${(ships * 96).toLocaleString('en')} SCU`),
      ).toBeVisible();
    }
    const devtools = await context.browser().newBrowserCDPSession();
    const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
    const closed = context.waitForEvent('close', { timeout: 0 });
    if (ships < KILLS) await addShip(page, 'Constellation Andromeda');
    // Playwright starts the browser as the leader of a process group of its own.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  }
});

test('a first visit takes at most 1.5 MB before Trade, and a later one under 20 kB @served', async ({
  bridge,
}, info) => {
  let bytes = 0;
  const meter = createServer((tablet) => {
    const pc = connect(bridge.port, bridge.host).on('data', (chunk) => (bytes += chunk.length));
    for (const [from, to] of [
      [tablet, pc],
      [pc, tablet],
    ])
      from.on('error', () => to.destroy()).pipe(to);
  });
  await once(meter.listen(0, bridge.host).unref(), 'listening');

  async function visit(walk) {
    const { context, page } = await openBrowser(
      info.outputPath('profile'),
      servedUrl(meter.address()),
    );
    const asked = [];
    page.on('request', (request) => asked.push(request.url()));
    bytes = 0;
    await page.goto('/');
    await walk(page);
    await expect(routes(page).first()).toBeVisible();
    const taken = bytes;
    expect(asked.filter((url) => url.includes('/reader.'))).toEqual([]);
    await context.close();
    return taken;
  }

  const first = await visit(async (page) => {
    await button(page, 'Try with sample data').click();
    await addShip(page, 'Constellation Andromeda');
    await searchFrom(page, 'Baijini Point');
  });
  const later = await visit(() => undefined);
  console.log(`First visit: ${first} bytes. Later visit: ${later} bytes.`);
  expect(first).toBeLessThanOrEqual(1_500_000);
  expect(later).toBeLessThan(20_000);
});
