import { loadoutFormSchema } from '@companion/shared/mining';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyMods,
  CONSUMABLES,
  consumablesOf,
  defaultLoadoutName,
  ROCK_TYPES,
  tooManyGadgets,
} from '.';

const resistanceWith = (base, ...ids) =>
  applyMods(
    base,
    consumablesOf(ids).map(({ resistanceMod }) => resistanceMod),
  );

test('modifiers multiply', () => {
  expect(resistanceWith(50, 'rime', 'rime').final).toBeCloseTo(28.2752);
});

test('the clamp comes once, at the end', () => {
  expect(resistanceWith(95, 'brandt', 'sabir').final).toBeCloseTo(54.8625);
  expect(applyMods(400, [-0.7])).toEqual({ final: 100, unclamped: expect.closeTo(120) });
  expect(applyMods(-20, [0.1])).toEqual({ final: 0, unclamped: expect.closeTo(-22) });
});

test('the result is the product in any order, and stays within 0 to 100', () => {
  const mods = fc.array(fc.constantFrom(...CONSUMABLES.map((each) => each.instabilityMod)));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), mods, (base, chosen) => {
      const product = Math.exp(chosen.reduce((sum, mod) => sum + Math.log1p(mod), Math.log(base)));
      const { final, unclamped } = applyMods(base, [...chosen].reverse());
      expect(unclamped).toBeCloseTo(product);
      expect(final).toBeCloseTo(product > 100 ? 100 : product);
    }),
    { seed: 7 },
  );
});

test.each([
  [['sabir', 'rime', 'surge'], false],
  [['sabir', 'boremax'], true],
  [['sabir', 'sabir'], true],
])('%j has too many gadgets: %s', (ids, tooMany) => {
  expect(tooManyGadgets(consumablesOf(ids))).toBe(tooMany);
});

test('a rock is worth its minerals, which never exceed the whole', () => {
  expect(ROCK_TYPES.find(({ id }) => id === 'quantainium').valuePerScu).toBe(61_947);
  for (const { composition } of ROCK_TYPES) {
    expect(composition.reduce((sum, { maxPct }) => sum + maxPct, 0)).toBeLessThanOrEqual(100);
  }
});

test('an unnamed loadout never takes the name of a saved one, however long', () => {
  for (const chosen of [[], CONSUMABLES.slice(0, 12)]) {
    const saved = [];
    while (saved.length < 12) saved.push({ name: defaultLoadoutName(chosen, saved).toUpperCase() });
    expect(new Set(saved.map(({ name }) => loadoutFormSchema.shape.name.parse(name))).size).toBe(
      12,
    );
  }
});

test.each(['12.345', '12,345', '12.345%'])('%s is a decimal in both fields', (typed) => {
  const form = { name: '', resistance: typed, instability: typed, consumableIds: [] };
  expect(loadoutFormSchema.parse(form)).toMatchObject({ resistance: 12.345, instability: 12.345 });
});
