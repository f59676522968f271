import { smallMarket } from '@companion/testing/provider-market';
import { button, expect, field, openTab, photograph, restart, shown } from './support/app';
import { startWithKey, test } from './support/provider';
import { choose, tile } from './support/trade';

test('a cargo note lists its five best buyers, and can be edited and deleted', async ({
  page,
  provider,
}) => {
  const quotes = [3, 6, 1, 5, 2, 4].map((rank) => ({
    terminal: `Buyer ${rank}`,
    commodity: 'Gold',
    sell: 31_000 - rank * 1000,
  }));
  await startWithKey(page, provider, { market: smallMarket({ quotes }) });
  await openTab(page, 'Trade');
  await button(page, 'Cargo Notes').click();
  await button(page, 'Add cargo').click();
  await choose(page, 'Commodity', 'gold');
  await field(page, 'Amount').fill('10');
  await button(page, 'Save').click();
  await expect(page.getByRole('listitem')).toHaveText(
    [1, 2, 3, 4, 5].map(
      (rank) => new RegExp(`^Buyer ${rank}.* min.*Stanton · demand not reported`),
    ),
  );
  await expect(tile(page, 'Worth up to', '300,000')).toBeVisible();

  await button(page, 'Edit Gold').click();
  await field(page, 'Amount').fill('2,5');
  await button(page, 'Save').click();
  await expect(tile(page, 'Worth up to', '75,000')).toBeVisible();
  await button(page, 'Delete Gold').click();
  await expect(shown(page, 'No cargo noted')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '2.5 SCU Gold')).toBeVisible();

  await test.step('once it has a cost, a sale is profit and a write-off is a loss', async () => {
    await button(page, 'Edit Gold').click();
    await photograph(page, 'cargo-edit');
    await button(page, /^Noted 2.5 SCU/).click();
    await field(page, 'Cost per SCU').fill('1000');
    await button(page, 'Save').click();
    await button(page, 'Edit Gold').click();
    await button(page, 'Record a sale').click();
    await field(page, 'Price per SCU').fill('30000');
    await field(page, 'Amount').fill('2');
    await button(page, 'Mark sold').click();
    await button(page, 'Edit Gold').click();
    await button(page, 'Write off as lost').click();
    await expect(shown(page, 'No cargo noted')).toBeVisible();
    await restart(page, '/runs');
    await expect(tile(page, 'Total profit', '+57,500')).toBeVisible();
  });
});
