import { lackingRecordings, RECORDED_AT } from '@companion/testing/needs';
import { smallMarket } from '@companion/testing/provider-market';
import { recordedFiles } from '@companion/testing/provider-recordings';
import {
  button,
  DEVICES,
  expect,
  field,
  heading,
  install,
  openTab,
  photograph,
  restart,
  shown,
} from './support/app';
import { addShip, startWithKey, test } from './support/provider';
import { choose, routes, searchFrom, takeTopRoute, tile } from './support/trade';

const ship = 'Constellation Andromeda';

const quotes = [
  { terminal: 'Baijini Point', commodity: 'Laranite', buy: 7000, ageHours: 30 },
  { terminal: 'Everus Harbor', commodity: 'Laranite', sell: 8500, ageHours: 300 },
  { terminal: 'Port Tressler', commodity: 'Laranite', sell: 8000 },
  { terminal: 'Baijini Point', commodity: 'Iron', buy: 2000 },
  { terminal: 'Port Tressler', commodity: 'Iron', sell: 2100 },
  { terminal: 'Baijini Point', commodity: 'Slam', buy: 1000 },
  { terminal: 'Everus Harbor', commodity: 'Slam', sell: 3000 },
];

test('sightings correct every list, and can be looked up, removed and brought back', async ({
  page,
  provider,
}) => {
  await startWithKey(page, provider, { ship, market: smallMarket({ quotes, illegal: ['Slam'] }) });
  await searchFrom(page, 'Baijini Point');
  await expect(routes(page)).toHaveText([/^\+144,000 aUEClikely.*1 similar/s, /96 SCU Iron/]);
  await expect(button(page, /^Buy 7,000/)).toContainText('30 hStale');
  await expect(button(page, /^Without Legal only \+48,000, contraband/)).toBeVisible();
  await button(page, '1 more with Laranite').click();
  await expect(routes(page)).toHaveText([/^\+144,000/, /^\+96,000/, /^\+9,600/]);

  await button(page, /^Sell 8,500 12 d Very stale/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a price, an amount or both.')).toBeVisible();
  await field(page, 'Price per SCU').fill('9.000');
  await field(page, 'Demand').fill('80');
  await photograph(page, 'sighting');
  await button(page, 'Save').click();
  await expect(routes(page).first()).toHaveText(/^\+160,000 aUEC.*Sell 9,0000 minSeen by you/s);
  await button(page, /^Buy 7,000/).click();
  await button(page, 'Sold out').click();
  await expect(routes(page)).toHaveText([/96 SCU Iron/]);

  await restart(page);
  await button(page, 'Look up prices').click();
  await field(page, 'Search commodities and terminals').fill('laran');
  await page.keyboard.press('Enter');
  const listings = page.getByTestId('listing').filter({ visible: true });
  await expect(listings).toHaveText([/^Baijini Point.*Seen by yousold out/]);
  await page.getByRole('radio', { name: 'You can sell (2)' }).click();
  await expect(listings).toHaveText([/^Everus Harbor.*20 Gm.*9,000.*80 SCU/, /^Port Tressler/]);
  await photograph(page, 'commodity');
  await page.getByRole('link', { name: 'Port Tressler' }).click();
  await expect(listings).toHaveText([/^Iron/, /^Laranite/]);

  await openTab(page, 'Trade');
  await button(page, 'Look up prices').click();
  await button(page, /^Your sightings/).click();
  await photograph(page, 'sightings');
  const removers = button(page, /^Remove Laranite/);
  await removers.first().dblclick({ delay: 60 });
  await expect(removers).toHaveCount(1);
  await page.waitForTimeout(500);
  await removers.click();
  await expect(shown(page, 'No sightings')).toBeVisible();
  for (const count of [1, 2]) {
    await button(page, 'Undo').click();
    await expect(removers).toHaveCount(count);
  }
});

test('an evening has an end, a time limit and an empty first hop', async ({ page, provider }) => {
  await startWithKey(page, provider, { ship, market: smallMarket({ quotes, illegal: ['Slam'] }) });
  await searchFrom(page, 'Baijini Point');
  await button(page, 'Filters').click();
  await choose(page, 'End at', 'Port Tressler');
  await field(page, 'Time limit').fill('5');
  await photograph(page, 'filters');
  await button(page, 'Show 0 routes').click();
  await expect(shown(page, '“Time limit” hides every route')).toBeVisible();
  await button(page, 'Switch off').click();
  await expect(routes(page)).toHaveText([/Laranite → Port Tressler/, /Iron → Port Tressler/]);
  await button(page, 'Undo').click();
  await expect(button(page, 'Remove Within 5 min')).toBeVisible();

  await choose(page, 'Start', 'Everus Harbor');
  await button(page, 'Filters').click();
  await field(page, 'Time limit').fill('90');
  await page.getByRole('switch', { name: 'Fly empty first' }).click();
  await button(page, 'Show 2 routes').click();
  await expect(routes(page).first()).toContainText(/Fly empty to Baijini Point, \d+ min/);
});

test('a phone fits three routes of three legs, and a tablet shows one beside the list', async ({
  page,
}) => {
  await install(page, 'Try with sample data');
  await addShip(page, ship);
  await openTab(page, 'Trade');
  await button(page, 'More legs').click();
  await expect(routes(page).nth(1)).toHaveText(/→.*→.*→/s);
  await button(page, 'Prices and boxes of route 1').click();
  await routes(page)
    .nth(1)
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  for (const at of [0, 1, 2]) await expect(routes(page).nth(at)).toBeInViewport({ ratio: 1 });
  await photograph(page, 'trade-folded');
  await page.mouse.wheel(0, 300);
  await button(page, /change the search$/).click();
  await expect(field(page, 'Budget')).toBeInViewport();

  await page.setViewportSize(DEVICES.tablet);
  const second = routes(page).nth(1);
  const [load] = /\d+ SCU [^→]+→/.exec(await second.innerText());
  await second.getByRole('button', { name: /^Prices and boxes/ }).click();
  await expect(page.getByRole('region', { name: /^Route (?!1$)/ })).toContainText(load);
  await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
});

test('a new player finds the first good sold out, takes the new plan and flies it to the end', async ({
  page,
  provider,
}) => {
  test.skip(lackingRecordings(), 'The recordings are not here');
  await page.clock.setSystemTime(RECORDED_AT);
  await startWithKey(page, provider, { market: recordedFiles(), ship: 'Cutlass Black' });
  await openTab(page, 'Trade');
  await field(page, 'Budget').fill('60,000');
  await expect(button(page, 'Start: Stanton')).toBeVisible();
  await expect(routes(page).first()).toContainText('Over 80% of cash');
  expect((await routes(page).allInnerTexts()).join()).not.toMatch(/Illegal|Lawless/);
  await searchFrom(page, 'ArcCorp 056');
  await button(page, 'More legs').click();
  await expect(routes(page).first()).toHaveText(/→.*→.*→/s);
  await photograph(page, 'trade-beginner');
  expect((await routes(page).allInnerTexts()).join()).not.toMatch(
    /Illegal|Lawless|jump|cannot be made/,
  );
  await expect(routes(page).first()).toContainText('Over 80% of cash');
  await takeTopRoute(page);
  const firstPlan = await heading(page, /^Buy /).innerText();
  await button(page, /^Buy [\d,]+/)
    .first()
    .click();
  await button(page, 'Sold out').click();
  await expect(shown(page, /^Best plan from here: \+/)).toBeVisible();
  await photograph(page, 'run-new-plan');
  await button(page, 'Take new plan').click();
  const step = heading(page, /^(Buy|Sell) /).or(shown(page, 'Run done'));
  await expect(step).not.toHaveText(firstPlan);

  const flown = [];
  for (let next; (next = await step.textContent()) !== 'Run done'; flown.push(next)) {
    await button(page, /^(Bought|Sold) as planned/).click();
    await expect(step).not.toHaveText(next);
  }
  expect(flown).toHaveLength(6);
  expect(flown[0]).toMatch(/at ArcCorp 056$/);
  const planned = await page
    .getByRole('group', { name: /^Planned: \+/ })
    .getAttribute('aria-label');
  await expect(tile(page, 'Real profit', planned.split(' ')[1])).toBeVisible();
});
