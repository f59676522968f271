import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { lackingFirstRelease } from '@companion/testing/first-release';
import { buildFirstWebBuild, readyFirstWebBuild } from '@companion/testing/first-release-web';
import { VALID_KEY } from '@companion/testing/provider-server';
import type { Page } from '@playwright/test';
import { button, expect, field, heading, openTab, restart, shown, untilSaved } from './support/app';
import { test } from './support/provider';
import { choose, legAt, routes, tile } from './support/trade';

/** These steps follow the first release's screens, so they share no helper that follows today's. */
async function playAnEvening(page: Page) {
  const pick = async (opener: RegExp | string, typed: string) => {
    await button(page, opener).click();
    await page.getByRole('dialog').last().getByRole('textbox').fill(typed);
    await page.keyboard.press('Enter');
  };
  const adjust = async (scu: string, price: string, verb: string) => {
    await button(page, 'Adjust').click();
    await field(page, 'Amount').fill(scu);
    await field(page, 'Price per SCU').fill(price);
    await button(page, verb).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await page.goto('/');
  await page.getByLabel(/UEX API key$/).fill(VALID_KEY);
  await button(page, 'Test and save key').click();
  await pick('Add', 'Constellation Andromeda');
  await expect(tile(page, 'Total cargo', '96 SCU')).toBeVisible();

  await openTab(page, 'Trade');
  await pick(/^Start:/, 'Baijini Point');
  await field(page, 'Budget').fill('630k');
  await expect(page.getByTestId('route').first()).toContainText('90 SCU Laranite');
  await page.getByTestId('route').first().getByRole('button').first().click();
  await adjust('80', '7010', 'Mark bought');
  await adjust('70', '8490.5', 'Mark sold');
  await adjust('50', '2000', 'Mark bought');
  await page.getByRole('radio', { name: 'Deferred' }).last().click();
  await button(page, 'Add 50 SCU to Cargo Notes').click();
  await expect(shown(page, '50 SCU is in Cargo Notes.')).toBeVisible();
}

async function expectTheRunsFigures(page: Page) {
  await expect(tile(page, 'Real profit', '+103,635')).toBeVisible();
  await expect(tile(page, 'Planned', '+135,000')).toBeVisible();
  await expect(tile(page, 'Cash', '563,535')).toBeVisible();
  await expect(legAt(page, 1)).toContainText(/Bought 80 SCU at 7,010.*Sold 70 SCU at 8,490.5/s);
  await expect(legAt(page, 2).getByRole('radio', { name: 'Deferred' })).toBeChecked();
}

test('records made by the first release open whole at the same address', async ({
  page,
  context,
  baseURL,
}) => {
  const ready = readyFirstWebBuild();
  test.skip(!ready && lackingFirstRelease(), 'The first release is not in git history');
  if (!ready) test.setTimeout(900_000);
  const released = ready ?? (await buildFirstWebBuild());

  await context.route(`${baseURL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const path = join(released, extname(pathname) ? decodeURIComponent(pathname) : 'index.html');
    return existsSync(path)
      ? route.fulfill({ path, headers: { 'cache-control': 'no-store' } })
      : route.abort();
  });
  await playAnEvening(page);
  await expectTheRunsFigures(page);
  await untilSaved(page);

  await context.unroute(`${baseURL}/**`);
  await page.reload();
  await expect(shown(page, 'The plan was 90 SCU for +135,000.')).toBeVisible();
  await expectTheRunsFigures(page);

  await restart(page, '/trade');
  await expect(routes(page).first()).toContainText(/90 SCU.*Laranite/s);
  await button(page, 'Cargo Notes').click();
  await expect(page.getByRole('group', { name: 'Iron' })).toContainText(
    /50 SCU Iron.*No ship · cost unknown/s,
  );
  await expect(tile(page, 'Cargo', '50 SCU')).toBeVisible();
  await button(page, 'Edit Iron').click();
  await choose(page, 'Ship', 'Andromeda');
  await button(page, 'Save').click();
  await openTab(page, 'Trade');
  await expect(routes(page).first()).toContainText(/46 SCU.*Laranite/s);

  await openTab(page, 'Fleet');
  await expect(tile(page, 'Total cargo', '96 SCU')).toBeVisible();
  await openTab(page, 'Shop');
  await expect(heading(page, 'Shop')).toBeVisible();
  await expect(shown(page, 'Atlas')).toBeVisible();
});
