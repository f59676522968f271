import { ACCEPTANCE, button, expect, install, openTab, photograph, shown } from './support/app';
import { PACKAGED_BRIDGE, writeActionMaps } from './support/bridge';
import {
  draftTile,
  fingers,
  keyLog,
  OFFLINE_BANNER,
  openEditor,
  takeSeat,
  tile,
  tilesOf,
  turnTo,
} from './support/controls';
import { test } from './support/pairing';

const expectKeys = (bridge, lines) => expect.poll(() => keyLog(bridge)).toEqual(lines);

/** How far the strongest colour in any tile is from grey, out of 255. */
const colourfulness = (page) =>
  tilesOf(page).evaluateAll((tiles) => {
    const parts = tiles.flatMap((one) => [...one.querySelectorAll('*')]);
    const spreads = parts.flatMap((part) => {
      const { color, backgroundColor, fill, stroke } = getComputedStyle(part);
      return [color, backgroundColor, fill, stroke].map((paint) => {
        const channels = (paint.match(/\d+/g) ?? [0]).slice(0, 3).map(Number);
        return Math.max(...channels) - Math.min(...channels);
      });
    });
    return Math.max(...spreads);
  });

test(
  'check 10: with the bridge not running, all tiles are greyed out under the offline banner',
  ACCEPTANCE,
  async ({ page, bridge }) => {
    await takeSeat(page, bridge);
    expect(await colourfulness(page)).toBeGreaterThan(100);
    await bridge.kill();
    // A page that the bridge served cannot be loaded again without it.
    if (!PACKAGED_BRIDGE) await page.goto('/');
    await openTab(page, 'Controls');
    await expect(shown(page, 'The bridge is unreachable.').first()).toBeVisible();

    for (const group of ['Systems', 'Defence', 'Targets', 'Landing', 'Flight', 'Power']) {
      await turnTo(page, group);
      await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
      await expect(tilesOf(page)).toHaveCount(6);
      await expect(tilesOf(page).and(page.locator('[aria-disabled=true]'))).toHaveCount(6);
      expect(await colourfulness(page)).toBeLessThan(30);
    }
    await photograph(page, 'controls-offline');

    // Nothing is queued: only the press made after the app has found the bridge again arrives.
    await tile(page, 'Engines').click({ force: true });
    await bridge.restart();
    await tile(page, 'Shields').click();
    await expectKeys(bridge, ['Pressed O (Shields)']);
  },
);

test(
  'check 11: a custom tile reaches the bridge’s log, and is acknowledged within a second',
  ACCEPTANCE,
  async ({ page, bridge }) => {
    await takeSeat(page, bridge);
    await photograph(page, 'controls');
    await openEditor(page);
    await draftTile(page, 'Open ramp', ['Right Ctrl', 'Num 5']);
    await photograph(page, 'controls-new-tile');
    await button(page, 'Save tile').click();
    await button(page, 'Back').click();
    await turnTo(page, 'My tiles');

    // Timed in the page, from the touch to the word on the tile, so the test's own lag is left out.
    const ramp = tile(page, 'Open ramp');
    await ramp.evaluate((element) => {
      let touched;
      element.addEventListener('pointerdown', (event) => (touched = event.timeStamp));
      new MutationObserver(() => {
        if (element.textContent.includes('Sent')) window.ackMs ??= performance.now() - touched;
      }).observe(element, { subtree: true, childList: true, characterData: true });
    });
    await ramp.click();
    await expect(shown(page, 'Open ramp sent')).toBeVisible();
    expect(await page.evaluate(() => window.ackMs)).toBeLessThan(1000);
    await expectKeys(bridge, ['Pressed Right Ctrl + Num 5 (Open ramp)']);
  },
);

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('tiles fire on touch-down, follow two fingers, and leave no key held', async ({
    page,
    bridge,
  }) => {
    await takeSeat(page, bridge);
    await turnTo(page, 'Flight');
    const hand = await fingers(page);
    const [brake, decouple] = [tile(page, 'Space brake'), tile(page, 'Decouple')];
    const [holding, released] = ['Holding X (Space brake)', 'Released X (Space brake)'];
    const log = [];
    const expectNext = (...lines) => (log.push(...lines), expectKeys(bridge, log));

    await hand.touch(0, brake);
    await expectNext(holding);
    await hand.touch(1, decouple);
    await expectNext('Pressed C (Decouple)');
    await hand.lift(1);
    await hand.slide(0, tile(page, 'Cruise'));
    await expect(brake).toContainText('Held');
    await hand.lift(0);
    await expectNext(released);

    await test.step('a modifier that is held refuses another tile, with the reason', async () => {
      await hand.touch(0, tile(page, 'Boost'));
      await expectNext('Holding Left Shift (Boost)');
      await hand.touch(1, tile(page, 'Cruise'));
      await expect(shown(page, '“Boost” is still down')).toBeVisible();
      await hand.lift(1);
      await hand.lift(0);
      await expectNext('Released Left Shift (Boost)');
    });

    const cuts = {
      'losing focus': () => page.evaluate(() => window.dispatchEvent(new Event('blur'))),
      'leaving the screen': async () => {
        await button(page, 'Edit layout').press('Enter');
        await expect(button(page, 'Add a tile')).toBeVisible();
      },
    };
    for (const [name, cut] of Object.entries(cuts)) {
      await test.step(`${name} ends a hold while the finger is still down`, async () => {
        await hand.touch(0, brake);
        await expectNext(holding);
        await cut();
        await expectNext(released);
        await hand.lift(0);
      });
    }

    await test.step('a hold cut by killing the bridge does not come back with it', async () => {
      await button(page, 'Back').click();
      await hand.touch(0, brake);
      await expectNext(holding);
      await bridge.kill();
      await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
      await bridge.restart();
      await expect(brake).toBeEnabled();
      await expect(brake).not.toContainText('Held');
      await hand.lift(0);
      await decouple.tap();
      await expectNext('Pressed C (Decouple)');
    });
  });
});

test('guards, the keyboard and a screen reader', async ({ page, bridge }) => {
  await takeSeat(page, bridge);
  await turnTo(page, 'Defence');
  const eject = tile(page, 'Eject');

  await eject.click();
  await expect(eject).toContainText('Touch again');
  await tile(page, 'Decoy').click();
  await expect(eject).toContainText('Right Alt + Y');
  await expectKeys(bridge, ['Pressed H (Decoy)']);

  // The guard ignores a touch that follows too closely, so touch until one counts.
  await expect(async () => {
    await eject.click();
    await expect(shown(page, 'Eject sent')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await turnTo(page, 'Flight');
  const brake = tile(page, 'Space brake');
  await brake.focus();
  await page.keyboard.down('Space');
  await expect(brake).toContainText('Held');
  await page.keyboard.up('Space');

  await tile(page, 'Decouple').focus();
  for (let repeat = 0; repeat < 3; repeat++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');

  await brake.dispatchEvent('click', { detail: 0 });
  await expect(brake).toContainText('Held');
  await brake.dispatchEvent('click', { detail: 0 });

  const hold = ['Holding X (Space brake)', 'Released X (Space brake)'];
  await expectKeys(bridge, [
    'Pressed H (Decoy)',
    'Pressed Right Alt + Y (Eject)',
    ...hold,
    'Pressed C (Decouple)',
    ...hold,
  ]);
});

test('the player’s bindings are shown first, then applied', async ({ page, bridge }) => {
  await takeSeat(page, bridge);
  const rebind = (map, action, input, more = '') =>
    `<actionmap name="${map}"><action name="${action}"><rebind input="${input}" ${more}/></action></actionmap>`;
  writeActionMaps(
    bridge,
    `<ActionMaps><ActionProfiles profileName="default">
      ${rebind('spaceship_general', 'v_flightready', 'kb1_ ')}
      ${rebind('spaceship_power', 'v_power_toggle', 'kb1_lctrl+np_1')}
      ${rebind('spaceship_power', 'v_power_toggle_shields', 'kb1_o', 'multiTap="2"')}
      ${rebind('spaceship_power', 'v_power_toggle_weapons', 'kb1_f4+p')}
      ${rebind('spaceship_defensive', 'v_weapon_countermeasure_decoy_launch', 'kb1_mouse4')}
    </ActionProfiles></ActionMaps>`,
  );
  await button(page, 'Review').click();
  await expect(shown(page, 'U → Left Ctrl + Num 1')).toBeVisible();
  await expect(shown(page, 'O → O twice')).toBeVisible();
  await photograph(page, 'controls-bindings');
  await page.getByRole('switch', { name: 'Decoy' }).click();
  await button(page, 'Update 4 tiles').click();
  await expect(shown(page, /^Connected to/)).toBeVisible();

  await expect(tile(page, 'Flight ready')).toContainText('Bind this in the game first');
  await tile(page, 'Flight ready').click();
  await expect(shown(page, 'Flight ready has no key')).toBeVisible();
  for (const label of ['All power', 'Shields', 'Weapons']) await tile(page, label).click();
  await expectKeys(bridge, [
    'Pressed Left Ctrl + Num 1 (All power)',
    'Pressed O twice (Shields)',
    'Pressed F4 + P (Weapons)',
  ]);

  await button(page, 'Edit layout').click();
  await expect(shown(page, 'Your game uses other keys for 1 tile')).toBeVisible();
});

test('an app that was never paired says how to start', async ({ page }) => {
  await install(page, 'Skip');
  await openTab(page, 'Controls');
  await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
  await expect(tile(page, 'Flight ready')).toBeDisabled();
  await button(page, 'Pair').click();
  await expect(page).toHaveURL(/\/pair$/);
  await photograph(page, 'controls-pairing');
});
