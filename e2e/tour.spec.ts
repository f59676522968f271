import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { UEX_HOSTS } from '@companion/market/uex/live';
import { projectRoot } from '@companion/testing/needs';
import { largeBackup } from '@companion/testing/player-backup';
import { VALID_KEY } from '@companion/testing/provider-server';
import { mergeTests, type Page } from '@playwright/test';
import { button, DEVICES, expect, photograph, restart } from './support/app';
import { restore } from './support/backup';
import { pair, test as bridgeTest } from './support/pairing';
import { enterKey, test as providerTest } from './support/provider';

const test = mergeTests(providerTest, bridgeTest);

const PARAMS = {
  runId: 'run1',
  legId: 'leg1-3',
  shipId: 'ship',
  contractId: 'contract0',
  terminalId: 'terminal:2',
  itemId: 'item:1',
  from: 'manual',
};

/** Read from the source, so that a new screen joins the tour by itself. */
function everyScreen(): string[] {
  const folder = join(projectRoot, 'apps/mobile/app');
  return readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('screens.ts'))
    .flatMap((file) => [...readFileSync(join(folder, file), 'utf8').matchAll(/path: '(.+?)'/g)])
    .map(([, path]) => path.replace(/:(\w+)\??/g, (_, name) => encodeURIComponent(PARAMS[name])));
}

async function seriousFindings(page: Page, where: string): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${where}: ${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const [device, colorScheme] of [
  ['phone', 'light'],
  ['tablet', 'dark'],
]) {
  test(`every screen on a ${colorScheme} ${device} passes axe and keeps to its own hosts`, async ({
    page,
    context,
    bridge,
    baseURL,
  }) => {
    test.slow();
    await page.setViewportSize(DEVICES[device]);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const traffic: { url: string; text: string }[] = [];
    context.on('request', (request) => {
      const text = JSON.stringify([request.url(), request.headers(), request.postData()]);
      traffic.push({ url: request.url(), text });
    });
    page.on('websocket', (socket) => {
      const note = (text: string) => traffic.push({ url: socket.url(), text });
      note(socket.url());
      socket.on('framesent', ({ payload }) => note(payload.toString()));
    });

    await page.goto('/');
    await expect(button(page, 'Skip')).toBeVisible();
    const findings = await seriousFindings(page, 'onboarding');
    await enterKey(page);
    await restore(page, largeBackup({ runs: 3, cargoNotes: 2, contracts: 2 }, Date.now()));
    await pair(page, bridge);

    const screens = everyScreen();
    expect(screens.length).toBeGreaterThan(20);
    for (const path of screens) {
      await restart(page, `/${path}`);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('progressbar', { name: /^(Loading|Searching)/ })).toHaveCount(0);
      findings.push(...(await seriousFindings(page, path)));
      if (device === 'phone') await photograph(page, `tour-${path.replace(/\W+/g, '-')}`);
    }
    expect(findings).toEqual([]);

    const toProvider = ({ url }) => UEX_HOSTS.some((host) => url.startsWith(host));
    const own = [`${baseURL}/`, `blob:${baseURL}/`, 'data:', `ws://${bridge.host}:${bridge.port}/`];
    const others = traffic.filter((each) => !toProvider(each));
    expect(others.filter(({ url }) => !own.some((start) => url.startsWith(start)))).toEqual([]);
    expect(others.filter(({ text }) => text.includes(VALID_KEY))).toEqual([]);
    expect(traffic.filter(toProvider).some(({ text }) => text.includes(VALID_KEY))).toBe(true);
  });
}
