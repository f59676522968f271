import { largeBackup } from '@companion/testing/player-backup';
import {
  button,
  DEVICES,
  expect,
  field,
  heading,
  install,
  openTab,
  photograph,
  restart,
  setAirplaneMode,
  shown,
  test,
  untilSaved,
} from './support/app';
import { restore } from './support/backup';

test('a phone has five tabs, and a tablet lists what More holds as well', async ({ page }) => {
  await install(page, 'Skip');
  await expect(page.getByRole('tab')).toHaveText([/Trade/, /Fleet/, /Hauling/, /Nav/, /More/]);
  await openTab(page, 'More');
  await photograph(page, 'more');

  await page.setViewportSize(DEVICES.tablet);
  await page.getByRole('tab', { name: 'Controls' }).click();
  await expect(page).toHaveURL(/\/controls$/);
  await expect(shown(page, /^Second Screen$/)).toHaveCount(0);
  await openTab(page, 'Nav');
  await button(page, /fold the sidebar/).click();
  await expect(shown(page, /^Second Screen$/)).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(11);

  await page.setViewportSize({ width: 960, height: 600 });
  await button(page, 'Show further entries').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeInViewport({ ratio: 1 });
});

test('a link to a screen opens it over its own tab', async ({ page }) => {
  await page.setViewportSize(DEVICES.tablet);
  await install(page, 'Skip');
  for (const [path, name] of [
    ['/hauling/route', 'Hauling'],
    ['/pair', 'Controls'],
    ['/runs', 'Trade'],
  ]) {
    await restart(page, path);
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(name);
    await button(page, 'Back').click();
    await expect(heading(page, name)).toBeVisible();
  }
});

test('settings and the screen survive a restart in airplane mode', async ({ page, context }) => {
  await install(page, 'Skip');
  await openTab(page, 'Profile');
  await field(page, 'Prices are stale after').fill('1,5');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'System' }).click();
  await photograph(page, 'profile');
  await field(page, 'Prices are stale after').clear();
  await page.keyboard.type('99999', { delay: 20 });
  await expect(shown(page, 'Enter a number from 0.1 to 8,760.')).toBeVisible();

  await setAirplaneMode(context, true);
  await restart(page);
  await expect(field(page, 'Prices are stale after')).toHaveValue('1.5');
  await expect(heading(page, 'Profile')).toBeVisible();
});

test('with reduced motion, a toast appears without fading in', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await install(page, 'Skip');
  await openTab(page, 'Profile');
  const opacities = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    new MutationObserver((changes) =>
      changes.forEach(({ target }) => seen.add(target.style.opacity)),
    ).observe(document, { subtree: true, attributeFilter: ['style'] });
    return seen;
  });
  await restore(page, largeBackup({ runs: 1, cargoNotes: 1, contracts: 1 }, Date.now()));
  const seen = () => opacities.evaluate((all) => [...all].filter((each) => Number(each) > 0));
  await expect.poll(seen).toEqual(['1']);
});

test('a second tab says why it cannot open, and works once the first is closed', async ({
  page,
  context,
}) => {
  await install(page, 'Skip');
  await openTab(page, 'Profile');
  const second = await context.newPage();
  await second.goto('/profile');
  await expect(shown(second, 'The app is open in another tab')).toBeVisible();
  await photograph(second, 'second-tab');

  await field(page, 'Prices are stale after').fill('12');
  await openTab(page, 'More');
  await untilSaved(page);
  await page.close();
  await button(second, 'Try again').click();
  await expect(field(second, 'Prices are stale after')).toHaveValue('12');
});

test('a button dims while pressed, and the keyboard presses it too', async ({ page }) => {
  await install(page, 'Skip');
  await openTab(page, 'Profile');
  const dark = page.getByRole('radio', { name: 'Dark' });
  await dark.hover();
  await page.mouse.down();
  await expect(dark).toHaveCSS('opacity', '0.6');
  await page.mouse.up();
  await expect(dark).toHaveCSS('opacity', '1');
  await expect(dark).toBeChecked();

  for (const [name, key] of [
    ['Light', 'Space'],
    ['System', 'Enter'],
  ]) {
    await page.getByRole('radio', { name }).press(key);
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
});
