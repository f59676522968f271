import { beforeEach, expect, test, vi } from 'vitest';
import { BackOff } from './back-off';
import { MarketError } from './problem';

let clock, backOff;
beforeEach(() => {
  clock = 0;
  backOff = new BackOff(() => clock);
});

async function delayAfter(kind, name = 'prices') {
  const failing = backOff.run(name, () => Promise.reject(new MarketError({ kind })));
  await expect(failing).rejects.toMatchObject({ problem: { kind } });
  return backOff.delayOf(name);
}

test("each call's wait doubles up to five minutes, and starts over after a success", async () => {
  const seconds = [];
  for (let failure = 0; failure < 7; failure++) seconds.push((await delayAfter('timeout')) / 1000);
  expect(seconds).toEqual([15, 30, 60, 120, 240, 300, 300]);
  expect(await delayAfter('timeout', 'hulls')).toBe(15_000);
  await backOff.run('prices', async () => {});
  expect(await delayAfter('timeout')).toBe(15_000);
});

test('a 429 stops every call until its wait is over', async () => {
  const call = vi.fn(async () => 'answered');
  expect(await delayAfter('rateLimited')).toBe(15_000);
  clock = 14_999;
  await expect(backOff.run('hulls', call)).rejects.toMatchObject({
    problem: { kind: 'rateLimited' },
  });
  expect(call).not.toHaveBeenCalled();
  clock = 15_000;
  expect(await delayAfter('rateLimited')).toBe(30_000);
  clock = 45_000;
  expect(await backOff.run('hulls', call)).toBe('answered');
});
