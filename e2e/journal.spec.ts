import { appendFileSync, mkdirSync, renameSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as log from '@companion/bridge/journal/demo/lines';
import { mergeTests } from '@playwright/test';
import {
  button,
  expect,
  field,
  heading,
  install,
  openTab,
  photograph,
  restart,
  shown,
  untilSaved,
} from './support/app';
import { pair, test as withBridge } from './support/pairing';
import { addShip, startWithKey, test as withProvider } from './support/provider';
import { takeTopRoute } from './support/trade';

const test = mergeTests(withBridge, withProvider);

const play = (bridge, ...entries) =>
  appendFileSync(bridge.logPath, entries.map((entry) => log.stamped(entry)).join(''));

/** A line from later in the game, which ends the refusal window of the trades before it. */
const moveOn = (bridge) => appendFileSync(bridge.logPath, log.stamped('idle', Date.now() + 4_000));

const award = (amount) => log.notice(`Awarded ${amount} aUEC`);
const tile = (page, label) => page.getByRole('group', { name: label, exact: true });
const bar = (page) => page.getByRole('region', { name: 'From the game' });
const tap = (page, name) => bar(page).getByRole('button', { name, exact: true }).click();

test('logged trades take a planned leg to bought, then sold, and Chain offers the next', async ({
  page,
  bridge,
  provider,
}) => {
  await startWithKey(page, provider, { ship: 'Constellation Andromeda' });
  await pair(page, bridge);
  await openTab(page, 'Trade');

  play(bridge, log.gameStart(), log.arriveAt('RR_ARC_LEO'));
  await expect(bar(page)).toContainText('You are at Baijini Point');
  await openTab(page, 'Hauling');
  await expect(heading(page, 'Hauling')).toBeVisible();
  await expect(bar(page)).toBeHidden();
  await openTab(page, 'Trade');
  await tap(page, 'Start here');
  await expect(bar(page)).toContainText('Trade starts at Baijini Point');
  await takeTopRoute(page);
  await button(page, 'Dismiss').click();
  const leg = page.getByRole('group', { name: 'Leg 1: Laranite' });
  await expect(leg.getByRole('radio', { name: 'Planned' })).toBeChecked();

  play(bridge, log.buy('Laranite', 500, 3_500_000), log.refuse('Buying', 'InsufficentFunds'));
  play(bridge, log.buy('Laranite', 64, 454_400));
  await expect(bar(page)).toContainText('Mark leg 1 bought?');
  await photograph(page, 'journal-suggestion');
  await tap(page, 'Mark bought');
  await expect(leg).toContainText('Bought 64 SCU at 7,100');

  play(bridge, log.buy('Laranite', 16, 121_600));
  moveOn(bridge);
  await tap(page, 'Add to leg');
  await expect(leg).toContainText(/Bought 64 SCU.*Bought 16 SCU at 7,600/);

  play(bridge, log.arriveAt('RR_HUR_LEO'), log.sell('Laranite', 80, 672_000));
  moveOn(bridge);
  await tap(page, 'Mark sold');
  await expect(leg).toContainText('Sold 80 SCU at 8,400');
  await expect(leg).toContainText('+96,000');
  await photograph(page, 'journal-chain-offer');

  await tap(page, 'Chain');
  await expect(shown(page, /^From Everus Harbor$/)).toBeVisible();
  await expect(page.getByTestId('route').filter({ visible: true }).first()).toContainText(
    '96 SCU Iron',
  );
});

test('the journal totals, filters, holds still, and fills in what it missed', async ({
  page,
  bridge,
}) => {
  await install(page, 'Skip');
  await openTab(page, 'Journal');
  await expect(shown(page, 'Bridge not connected')).toBeVisible();
  await photograph(page, 'journal-unpaired');

  play(bridge, log.gameStart(), ...Array.from({ length: 600 }, () => award(10)));
  play(bridge, log.arriveAt('RR_P2_L4'), log.board('Drake Cutlass Black'));
  play(
    bridge,
    log.buy('Distilled Spirits', 128, 182_560),
    log.acceptContract('<b>Small</b> Haul', 1),
  );
  moveOn(bridge);
  await pair(page, bridge);
  await openTab(page, 'Journal');
  const bought = shown(page, 'Bought 128 SCU Distilled Spirits for 182,560 aUEC at Checkmate');
  await expect(bought).toBeVisible();
  await expect(shown(page, 'Contract accepted: <b>Small</b> Haul')).toBeVisible();
  for (const label of [
    'Where I am: Checkmate',
    'My ship: Drake Cutlass Black',
    'Earned: 6,000',
    'Spent: 182,560',
  ]) {
    await expect(tile(page, label)).toBeVisible();
  }
  await photograph(page, 'journal');

  await page.getByRole('radio', { name: 'Travel' }).click();
  await expect(bought).toBeHidden();
  await page.getByRole('radio', { name: 'All' }).click();
  await field(page, 'Search the journal').fill('SPIRITS ');
  await expect(shown(page, 'Awarded 10 aUEC')).toHaveCount(0);
  await expect(bought).toBeVisible();
  await button(page, 'Clear the search').click();

  await bought.hover();
  const unscrolled = (await bought.boundingBox()).y;
  await page.mouse.wheel(0, 200);
  await expect.poll(async () => (await bought.boundingBox()).y).toBe(unscrolled - 200);
  play(bridge, award(1), award(2));
  await expect(button(page, '2 new')).toBeVisible();
  expect((await bought.boundingBox()).y).toBe(unscrolled - 200);
  await photograph(page, 'journal-held');
  await button(page, '2 new').click();
  await expect(shown(page, 'Awarded 2 aUEC')).toBeVisible();

  await bridge.kill();
  await expect(shown(page, 'Bridge not connected')).toBeVisible();
  await photograph(page, 'journal-offline');
  play(bridge, award(3));
  await bridge.restart();
  await expect(shown(page, 'Awarded 3 aUEC')).toHaveCount(1);
  await expect(shown(page, 'Awarded 2 aUEC')).toHaveCount(1);

  truncateSync(bridge.logPath, log.stamped(log.gameStart()).length);
  play(bridge, award(4));
  await expect(shown(page, 'Awarded 4 aUEC')).toBeInViewport();

  writeFileSync(bridge.logPath, log.stamped(log.gameStart()));
  await expect(tile(page, 'Earned: 0')).toBeVisible();
});

test('automatic following applies an event once, across restarts of both ends, with Undo', async ({
  page,
  bridge,
}) => {
  await install(page, 'Try with sample data');
  await addShip(page, 'Cutlass Black');
  await addShip(page, 'Hull A');
  await pair(page, bridge);
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Apply suggestions automatically' }).click();

  play(bridge, log.gameStart(), log.board('MISC Hull A'));
  await expect(bar(page)).toContainText('Hull A is the active ship');
  await tap(page, 'Undo');
  await expect(bar(page)).toBeHidden();
  play(bridge, log.buy('Tin', 30, 90_000), log.sell('Tin', 10, 35_000));
  moveOn(bridge);
  await expect(bar(page)).toContainText("Took 10 SCU Tin off Hull A's cargo");

  await bridge.restart();
  await restart(page, '/cargo');
  play(bridge, log.buy('Tin', 1, 3_000));
  moveOn(bridge);
  await expect(bar(page)).toContainText("Added 1 SCU Tin to Hull A's cargo");
  await expect(shown(page, /^21 SCU/).first()).toBeVisible();
  await openTab(page, 'Trade');
  await expect(button(page, /Ship.*Cutlass Black/)).toBeVisible();
});

test('a trade waits through restarts of game, bridge and app, and one that hung is undone', async ({
  page,
  bridge,
}) => {
  await install(page, 'Try with sample data');
  await pair(page, bridge);
  play(bridge, log.gameStart(), log.arriveAt('Stanton1_HurdynMining_HDMSBezdek'));
  play(bridge, log.buy('Tungsten', 4, 32_000), log.buy('Tin', 30, 90_000));
  moveOn(bridge);
  await tap(page, 'Dismiss the suggestion');
  await expect(bar(page)).toContainText('Bought 30 SCU Tin');

  await untilSaved(page);
  await page.goto('about:blank');
  await bridge.kill();
  play(bridge, log.buy('Titanium', 6, 39_000));
  const backups = join(dirname(bridge.logPath), 'logbackups');
  mkdirSync(backups);
  renameSync(bridge.logPath, join(backups, 'Game Build(1).log'));
  play(bridge, log.gameStart());
  await bridge.restart();
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.goto('/journal');

  await button(page, 'Trades, 2 waiting').click();
  await button(page, 'Record: Bought 4 SCU Tungsten').click();
  await expect(button(page, 'Undo: Bought 4 SCU Tungsten')).toBeVisible();
  await photograph(page, 'journal-trades');
  await button(page, 'Close').click();
  await tap(page, 'Add cargo');
  await expect(bar(page)).toContainText('Bought 6 SCU Titanium');
  await tap(page, 'Add cargo');

  const sale = log.sell('Tin', 20, 70_000);
  play(bridge, sale);
  moveOn(bridge);
  await tap(page, 'Take off');
  const blocked = `${sale}\n${log.refuse('Selling', 'WaitingForPendingResult')}`;
  appendFileSync(bridge.logPath, log.stamped(blocked, Date.now() + 50_000));
  await expect(bar(page)).toContainText('The sale of 20 SCU Tin hung');
  await photograph(page, 'journal-hung');
  await tap(page, 'Undo sale');
  await expect(bar(page)).toContainText('out of your books');
  await restart(page, '/cargo');
  for (const scu of [4, 30, 6])
    await expect(shown(page, new RegExp(`^${scu} SCU`)).first()).toBeVisible();
});

test('a haul is ticked off and paid from the log, after asking which of two it was', async ({
  page,
  bridge,
}) => {
  await install(page, 'Skip');
  await pair(page, bridge);
  await openTab(page, 'Hauling');
  for (const drop of ['Port Tressler', 'Baijini Point']) {
    await button(page, 'Enter a contract').click();
    await field(page, 'Title').fill('Small Haul');
    await field(page, 'Payout').fill(drop === 'Port Tressler' ? '40,000' : '52,000');
    await field(page, 'Location').first().fill('Everus Harbor');
    await field(page, 'Location').last().fill(drop);
    await field(page, 'Boxes').last().fill('8');
    await button(page, 'Confirm').click();
    await expect(heading(page, 'Hauling')).toBeVisible();
  }
  await openTab(page, 'Missions');
  await expect(shown(page, '2 contracts')).toBeVisible();

  play(bridge, log.gameStart(), log.acceptContract('Small Haul', 1), log.finishStop(1, 'pickup'));
  await tap(page, 'Choose');
  await photograph(page, 'journal-which');
  await page.getByRole('dialog').getByText('Everus Harbor → Baijini Point').click();
  await expect(bar(page)).toContainText('Ticked off the pickup at Everus Harbor');

  play(bridge, log.finishStop(1, 'dropoff'), log.endContract(1), award(50_000));
  await expect(bar(page)).toContainText('Tick off the drop at Baijini Point?');
  await tap(page, 'Tick off');
  await expect(page.getByRole('group', { name: /^Earned: 52,000/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Pending: 40,000/ })).toBeVisible();
  await tap(page, 'Correct');
  await expect(page.getByRole('group', { name: /^Earned: 50,000/ })).toBeVisible();

  play(bridge, log.acceptContract('Small Haul', 2), log.endContract(2));
  await tap(page, 'Mark done');
  await expect(page.getByRole('group', { name: /^Earned: 90,000/ })).toBeVisible();
});
