import { largeBackup } from '@companion/testing/player-backup';
import type { Page } from '@playwright/test';
import { button, expect, field, openTab, photograph, restart, shown } from './support/app';
import { backUp, restore } from './support/backup';
import { fingers, keyLog, tile } from './support/controls';
import { addShip, enterKey } from './support/provider';
import { newestCopies, qrLink, test } from './support/tablet';
import { routes, searchFrom } from './support/trade';

const SERVED = { tag: '@served' };

/** Gathers all that the page sends. A request's URL is as sent, without its fragment. */
function watchSent(page: Page): string[] {
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), JSON.stringify(request.headers())));
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sent.push(`${payload}`)),
  );
  return sent;
}

test(
  'from the QR code to a pressed key is four taps, and then to a route',
  SERVED,
  async ({ page, bridge }) => {
    const sent = watchSent(page);
    await page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        return play.call(Object.assign(window, { video: this }).video);
      };
    });
    const keptAwake = () => page.evaluate(() => window.video?.paused === false);
    const { code } = bridge;
    await page.goto(qrLink(bridge));
    expect(await page.evaluate(() => isSecureContext)).toBe(false);

    await button(page, 'Skip').tap();
    await expect(field(page, '6-digit code')).toHaveValue(code);
    await expect(page).toHaveURL(/\/pair$/);
    await photograph(page, 'served-pairing');
    await button(page, 'Pair').tap();
    await button(page, 'Open Controls').tap();
    await tile(page, 'Landing gear').tap();
    await bridge.waitFor('Pressed N (Landing gear)');
    expect(sent.filter((text) => new RegExp(`\\b${code}\\b`).test(text))).toEqual([]);
    await expect.poll(keptAwake).toBe(true);

    const hand = await fingers(page);
    await hand.touch(1, tile(page, 'Boost'));
    await hand.touch(2, tile(page, 'Landing gear'));
    await expect
      .poll(() => keyLog(bridge).slice(1))
      .toEqual(['Holding Left Shift (Boost)', 'Pressed N (Landing gear)']);
    for (const finger of [2, 1]) await hand.lift(finger);
    await bridge.waitFor('Released Left Shift');

    await openTab(page, 'Profile');
    await expect.poll(keptAwake).toBe(false);
    await enterKey(page);
    await addShip(page, 'Constellation Andromeda');
    await searchFrom(page, 'Baijini Point');
    await expect(routes(page).first()).toBeVisible();

    await restart(page, '/pair');
    await button(page, 'Full screen').tap();
    await expect.poll(() => page.evaluate(() => document.fullscreenElement !== null)).toBe(true);
    await openTab(page, 'Trade');
    await expect(routes(page).first()).toBeVisible();
  },
);

test(
  'every record comes back after a changed address, and after erased site data',
  SERVED,
  async ({ page, context, bridge }) => {
    const recordsIn = (backup: string) => JSON.parse(backup).records;
    const copied = () => newestCopies(bridge).map(recordsIn);
    async function arriveAt(host: string) {
      await bridge.openPairing();
      await page.goto(qrLink(bridge, host));
      await button(page, 'Skip').tap();
      await button(page, 'Pair').tap();
      await expect(button(page, 'Open Controls')).toBeVisible();
    }
    async function takeTheOffer() {
      await expect(shown(page, 'Get your records back')).toBeVisible();
      await photograph(page, 'served-copies');
      await button(page, / browser/)
        .first()
        .tap();
      await button(page, 'Replace records').tap();
      await expect(shown(page, 'Backup restored')).toBeVisible();
    }

    await arriveAt('gaming-pc.local');
    await restore(page, largeBackup({ runs: 30, cargoNotes: 3, contracts: 12 }, 1.79e12));
    await expect.poll(copied).toHaveLength(1);
    // A change made while the bridge is closed is copied once it is back.
    await bridge.kill();
    await field(page, 'Prices are stale after').fill('12');
    await field(page, 'Prices are stale after').blur();
    const records = recordsIn(await backUp(page));
    expect(records.settings).toContainEqual({ key: 'staleHours', value: '12' });
    await bridge.restart();
    await expect.poll(copied).toEqual([records]);

    await arriveAt('moved-pc.local');
    await takeTheOffer();
    await expect.poll(copied).toEqual([records, records]);

    const { origin } = new URL(page.url());
    await page.goto('about:blank');
    const devtools = await context.newCDPSession(page);
    await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await arriveAt('moved-pc.local');
    await takeTheOffer();
    expect(recordsIn(await backUp(page))).toEqual(records);
    await expect.poll(copied).toEqual([records, records, records]);

    await button(page, 'Erase everything').tap();
    await button(page, 'Erase').tap();
    await expect(button(page, 'Skip')).toBeVisible();
    expect(copied()).toEqual([records, records]);
  },
);
