import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { saveFiles } from '@companion/testing/provider-files';
import { smallMarket } from '@companion/testing/provider-market';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { loadMarket, marketFromArgs } from './market';

const NEEDED = ['terminals', 'commodities', 'commodities_prices_all'];
const files = smallMarket();

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'market-'));
  saveFiles((resource) => (NEEDED.includes(resource) ? files(resource) : undefined), folder);
});
afterEach(() => rmSync(folder, { recursive: true }));

test('three replies are enough, even with a byte-order mark', async () => {
  writeFileSync(join(folder, 'terminals.json'), `\ufeff${files('terminals')}\r\n`);
  const market = await marketFromArgs(['--market', folder, 'shot.png']);
  expect(market.prices.quotes).toHaveLength(4);
  expect(market.travel).toEqual({ distances: [], gateways: [], refuelTerminalIds: [] });
  expect(market.files).toEqual(['shot.png']);
});

test('a bad or missing reply is named', async () => {
  writeFileSync(join(folder, 'commodities.json'), '<html>');
  await expect(loadMarket(folder)).rejects.toThrow('commodities.json: UEX sent a web page');
  rmSync(join(folder, 'terminals.json'));
  await expect(loadMarket(folder)).rejects.toThrow('terminals.json: The file is missing.');
});
