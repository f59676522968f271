import fc from 'fast-check';
import { draftContract, gazetteerOf } from '..';

const place = (name, systemId = 'stanton', kind = 'station') => ({
  id: name,
  name,
  kind,
  systemId,
});

export const LOCATIONS = [
  place('Hurston', 'stanton', 'planet'),
  place('Monox', 'pyro', 'planet'),
  ...['Everus Harbor', 'Port Tressler', 'Lorville', 'New Babbage'].map((name) => place(name)),
  ...['HUR-L5 High Course Station', 'CRU-L5 Beautiful Glen Station'].map((name) => place(name)),
  ...['ArcCorp Mining Area 045', 'ArcCorp Mining Area 048'].map((name) => place(name)),
  ...['Checkmate Station', 'Dudley & Daughters', "Rat's Nest", 'Stanton Gateway (Pyro)'].map((n) =>
    place(n, 'pyro'),
  ),
  ...['Levski', 'Stanton Gateway (Nyx)'].map((name) => place(name, 'nyx')),
];
const GOODS = [
  'Hydrogen',
  'Hydrogen Fuel',
  'Iron',
  'Titanium (Ore)',
  'Revenant Tree Pollen',
  'Tin',
];

export const KNOWN = gazetteerOf(
  LOCATIONS,
  GOODS.map((name) => ({ id: name, name, illegal: false })),
);
export const NOTHING_KNOWN = gazetteerOf([], []);

/** Each place as a bare name, as a drop and as a pickup. */
const PLACES = [
  ['Everus Harbor', 'Everus Harbor above Hurston', 'Everus Harbor'],
  [
    'High Course Station',
    "High Course Station at Hurston's L5 Lagrange point",
    'HUR-L5 High Course Station',
  ],
  ['Checkmate', 'Checkmate at the L4 Lagrange of Pyro II', 'Checkmate'],
  ["Rat's Nest", "Rat's Nest at the L5 Lagrange of Pyro V", "Rat's Nest"],
  ['Teasa Spaceport', 'Teasa Spaceport in Lorville', 'Teasa Spaceport'],
  ['NB Int. Spaceport', 'NB Int. Spaceport in New Babbage', 'NB Int. Spaceport'],
  ['ArcCorp Mining Area 045', 'ArcCorp Mining Area 045 on Wala', 'ArcCorp Mining Area 045'],
];

export const anyLoads = fc.array(
  fc.record({
    goods: fc.constantFrom(...GOODS),
    scu: fc.integer({ min: 1, max: 999 }),
    drop: fc.constantFrom(...PLACES),
    pickups: fc.shuffledSubarray(PLACES, { minLength: 1, maxLength: 2 }),
  }),
  { minLength: 1, maxLength: 3 },
);

export const summaryOfLoads = (loads) =>
  loads.map(({ goods, scu, drop, pickups }) => [scu, goods, drop[0], ...pickups.map(([n]) => n)]);

export const summaryOf = ({ loads }) =>
  loads.map(({ scu, commodity, drop, pickups }) =>
    [scu, commodity, drop, ...pickups].map(({ value }) => value),
  );

/** The loads as the game words them, wrapped at any space. */
export const wrappedLines = (loads, width) =>
  loads
    .flatMap(({ goods, scu, drop, pickups }) => [
      `Deliver 0/${scu} SCU of ${goods} to ${drop[1]}.`,
      ...pickups.map((pickup) => `Collect ${goods} from ${pickup[2]}.`),
    ])
    .flatMap((sentence) => sentence.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, 'g')));

/**
 * The contract screen as the reader gives it, at any size and place in the picture. A line is its
 * text, or an object that also sets what its other readings were.
 */
export function screenOf({
  objectives = ['Deliver 0/12 SCU of Tin to Levski.', 'Collect Tin from Checkmate.'],
  title = ['Rookie Rank - Small Cargo Haul'],
  reward = '61,250',
  list = ['61k', '140k'],
  letter = ['Good morning,'],
  scale = 1,
  shift = 0,
} = {}) {
  const column = (left, top, lines, pitch = 20) =>
    lines.map((line, row) => {
      const { text, ...rest } = typeof line === 'string' ? { text: line } : line;
      const [x, y] = [left * scale + shift, (top + row * pitch) * scale + shift];
      const width = (text === 'PRIMARY OBJECTIVES' ? 262 : 8 * text.length) * scale;
      const box = { left: x, top: y, right: x + width, bottom: y + 20 * scale };
      return { text, box, rereadings: [text, text], digitCertainty: 1, atEdge: false, ...rest };
    });
  return [
    ...column(800, 105, ['ACCEPTED (2/10)']),
    ...column(190, 330, ['MASTER RANK - BULK CARGO HAUL']),
    ...column(545, 345, list, 90),
    ...column(686, 200, title, 40),
    ...column(1304, 192, ['Reward', 'Contract Availability']),
    ...column(1655, 192, [reward, '1h 12m']),
    ...column(686, 312, ['DETAILS', ...letter], 25),
    ...column(1229, 312, ['PRIMARY OBJECTIVES']),
    ...column(1254, 350, objectives),
    ...column(1300, 980, ['4,120,500']),
  ].reverse();
}

export const draftOf = (parts, names = KNOWN) => draftContract(screenOf(parts), names);
