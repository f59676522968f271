import type { Page } from '@playwright/test';
import { button, expect, field, heading, openTab } from './app';

export const routes = (page: Page) => page.getByTestId('route').filter({ visible: true });

export const tile = (page: Page, label: string, value: string) =>
  page.getByRole('group', { name: `${label}: ${value}`, exact: true });

export const legAt = (page: Page, number: number) =>
  page.getByRole('group', { name: new RegExp(`^Leg ${number}:`) });

/** Opens a select field's picker, searches it and takes the first match. */
export async function choose(page: Page, label: string, typed: string): Promise<void> {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').last().getByRole('textbox').fill(typed);
  await page.keyboard.press('Enter');
}

export async function searchFrom(page: Page, start: string): Promise<void> {
  await openTab(page, 'Trade');
  await choose(page, 'Start', start);
}

export async function takeTopRoute(page: Page): Promise<void> {
  await routes(page).first().getByRole('button').first().click();
  await expect(heading(page, 'Run')).toBeVisible();
}

/** Marks a leg bought or sold by its chip, as planned unless other figures are given. */
export async function mark(
  page: Page,
  leg: number,
  status: 'Bought' | 'Sold',
  deal?: { scu: string; price: string },
): Promise<void> {
  const chip = legAt(page, leg).getByRole('radio', { name: status });
  await chip.click();
  if (deal) {
    await field(page, 'Amount').fill(deal.scu);
    await field(page, 'Price per SCU').fill(deal.price);
  }
  await button(page, `Mark ${status.toLowerCase()}`).click();
  await expect(chip).toBeChecked();
}
