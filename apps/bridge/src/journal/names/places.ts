import type { LoggedPlace } from '@companion/shared/journal';
import { lookup, spacedOut, tidy } from './words';

const STATIONS = {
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
  // These two keep the names of jumps that they no longer lead to.
  RR_JP_StantonMagnus: 'Nyx Gateway',
  RR_JP_NyxCastra: 'Stanton Gateway',
  Nyx_SocialStation_001: "People's Service Station Alpha",
  Nyx_SocialStation_002: "People's Service Station Delta",
  Nyx_SocialStation_003: "People's Service Station Theta",
  Nyx_SocialStation_004: "People's Service Station Lambda",
};
const stationNamed = lookup(STATIONS);

/** Pyro's outposts are coded by their build. These are the codes, less `_Outpost_col`. */
const OUTPOSTS = {
  Pyro1_m_scrp_otlw_001: 'Rustville',
  Pyro2_m_scrp_indy_001: 'Sunset Mesa',
  Pyro2_m_trdp_indy_001: "Jackson's Swap",
  Pyro3_m_frm_indy_001: "Shepherd's Rest",
  Pyro4_m_scrp_indy_001: "Chawla's Beach",
  Pyro4_m_trdpst_indy_001: "Sacren's Plot",
  Pyro4_m_trdpst_otlw_001: 'Fallow Field',
  Pyro5a_m_trdpst_otlw_001: 'Ashland',
  Pyro5b_m_scrp_otlw_001: "Seer's Canyon",
  Pyro5c_m_hmstd_indy_001: "Prophet's Peak",
  Pyro6_m_trdpst_indy_001: 'Canard View',
  Pyro6_m_scrp_otlw_001: 'Last Landings',
};
const outpostNamed = lookup(OUTPOSTS);

const CITY_CODES = {
  Lorville: 'Stanton1_Lorville',
  Orison: 'Stanton2_Orison',
  Area18: 'Stanton3_Area18',
  NewBabbage: 'Stanton4_NewBabbage',
  Levski: 'Nyx_Levski',
};
const cityCoded = lookup(CITY_CODES);

const BODIES = {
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
};
const bodyNamed = lookup(BODIES);

const NAMES = new Set([
  ...[STATIONS, OUTPOSTS, BODIES].flatMap((table) => Object.values(table)),
  ...Object.keys(CITY_CODES),
]);

export const isPlaceName = (word: string): boolean =>
  NAMES.has(word) ||
  /^(?:Stanton|Pyro|Nyx|GrimHEX|Jumptown|[A-Z]{3}-L\d|HD[A-Z]{2}-\w+)$/.test(word);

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
  [/_TerraMills/, () => 'Terra Mills HydroFarm'],
  [/_(Deakins|Hickes)/, (name) => `${name} Research`],
  [/_RayariHydro_([A-Za-z]+)$/, (name) => `Rayari ${name} Research Outpost`],
  [/^PrisonMine/, () => 'Klescher Rehabilitation Facility'],
  [/^AsteroidClusterBase/, () => 'an asteroid base'],
  [/_DistributionCent(?:re|er)_Hurston_(\w+)$/, (name) => `HDPC-${name}`],
  [/_DistributionCent(?:re|er)_Covalex_(\w+)$/, (site) => `Covalex Distribution Centre ${site}`],
  [/_DistributionCent(?:re|er)_microTech_(\w+)$/i, (site) => `microTech Logistics Depot ${site}`],
  [/_DistributionCent(?:re|er)_SakuraSun_(\w+)$/, (name) => `Sakura Sun ${name} Workcenter`],
  [
    /_DistributionCent(?:re|er)_\w*Astro_Plant([\d-]+)$/,
    (site) => `Cry-Astro Processing Plant ${site}`,
  ],
  [/_DistributionCent(?:re|er)_([\w-]+)$/, spacedOut],
  // As in `Stanton3_Area18` or `Stanton2c_DrugLab_Jumptown`, the last part is the place's own name.
  [/^(?:Stanton|Pyro|Nyx)\d?[a-f]?_(?:[A-Za-z]+_)?([A-Z][a-z][A-Za-z]+\d{0,2})$/, spacedOut],
];

const SYSTEM = /Stanton|Pyro|Nyx/i;
const BODY = /(Stanton|Pyro)_?(\d[a-f]?)(?![a-z\d])/i;

const systemCoded = (code: string) =>
  /^stan/i.test(code) ? 'Stanton' : code[0]!.toUpperCase() + code.slice(1).toLowerCase();

function systemOf(code: string): string | null {
  if (/^RR_P\d/i.test(code)) return 'Pyro';
  if (/^RR_(ARC|CRU|HUR|MIC)_|Grim_?HEX/i.test(code)) return 'Stanton';
  const named = SYSTEM.exec(code)?.[0];
  return named ? systemCoded(named) : null;
}

function bodyOf(code: string): string | undefined {
  const [, system, number] = BODY.exec(code) ?? [];
  return bodyNamed(`${system}${number}`);
}

function knownName(code: string): string | undefined {
  const listed = stationNamed(code) ?? outpostNamed(code.replace(/_Outpost_col/i, ''));
  if (listed) return listed;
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
  const bare = point.replace(
    /^(?:LOC_|ObjectContainer_)+|(?:_LOC|_City|_ObjectContainer|\.socpak)+$/gi,
    '',
  );
  const code = (cityCoded(bare) ?? bare)
    .replace(/^rs_ext_(arc|cru|hur|mic)[-_]leo\d?$/i, 'RR_$1_LEO')
    .replace(/^rs_ext_(arc|cru|hur|mic)[-_](l\d)$/i, 'RR_$1_$2')
    .replace(/^rs_ext_pyro(\d)[-_](l\d|leo)\d?$/i, 'RR_P$1_$2')
    .replace(
      /^rs_ext_([a-z]+)-([a-z]+)_jp\d?$/i,
      (_, own: string, far: string) => `RR_JP_${systemCoded(own)}${systemCoded(far)}`,
    )
    .replace(/^RR_S([1-4])_/, (_, planet: string) => `RR_${STANTON_PLANETS[Number(planet) - 1]}_`);
  const name = /^OOC_|^[a-z]+\d[a-f]?$/i.test(code) ? bodyOf(code) : knownName(code);
  return name ? { name, system: systemOf(code) } : null;
}
