import type { ScanLine, ScanText } from '@companion/shared/scan';
import {
  isDetailsHeading,
  isObjectivesHeading,
  panelsOf,
  readsAs,
} from '@companion/shared/scan-layout';

export type TextLine = Pick<ScanLine, 'text' | 'rereadings' | 'digitCertainty'>;

/** A contract's text by the part of the screen that it came from. */
export interface Sections {
  title: string[];
  reward: TextLine[];
  letter: string[];
  objectives: TextLine[];
  list: string[];
  /** Bare text has lost its columns, so lines of the letter may lie among the objectives. */
  interleaved: boolean;
  /** Objectives may lie outside the picture, or be scrolled out of view. */
  mayContinue: boolean;
}

export const MAX_TEXT_LENGTH = 100_000;
const MAX_LINE_LENGTH = 200;
const NOT_TITLE =
  /^(offers|accepted|history|beacons|abandon|reward)|ntra\w+ (by|av|de)|(linehaul|contractors|hauling)$/i;

const tidy = (text: string) =>
  text.slice(0, MAX_LINE_LENGTH).replace(/[‘’`]/g, "'").replace(/\s+/g, ' ').trim();

/** The lines above the letter, less the tabs and the reward box that land among them. */
function titleLines(lines: string[]): string[] {
  const end = lines.findIndex((line) => isDetailsHeading(line) || isObjectivesHeading(line));
  const head = lines.slice(0, Math.max(0, end));
  const wording = head.filter(
    (line, index) =>
      !NOT_TITLE.test(line) &&
      !readsAs(head[index - 1] ?? '', 'contracted by') &&
      /[a-z]{4}|^>$/i.test(line),
  );
  const start = wording.findIndex((line) => /\b(Haul|Hauler|Shipment)\b/.test(line));
  // The list's cards repeat other titles in capitals.
  const inMixedCase = wording.slice(start).filter((line) => /[a-z]{3}|^>$/.test(line));
  return start < 0 ? wording.slice(-1) : inMixedCase.slice(0, 4);
}

function sectionsOfText(text: string): Sections {
  if (text.length > MAX_TEXT_LENGTH) throw new Error('This text is too long to be one contract.');
  const lines = text
    .split(/[\r\n]+/)
    .map(tidy)
    .filter(Boolean);
  const readOnce = (line: string) => ({ text: line, rereadings: [], digitCertainty: 1 });
  const label = lines.findIndex((line) => /^\W*reward\b/i.test(line));
  return {
    title: titleLines(lines),
    reward: label < 0 ? [] : lines.slice(label, label + 3).map(readOnce),
    letter: lines,
    objectives: lines.map(readOnce),
    list: lines,
    interleaved: true,
    mayContinue: false,
  };
}

/** Null for a picture that shows no contract. */
export function sectionsOf(scan: ScanText): Sections | null {
  if (typeof scan === 'string') return sectionsOfText(scan);
  const panels = panelsOf(scan.map((line) => ({ ...line, text: tidy(line.text) })));
  if (!panels) return null;
  const texts = (lines: TextLine[]) => lines.map(({ text }) => text).filter(Boolean);
  return {
    title: texts(panels.title),
    reward: panels.reward,
    letter: texts(panels.details),
    objectives: panels.objectives,
    list: texts(panels.list),
    interleaved: false,
    mayContinue: panels.columnFull || panels.objectives.some(({ atEdge }) => atEdge),
  };
}
