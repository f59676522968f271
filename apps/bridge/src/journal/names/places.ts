import type { LoggedPlace } from '@companion/shared/journal';
import { lookup, spacedOut, tidy } from './words';

const stationNamed = lookup({
  RR_ARC_LEO: 'Baijini Point',
  RR_CRU_LEO: 'Seraphim Station',
  RR_HUR_LEO: 'Everus Harbor',
  RR_MIC_LEO: 'Port Tressler',
  RR_P2_L4: 'Checkmate',
  RR_P3_L1: 'Starlight',
  RR_P3_L3: 'Patch City',
  RR_P3_LEO: 'Orbituary',
  RR_P5_L2: 'Gaslight',
  RR_P5_L4: "Rod's Fuel",
  RR_P5_L5: "Rat's Nest",
  RR_P6_L3: 'Endgame',
  RR_P6_L4: 'Dudley & Daughters',
  RR_P6_L5: 'Megumi',
  RR_P6_LEO: 'Ruin Station',
});

const bodyNamed = lookup({
  Stanton1: 'Hurston',
  Stanton1a: 'Arial',
  Stanton1b: 'Aberdeen',
  Stanton1c: 'Magda',
  Stanton1d: 'Ita',
  Stanton2: 'Crusader',
  Stanton2a: 'Cellin',
  Stanton2b: 'Daymar',
  Stanton2c: 'Yela',
  Stanton3: 'ArcCorp',
  Stanton3a: 'Lyria',
  Stanton3b: 'Wala',
  Stanton4: 'microTech',
  Stanton4a: 'Calliope',
  Stanton4b: 'Clio',
  Stanton4c: 'Euterpe',
  Pyro1: 'Pyro I',
  Pyro2: 'Monox',
  Pyro3: 'Bloom',
  Pyro4: 'Pyro IV',
  Pyro5: 'Pyro V',
  Pyro5a: 'Ignis',
  Pyro5b: 'Vatra',
  Pyro5c: 'Adir',
  Pyro5d: 'Fairo',
  Pyro5e: 'Fuego',
  Pyro5f: 'Vuur',
  Pyro6: 'Terminus',
});

/** In the order of their numbers in codes such as `RR_S2_L1`. */
const STANTON_PLANETS = ['HUR', 'CRU', 'ARC', 'MIC'];

/** Tried in order on a code that is in no table. */
const PLACE_SHAPES: [RegExp, (...parts: string[]) => string][] = [
  [/^RR_(ARC|CRU|HUR|MIC)_(L\d)$/i, (planet, point) => `${planet}-${point}`.toUpperCase()],
  [/^RR_JP_[A-Z][a-z]+([A-Z][a-z]+)$/, (farSystem) => `${farSystem} Gateway`],
  [/Grim_?HEX/i, () => 'Grim HEX'],
  [/_HDMS_?([A-Za-z]+)$/, (name) => `HDMS-${name}`],
  [/_Shubin(?:Mining)?_(SM0|SMCa|SAL|SCD)_?(\d+)$/i, (a, b) => `Shubin Mining Facility ${a}-${b}`],
  [/_ArcCorp_Area(\d+)$/, (number) => `ArcCorp Mining Area ${number}`],
  [/_RayariHydro_([A-Za-z]+Research)$/, spacedOut],
  [/_RayariHydro_([A-Za-z]+)$/, (name) => `Rayari ${name} Research Outpost`],
  [/^PrisonMine/, () => 'Klescher Rehabilitation Facility'],
  [/^AsteroidClusterBase/, () => 'an asteroid base'],
  [/_DistributionCent(?:re|er)_(\w+)$/, spacedOut],
  // As in `Stanton3_Area18` or `Stanton2c_DrugLab_Jumptown`, the last part is the place's own name.
  [/^(?:Stanton|Pyro|Nyx)\d?[a-f]?_(?:[A-Za-z]+_)?([A-Z][a-z][A-Za-z]+\d{0,2})$/, spacedOut],
];

const SYSTEM = /Stanton|Pyro|Nyx/i;
const BODY = /(Stanton|Pyro)_?(\d[a-f]?)(?![a-z\d])/i;

function systemOf(code: string): string | null {
  if (/^RR_P\d/i.test(code)) return 'Pyro';
  if (/^RR_(ARC|CRU|HUR|MIC)_|Grim_?HEX/i.test(code)) return 'Stanton';
  const named = SYSTEM.exec(code)?.[0];
  return named ? named[0]!.toUpperCase() + named.slice(1).toLowerCase() : null;
}

function bodyOf(code: string): string | undefined {
  const [, system, number] = BODY.exec(code) ?? [];
  return bodyNamed(`${system}${number}`);
}

function knownName(code: string): string | undefined {
  const station = stationNamed(code);
  if (station) return station;
  for (const [shape, name] of PLACE_SHAPES) {
    const parts = shape.exec(code);
    if (parts) return tidy(name(...parts.slice(1)));
  }
  return undefined;
}

/** A code that cannot be read gets a description in lower case, such as "an outpost on Fairo". */
export function placeOf(code: string): LoggedPlace {
  const system = systemOf(code);
  const body = bodyOf(code);
  const sort = /Outpost/i.test(code) ? 'an outpost' : 'an unnamed place';
  const vague = body ? `${sort} on ${body}` : system ? `${sort} in ${system}` : sort;
  return { name: knownName(code) ?? vague, system };
}

/** Quantum destinations name the same stations in several ways, and planets besides. */
export function destinationOf(point: string): LoggedPlace | null {
  if (point.startsWith('PartyMemberMarker')) return { name: 'a party member', system: null };
  const code = point
    .replace(/^LOC_|\.socpak$/gi, '')
    .replace(/^rs_ext_(arc|cru|hur|mic)-leo\d?$/i, 'RR_$1_LEO')
    .replace(/^RR_S([1-4])_/, (_, planet: string) => `RR_${STANTON_PLANETS[Number(planet) - 1]}_`);
  const name = /^OOC_|^[a-z]+\d[a-f]?$/i.test(code) ? bodyOf(code) : knownName(code);
  return name ? { name, system: systemOf(code) } : null;
}
