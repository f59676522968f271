import { UNIT } from './quantity';
import type { Sections, TextLine } from './sections';
import { asPrefix, keyOf } from './spelling';

/** What a sentence names, as it was read. Null for a part that it does not reach. */
export interface Wording {
  commodity: string | null;
  place: string | null;
}

export interface Sentence {
  kind: 'deliver' | 'collect';
  opening: TextLine;
  /** One for each way that its lines may join up, the likeliest first. */
  wordings: Wording[];
}

/** How many signs a bullet may be read as. */
const BULLET_LENGTH = 3;
/** How far the rest of a sentence may have strayed among the letter's lines. */
const STRAY_LINES = 5;
/** However it was read, but not the one in "NB Int. Spaceport". */
const FULL_STOP = /(?<!\bInt)[.:;,_]\W*$/;
const MAX_LINES = 3;
/** The "[!]" that text mods put before illegal goods, however it was read. */
const MOD_MARK = /^[\W_]*[l1It|!]{0,3}[\W_]*(?=[A-Z])/;

/** All that stands before the goods. Items are counted with no unit. */
const OPENINGS = {
  deliver: new RegExp(`^.*?(?:${UNIT.source}) ?(?:[oa0c][ft]|f\\b)?|^.*?/ ?\\d+`, 'i'),
  collect: /^.*?c?.{4,5}t/i,
};
const BROKEN_AT_HYPHEN = /\w-$/;
/** The only words of an objective that start with a small letter. */
const SMALL_WORDS = /^(of|to|from|on|in|at|above|the|and|point|microTech)\b/;
const LIST_OR_BUTTON = /elevator|ANY ORDER|^(ACCEPT|ABANDON|SHARE|(UN)?TRACK)\b/;

/** Whether the line starts with the verb, after a bullet and with up to two slips. */
function opensWith(verb: string, text: string): boolean {
  const [wanted, key] = [keyOf(verb), keyOf(text.slice(0, 20))];
  for (let skipped = 0; skipped <= BULLET_LENGTH; skipped++) {
    if (asPrefix(wanted, key.slice(skipped)).edits <= (skipped < 2 ? 2 : 1)) return true;
  }
  return false;
}

function kindOf(text: string, interleaved: boolean): Sentence['kind'] | null {
  const counts = /\/.{1,7}S ?[CG] ?U/i.test(text.slice(0, 30));
  const delivers = opensWith('deliver', text) && /^.{0,18}[\d/]|^\W*\w{0,9}$/.test(text);
  // The letter has lines such as "delivered:" and "collected from a few places".
  if (interleaved && !/^.{0,4}[DC]/.test(text)) return counts ? 'deliver' : null;
  if (counts || (delivers && (!interleaved || /\/|\d ?SCU/.test(text)))) return 'deliver';
  const collects =
    opensWith('collect', text) && /^.{0,9}t(?![a-z]{2})/.test(text.replace(/^.{0,3}(?=C)/, ''));
  return collects ? 'collect' : null;
}

function wordingOf(kind: Sentence['kind'], text: string): Wording {
  const rest = text.replace(OPENINGS[kind], '');
  const joints =
    kind === 'deliver'
      ? [/(?:^| )to /, /t[o0a] ?(?=[A-Z])/]
      : [/(?:^| )from /i, /(?:[ft]r?[o0a]|r[o0a])(?:m|rn) ?(?=[A-Z])/];
  const joint = joints.map((pattern) => pattern.exec(rest)).find(Boolean);
  const clean = (part: string) => part.replace(/^[\s¤]+|[^\w)]+$|_+$/g, '') || null;
  return {
    commodity: clean(rest.slice(0, joint?.index).replace(MOD_MARK, '')),
    place: joint ? clean(rest.slice(joint.index + joint[0].length)) : null,
  };
}

/** A bullet read on a line of its own, or a lone numeral, neither of which names anything. */
const isSpeck = (text: string) =>
  !/[a-z]{3}|\d{2}|[a-z]{2}\w*\W\w/i.test(text) || /^[IlV]+\W*$/.test(text);

/** An objective is names joined by a few small words, so a line with other words is the letter's. */
function isProse(text: string): boolean {
  const words = text.split(' ');
  const others = words.filter((word) => /^[a-z]{2}/.test(word) && !SMALL_WORDS.test(word));
  return others.length >= Math.min(2, words.length) || LIST_OR_BUTTON.test(text);
}

const joined = (lines: string[]) =>
  lines.reduce((text, line) => (BROKEN_AT_HYPHEN.test(text) ? text + line : `${text} ${line}`));

/** The first line alone, or with one or two of the next, skipping what may be the letter's. */
function joinsAmong([first = '', ...after]: string[]): string[][] {
  const near = after.slice(0, STRAY_LINES);
  return [
    [first],
    ...near.map((second) => [first, second]),
    ...near.flatMap((second, at) => near.slice(at + 1).map((third) => [first, second, third])),
  ];
}

export interface Objectives {
  sentences: Sentence[];
  /** Text in the objectives' column that belongs to no sentence, such as a garbled line. */
  strays: string[];
}

/** Joins wrapped lines into the Deliver and Collect sentences that they make. */
export function sentencesOf({ objectives, interleaved }: Sections): Objectives {
  const runs: { kind: Sentence['kind'] | null; opening: TextLine; after: string[] }[] = [];
  for (const line of objectives) {
    const last = runs.at(-1);
    const awaited = last && BROKEN_AT_HYPHEN.test(last.after.at(-1) ?? last.opening.text);
    if (isSpeck(line.text) && !(awaited && /^\w+\.$/.test(line.text))) continue;
    const kind = kindOf(line.text, interleaved);
    if (kind || !last) runs.push({ kind, opening: line, after: [] });
    else if (!interleaved || !isProse(line.text)) last.after.push(line.text);
  }

  const found: Objectives = { sentences: [], strays: [] };
  for (const { kind, opening, after } of runs) {
    const lines = [opening.text, ...after];
    const end = kind ? lines.findIndex((text) => FULL_STOP.test(text)) + 1 || lines.length : 0;
    const own = lines.slice(0, Math.min(end, MAX_LINES));
    if (!interleaved) found.strays.push(...lines.slice(own.length));
    if (!kind) continue;
    const wordings = [own, ...(interleaved && end > 1 ? joinsAmong(lines) : [])].map((join) =>
      wordingOf(kind, joined(join)),
    );
    found.sentences.push({ kind, opening, wordings });
  }
  return found;
}
