import { smallMarket } from '@companion/testing/provider-market';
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
  await expect(shown(page, '“Legal only” hides every route')).toBeVisible();
  await button(page, 'Remove Legal only').click();
  for (const [typed, load] of [
    ['70k', 10],
    [' 140.000 ', 20],
    ['0,21m', 30],
  ]) {
    await field(page, 'Budget').fill(typed);
    await expect(routes(page)).toHaveText([
      new RegExp(`${load} SCU Laranite.*Illegal.*Limited by cash`, 's'),
    ]);
  }
  await field(page, 'Budget').fill('plenty');
  await expect(shown(page, '“plenty” is not a number.')).toBeVisible();
  await field(page, 'Budget').fill('500');
  await expect(shown(page, 'The smallest load costs 7,000 aUEC.')).toBeVisible();

  await field(page, 'Budget').fill('250');
  await button(page, /^k:/).click();
  await expect(field(page, 'Budget')).toHaveValue('250,000');
  await field(page, 'Budget').click();
  await expect.poll(() => page.evaluate('String(getSelection())')).toBe('250,000');
  await page.keyboard.press('End');
  await page.keyboard.type('0');
  await restart(page);
  await expect(field(page, 'Budget')).toHaveValue('2,500,000');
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
  await restart(page);
  await expect(routes(page).first()).toContainText(
    /692 SCU Iron.*C2 Hercules Starlifter: \d+ SCU/s,
  );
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
      for (let frame = 0; frame < 60; frame++) {
        list.scrollTop += 20;
        await new Promise(requestAnimationFrame);
      }
      return [300, 350, 400].some((y) =>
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
