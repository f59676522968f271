import { remembered, replyBody, rowsOf, type ReplyFiles, type Row } from './provider-files';

const ID_STEP = 100_000;
const OWN_ID =
  /^id$|^id_(star_system|planet|moon|orbit|space_station|city|outpost|terminal|item|vehicle)/;
const NAME = /^(nick)?name$|^(star_system|planet|moon|space_station|city|outpost)_name$/;
const SPREADS: Record<string, number> = {
  price_buy: 0.1,
  price_sell: 0.1,
  scu_buy: 0.5,
  scu_sell: 0.5,
};

/** Park and Miller's generator: a repeatable stream of numbers from 0 to 1. */
export function seeded(seed: number): () => number {
  let state = 1 + (Math.abs(Math.imul(seed, 69_069)) % 2_147_483_646);
  return () => (state = (state * 16_807) % 2_147_483_647) / 2_147_483_647;
}

function copyOf(row: Row, copy: number, random: () => number): Row {
  const changed = { ...row };
  for (const [field, value] of Object.entries(row)) {
    if (!value) continue;
    const spread = SPREADS[field];
    if (OWN_ID.test(field)) changed[field] = Number(value) + copy * ID_STEP;
    else if (NAME.test(field)) changed[field] = `${value} #${copy + 1}`;
    else if (spread) changed[field] = Math.ceil(Number(value) * (1 + spread * (2 * random() - 1)));
  }
  return changed;
}

/**
 * A market `times` the size: every system, terminal, quote, hull and part is repeated under new
 * ids, with prices and stock varied. The goods stay the same, so every copy trades with every
 * other and the possible trades grow with the square. The first copy is the original.
 */
export function enlarged(files: ReplyFiles, times = 10, seed = 1): ReplyFiles {
  return remembered((resource) => {
    if (resource === 'commodities' || files(resource) === undefined) return files(resource);
    const random = seeded(seed);
    const rows = rowsOf(files, resource);
    const copies = Array.from({ length: times - 1 }, (_, index) => {
      const copy = rows.map((row) => copyOf(row, index + 1, random));
      if (resource !== 'jump_points' || !copy[0]) return copy;
      const { id_star_system_origin = 0, id_orbit_origin = 0 } = rows[0]!;
      return [...copy, { ...copy[0], id_star_system_origin, id_orbit_origin }];
    });
    return replyBody([...rows, ...copies.flat()]);
  });
}
