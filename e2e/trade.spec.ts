import { smallMarket } from '@companion/testing/provider-market';
import {
  ACCEPTANCE,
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
} from './support/app';
import { addShip, startWithKey, test } from './support/provider';
import { choose, legAt, mark, routes, searchFrom, takeTopRoute, tile } from './support/trade';

const ship = 'Constellation Andromeda';
const DAY = 86_400_000;

const laranite = (offer = {}, bid = {}) => [
  { terminal: 'Baijini Point', commodity: 'Laranite', buy: 7000, ...offer },
  { terminal: 'Everus Harbor', commodity: 'Laranite', sell: 8500, ...bid },
];

test(
  'check 2: a 96 SCU hull is in the totals and Trade’s picker',
  ACCEPTANCE,
  async ({ page, provider }) => {
    await startWithKey(page, provider, { ship });
    await expect(tile(page, 'Total cargo', '96 SCU')).toBeVisible();
    await openTab(page, 'Trade');
    await button(page, /^Ship:/).click();
    await expect(page.getByRole('dialog').getByRole('button', { name: ship })).toContainText(
      '96 SCU',
    );
  },
);

test(
  'check 3: a stock of 40 limits the route to 40 units',
  ACCEPTANCE,
  async ({ page, provider }) => {
    await startWithKey(page, provider, {
      ship,
      market: smallMarket({ quotes: laranite({ stock: 40 }) }),
    });
    await searchFrom(page, 'Baijini Point');
    await expect(routes(page)).toHaveText([
      /\+60,000 aUEC.*1,500 per SCU.*40 SCU Laranite.*Limited by stock/s,
    ]);
  },
);

test(
  'check 4: a quote of 8 hours ago shows its age and the badge',
  ACCEPTANCE,
  async ({ page, provider }) => {
    await startWithKey(page, provider, {
      ship,
      market: smallMarket({ quotes: laranite({ ageHours: 8.01 }) }),
    });
    await searchFrom(page, 'Baijini Point');
    await expect(routes(page).getByText('8 h', { exact: true })).toBeVisible();
    await expect(routes(page).getByText('Stale')).toHaveCount(1);

    await openTab(page, 'Profile');
    await field(page, 'Prices are stale after').fill('9');
    await openTab(page, 'Trade');
    await expect(routes(page).getByText('8 h', { exact: true })).toBeVisible();
    await expect(routes(page).getByText('Stale')).toHaveCount(0);
  },
);

test(
  'check 5: Chain lists legs from where the cargo was sold',
  ACCEPTANCE,
  async ({ page, provider }) => {
    await startWithKey(page, provider, { ship });
    await searchFrom(page, 'Baijini Point');
    await button(page, 'Fewer legs').click();
    await expect(routes(page)).toHaveText([/^\+144,000 aUEC/]);
    await takeTopRoute(page);
    await expect(legAt(page, 1).getByRole('radio', { name: 'Planned' })).toBeChecked();

    await mark(page, 1, 'Sold');
    await button(page, 'Chain next leg from here').click();
    await expect(routes(page)).toHaveText([/Everus Harbor.*96 SCU Iron.*Port Tressler/s]);
    await takeTopRoute(page);
    await expect(heading(page, 'Buy 96 SCU Iron at Everus Harbor')).toBeVisible();
  },
);

test(
  'check 12: cached routes show offline, with their ages',
  ACCEPTANCE,
  async ({ page, context, provider }) => {
    await startWithKey(page, provider, {
      ship,
      market: smallMarket({ quotes: laranite({ ageHours: 2.01 }) }),
    });
    await searchFrom(page, 'Baijini Point');
    const expectRoute = (age: string) =>
      expect(routes(page)).toHaveText([new RegExp(`96 SCU Laranite.*Buy 7,000.?${age}`, 's')]);
    await expectRoute('2 h');

    await test.step('after a failed refresh', async () => {
      provider.fail('serverFault');
      await button(page, 'Refresh prices').click();
      await expect(shown(page, 'Refresh failed')).toBeVisible();
      await expectRoute('2 h');
    });
    await test.step('in airplane mode', async () => {
      await setAirplaneMode(context, true);
      await expect(shown(page, /^Offline$/)).toBeVisible();
      await expectRoute('2 h');
    });
    await test.step('after a restart three days later', async () => {
      await page.clock.setSystemTime(Date.now() + 3 * DAY);
      await restart(page);
      await expect(shown(page, /^Offline$/)).toBeVisible();
      await expectRoute('3 d');
      await photograph(page, 'trade-offline');
    });
  },
);

test('the budget is read as people type it, and an empty list names its cause', async ({
  page,
  provider,
}) => {
  const market = smallMarket({ quotes: laranite(), illegal: ['Laranite'] });
  await startWithKey(page, provider, { ship, market });
  await searchFrom(page, 'Baijini Point');
  for (const [typed, load] of [
    ['70k', 10],
    [' 140.000 ', 20],
    ['0,21m', 30],
  ]) {
    await field(page, 'Budget').fill(typed);
    await expect(routes(page)).toHaveText([
      new RegExp(`${load} SCU Laranite.?Illegal.*Limited by cash`, 's'),
    ]);
  }
  await field(page, 'Budget').fill('plenty');
  await expect(shown(page, '“plenty” is not a number.')).toBeVisible();
  await field(page, 'Budget').fill('500');
  await expect(shown(page, 'The smallest load costs 7,000 aUEC.')).toBeVisible();
  await field(page, 'Budget').clear();

  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Legal only' }).click();
  await button(page, 'Show 0 routes').click();
  await restart(page);
  await expect(button(page, 'Remove Legal only')).toBeVisible();
  await expect(shown(page, '“Legal only” hides every route')).toBeVisible();
  await button(page, 'Switch off').click();
  await expect(routes(page)).toHaveCount(1);

  await choose(page, 'Start', 'Everus Harbor');
  await expect(shown(page, 'Everus Harbor sells nothing at a profit.')).toBeVisible();
  await photograph(page, 'trade-nearby');
  await button(page, /^Baijini Point 20 Gm/).click();
  await expect(routes(page)).toHaveCount(1);
});

test('the fleet feeds Trade, and spare hold can be filled', async ({ page, provider }) => {
  const quotes = [
    ...laranite({ stock: 100 }),
    { terminal: 'Baijini Point', commodity: 'Iron', buy: 2000 },
    { terminal: 'Everus Harbor', commodity: 'Iron', sell: 2100 },
  ];
  await startWithKey(page, provider, { ship, market: smallMarket({ quotes }) });
  await addShip(page, 'C2 Hercules Starlifter');
  await addShip(page, 'Hull C');
  await searchFrom(page, 'Baijini Point');
  await expect(routes(page).first()).toContainText('96 SCU Laranite');

  await button(page, /^Best ship from this start: \+150,000 C2 Hercules/).click();
  await button(page, 'Fill spare hold (596 SCU free)').click();
  await expect(routes(page).first()).toHaveText(/\+209,600 aUEC.*100 SCU Laranite.*596 SCU Iron/s);

  await button(page, /^Ship:/).click();
  await button(page, /^Whole fleet/).click();
  await expect(routes(page).first()).toContainText('692 SCU Iron');
  await expect(shown(page, /Hull C.*loading dock/)).toBeVisible();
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
  await button(page, 'Adjust').click();
  await expect(field(page, 'Price per SCU')).toHaveValue('7100');
  await button(page, 'Close').click();
  await button(page, 'Better buyers').click();
  await photograph(page, 'buyers');
  await button(page, /^Port Tressler/).click();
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
  await expect(shown(page, 'outside the places that you avoid')).toBeVisible();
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
});

test('a tablet compares the best routes, and a tap brings one into view', async ({ page }) => {
  await page.setViewportSize(DEVICES.tablet);
  await install(page, 'Try with sample data');
  await addShip(page, ship);
  await openTab(page, 'Trade');
  await expect(routes(page).first()).toContainText('Route 1 ·');
  await photograph(page, 'trade-overview');

  const seventh = button(page, /^7\. /);
  const [profit] = /\+[\d,]+/.exec(await seventh.innerText());
  await seventh.click();
  const card = routes(page).filter({ hasText: 'Route 7 ·' });
  await expect(card.getByText(`${profit} aUEC`)).toBeInViewport({ ratio: 1 });
});

test('routes are drawn during a long scroll, not only once it ends', async ({ page }) => {
  await install(page, 'Try with sample data');
  await addShip(page, ship);
  await openTab(page, 'Trade');
  const routeInView = await routes(page)
    .first()
    .evaluate(async (card) => {
      let list = card;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      for (let frame = 0; frame < 150; frame++) {
        list.scrollTop += 20;
        await new Promise(requestAnimationFrame);
      }
      return [300, 400].some((y) =>
        document.elementFromPoint(200, y).closest('[data-testid=route]'),
      );
    });
  expect(routeInView).toBe(true);
});

test('an Undo is never left over the flight controls', async ({ page }) => {
  await install(page, 'Try with sample data');
  await addShip(page, ship);
  await openTab(page, 'Trade');
  await takeTopRoute(page);
  await expect(button(page, 'Undo')).toBeVisible();
  await openTab(page, 'Controls');
  await expect(page.getByTestId('tile-engines')).toBeVisible();
  // Well within the ten seconds after which it would go by itself.
  await expect(button(page, 'Undo')).toHaveCount(0, { timeout: 2000 });
});
