import AxeBuilder from '@axe-core/playwright';
import { UEX_HOSTS } from '@companion/market/uex/live';
import { VALID_KEY } from '@companion/testing/provider-server';
import type { Page } from '@playwright/test';
import { DEVICES, expect, photograph } from './support/app';
import { test, tour } from './support/tour';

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
  test(`every screen and sheet on a ${colorScheme} ${device} passes axe and keeps to its own hosts`, async ({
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

    const findings: string[] = [];
    await tour(page, bridge, async (where) => {
      findings.push(...(await seriousFindings(page, where)));
      if (device === 'phone' && !(await page.getByRole('dialog').count())) {
        await photograph(page, `tour-${where}`);
      }
    });
    expect(findings).toEqual([]);

    const toProvider = ({ url }) => UEX_HOSTS.some((host) => url.startsWith(host));
    const own = [`${baseURL}/`, `blob:${baseURL}/`, 'data:', `ws://${bridge.host}:${bridge.port}/`];
    const others = traffic.filter((each) => !toProvider(each));
    expect(others.filter(({ url }) => !own.some((start) => url.startsWith(start)))).toEqual([]);
    expect(others.filter(({ text }) => text.includes(VALID_KEY))).toEqual([]);
    expect(traffic.filter(toProvider).some(({ text }) => text.includes(VALID_KEY))).toBe(true);
  });
}
