/** A pickup at one of Stanton's Lagrange stations starts with its code, such as HUR-L1. */
export const LAGRANGE_CODE = /^[A-Z]{3} ?- ?L\S{1,2}\s+/i;

/** Contracts name a city by its spaceport, and Pyro's planets and moons by number. */
const OTHER_NAMES = new Map([
  ['Lorville', ['Teasa Spaceport']],
  ['Area 18', ['Riker Memorial Spaceport']],
  ['Orison', ['August Dunlow Spaceport']],
  ['New Babbage', ['NB Int. Spaceport', 'New Babbage Interstellar Spaceport']],
  ['Green Imperial Housing Exchange', ['Grim HEX']],
  ['Deakins Research', ['Deakins Research Outpost']],
  ['Hickes Research', ['Hickes Research Outpost']],
  ['Monox', ['Pyro II']],
  ['Bloom', ['Pyro III']],
  ['Terminus', ['Pyro VI']],
  ['Ignis', ['Pyro 5a']],
  ['Vatra', ['Pyro 5b']],
  ['Adir', ['Pyro 5c']],
  ['Fairo', ['Pyro 5d']],
  ['Fuego', ['Pyro 5e']],
  ['Vuur', ['Pyro 5f']],
]);

/** The provider says "Stanton Gateway (Pyro)" and "Checkmate Station" where contracts say less. */
export function printedNames(name: string): string[] {
  const bare = name.replace(LAGRANGE_CODE, '').replace(/ \(.*\)$/, '');
  const short = /^\S+ Station$/.test(bare) ? [bare.replace(' Station', '')] : [];
  return [bare, ...short, ...(OTHER_NAMES.get(bare) ?? [])];
}

/** Distribution centres by planet. They have no kiosk, so the provider does not list them. */
export const DEPOTS: Record<string, string[]> = {
  Hurston: [
    'HDPC-Cassillo',
    'HDPC-Farnesway',
    'Covalex Distribution Center S1DC06',
    'Dupree Industrial Manufacturing Facility',
    'Greycat Stanton I Production Complex-B',
    'Sakura Sun Magnolia Workcenter',
  ],
  microTech: [
    'Covalex Distribution Center S4DC05',
    'Cry-Astro Processing Plant 19-02',
    'Cry-Astro Processing Plant 34-12',
    'Greycat Stanton IV Production Complex-A',
    'microTech Logistics Depot S4LD01',
    'microTech Logistics Depot S4LD13',
    'Sakura Sun Goldenrod Workcenter',
  ],
};
