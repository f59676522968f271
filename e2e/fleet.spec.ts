import { lackingRecordings } from '@companion/testing/needs';
import { recordedFiles } from '@companion/testing/provider-recordings';
import { button, DEVICES, expect, field, heading, photograph, restart, shown } from './support/app';
import { addShip, startWithKey, test } from './support/provider';

const row = (page, name) => button(page, new RegExp(`^${name}.* SCU`));
const tile = (page, words) => page.getByRole('group', { name: words, exact: true });

async function swipeLeft(page, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('ships are added, named, corrected, swiped away and brought back', async ({
  page,
  provider,
}) => {
  await startWithKey(page, provider);
  await expect(shown(page, 'Add your first ship')).toBeVisible();
  await photograph(page, 'fleet-empty');
  await addShip(page, 'Constellation Andromeda');
  await expect(tile(page, 'Total cargo: 96 SCU')).toBeVisible();
  await addShip(page, 'Cutlass Black');
  await addShip(page, 'Merchantman');
  await expect(row(page, 'Constellation')).toContainText('Active');
  await expect(shown(page, '142 SCU can fly together')).toBeVisible();
  await photograph(page, 'fleet');

  await row(page, 'Cutlass Black').click();
  await field(page, 'Nickname').fill('Night Owl');
  await field(page, 'Cargo').fill('lots');
  await button(page, 'Save').click();
  await expect(shown(page, '“lots” is not a number.')).toBeVisible();
  await photograph(page, 'ship');
  await field(page, 'Cargo').fill(' 40 scu');
  await button(page, 'Save').click();
  await expect(row(page, 'Night Owl')).toContainText(/40 SCU.*Active/);

  await swipeLeft(page, row(page, 'Night Owl'), 220);
  await expect(tile(page, 'Ships: 2')).toBeVisible();
  await expect(row(page, 'Constellation')).toContainText('Active');
  await button(page, 'Undo').click();
  await expect(tile(page, 'Ships: 3')).toBeVisible();

  await restart(page);
  await expect(row(page, 'Night Owl')).toContainText(/40 SCU.*Active/);
  await row(page, 'Merchantman').click();
  await button(page, 'Delete ship').click();
  await expect(tile(page, 'Total cargo: 136 SCU')).toBeVisible();
});

test('on a tablet the ship stands beside the list, and its input is not lost', async ({
  page,
  provider,
}) => {
  await page.setViewportSize(DEVICES.tablet);
  await startWithKey(page, provider, { ship: 'Cutlass Black' });
  await addShip(page, 'Hull C');
  await field(page, 'Nickname').fill('Night Owl');
  await row(page, 'Hull C').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Night Owl')).toContainText('Active');
  await row(page, 'Hull C').click();
  await expect(heading(page, 'Hull C')).toBeVisible();
});

test('the recorded ship database is searched as players type', async ({ page, provider }) => {
  test.skip(lackingRecordings(), 'The recordings are missing');
  await startWithKey(page, provider, { market: recordedFiles() });
  await button(page, 'Add').click();
  const search = field(page, 'Search by ship or maker');
  await search.fill('crusader');
  await expect(row(page, 'C1 Spirit')).toBeVisible();
  await photograph(page, 'hull-picker');
  await search.fill('ursa');
  await expect(row(page, 'Ursa Fortuna')).toContainText('Ground vehicle');
  await search.fill('herc c2');
  await search.press('Enter');
  await expect(row(page, 'C2 Hercules').first()).toContainText('Crew 1–2 · Hardpoints 6');
  await expect(tile(page, 'Total cargo: 696 SCU')).toBeVisible();
});
