import { execSync } from 'node:child_process';
import { lackingRecordings, projectRoot, RECORDED_AT, recording } from '@companion/testing/needs';
import { recordedFiles } from '@companion/testing/provider-recordings';
import { button, expect, field, photograph, restart, shown } from './support/app';
import { startWithKey, test } from './support/provider';
import { legAt, mark, routes, searchFrom, takeTopRoute, tile } from './support/trade';

test.skip(lackingRecordings(), 'The recordings are not here');

const digits = (value: number) => Math.round(value).toLocaleString('en-US');

function replayed(query) {
  const command = `npm run -s replay -- routes --market "${recording('market')}"`;
  const output = execSync(command, { cwd: projectRoot, input: JSON.stringify([query]) });
  return JSON.parse(output.toString())[0].routes[0];
}

test('an evening on the recorded market, from the route that replay finds', async ({
  page,
  provider,
}) => {
  await page.clock.setSystemTime(RECORDED_AT);
  await startWithKey(page, provider, { market: recordedFiles(), ship: 'C2 Hercules Starlifter' });
  await searchFrom(page, 'ArcCorp 056');
  await field(page, 'Budget').fill('2m');
  await button(page, 'More legs').click();
  await button(page, 'More legs').click();

  const best = replayed({
    from: 8,
    scu: 696,
    budget: 2e6,
    maxLegs: 4,
    legalOnly: true,
    sameSystem: true,
  });
  expect(best.legs).toHaveLength(4);
  const loads = best.legs.map(({ scu }) => `${digits(scu)} SCU `).join('.*');
  await expect(routes(page).first()).toHaveText(
    new RegExp(`^\\+${digits(best.profit)} aUEC.*${loads}`, 's'),
  );
  await photograph(page, 'trade');
  await takeTopRoute(page);
  await expect(tile(page, 'Planned', `+${digits(best.profit)}`)).toBeVisible();

  const deals = [
    { scu: 100, buy: 7000, sell: 8500 },
    { scu: 40, buy: 25_000, sell: 31_000 },
    { scu: 250, buy: 3000, sell: 2900 },
  ];
  for (const [index, { scu, buy, sell }] of deals.entries()) {
    await mark(page, index + 1, 'Bought', { scu: `${scu}`, price: digits(buy) });
    if (index === 1) await photograph(page, 'run-recorded');
    await mark(page, index + 1, 'Sold', { scu: `${scu} SCU`, price: `${sell}` });
  }
  await mark(page, 4, 'Bought', { scu: '10', price: '1k' });
  await legAt(page, 4).getByRole('radio', { name: 'Deferred' }).click();
  await expect(shown(page, '10 SCU is in Cargo Notes.')).toBeVisible();

  await button(page, 'Chain next leg from here').click();
  await expect(shown(page, '2,355,000 aUEC')).toBeVisible();
  await expect(routes(page).first()).toBeVisible();
  await photograph(page, 'chain');
  await takeTopRoute(page);
  await expect(legAt(page, 5)).toBeVisible();

  await restart(page);
  await expect(tile(page, 'Real profit', '+365,000')).toBeVisible();
  await expect(tile(page, 'Cash', '2,355,000')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    /Sold/,
    /Sold/,
    /Sold/,
    /Deferred|Planned/,
    /Deferred|Planned/,
  ]);
  await button(page, 'Back').click();
  await button(page, 'Runs').click();
  await expect(tile(page, 'Total profit', '+365,000')).toBeVisible();
  await expect(tile(page, 'SCU sold', '390')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Cargo Notes').click();
  await expect(tile(page, 'Cargo', '10 SCU')).toBeVisible();
  await photograph(page, 'cargo');
});
