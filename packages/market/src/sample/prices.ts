import type { PriceList, PriceQuote } from '@companion/shared/market';
import { sampleId } from './map';
import { reportedAt, varied } from './variation';

/** The provider's id for each good, and an invented price per SCU. */
const GOODS = {
  Agricium: [1, 8200],
  'Agricultural Supplies': [3, 1050],
  Aluminum: [5, 2900],
  Beryl: [11, 15_500],
  Copper: [20, 3000],
  Corundum: [22, 2800],
  'Distilled Spirits': [27, 1500],
  "E'tam": [29, 18_000],
  Gold: [33, 24_000],
  Hydrogen: [41, 700],
  Iron: [44, 2500],
  Laranite: [47, 7000],
  'Medical Supplies': [51, 3900],
  'Processed Food': [56, 1150],
  Quartz: [60, 3300],
  'Recycled Material Composite': [63, 6400],
  Scrap: [67, 2700],
  Stims: [70, 4200],
  Titanium: [75, 6600],
  Tungsten: [77, 8000],
  Waste: [79, 220],
  WiDoW: [80, 6100],
  Silicon: [100, 1800],
  'Pressurized Ice': [101, 4100],
  Carbon: [102, 290],
  Tin: [103, 3100],
} as const;

type Good = keyof typeof GOODS;

const ILLEGAL: Good[] = ["E'tam", 'WiDoW'];
const ORES: Good[] = ['Agricium', 'Beryl', 'Gold', 'Laranite', 'Titanium', 'Tungsten'];
const METALS: Good[] = ['Aluminum', 'Copper', 'Iron', 'Tin', 'Quartz', 'Corundum'];
const SUPPLIES: Good[] = ['Medical Supplies', 'Processed Food', 'Distilled Spirits', 'Stims'];
const SALVAGE: Good[] = ['Scrap', 'Recycled Material Composite'];

/** By terminal: what it sells, then what it buys. */
const DESKS: Record<string, [Good[], Good[]]> = {
  'TDD Area 18': [
    ['Medical Supplies', 'Processed Food', 'Stims', 'Waste'],
    [...ORES, ...METALS],
  ],
  'Baijini Point': [
    ['Scrap', 'Copper', 'Hydrogen'],
    [...SUPPLIES, 'Titanium', 'Iron', 'Silicon'],
  ],
  'ArcCorp Mining Area 045': [['Laranite', 'Agricium', 'Quartz'], SUPPLIES],
  'Shubin Mining Facility SAL-2': [
    ['Gold', 'Corundum', 'Aluminum'],
    [...SUPPLIES, 'Hydrogen'],
  ],
  'CBD Lorville': [
    ['Distilled Spirits', 'Scrap', 'Carbon'],
    [...ORES, 'Copper', 'Silicon'],
  ],
  'Everus Harbor': [
    ['Iron', 'Processed Food'],
    ['Aluminum', 'Copper', 'Tungsten', ...SALVAGE],
  ],
  'HDMS-Bezdek': [['Titanium', 'Tungsten', 'Tin'], SUPPLIES],
  'HDMS-Lathan': [
    ['Laranite', 'Beryl'],
    ['Medical Supplies', 'Stims', 'Pressurized Ice'],
  ],
  'TDD Orison': [
    ['Hydrogen', 'Medical Supplies'],
    [...ORES, ...SALVAGE, 'Agricultural Supplies'],
  ],
  'Seraphim Station': [
    ['Silicon', 'Stims'],
    [...METALS, 'Processed Food', 'Pressurized Ice'],
  ],
  GrimHEX: [
    ['WiDoW', 'Distilled Spirits'],
    ["E'tam", 'Medical Supplies', ...SALVAGE],
  ],
  "Brio's Breaker Yard": [SALVAGE, [...ILLEGAL, 'Waste', 'Distilled Spirits']],
  'TDD New Babbage': [[], [...ORES, ...METALS, 'Agricultural Supplies']],
  'Port Tressler': [
    ['Pressurized Ice', 'Titanium'],
    [...SUPPLIES, 'Scrap', 'Iron', 'Carbon'],
  ],
  'Rayari Deltana Research Outpost': [['Agricultural Supplies', 'Stims'], ['Processed Food']],
  'ARC-L1': [
    ['Aluminum', 'Tungsten'],
    [...SUPPLIES, 'Hydrogen', 'Quartz'],
  ],
  'Pyro Gateway (Stanton)': [
    ['Medical Supplies', 'Tin'],
    ['Iron', 'Copper', 'Gold', 'Scrap'],
  ],
  'Nyx Gateway (Stanton)': [['Processed Food'], ['Titanium', 'Pressurized Ice', 'Carbon']],
  "Jackson's Swap": [
    ['Gold', "E'tam", 'Copper'],
    [...SUPPLIES, 'Agricultural Supplies'],
  ],
  Orbituary: [
    ['Iron', 'Recycled Material Composite'],
    [...SUPPLIES, 'Tin', 'Agricium'],
  ],
  'The Golden Riviera': [
    ['WiDoW', 'Beryl'],
    ['Distilled Spirits', 'Stims', "E'tam"],
  ],
  'Ruin Station': [
    ['Scrap', 'Tungsten'],
    [...ILLEGAL, ...SUPPLIES, 'Laranite', 'Aluminum'],
  ],
  'Stanton Gateway (Pyro)': [
    ['Copper', 'Carbon'],
    [...SUPPLIES, 'Hydrogen', 'Tin'],
  ],
  'Nyx Gateway (Pyro)': [['Silicon'], ['Iron', 'Processed Food']],
  Levski: [
    ['Agricium', 'Pressurized Ice'],
    [...SUPPLIES, ...SALVAGE, 'WiDoW', 'Gold'],
  ],
  'Pyro Gateway (Nyx)': [['Hydrogen'], ['Agricium', 'Silicon']],
  'Stanton Gateway (Nyx)': [['Corundum'], ['Processed Food', 'Pressurized Ice']],
};

const BOXES = [1, 2, 4, 8, 16, 24, 32];
const STOCKS = [40, 85, 150, 320, 600, 1200, 2400, 6000];
const DEMANDS = [null, null, null, 60, 210, 480, 900, 3200];

function quoteOf(terminal: string, good: Good, side: 'buy' | 'sell', now: number): PriceQuote {
  const [id, price] = GOODS[good];
  const spread = varied(terminal, good, 'price');
  const size = Math.floor(varied(terminal, good, 'size') * STOCKS.length);
  const demandScu = side === 'sell' ? DEMANDS[size]! : null;
  return {
    terminalId: sampleId('terminal', terminal),
    commodityId: String(id),
    buy: side === 'buy' ? Math.round(price * (0.92 + spread * 0.1)) : null,
    sell: side === 'sell' ? Math.round(price * (1.08 + spread * 0.22)) : null,
    stockScu: side === 'buy' ? STOCKS[size]! : null,
    demandScu,
    demandEstimated: demandScu !== null && size % 3 === 1,
    boxSizes: ILLEGAL.includes(good) ? BOXES.slice(0, 4) : BOXES,
    observedAt: reportedAt(terminal, now),
  };
}

export const samplePrices = (now: number): PriceList => ({
  commodities: Object.entries(GOODS).map(([name, [id]]) => ({
    id: String(id),
    name,
    illegal: ILLEGAL.includes(name as Good),
  })),
  quotes: Object.entries(DESKS).flatMap(([terminal, [sells, buys]]) => [
    ...sells.map((good) => quoteOf(terminal, good, 'buy', now)),
    ...buys.map((good) => quoteOf(terminal, good, 'sell', now)),
  ]),
});
