import { makerCoded } from './ships';
import { lookup, spacedOut, tidy } from './words';

const partCoded = lookup({
  BOMB: 'bomb',
  COOL: 'cooler',
  GMISL: 'missile',
  JDRV: 'jump module',
  LFSP: 'life support unit',
  MISL: 'missile',
  MRCK: 'missile rack',
  POWR: 'power plant',
  QDMP: 'quantum dampener',
  QDRV: 'quantum drive',
  QED: 'quantum enforcement device',
  RADR: 'radar',
  SHLD: 'shield generator',
});

/** Makers that build no ships. */
const supplierCoded = lookup({
  ACOM: 'Ace Astrogation',
  AMRS: 'Amon & Reese',
  APAR: 'Apocalypse Arms',
  ARCC: 'ArcCorp',
  ASAS: 'Ascension Astro',
  BASL: 'Basilisk',
  BEHR: 'Behring',
  CDS: 'Clark Defense',
  CRLF: 'CureLife',
  FSKI: 'FireStorm',
  GATS: 'Gallenson',
  GMNI: 'Gemini',
  GODI: 'Gorgon Defender',
  HDGW: 'Hedeby',
  HRST: 'Hurston',
  JSPN: 'J-Span',
  JUST: 'Juno Starwerk',
  KBAR: 'KnightBridge',
  KLWE: 'Klaus & Werner',
  KSAR: 'Kastak Arms',
  LBCO: 'Lightning Bolt',
  LPLT: 'Lightning Power',
  MXOX: 'MaxOx',
  SASU: 'Sakura Sun',
  SECO: 'Seal',
  SHIN: 'Shubin',
  TALN: 'Talon',
  TARS: 'Tarsus',
  THCN: 'Thermyte',
  TYDT: 'Tyler',
  WCPR: 'Wen-Cassel',
  WETK: 'Wei-Tek',
  YORM: 'Yorm',
});

const wordCoded = lookup({ mag: 'magazine', smg: 'SMG', lmg: 'LMG' });
const makerOf = (word: string) => makerCoded(word) ?? supplierCoded(word);

const SIZE = /^S(\d{1,2})$/i;
const FILLER = /^(?:\d*|SCItem)$/i;
/** A maker's code is in capitals on a ship part, and comes first on personal gear. */
const isMakerCode = (word: string, at: number) =>
  /^[A-Z]{3,4}$/.test(word) || (at === 0 && /^(?!food|ammo|fuel)[a-z]{3,4}$/.test(word));

/** The log has only an item's code, as `SHLD_BASL_S02_Rampart_SCItem` or `grin_tractor_01`. */
export function itemCoded(code: string): string {
  const all = code.split('_').filter((word) => !FILLER.test(word));
  const part = partCoded(all[0] ?? '');
  const size = all.map((word) => SIZE.exec(word)?.[1]).find(Boolean);
  const words = all.slice(part ? 1 : 0).filter((word) => !SIZE.test(word));
  const known = words.findIndex(makerOf);
  const makerAt = known >= 0 ? known : words.slice(0, -1).findIndex(isMakerCode);
  const model = words.filter((_, at) => at !== makerAt).map((w) => wordCoded(w) ?? spacedOut(w));
  const name = [makerOf(words[makerAt] ?? ''), ...model, part, size && `(size ${Number(size)})`];
  return tidy(name.filter(Boolean).join(' ')) || 'an item';
}
