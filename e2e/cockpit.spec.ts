import { join } from 'node:path';
import * as log from '@companion/bridge/journal/demo/lines';
import { DEMO_FLIGHT } from '@companion/bridge/journal/demo/script';
import { projectRoot } from '@companion/testing/needs';
import { button, expect, field, install, openTab, restart } from './support/app';
import { allowLegs, boardShip, strip, writeLog } from './support/cockpit';
import { draftTile, keyLog, tile, tilesOf, turnTo } from './support/controls';
import { test } from './support/pairing';
import { addShip } from './support/provider';
import { routes, searchFrom, takeTopRoute } from './support/trade';

const sized = (width, height) => ({ width, height });
const [PHONE, ON_ITS_SIDE, SMALL_TABLET, TABLET] = [
  sized(390, 844),
  sized(844, 390),
  sized(960, 600),
  sized(1280, 800),
];
const SIZES = [PHONE, ON_ITS_SIDE, SMALL_TABLET, TABLET];

const step = (page) => strip(page).getByRole('heading');
const tap = (page, name) => strip(page).getByRole('button', { name, exact: true }).click();
const tileBoxes = (page) =>
  tilesOf(page).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));

async function startDemoRun(page) {
  await install(page, 'Try with sample data');
  await addShip(page, 'Constellation Andromeda');
  await allowLegs(page, 3);
  await searchFrom(page, 'HDMS-Bezdek');
  await expect(routes(page).first()).toContainText(/Tungsten.*Stims.*Gold/);
  await takeTopRoute(page);
}

/** With SCREENSHOTS set, saves the screen at each size, light and dark. */
async function photographSizes(page, name) {
  if (!process.env.SCREENSHOTS) return;
  test.slow();
  for (const size of [...SIZES, page.viewportSize()]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(500);
      const file = `${name}-${size.width}x${size.height}-${colorScheme}.png`;
      await page.screenshot({ path: join(projectRoot, 'screenshots', file) });
    }
  }
}

test('the demo’s three legs take three taps, all on Controls, and the books are right', async ({
  page,
  bridge,
}) => {
  await page.setViewportSize(TABLET);
  await startDemoRun(page);
  await boardShip(page, bridge, 'automatic');
  const fly = (scene) =>
    writeLog(bridge, ...DEMO_FLIGHT[scene].flatMap(([, ...entries]) => entries));
  const map = page.getByRole('img', { name: /^Map of Stanton/ });

  fly('boarding');
  await expect(step(page)).toHaveText('Buy 96 SCU Tungsten here at HDMS-Bezdek');
  await expect(strip(page)).toContainText(/Boxes3×32Price · 4 h7,696.*Break-even10,274/);
  await photographSizes(page, 'cockpit-kiosk');
  await expect(tilesOf(page)).toHaveCount(36);
  const tilesAtFirst = await tileBoxes(page);
  async function expectStep(words) {
    await expect(step(page)).toHaveText(words);
    expect(await tileBoxes(page)).toEqual(tilesAtFirst);
  }

  await test.step('leg 1 has a wrong quantum target, and takes no tap', async () => {
    fly('firstLoad');
    await expectStep('Fly to TDD Area 18 to sell 96 SCU Tungsten');
    await tile(page, 'Flight ready').click();
    fly('wrongTarget');
    await expect(strip(page)).toContainText('Off the plan: route set to Port Tressler');
    await photographSizes(page, 'cockpit-off-plan');
    fly('firstArrival');
    await expectStep('Sell 96 SCU Tungsten here at TDD Area 18');
    await expect(strip(page)).toContainText('Break-even7,696');
    await expect(strip(page)).not.toContainText('Off the plan');
    await expect(map).toHaveAccessibleName(/Last seen at Area 18$/);
    fly('firstSale');
  });

  await test.step('leg 2 starts at a sold-out kiosk, and takes two', async () => {
    await expectStep('Buy 96 SCU Stims here at TDD Area 18');
    fly('soldOut');
    await tap(page, 'Sold out');
    await expectStep(/96 SCU Medical Supplies/);
    await photographSizes(page, 'cockpit-new-plan');
    await tap(page, 'Take it');
    await expectStep('Buy 96 SCU Medical Supplies here at TDD Area 18');
    fly('secondLeg');
  });

  await test.step('leg 3 has a part sale, and takes one', async () => {
    await expectStep('Buy 85 SCU Gold here at Shubin Mining Facility SAL-2');
    await expect(strip(page)).toContainText('2×32, 1×16, 1×4, 1×1');
    await page.setViewportSize(sized(1180, 820));
    await expect.poll(() => strip(page).evaluateAll(cutWords)).toEqual([]);
    await page.setViewportSize(TABLET);
    await expect.poll(() => tileBoxes(page)).toEqual(tilesAtFirst);
    await photographSizes(page, 'cockpit-boxes');
    fly('partSale');
    await expectStep(/Sell 32 SCU Gold at TDD Orison/);
    await tap(page, 'Take it');
    await expectStep('Fly to TDD Orison to sell 32 SCU Gold');
    await tile(page, 'Landing gear').click();
    fly('lastSale');
  });

  // 96 × 2,604 + 96 × 704 + 53 × 6,508 + 32 × 4,944, against 96 × 2,578 + 96 × 704 + 85 × 6,508.
  await expectStep('+820,700 aUEC profit this evening');
  await expect(strip(page)).toContainText('Planned868,252Against plan−47,552');
  await expect(page).toHaveURL(/\/controls$/);
  expect(keyLog(bridge)).toEqual([
    'Pressed Right Alt + R (Flight ready)',
    'Pressed N (Landing gear)',
  ]);
  await photographSizes(page, 'cockpit-evening');

  await restart(page, '/runs');
  await expect(page.getByText('+820,700 in 7 days')).toBeVisible();
  await restart(page, '/cargo');
  await expect(page.getByText('No cargo')).toBeVisible();
});

test('the strip works with no bridge, then asks about what the log reports', async ({
  page,
  bridge,
}) => {
  await startDemoRun(page);
  await openTab(page, 'Controls');
  await expect(step(page)).toHaveText('Buy 96 SCU Tungsten at HDMS-Bezdek');
  await strip(page).getByRole('button', { name: 'Bought' }).dblclick({ delay: 60 });
  await expect(step(page)).toHaveText('Sell 96 SCU Tungsten at TDD Area 18');
  await tap(page, 'Undo');
  await expect(step(page)).toHaveText('Buy 96 SCU Tungsten at HDMS-Bezdek');

  await tap(page, /^Price/);
  await field(page, /price/i).fill('10,000');
  await page.keyboard.press('Enter');
  await expect(strip(page)).toContainText('Price · 0 min10,000');
  await expect(async () => {
    await tap(page, 'Re-plan');
    await expect(step(page)).toHaveText(/^Buy \d+ SCU Titanium/, { timeout: 2000 });
  }).toPass();
  await tap(page, 'Undo');

  await boardShip(page, bridge, 'by tap');
  await page.setViewportSize(ON_ITS_SIDE);
  writeLog(bridge, log.gameStart(), log.arriveAt('Stanton1a_HDMS_Bezdek'));
  await expect(step(page)).toHaveText('Buy 96 SCU Tungsten here at HDMS-Bezdek');
  const tilesAtFirst = await tileBoxes(page);
  writeLog(bridge, log.buy('Tungsten', 64, 512_000));
  await expect(step(page)).toHaveText('Mark leg 1 bought? Bought 64 SCU Tungsten at 8,000 each');
  expect(await tileBoxes(page)).toEqual(tilesAtFirst);
  await photographSizes(page, 'cockpit-suggestion');
  await tap(page, 'Mark bought');
  await expect(step(page)).toHaveText('Fly to TDD Area 18 to sell 64 SCU Tungsten');

  writeLog(bridge, log.die());
  await expect(step(page)).toHaveText('You died. Write off 64 SCU Tungsten?');
  await tap(page, 'Keep it');
  await restart(page);
  await expect(step(page)).toHaveText(/^Fly to/);
  writeLog(bridge, log.loseShip('RSI_Constellation_Andromeda'));
  await tap(page, 'Write off');
  await expect(strip(page)).toContainText('Wrote off 64 SCU Tungsten');
  await expect(step(page)).toHaveText('Fly to TDD Area 18 to buy 96 SCU Stims');
});

/** Runs in the page. The words of these elements that are cut short, or reach beyond them. */
const cutWords = (elements) =>
  elements.flatMap((element) => {
    const frame = element.getBoundingClientRect();
    return [...element.querySelectorAll('[dir]:not([aria-hidden])')]
      .filter((words) => {
        const { top, bottom } = words.getBoundingClientRect();
        const spills = top < frame.top || bottom > frame.bottom;
        return (
          spills ||
          words.scrollWidth > words.clientWidth ||
          words.scrollHeight > words.clientHeight + 6
        );
      })
      .map((words) => words.textContent);
  });

test('on every screen, tiles and the step are large enough, in view and uncut', async ({
  page,
}) => {
  await startDemoRun(page);
  await openTab(page, 'Controls');
  const leastTiles = [
    [sized(320, 568), 3],
    [sized(568, 320), 2],
    [PHONE, 6],
    [ON_ITS_SIDE, 6],
    [SMALL_TABLET, 36],
    [sized(800, 1280), 36],
    [TABLET, 36],
  ];
  for (const [size, count] of leastTiles) {
    await page.setViewportSize(size);
    await expect(async () => {
      const board = await page.getByTestId('board').boundingBox();
      const boxes = await tileBoxes(page);
      expect(boxes.length).toBeGreaterThanOrEqual(count);
      for (const { right, bottom, width, height } of boxes) {
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(88);
        expect(right).toBeLessThanOrEqual(Math.min(size.width, board.x + board.width));
        expect(bottom).toBeLessThanOrEqual(Math.min(size.height, board.y + board.height));
      }
      const parts = tilesOf(page).or(page.getByRole('radio')).or(step(page));
      expect(await parts.evaluateAll(cutWords)).toEqual([]);
      const fontSizes = await step(page)
        .locator('*')
        .evaluateAll((all) => all.map((words) => parseFloat(getComputedStyle(words).fontSize)));
      expect(Math.min(...fontSizes)).toBe(20);
    }, `${size.width} by ${size.height}`).toPass({ timeout: 10_000 });
  }
  await photographSizes(page, 'cockpit-no-bridge');

  await button(page, 'Edit layout').click();
  const label = 'Open every door and lower ramps';
  await draftTile(page, label, ['Right Ctrl', 'Right Alt', 'Right Shift', 'Num Enter']);
  await button(page, 'Save tile').click();
  await button(page, 'Back').click();
  for (const size of [SMALL_TABLET, sized(320, 568)]) {
    await page.setViewportSize(size);
    await expect(async () => {
      await turnTo(page, 'My tiles');
      expect(await tile(page, label).allTextContents()).toEqual([
        expect.stringMatching(/Ctrl.*Alt.*Shift \+ Num Enter/),
      ]);
      expect(await tilesOf(page).or(page.getByRole('radio')).evaluateAll(cutWords)).toEqual([]);
    }).toPass({ timeout: 10_000 });
  }
});
