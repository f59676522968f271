import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftContract } from '.';
import { draftOf, KNOWN } from './test/screen';

function amountOf(readings, digitCertainty = 1) {
  const [first, ...rereadings] = readings.map((reading) => `Deliver ${reading} SCU`);
  const line = { text: `${first} of Tin to Levski.`, rereadings, digitCertainty };
  const { value, doubt } = draftOf({ objectives: [line] }).loads[0].scu;
  return [value, doubt ? 'doubted' : 'sure'];
}

describe('an amount', () => {
  it.each([
    [['O/48', 'D/48', '0/4 8'], 48, 'sure'],
    [['O0/5', '0/5', '0/S'], 5, 'sure'],
    [['0/4B', '0/4B', '0/48'], 48, 'doubted'],
    [['0721', '0721', '0721'], 21, 'doubted'],
    [['0/l29'], 129, 'doubted'],
    [['0/7129'], 7129, 'doubted'],
    [['0/9', '0/8', '0/9'], 9, 'doubted'],
    [['0/9', '0/8', '0/'], null, 'doubted'],
    [['0/9', '0/', '0/'], 9, 'doubted'],
    [['0/0', '0/0', '0/0'], null, 'doubted'],
  ])('read as %j is %s, %s', (readings, ...outcome) => {
    expect(amountOf(readings)).toEqual(outcome);
  });

  it('is doubted when the engine saw another likely digit', () => {
    expect(amountOf(['0/9', '0/9', '0/9'], 0.7)).toEqual([9, 'doubted']);
  });

  it('is sure only when every reading agrees', () => {
    const amounts = fc.array(fc.constantFrom(168, 188, 16), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(amounts, (read) => {
        const [, verdict] = amountOf(read.map((amount) => `0/${amount}`));
        expect(verdict === 'sure').toBe(new Set(read).size === 1);
      }),
      { seed: 6 },
    );
  });
});

describe('the payout', () => {
  it.each([
    ['¤ 90,250', [], 90_250, false],
    ['4 90,250', [], 90_250, false],
    ['m0 169.250', [], 169_250, false],
    ['4523,000', [], 523_000, false],
    ['190,250', ['90k'], 90_250, false],
    ['190,250', ['190k'], 190_250, false],
    ['190,250', ['90k', '190k'], 190_250, true],
    ['190,250', [], 190_250, false],
    ['490,250', [], 490_250, true],
    ['188,000', ['198k'], 188_000, true],
    ['90,260', ['90k'], 90_260, true],
    ['523,00', ['523k'], null, true],
    ['N/A', [], null, true],
  ])('%s beside the list %j is %s', (reward, list, value, doubted) => {
    const { payout } = draftOf({ reward, list });
    expect([payout.value, payout.doubt !== null]).toEqual([value, doubted]);
  });

  it('is right or doubted, whatever the currency sign is read as', () => {
    const sign = fc.constantFrom('', '¤', '1', '4', '8', '&', 'a', 'o', 'oO', 'Ä');
    const steps = fc.integer({ min: 40, max: 8000 });
    fc.assert(
      fc.property(steps, sign, fc.boolean(), fc.boolean(), (step, sign, spaced, listed) => {
        const value = step * 250;
        const reward = `${sign}${spaced ? ' ' : ''}${value.toLocaleString('en-US')}`;
        // Nothing tells this from a six-figure reward whose sign was dropped.
        fc.pre(listed || !/^1\d\d,\d+$/.test(reward));
        const { payout } = draftOf({ reward, list: listed ? [`${Math.floor(step / 4)}k`] : [] });
        if (!payout.doubt) expect(payout.value).toBe(value);
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  it('is never taken from the time left, the balance or the letter', () => {
    const text = 'Reward\nContract Availability 2h 40m\nDETAILS\nI pay 80,000\n4,120,500';
    expect(draftContract(text, KNOWN).payout.value).toBeNull();
  });
});
