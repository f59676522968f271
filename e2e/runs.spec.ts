import { smallMarket } from '@companion/testing/provider-market';
import { button, expect, field, heading, openTab, photograph, restart, shown } from './support/app';
import { addShip, startWithKey, test } from './support/provider';
import { choose, legAt, mark, routes, searchFrom, takeTopRoute, tile } from './support/trade';

const ship = 'Constellation Andromeda';

const laranite = (offer = {}, bid = {}) => [
  { terminal: 'Baijini Point', commodity: 'Laranite', buy: 7000, ...offer },
  { terminal: 'Everus Harbor', commodity: 'Laranite', sell: 8500, ...bid },
];

const EVENING = [
  ...laranite(),
  { terminal: 'Everus Harbor', commodity: 'Iron', buy: 2000 },
  { terminal: 'Port Tressler', commodity: 'Iron', sell: 2600 },
  { terminal: 'Seraphim', commodity: 'Laranite', sell: 9900, demand: 0 },
  { terminal: 'Port Tressler', commodity: 'Laranite', sell: 8000, demand: 10 },
  { terminal: 'Grim Hex', commodity: 'Laranite', sell: 7500, demand: 40 },
  { terminal: 'Baijini Point', commodity: 'Gold', buy: 5000 },
  { terminal: 'Everus Harbor', commodity: 'Gold', sell: 5500 },
];

test('a messy evening ends with the right books', async ({ page, provider }) => {
  const dialog = page.getByRole('dialog').last();
  await startWithKey(page, provider, { ship, market: smallMarket({ quotes: EVENING }) });
  await searchFrom(page, 'Baijini Point');
  await takeTopRoute(page);
  await photograph(page, 'run');

  await test.step('a slip of the finger is questioned', async () => {
    await button(page, 'Adjust').click();
    await field(page, 'Amount').fill('960');
    await button(page, 'Mark bought').click();
    await expect(dialog).toContainText(`960 SCU aboard ${ship}, which holds 96 SCU`);
    await button(page, 'Go back').click();
    await field(page, 'Amount').fill('96');
    await button(page, 'Mark bought').click();
  });

  await test.step('a part sale leaves cargo that every plan makes room for', async () => {
    await mark(page, 1, 'Sold', { scu: '80', price: '8500' });
    await expect(heading(page, 'Buy 80 SCU Iron at Everus Harbor')).toBeVisible();
    await expect(shown(page, 'Best plan from here: +13,000')).toBeVisible();
    await photograph(page, 'run-part-sold');
    await openTab(page, 'Trade');
    await expect(routes(page).first()).toContainText(/80 SCU.*Laranite/s);
    await button(page, 'Cargo Notes').click();
    await expect(shown(page, 'Worth up to 136,000 aUEC at Everus Harbor')).toBeVisible();
    await expect(page.getByRole('listitem').first()).toHaveText(/^Seraphim.*No room/s);
    await photograph(page, 'cargo-notes');
    await button(page, /^Everus Harbor/).click();
    await button(page, 'Won’t buy').click();
    await button(page, 'Sell what is aboard').click();
    await expect(dialog).toContainText(/125,000 aUEC.*2 stops.*20 Gm/s);
    await photograph(page, 'sell-aboard');
    await page.getByRole('radio', { name: '1 stop' }).click();
    await expect(dialog).toContainText(/120,000 aUEC.*Grim Hex/s);
    await button(page, 'Close').click();
  });

  await test.step('the rest is sold stop by stop, across a restart', async () => {
    await openTab(page, 'Trade');
    await button(page, /^Active run/).click();
    await button(page, 'Take new plan').click();
    await button(page, 'Sold as planned').click();
    await expect(legAt(page, 1).getByRole('button', { name: /^Sold \d/ })).toHaveCount(2);
    await restart(page);
    await button(page, 'Sold as planned').click();
    await expect(tile(page, 'Real profit', '+133,000')).toBeVisible();
    await expect(heading(page, 'Buy 96 SCU Iron at Everus Harbor')).toBeVisible();
  });

  await test.step('a deal is corrected or removed, and the others stand', async () => {
    await button(page, /^Bought 96 SCU/).click();
    await field(page, 'Price per SCU').fill('7100');
    await photograph(page, 'deal');
    await button(page, 'Save').click();
    await expect(tile(page, 'Real profit', '+123,400')).toBeVisible();
    await button(page, /^Sold 6 SCU/).click();
    await button(page, 'Remove').click();
    await expect(tile(page, 'Aboard', '6 SCU')).toBeVisible();
    await button(page, 'Undo').click();
    await openTab(page, 'Trade');
    await button(page, 'Runs').click();
    await page.getByRole('radio', { name: 'Deals (4)' }).click();
    await expect(tile(page, 'Total profit', '+123,400')).toBeVisible();
    await photograph(page, 'runs');
  });
});

test('a fleet’s run is planned again, loads each hull, and guards its ships', async ({
  page,
  provider,
}) => {
  const second = 'Cutlass Black';
  await startWithKey(page, provider, { ship, market: smallMarket({ quotes: EVENING }) });
  await addShip(page, second);
  await searchFrom(page, 'Baijini Point');
  await button(page, /^Ship:/).click();
  await button(page, /^Whole fleet/).click();
  await expect(routes(page).first()).toContainText('142 SCU');
  await takeTopRoute(page);

  await legAt(page, 1)
    .getByRole('button', { name: /^Buy 7,000/ })
    .click();
  await button(page, 'Sold out').click();
  await expect(shown(page, 'Best plan from here: +71,000')).toBeVisible();
  await photograph(page, 'run-sold-out');
  await button(page, 'Take new plan').click();
  await expect(legAt(page, 1)).toContainText(
    /142 SCU Gold.*Andromeda: 96 SCU · boxes 3×32.*Black: 46 SCU/s,
  );
  await button(page, 'Bought as planned').click();

  await button(page, /^Bought 46 SCU/).click();
  await choose(page, 'Leg', 'No leg');
  await button(page, 'Save').click();
  await expect(heading(page, 'Sell 96 SCU Gold at Everus Harbor')).toBeVisible();

  await openTab(page, 'Trade');
  await button(page, 'Cargo Notes').click();
  await page
    .getByRole('group', { name: 'Gold' })
    .filter({ hasText: ship })
    .getByLabel('Delete Gold')
    .click();
  await expect(tile(page, 'Cargo', '46 SCU')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Active run/).click();
  await button(page, 'Resume').click();
  await expect(tile(page, 'Aboard', '96 SCU')).toBeVisible();
  await expect(shown(page, 'Gold resumed')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tile(page, 'Aboard', '0 SCU')).toBeVisible();

  await openTab(page, 'Fleet');
  await button(page, new RegExp(`^${second}`)).click();
  await button(page, 'Delete ship').click();
  await expect(page.getByRole('dialog')).toContainText('1 active run');
});

test('a run warns when prices turn, and outlives its ship', async ({ page, provider }) => {
  const other = { terminal: 'Port Tressler', commodity: 'Laranite', sell: 8000 };
  const marketWith = (bid) => smallMarket({ quotes: [...laranite({}, bid), other] });
  await startWithKey(page, provider, { ship, market: marketWith({}) });
  await searchFrom(page, 'Baijini Point');
  await takeTopRoute(page);
  await button(page, 'Back').click();
  await takeTopRoute(page);
  await button(page, 'Bought as planned').click();

  provider.serve(marketWith({ sell: 7100, ageHours: 0 }));
  await button(page, 'Refresh prices').click();
  await expect(shown(page, 'Profit was +144,000, now +9,600.')).toBeVisible();
  await expect(button(page, 'Sold at 7,100')).toBeVisible();
  await expect(button(page, /^Sell [\d,]+ /)).toHaveText([/^Sell 7,100/, /^Sell 7,100/]);
  await button(page, 'Adjust').click();
  await expect(field(page, 'Price per SCU')).toHaveValue('7,100');
  await button(page, 'Close').click();
  await button(page, 'Better buyers').click();
  await button(page, 'Fly this plan').click();
  await expect(heading(page, 'Sell 96 SCU Laranite at Port Tressler')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(heading(page, 'Sell 96 SCU Laranite at Everus Harbor')).toBeVisible();

  await openTab(page, 'Trade');
  await button(page, 'Filters').click();
  await button(page, 'Place or system').click();
  await button(page, /^Port Tressler/)
    .first()
    .click();
  await button(page, /^Show \d/).click();
  await button(page, /^Active run/).click();
  await button(page, 'Better buyers').click();
  await expect(page.getByRole('dialog')).toContainText(/681,600 aUEC.*Everus Harbor/s);
  await button(page, 'Close').click();

  await openTab(page, 'Fleet');
  await button(page, new RegExp(`^${ship}`)).click();
  await button(page, 'Delete ship').click();
  await expect(page.getByRole('dialog')).toContainText('1 active run');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(heading(page, 'Fleet')).toBeVisible();
  await openTab(page, 'Trade');
  await button(page, 'Runs').click();
  await expect(page.getByRole('radio', { name: 'Active (1)' })).toBeVisible();
  await expect(shown(page, 'Sell 96 SCU Laranite at Everus Harbor')).toBeVisible();
});
