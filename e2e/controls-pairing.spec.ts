import {
  button,
  DEVICES,
  expect,
  field,
  install,
  openTab,
  photograph,
  restart,
  shown,
} from './support/app';
import { pair, test } from './support/pairing';

test('a pairing link fills the form, and the pairing lasts until it is forgotten', async ({
  page,
  bridge,
}) => {
  await page.setViewportSize(DEVICES.tablet);
  // A newcomer scans the code before onboarding, which comes first.
  await page.goto(`/pair?host=${bridge.host}&port=${bridge.port}&code=${bridge.code}`);
  await button(page, 'Skip').click();
  await expect(field(page, '6-digit code')).toHaveValue(bridge.code);
  await expect(button(page, 'Bridge: Not paired')).toBeVisible();
  await button(page, 'Pair').click();
  await expect(shown(page, /^\d+ ms$/)).toBeVisible();
  await expect(page).toHaveURL(/\/pair$/);
  await photograph(page, 'controls-paired');

  await restart(page);
  await expect(button(page, 'Bridge: Connected')).toBeVisible();
  await button(page, 'Forget this PC').click();
  await button(page, 'Forget').click();
  await bridge.waitFor('as it asked');
  await restart(page);
  await expect(button(page, 'Bridge: Not paired')).toBeVisible();
});

test('three wrong codes lock pairing, with a countdown', async ({ page, bridge }) => {
  await install(page, 'Skip');
  await openTab(page, 'Controls');
  await button(page, 'Pair').click();
  await field(page, 'PC address').fill(` ${bridge.host}:${bridge.port} `);
  await field(page, '6-digit code').fill(bridge.code === '000000' ? '111 111' : '000 000');
  for (const answer of ['Wrong code. 2 tries left.', 'Wrong code. 1 try left.', 'is locked']) {
    await button(page, 'Pair').click();
    await expect(shown(page, answer)).toBeVisible();
  }
  const waiting = button(page, /^Try again in \d+ s$/);
  const secondsLeft = async () => Number(/\d+/.exec(await waiting.textContent())[0]);
  const first = await secondsLeft();
  expect(first).toBeGreaterThan(40);
  await expect(waiting).toBeDisabled();
  await expect.poll(secondsLeft).toBeLessThan(first);
  await photograph(page, 'controls-locked');
});

test('a PC that has moved needs no new code, but one that forgot the device does', async ({
  page,
  bridge,
}) => {
  await install(page, 'Skip');
  await pair(page, bridge);
  await bridge.kill();
  await expect(shown(page, 'The bridge is unreachable.').last()).toBeVisible();
  bridge.port = 0;
  await bridge.restart();

  await button(page, 'Change address').click();
  await field(page, 'Port').fill(`${bridge.port}`);
  await button(page, 'Connect').click();
  await expect(button(page, 'Open Controls')).toBeVisible();

  await bridge.type('forget all', 'Forgot');
  await expect(shown(page, 'does not know this device any more').last()).toBeVisible();
  await field(page, '6-digit code').fill(await bridge.openPairing());
  await field(page, '6-digit code').press('Enter');
  await expect(button(page, 'Open Controls')).toBeVisible();
});

test('tiles fill their room after pairing was left for another tab', async ({ page, bridge }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await install(page, 'Skip');
  await restart(page, `/pair?host=${bridge.host}&port=${bridge.port}&code=${bridge.code}`);
  await button(page, 'Pair').click();
  await expect(button(page, 'Open Controls')).toBeVisible();
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(page).toHaveURL(/fleet$/);
  await page.getByRole('tab', { name: 'Controls' }).click();
  const width = async () => (await page.getByTestId('tile-engines').boundingBox())?.width;
  await expect.poll(width).toBeGreaterThan(115);
});
