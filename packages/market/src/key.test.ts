import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apiKeyField } from './key';

test.each([
  ' ab12\r\n',
  'Bearer ab12',
  'authorization: bearer ab12',
  '“ab12”',
  'ab\n12',
  '\ufeffab12\u200b',
])('%j is the key ab12', (pasted) => expect(apiKeyField.parse(pasted)).toBe('ab12'));

test.each([
  ['  ', 'Paste your key'],
  ['a'.repeat(513), 'too long'],
  ['clé', 'characters'],
])('a bad key is refused with the cause (%#)', (pasted, cause) => {
  expect(apiKeyField.safeParse(pasted).error.issues[0].message).toContain(cause);
});

test('whatever passes fits in one header line', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (pasted) => {
      expect(apiKeyField.safeParse(pasted).data ?? 'refused').toMatch(/^[!-~]+$/);
    }),
    { seed: 1 },
  );
});
