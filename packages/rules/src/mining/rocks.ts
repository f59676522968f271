import type { RockType } from '@companion/shared/mining';

// Sources, and how to update these figures: docs/dev/mining-figures.md.
export const ROCKS_VERSION = '4.9.0';
export const ROCK_PRICES_DATE = '5 June 2026';

/** aUEC for one SCU of the refined mineral. */
const PRICES = {
  Agricium: 9557,
  Aluminum: 3685,
  Aphorite: 100_428,
  Aslarite: 5096,
  Beradom: 146_228,
  Beryl: 19_710,
  Bexalite: 28_864,
  Borase: 27_797,
  Copper: 3759,
  Corundum: 3661,
  Dolivine: 146_569,
  Feynmaline: 343_333,
  Glacosite: 98_547,
  Gold: 30_701,
  Hadanite: 542_500,
  Hephaestanite: 4637,
  Ice: 5233,
  Iron: 3429,
  Janalite: 1_584_340,
  Laranite: 8592,
  Lindinium: 45_446,
  Ouratite: 45_643,
  Quantainium: 143_973,
  Quartz: 4402,
  Riccite: 65_841,
  Sadaryx: 500_000,
  Savrilium: 115_581,
  Silicon: 2447,
  Stileron: 130_110,
  Taranite: 24_872,
  Tin: 3994,
  Titanium: 8210,
  Torite: 7541,
  Tungsten: 10_436,
};

type Mineral = keyof typeof PRICES;

/** A deposit is named after its main mineral, whose share lies in the range given. */
type Deposit = [main: Mineral, minPct: number, maxPct: number, ...others: Share[]];
type Share = [mineral: Mineral, minPct: number, maxPct: number];

const DEPOSITS: Record<string, Deposit[]> = {
  Legendary: [
    ['Quantainium', 5.7, 78.3, ['Beryl', 5, 10]],
    ['Stileron', 9.7, 74.3, ['Taranite', 5, 10]],
    ['Savrilium', 9.7, 74.3, ['Gold', 5, 10]],
  ],
  Epic: [
    ['Ouratite', 2.8, 83.2, ['Agricium', 5, 10]],
    ['Riccite', 9.7, 74.3, ['Laranite', 5, 10]],
    ['Lindinium', 9.7, 74.3, ['Tungsten', 5, 10]],
  ],
  Rare: [
    ['Beryl', 5.7, 88.3],
    ['Taranite', 5.7, 88.3],
    ['Borase', 9.7, 74.3, ['Bexalite', 2, 5], ['Gold', 2, 5]],
    ['Gold', 5.7, 78.3, ['Borase', 2, 5], ['Bexalite', 2, 5]],
    ['Bexalite', 5.7, 78.3, ['Borase', 2, 5], ['Gold', 2, 5]],
  ],
  Uncommon: [
    ['Laranite', 5.7, 78.3, ['Tungsten', 5, 10]],
    ['Aslarite', 2.8, 83.2, ['Agricium', 2, 5], ['Titanium', 2, 5]],
    ['Titanium', 9.7, 74.3, ['Agricium', 2, 5], ['Aslarite', 2, 5]],
    ['Tungsten', 9.7, 74.3, ['Laranite', 5, 10]],
    ['Agricium', 9.7, 74.3, ['Aslarite', 2, 5], ['Titanium', 2, 5]],
    ['Torite', 9.7, 84.3],
  ],
  Common: [
    ['Hephaestanite', 2.8, 83.2, ['Quartz', 2, 5], ['Silicon', 2, 5]],
    ['Tin', 9.7, 74.3, ['Copper', 5, 10]],
    ['Quartz', 5.7, 78.3, ['Hephaestanite', 2, 5], ['Silicon', 2, 5]],
    ['Corundum', 5.7, 78.3, ['Aluminum', 5, 10]],
    ['Copper', 5.7, 78.3, ['Tin', 5, 10]],
    ['Silicon', 5.7, 78.3, ['Hephaestanite', 2, 5]],
    ['Iron', 9.7, 84.3],
    ['Aluminum', 2.8, 83.2, ['Corundum', 5, 10]],
    ['Ice', 9.7, 84.3],
  ],
  'Gem, mined by hand': gems('Janalite', 'Hadanite', 'Sadaryx', 'Dolivine', 'Aphorite'),
  'Gem, mined by ground vehicle': gems('Feynmaline', 'Beradom', 'Glacosite'),
};

function gems(...minerals: Mineral[]): Deposit[] {
  return minerals.map((mineral) => [mineral, 50, 100]);
}

function rockType(rarity: string, [main, minPct, maxPct, ...others]: Deposit): RockType {
  const shares: Share[] = [[main, minPct, maxPct], ...others];
  const composition = shares.map(([mineral, minPct, maxPct]) => ({
    mineral,
    pct: (minPct + maxPct) / 2,
    minPct,
    maxPct,
  }));
  const value = composition.reduce(
    (sum, { mineral, pct }) => sum + (pct / 100) * PRICES[mineral],
    0,
  );
  return {
    id: main.toLowerCase(),
    name: main,
    rarity,
    composition,
    valuePerScu: Math.round(value),
  };
}

export const ROCK_TYPES: readonly RockType[] = Object.entries(DEPOSITS).flatMap(
  ([rarity, deposits]) => deposits.map((deposit) => rockType(rarity, deposit)),
);
