import { lookup, tidy } from './words';

const MAKERS = {
  AEGS: 'Aegis',
  ANVL: 'Anvil',
  ARGO: 'Argo',
  BANU: 'Banu',
  CNOU: 'Consolidated Outland',
  CRUS: 'Crusader',
  DRAK: 'Drake',
  ESPR: 'Esperia',
  GAMA: 'Gatac',
  GLSN: "Grey's Market",
  GRIN: 'Greycat',
  KRIG: 'Kruger',
  MISC: 'MISC',
  MRAI: 'Mirai',
  ORIG: 'Origin',
  RSI: 'RSI',
  TMBL: 'Tumbril',
  VNCL: 'Vanduul',
  XIAN: 'Aopoa',
  XNAA: 'Aopoa',
};
export const makerCoded = lookup(MAKERS);
const MAKER_FIRST = new RegExp(`^(?:${Object.values(MAKERS).join('|')}|C\\.O\\.) `, 'i');

/** Classes whose code is not simply the hull's name. */
const hullCoded = lookup({
  '600i': '600i Explorer',
  '890Jump': '890 Jump',
  C8R_Pisces: 'C8R Pisces Rescue',
  Lightning_F8C: 'F8C Lightning',
  MPUV: 'MPUV Cargo',
  MPUV_1T: 'MPUV Tractor',
  MPUV_Transport: 'MPUV Personnel',
  Reliant: 'Reliant Kore',
  Spirit_A1: 'A1 Spirit',
  Spirit_C1: 'C1 Spirit',
  Star_Runner: 'Mercury Star Runner',
  Starfighter_Inferno: 'Ares Inferno Starfighter',
  Starfighter_Ion: 'Ares Ion Starfighter',
  Starlifter_A2: 'A2 Hercules Starlifter',
  Starlifter_C2: 'C2 Hercules Starlifter',
  Starlifter_M2: 'M2 Hercules Starlifter',
  Vanguard: 'Vanguard Warden',
  Zeus_CL: 'Zeus Mk II CL',
  Zeus_ES: 'Zeus Mk II ES',
  Zeus_MR: 'Zeus Mk II MR',
});

export interface ShipName {
  /** With the maker: "Drake Cutlass Red". */
  full: string;
  hull: string;
}

/** Reads a class such as `DRAK_Cutlass_Red_123456789012`. Null if it is no ship's. */
export function shipCoded(code: string): ShipName | null {
  const [, makerCode = '', rest = ''] = /^([A-Za-z]+)_(\w+)$/.exec(code) ?? [];
  const maker = makerCoded(makerCode);
  const model = rest.replace(/_(?:PU|AI|EA)(?:_.*)?$|_\d{4,}$/, '');
  if (!maker || !model) return null;
  const hull = hullCoded(model) ?? tidy(model.replace(/_/g, ' ').replace(/\bMk2\b/, 'Mk II'));
  return { full: tidy(`${maker} ${hull}`), hull };
}

export const shipShown = (name: string): ShipName => ({
  full: name,
  hull: name.replace(MAKER_FIRST, ''),
});

export const withArticle = (name: string): string =>
  `${/^([AEIOU]|RSI)/.test(name) ? 'an' : 'a'} ${name}`;
