import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { bundle } from './packaging/bundle';

/** Some objects outlive each collection, which is what makes V8 grow the space. */
const CHURN = `
  const kept = [];
  for (let at = 0; at < 3e6; at++) kept[at % 5000] = { at };
  const spaces = require('node:v8').getHeapSpaceStatistics();
  const young = spaces.find((space) => space.space_name === 'new_space');
  process.stdout.write(String(young.space_size / 1e6));`;

const megabytesAfter = (script: string) =>
  Number(execFileSync(process.execPath, ['-e', script + CHURN], { encoding: 'utf8' }));

test('the space for new objects stays small under churn', { timeout: 30_000 }, async () => {
  const { script } = await bundle('young-heap.ts');
  expect(megabytesAfter(script)).toBeGreaterThan(8);
  expect(megabytesAfter(`${script};keepYoungHeapSmall();`)).toBeLessThan(5);
});
