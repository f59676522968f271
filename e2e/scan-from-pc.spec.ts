import { appendFileSync, mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  acceptContract,
  deliver,
  gameStart,
  markStop,
  stamped,
} from '@companion/bridge/journal/demo/lines';
import type { Locator } from '@playwright/test';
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
  test,
} from './support/app';
import { startBridge } from './support/bridge';
import { drawContract } from './support/contract-picture';
import { pair } from './support/pairing';
import { addShip } from './support/provider';

const READING = { timeout: 90_000 };
const HAULS = [
  [12, 'Titanium', 'Port Tressler'],
  [7, 'Stims', 'Baijini Point'],
  [21, 'Copper', 'Seraphim Station'],
  [9, 'Quartz', 'HDPC-Cassillo'],
  [16, 'Tungsten', 'Port Tressler'],
  [5, 'Aluminum', 'Baijini Point'],
] as const;

const objectivesOf = ([scu, goods, place]: (typeof HAULS)[number]) => [
  `◇ Deliver 0/${scu} SCU of ${goods} to ${place}.`,
  `    ◇ Collect ${goods} from Everus Harbor.`,
];

test('six screenshots on the PC become six contracts and a haul in nine taps', async ({
  page,
  browser,
}) => {
  test.slow();
  const bridge = await startBridge();
  try {
    const gameStarted = Date.now() - 60_000;
    writeFileSync(bridge.logPath, stamped(gameStart(), gameStarted));
    const folder = join(bridge.folder, 'screenshots');
    mkdirSync(folder);
    async function shoot(second: number, objectives: string[]) {
      const [file, time] = [join(folder, `shot${second}.png`), gameStarted / 1000 + second];
      writeFileSync(file, await drawContract(browser, objectives));
      utimesSync(file, time, time);
    }
    // Among the six are a second picture of the first one, and a contract that is no haul.
    const [first, ...others] = HAULS.map(objectivesOf);
    const pictures = [first!, first!, ['◇ Find the missing pilot.'], ...others];
    for (const [index, objectives] of pictures.entries()) await shoot(index + 1, objectives);

    await install(page, 'Try with sample data');
    await addShip(page, 'Constellation Andromeda');
    await pair(page, bridge);
    const accepted = [
      markStop(1, 'pickup'),
      markStop(1, 'dropoff'),
      acceptContract('Junior Rank - Medium Cargo Haul', 1),
      deliver(1, '0/7 SCU of Stims to Baijini Point'),
    ];
    appendFileSync(bridge.logPath, stamped(accepted.join('\n')));
    await openTab(page, 'Hauling');
    await expect(button(page, /^Review 1 draft/)).toBeVisible();
    await restart(page);
    await expect(button(page, /^Read 8 screenshots/)).toBeVisible();
    await photograph(page, 'scan-arrivals');
    await button(page, /^Review 1 draft/).click();
    await expect(button(page, /^7 SCU Stims To Baijini Point/)).toBeVisible();
    await expect(field(page, 'Collect from')).toHaveValue('');
    await photograph(page, 'scan-draft');
    await openTab(page, 'Missions');
    await expect(shown(page, '0 contracts')).toBeVisible();

    let taps = 0;
    const tap = (target: Locator) => target.click(READING).then(() => taps++);
    await tap(page.getByRole('tab', { name: 'Hauling' }));
    await tap(button(page, /^Read 8 screenshots/));
    for (const [scu, goods, place] of HAULS) {
      const line = button(page, `${scu} SCU ${goods} Everus Harbor → ${place}`);
      await expect(line).toBeInViewport(READING);
      await expect(page.getByRole('textbox')).toHaveCount(0);
      if (goods === 'Stims') await photograph(page, 'scan-queue');
      await tap(button(page, 'Confirm'));
    }
    await expect(heading(page, 'Hauling')).toBeVisible();
    await expect(button(page, /^(Read \d|Review \d)/)).toHaveCount(0);
    await tap(button(page, 'Optimize route'));

    const visits = page.getByRole('heading', { level: 3 });
    await expect(page.getByRole('group', { name: 'Stops left: 12' })).toBeVisible();
    // The depot is on Hurston, which Everus Harbor orbits.
    await expect(visits.nth(0)).toHaveText('Everus Harbor');
    await expect(visits.nth(1)).toHaveText('HDPC-Cassillo');
    expect(taps).toBeLessThanOrEqual(9);
    await openTab(page, 'Missions');
    await expect(shown(page, /^6 contracts(?! saved)/)).toBeVisible();
  } finally {
    await bridge.stop();
  }
});
