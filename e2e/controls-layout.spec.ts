import { button, expect, field, install, photograph, restart, shown, test } from './support/app';
import {
  centreOf,
  draftTile,
  openEditor,
  tile,
  tileRow,
  tilesOf,
  turnTo,
} from './support/controls';

const inOrder = (...labels) => labels.map((label) => new RegExp(label));

test.beforeEach(async ({ page }) => {
  await install(page, 'Skip');
  await openEditor(page);
});

test('tiles are hidden, moved and dragged, which lasts until a reset', async ({ page }) => {
  await button(page, 'Hide Reset power').click();
  const top = await centreOf(page.getByTestId('handle-flight-ready'));
  await button(page, 'Move All power up').click();
  await expect(button(page, 'Move All power up')).toBeDisabled();
  await photograph(page, 'controls-editor');

  await page.getByTestId('handle-weapons').hover();
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(top.x, top.y + 20, { steps: 12 });
    await page.mouse.move(top.x, top.y - 20, { steps: 4 });
    // The rows that were on top have made room.
    const [first, second] = await Promise.all(
      ['all-power', 'flight-ready'].map((id) => centreOf(page.getByTestId(`handle-${id}`))),
    );
    expect(first.y).toBeGreaterThan(top.y + 60);
    expect(second.y).toBeGreaterThan(first.y + 60);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();
  await expect(button(page, 'Move Weapons up')).toBeDisabled();

  await restart(page, '/controls');
  await expect(tilesOf(page)).toHaveText(
    inOrder('Weapons', 'All power', 'Flight ready', 'Engines', 'Shields'),
  );

  await button(page, 'Edit layout').click();
  await button(page, 'Reset').click();
  await button(page, 'Reset tiles').click();
  await button(page, 'Back').click();
  await expect(tilesOf(page)).toHaveText(
    inOrder('Flight ready', 'All power', 'Engines', 'Shields', 'Weapons', 'Reset power'),
  );
});

test('a tile of one’s own is checked, edited, deleted and brought back', async ({ page }) => {
  await button(page, 'Add a tile').click();
  await button(page, 'Save tile').click();
  await expect(shown(page, 'Give the tile a label.')).toBeVisible();
  await button(page, /^Keys: /).click();
  await page.getByRole('checkbox', { name: 'Left Alt' }).click();
  await page.getByRole('checkbox', { name: 'F4' }).click();
  await expect(shown(page, 'Left Alt + F4 would close the game.').last()).toBeVisible();
  await expect(button(page, 'Done')).toBeDisabled();
  await photograph(page, 'controls-keys');
  await button(page, 'Close').last().click();
  await button(page, 'Close').click();
  await button(page, 'Discard changes').click();

  await draftTile(page, 'Bail', ['Y', 'Right Alt']);
  await expect(shown(page, 'These keys can eject.')).toBeVisible();
  await button(page, 'Save tile').click();
  await expect(tileRow(page, 'Bail')).toContainText('Right Alt + Y · Guarded');

  await tileRow(page, 'Bail').click();
  await field(page, 'Label').fill('  <b>Out</b> ');
  await page.getByRole('radio', { name: 'Hold' }).click();
  await button(page, 'Save tile').click();
  await tileRow(page, '<b>Out</b>').click();
  await button(page, 'Delete').click();
  await expect(tileRow(page, '<b>Out</b>')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(tileRow(page, '<b>Out</b>')).toBeVisible();

  await draftTile(page, 'Saved view', ['F3', 'F4']);
  await button(page, 'Keys: F4').click();
  await page.getByRole('switch', { name: 'Hold one key' }).click();
  for (const name of ['Num 2', 'Num 1']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await page.getByRole('switch', { name: 'Double tap' }).click();
  await photograph(page, 'controls-double-tap');
  await button(page, 'Save tile').click();
  await expect(tileRow(page, 'Saved view')).toBeVisible();

  await restart(page, '/controls');
  await turnTo(page, 'My tiles');
  await expect(tile(page, 'Saved view')).toContainText('F4 + Num 1 twice');
  await expect(tile(page, '<b>Out</b>')).toContainText('Hold Right Alt + Y');
});
