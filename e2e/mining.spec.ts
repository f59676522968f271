import type { Page } from '@playwright/test';
import {
  ACCEPTANCE,
  button,
  expect,
  field,
  install,
  openTab,
  photograph,
  restart,
  setAirplaneMode,
  shown,
  test,
} from './support/app';

async function add(page: Page, kind: string, name: string) {
  await button(page, `Add ${kind}`).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

const result = (page: Page, name: string) => page.getByRole('group', { name: `Final ${name}` });

test.beforeEach(async ({ page, context }) => {
  await setAirplaneMode(context, true);
  await install(page, 'Skip');
  await openTab(page, 'Mining');
});

test('check 9: two gadgets raise a red warning and block Save', ACCEPTANCE, async ({ page }) => {
  const warning = page.getByRole('alert').getByText('Two gadgets destroy the rock');
  await add(page, 'gadget', 'Sabir');
  await expect(button(page, 'Save')).toBeEnabled();
  await add(page, 'gadget', 'BoreMax');
  await expect(warning).toHaveCSS('color', 'rgb(183, 28, 28)');
  await expect(button(page, 'Save')).toBeDisabled();
  await photograph(page, 'mining-warning');

  await button(page, 'Remove Sabir gadget').click();
  await expect(warning).toHaveCount(0);
  await expect(button(page, 'Save')).toBeEnabled();
});

test('a double tap removes one item, and it and Clear can be undone', async ({ page }) => {
  const items = button(page, /^Remove \w+ module/);
  for (const name of ['Rime', 'Rime', 'Surge']) await add(page, 'module', name);
  await items.first().dblclick();
  await expect(items).toHaveText([/Rime/, /Surge/]);
  await button(page, 'Undo').click();
  await expect(items).toHaveText([/Rime/, /Rime/, /Surge/]);

  await button(page, 'Clear').dblclick();
  await expect(items).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(items).toHaveCount(3);
});

test('a loadout is worked out, saved, reopened and deleted with no key or network', async ({
  page,
}) => {
  await add(page, 'module', 'Rime');
  await expect(result(page, 'resistance')).toHaveCount(0);
  await field(page, 'Base resistance').fill('50');
  await field(page, 'Base instability').fill('120,5');
  await add(page, 'gadget', 'Sabir');
  await expect(result(page, 'resistance')).toContainText('18.8%');
  await expect(result(page, 'instability')).toContainText(/100%.*138\.5[78] before/);
  await field(page, 'Loadout name').fill('Hard rocks');
  await button(page, 'Save').click();
  await expect(button(page, 'Delete Hard rocks')).toBeVisible();
  await photograph(page, 'mining');

  await restart(page);
  await button(page, 'Clear').click();
  await expect(result(page, 'resistance')).toHaveCount(0);
  await button(page, /^Hard rocks/).click();
  await expect(result(page, 'resistance')).toContainText('18.8%');
  await button(page, 'Delete Hard rocks').click();
  await expect(shown(page, 'Loadouts that you save appear here.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Delete Hard rocks')).toBeVisible();

  await button(page, 'Clear').click();
  await field(page, 'Base resistance').fill('12.345');
  await expect(result(page, 'resistance')).toContainText('12.35%');
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved “Bare laser”')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Delete Bare laser/)).toHaveCount(2);

  await button(page, /^Rock type/).click();
  await field(page, 'Search rocks and minerals').fill('borase');
  await page.keyboard.press('Enter');
  await expect(shown(page, '9.7 to 74.3%')).toBeVisible();
  await expect(shown(page, 'about 13,760 aUEC')).toBeVisible();
});
