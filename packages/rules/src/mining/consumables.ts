import type { Consumable } from '@companion/shared/mining';

// Sources, and how to update these figures: docs/dev/mining-figures.md.
export const CONSUMABLES_VERSION = '4.10';

/** Changes in percent. Saved loadouts refer to an item by its name, so never rename one. */
type Row = [name: string, resistance: number, instability: number];

const GADGETS: Row[] = [
  ['BoreMax', 10, -70],
  ['Okunis', 0, 0],
  ['OptiMax', -25, 0],
  ['Sabir', -50, 15],
  ['Stalwart', 0, -35],
  ['Waveshift', 0, -35],
];

const MODULES: Row[] = [
  ['Brandt', 15.5, 0],
  ['Deluge', -15.5, 0],
  ['Forel', 15.5, 0],
  ['Lifeline', -15.5, -20],
  ['Optimum', 0, -10],
  ['Overrun', -24.8, 0],
  ['Rime', -24.8, 0],
  ['Stampede', 0, -10],
  ['Surge', -15.5, 10],
];

/** These change neither figure, but belong in a saved loadout. */
const OTHER_MODULES = [
  ['Clearcut', 'Torpid'],
  ['FLTR', 'FLTR-L', 'FLTR-XL'],
  ['Focus', 'Focus II', 'Focus III'],
  ['Rieger', 'Rieger-C2', 'Rieger-C3'],
  ['Torrent', 'Torrent II', 'Torrent III'],
  ['Vaux', 'Vaux-C2', 'Vaux-C3'],
  ['XTR', 'XTR-L', 'XTR-XL'],
].flat();

const consumable =
  (kind: Consumable['kind']) =>
  ([name, resistance, instability]: Row): Consumable => ({
    id: name.toLowerCase(),
    name,
    kind,
    resistanceMod: resistance / 100,
    instabilityMod: instability / 100,
  });

export const CONSUMABLES: readonly Consumable[] = [
  ...GADGETS.map(consumable('gadget')),
  ...[...MODULES, ...OTHER_MODULES.map((name): Row => [name, 0, 0])].map(consumable('module')),
];

export const consumablesOf = (ids: readonly string[]): Consumable[] =>
  ids.flatMap((id) => CONSUMABLES.filter((each) => each.id === id));
