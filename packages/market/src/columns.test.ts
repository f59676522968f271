import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pack, unpack } from './columns';
import { sampleMarket } from './sample/market';

const stored = (value) => unpack(JSON.parse(JSON.stringify(pack(value))));

test.each(['hulls', 'locations', 'prices', 'travel', 'shopStock'])(
  '%s come back whole',
  async (call) => {
    const fetched = await sampleMarket({ now: () => 1e12 })[call]();
    expect(stored(fetched)).toEqual(fetched);
  },
);

test('rows of any shape come back whole', () => {
  const cell = fc.oneof(
    fc.constantFrom(null, 0, -1, '', 'a', true),
    fc.array(fc.nat()),
    fc.array(fc.record({ inner: fc.nat() })),
    fc.record({ plain: fc.nat(), rows: fc.string() }, { requiredKeys: [] }),
  );
  const rows = fc.array(fc.record({ a: cell, b: cell, c: cell }, { requiredKeys: [] }));
  fc.assert(
    fc.property(rows, (list) => void expect(stored({ list })).toEqual({ list })),
    { seed: 1 },
  );
});

test('a list is packed however deep it lies', () => {
  const list = Array.from({ length: 50 }, () => ({ terminalId: 'terminal:12' }));
  const wrapped = { queries: [{ state: { data: { list } } }] };
  expect(JSON.stringify(pack(wrapped)).match(/terminal:12/g)).toHaveLength(1);
  expect(stored(wrapped)).toEqual(wrapped);
});

test('a damaged column is refused', () => {
  const packed = pack([{ a: 1 }, { a: 1 }]);
  packed.columns.a.at.pop();
  expect(() => unpack(packed)).toThrow('wrong length');
});
