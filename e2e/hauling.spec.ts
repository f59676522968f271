import type { Page } from '@playwright/test';
import {
  ACCEPTANCE,
  button,
  expect,
  field,
  heading,
  install,
  openTab,
  photograph,
  restart,
  setAirplaneMode,
  shown,
} from './support/app';
import { addShip, test } from './support/provider';

const HULL_OF_96 = 'Constellation Andromeda';

const stop = (page: Page, load: number, index: number) =>
  page.getByRole('group', { name: `Load ${load}, stop ${index}` });
const boxes = (page: Page, load: number, index: number) =>
  stop(page, load, index).getByLabel('Boxes');
const location = (page: Page, load: number, index: number) =>
  stop(page, load, index).getByLabel('Location', { exact: true });
const tick = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });
const visits = (page: Page) => page.getByRole('heading', { level: 3 });
const tile = (page: Page, name: string) => page.getByRole('group', { name });

async function typeContract(page: Page, title: string, scu: number, from: string, to: string) {
  await button(page, 'Enter a contract').click();
  await field(page, 'Title').fill(title);
  await field(page, 'Payout').fill('50,250');
  await field(page, 'Commodity').fill('Titanium');
  await location(page, 1, 1).fill(from);
  await location(page, 1, 2).fill(to);
  await boxes(page, 1, 2).fill(String(scu));
}

async function enterContract(...contract: Parameters<typeof typeContract>) {
  await typeContract(...contract);
  await button(contract[0], 'Confirm').click();
  await expect(heading(contract[0], 'Hauling')).toBeVisible();
}

test('check 7: boxes set to 0 block Confirm and show an error', ACCEPTANCE, async ({ page }) => {
  await install(page, 'Skip');
  await openTab(page, 'Hauling');
  await photograph(page, 'hauling-empty');
  await typeContract(page, 'Small Haul', 12, 'Everus Harbor', 'Port Tressler');
  await expect(button(page, 'Confirm')).toBeEnabled();

  await boxes(page, 1, 2).fill('0');
  await expect(stop(page, 1, 2).getByRole('alert')).toHaveText('Enter a number from 1 to 999.');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await button(page, 'Confirm').click({ force: true });
  await photograph(page, 'hauling-review');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Small Haul');
  await button(page, 'Discard').click();
  await button(page, 'Discard changes').click();
  await openTab(page, 'Missions');
  await expect(shown(page, '0 contracts')).toBeVisible();
});

test('check 8: 150 SCU are ordered within a hold of 96', ACCEPTANCE, async ({ page }) => {
  await install(page, 'Try with sample data');
  await addShip(page, HULL_OF_96);
  await openTab(page, 'Hauling');
  await enterContract(
    page,
    'Rookie Rank - Medium Cargo Haul',
    80,
    'Everus Harbor',
    'Port Tressler',
  );
  await enterContract(page, 'Junior Hauler Needed', 70, 'Everus Harbor', 'Baijini Point');
  await photograph(page, 'hauling-home');
  await button(page, 'Optimize route').click();

  await expect(tile(page, 'Peak load: 80 SCU')).toBeVisible();
  const order = ['Everus Harbor', 'Port Tressler', 'Everus Harbor', 'Baijini Point'];
  await expect(visits(page)).toHaveText(order);
  await expect(page.getByRole('checkbox')).toHaveText([
    /Load 80.*80 \/ 96/,
    /Unload 80.*[^\d]0 \/ 96/,
    /Load 70.*70 \/ 96/,
    /Unload 70.*[^\d]0 \/ 96/,
  ]);

  await tick(page, 'Unload 80').click();
  await expect(tile(page, 'Stops left: 2')).toBeVisible();
  await restart(page);
  await expect(tick(page, /^Load 80/)).toBeChecked();
  await expect(visits(page)).toHaveText(order);
  await photograph(page, 'hauling-route');
  await button(page, 'Clear done stops').click();
  await expect(visits(page)).toHaveText(order.slice(2));
  await button(page, 'Undo').click();
  await expect(visits(page)).toHaveText(order);
  // Any sooner, it would be taken for the second half of a double tap.
  await page.waitForTimeout(500);
  await button(page, 'Clear done stops').click();
  await expect(visits(page)).toHaveText(order.slice(2));

  await openTab(page, 'Hauling');
  await expect(button(page, 'Start: Port Tressler')).toBeVisible();
  await enterContract(page, 'Bulk Haul', 120, 'Baijini Point', 'Everus Harbor');
  await button(page, 'Optimize route').click();
  await expect(page.getByRole('alert')).toContainText(/Exceeds capacity by 24 SCU\s*Bulk Haul/);
  await expect(tick(page, /^Load 70/)).toBeVisible();
  await photograph(page, 'hauling-exceeds');
  await button(page, 'Leave it out').click();
  await expect(tile(page, 'Peak load: 70 SCU')).toBeVisible();
});

test('a haul is split, shared with the fleet, shortened and flown a tap a visit', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await install(page, 'Try with sample data');
  await addShip(page, HULL_OF_96);
  await addShip(page, 'Freelancer MAX');
  await openTab(page, 'Hauling');
  await typeContract(page, 'Bulk Haul', 124, 'Everus Harbor', 'Port Tressler');
  await field(page, /^Largest box/).fill('16');
  await button(page, 'Confirm').click();
  await enterContract(page, 'Small Haul', 10, 'Baijini Point', 'Port Tressler');
  await button(page, 'Optimize route').click();

  await button(page, 'Split into trips').click();
  await expect(tile(page, 'Peak load: 96 SCU')).toBeVisible();
  await expect(tick(page, /^Load 28 SCU/)).toContainText('Boxes: 1 × 16, 1 × 8, 1 × 4');
  await button(page, 'Undo').click();
  await button(page, 'Use the fleet').click();
  await expect(tick(page, /^Load 124/)).toContainText(
    /Andromeda: 6\s×\s16\s+Freelancer MAX: 1\s×\s16/,
  );
  await expect(visits(page)).toHaveText([/Everus/, /Baijini/, /Tressler/]);

  await expect(shown(page, /^\d+ Gm less than nearest next$/)).toBeVisible();
  await page.getByRole('switch', { name: 'Shortest order' }).click();
  const shortest = [/Baijini/, /Everus/, /Tressler/];
  await expect(visits(page)).toHaveText(shortest);
  await expect(
    shown(page, /About \d+ min to go\s+100,500 aUEC · about \d+k an hour/),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Map of Stanton\. Stop 1, Baijini/ })).toBeVisible();
  for (const place of ['Baijini Point', 'Everus Harbor', 'Port Tressler']) {
    await button(page, `Done at ${place}`).click();
    await expect(shown(page, `Done at ${place}`)).toBeVisible();
  }
  await expect(tile(page, 'Stops left: 0')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tile(page, 'Stops left: 2')).toBeVisible();

  const rows = await page.getByRole('checkbox').allTextContents();
  await restart(page);
  await expect(shown(page, 'Whole fleet · 216 SCU')).toBeVisible();
  await expect(visits(page)).toHaveText(shortest);
  await expect(page.getByRole('checkbox')).toHaveText(rows);
  await photograph(page, 'hauling-fleet');

  await openTab(page, 'Missions');
  await button(page, /^Bulk Haul/).click();
  await button(page, 'Mark done').click();
  await expect(shown(page, '2 of 2 stops done')).toBeVisible();
});

test('a contract is entered, hauled, edited and deleted offline, with no key', async ({
  page,
  context,
}) => {
  await install(page, 'Skip');
  await setAirplaneMode(context, true);
  await openTab(page, 'Hauling');
  await typeContract(page, 'Waste run', 11, 'Shubin SAL-2', 'Riker Spaceport');
  await button(page, 'Add a pickup').click();
  await location(page, 1, 2).fill('Shubin SAL-5');
  await expect(page.getByLabel('Boxes')).toHaveCount(3);
  await expect(boxes(page, 1, 1)).toHaveValue('6');
  await expect(shown(page, 'Estimated share')).toHaveCount(2);
  await button(page, 'Confirm').click();

  await button(page, /^Start/).click();
  await button(page, 'Shubin SAL-5').click();
  await button(page, 'Optimize route').click();
  await expect(visits(page)).toHaveText(['Shubin SAL-5', 'Shubin SAL-2', 'Riker Spaceport']);
  await expect(tick(page, 'Load about 5 SCU')).toContainText('11 SCU');
  await tick(page, 'Load about 5 SCU').click();

  await openTab(page, 'Missions');
  await expect(tile(page, 'Pending: 50,250')).toBeVisible();
  await photograph(page, 'hauling-missions');
  await button(page, /Waste run.*1 of 3 stops done.*In progress/).click();
  await photograph(page, 'hauling-contract');
  await button(page, 'Edit').click();
  await field(page, 'Payout').fill('60k');
  await boxes(page, 1, 2).fill('3');
  await expect(boxes(page, 1, 1)).toHaveValue('8');
  await boxes(page, 1, 1).fill('9');
  await expect(shown(page, 'This load collects 12 SCU but delivers 11 SCU.')).toBeVisible();
  await boxes(page, 1, 1).fill('8');
  await button(page, 'Confirm').click();
  await expect(tick(page, /SAL-5.*Load 3 SCU/)).toBeChecked();

  await button(page, 'Abandon').dblclick({ delay: 100 });
  await expect(shown(page, 'Marked abandoned')).toBeVisible();
  await button(page, 'Reopen').click();
  await tick(page, 'Riker Spaceport').click();
  await expect(shown(page, '3 of 3 stops done')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(shown(page, '0 contracts')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tile(page, 'Earned: 60,000')).toBeVisible();
});

test('the form keeps each value with its field, and notices a saved contract', async ({ page }) => {
  await install(page, 'Try with sample data');
  await openTab(page, 'Hauling');
  await enterContract(page, 'First', 12, 'Everus Harbor', 'Port Tressler');

  await typeContract(page, 'Second', 99, 'Nowhere', 'Elsewhere');
  await button(page, 'Add a load').click();
  await field(page, 'Commodity').last().fill('titanium');
  await location(page, 2, 1).fill('A mistake');
  await button(page, 'Add a pickup').last().click();
  await stop(page, 2, 2).getByRole('button', { name: 'Find the location' }).click();
  await field(page, /^Search by name/).fill('everus');
  await button(page, /^Everus Harbor/).click();
  await expect(stop(page, 2, 2)).toContainText('Hurston');
  await location(page, 2, 3).fill('port tressler');
  await boxes(page, 2, 3).fill('12');

  await button(page, 'Remove load 1').click();
  // Any sooner, the next removal would be taken for the second half of a double tap.
  await page.waitForTimeout(500);
  await stop(page, 1, 1).getByRole('button', { name: 'Remove this stop' }).click();
  await expect(location(page, 1, 1)).toHaveValue('Everus Harbor');
  await expect(boxes(page, 1, 1)).toHaveValue('12');
  await expect(shown(page, 'This contract is already saved')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(shown(page, '2 of 2 on the route')).toBeVisible();
});

test('a stop comes back after its whole load was removed and brought back', async ({ page }) => {
  await install(page, 'Skip');
  await openTab(page, 'Hauling');
  await typeContract(page, 'First', 12, 'Everus Harbor', 'Port Tressler');
  await button(page, 'Add a load').click();
  await button(page, 'Remove this stop').first().dblclick();
  await expect(field(page, 'Location')).toHaveCount(3);
  await page.waitForTimeout(500);
  await button(page, 'Remove load 1').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Stop removed')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(location(page, 1, 1)).toHaveValue('Everus Harbor');
  await expect(boxes(page, 1, 1)).toHaveValue('12');
  await expect(location(page, 1, 2)).toHaveValue('Port Tressler');
});
