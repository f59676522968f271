import { join } from 'node:path';
import { projectRoot } from '@companion/testing/needs';
import { DEVICES, expect, field, install, openTab } from './support/app';
import { test, tour } from './support/tour';

const KEYBOARD_HEIGHT = 336;

test.beforeEach(async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
});

/** Runs in the page. Text may be cut short only by an ellipsis, or by scrolling. */
function illegibleText() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const faults = [];
  const linesOf = (node, from, to) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const holder = node.parentElement;
    if (holder.closest('[aria-hidden=true]') || !holder.checkVisibility()) continue;
    const say = (fault) => faults.push(`“${node.data.slice(0, 40)}” ${fault}`);
    const lines = [...node.data.matchAll(/[\p{L}\d,]+/gu)].flatMap(({ index, 0: word }) => {
      const parts = linesOf(node, index, index + word.length);
      if (new Set(parts.map(({ top }) => top)).size > 1) say(`breaks inside “${word}”`);
      return parts;
    });
    if (getComputedStyle(holder).textOverflow === 'ellipsis') continue;
    let [across, down] = [true, true];
    for (let frame = holder; frame && (across || down); frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const box = frame.getBoundingClientRect();
      across &&= overflowX !== 'auto';
      down &&= overflowY !== 'auto';
      const beside = ({ left, right }) => left < box.left - 1 || right > box.right + 1;
      // A line's box is taller than its letters.
      const beyond = ({ top, bottom, height }) =>
        top + height / 4 < box.top || bottom - height / 4 > box.bottom;
      if ((across && lines.some(beside)) || (down && lines.some(beyond))) {
        if (box.height > 0) say('leaves its frame');
        break;
      }
    }
  }
  return faults;
}

/** Runs in the page. Can each field be scrolled into the room that a keyboard leaves? */
function coveredFields() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  return [...front.querySelectorAll('input:not([type=checkbox])')]
    .filter((input) => input.checkVisibility())
    .filter((input) => {
      input.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = input.getBoundingClientRect();
      const spots = [0.25, 0.75].map((share) => [x + width / 2, y + height * share]);
      return width < 40 || spots.some((spot) => document.elementFromPoint(...spot) !== input);
    })
    .map((input) => `“${input.ariaLabel}” is out of reach above the keyboard`);
}

test('the browser’s font size is followed', async ({ page }) => {
  await install(page, 'Skip');
  await openTab(page, 'Profile');
  await expect(field(page, 'Prices are stale after')).toHaveCSS('font-size', '30px');
  await expect(page.getByRole('heading', { name: 'Display' })).toHaveCSS('font-size', '34px');
});

for (const device of ['phone', 'tablet']) {
  test(`at 200% text on a ${device}, nothing is cut off or under the keyboard`, async ({
    page,
    bridge,
  }) => {
    test.slow();
    const { width, height } = DEVICES[device];
    await page.setViewportSize({ width, height });
    const findings = [];
    await tour(page, bridge, async (where) => {
      const faults = await page.evaluate(illegibleText);
      if (process.env.SCREENSHOTS) {
        const path = join(projectRoot, 'screenshots', `large-${device}-${where}.png`);
        await page.screenshot({ path });
      }
      if (device === 'phone' && (await page.getByRole('textbox').count())) {
        await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
        await page.waitForTimeout(200);
        faults.push(...(await page.evaluate(coveredFields)));
        await page.setViewportSize({ width, height });
      }
      findings.push(...new Set(faults.map((fault) => `${where}: ${fault}`)));
    });
    expect(findings).toEqual([]);
  });
}
