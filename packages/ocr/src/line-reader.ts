import type { ReadOptions, ScanLine } from '@companion/shared/scan';
import pLimit from 'p-limit';
import { blueStretches } from './blue-words';
import type { LevelLine } from './level';
import { partOf, type Grey } from './grey';
import type { Models } from './models';
import { recognise, textOf, type Letter, type Preparation } from './recognise';

const FIRST_READING: Preparation = { stretch: 0.75, headroom: 1.1, inverted: false };
/** For a line that the quick first reading was unsure of, as in a blurred photo. */
const CAREFUL_READING: Preparation = { stretch: 1.2, headroom: 1, inverted: false };
const SURE_ENOUGH = 0.9;
const SECOND_READING: Preparation = { stretch: 1.2, headroom: 1, inverted: true };
const THIRD_READING: Preparation = { stretch: 1, headroom: 1.3, inverted: false };
/** Two readings that agree on a number, each this sure of every digit, need no third. */
const BEYOND_DOUBT = 0.98;
/** In line thicknesses: room at both ends, so that a full stop is not clipped. */
const END_MARGIN = 0.25;

export interface OpenLine extends ScanLine, LevelLine {
  letters: Letter[] | null;
}

export const unread = (line: LevelLine): OpenLine => {
  const margin = END_MARGIN * line.strip.thickness;
  const strip = partOf(line.strip, -margin, line.strip.length + margin);
  return { ...line, strip, letters: null, text: '', rereadings: [], digitCertainty: 1 };
};

const leastCertainDigit = (letters: Letter[]) =>
  Math.min(1, ...letters.map(({ digitCertainty }) => digitCertainty));

function meanCertainty(letters: Letter[]): number {
  const marks = letters.filter(({ text }) => text !== ' ');
  return marks.reduce((sum, { certainty }) => sum + certainty, 0) / (marks.length || 1);
}

/** The figures after any slash. What stands before it is read as 0, O or D at random. */
const figuresIn = (letters: Letter[]) => textOf(letters).replace(/^.*\/|\D/g, '');

/** Whether the engine was sure of a line that it has read. */
export const isClear = ({ letters }: OpenLine): boolean =>
  meanCertainty(letters ?? []) >= SURE_ENOUGH;

/** Reads the lines of one picture on demand, as many at once as the engine has lanes. */
export function lineReader(models: Models, grey: Grey, { onProgress, signal }: ReadOptions) {
  const inLane = pLimit(models.lanes);
  let readings = 0;

  const lettersOf = (line: OpenLine, from: number, to: number, way: Preparation) =>
    inLane(() => {
      signal?.throwIfAborted();
      // How many readings a picture needs is known only at the end, so this closes in on 1.
      onProgress?.(1 - 0.85 * 0.94 ** readings++);
      const strip = partOf(line.strip, Math.max(0, from), Math.min(to, line.strip.length));
      return recognise(models, grey, strip, way);
    });

  async function read(line: OpenLine): Promise<void> {
    line.letters ??= await lettersOf(line, 0, Infinity, FIRST_READING);
    line.text = textOf(line.letters).trim();
  }

  return {
    read,

    async readCarefully(line: OpenLine): Promise<void> {
      await read(line);
      if (isClear(line)) return;
      const again = await lettersOf(line, 0, Infinity, CAREFUL_READING);
      if (meanCertainty(again) > meanCertainty(line.letters!)) line.letters = again;
      await read(line);
    },

    /** The first dozen letters or so. */
    async glance(line: OpenLine): Promise<string> {
      return textOf(await lettersOf(line, 0, 6 * line.strip.thickness, FIRST_READING));
    },

    /** The blue words of a line that are between so many line thicknesses long. */
    async blueWords(line: OpenLine, least: number, most: number): Promise<string[]> {
      const { thickness } = line.strip;
      const margin = END_MARGIN * thickness;
      const readings = await Promise.all(
        blueStretches(grey, line.strip)
          .filter(({ from, to }) => to - from > least * thickness && to - from < most * thickness)
          .map(({ from, to }) => lettersOf(line, from - margin, to + margin, CAREFUL_READING)),
      );
      return readings.filter((letters) => leastCertainDigit(letters) >= SURE_ENOUGH).map(textOf);
    },

    /** Reads the part of a line that matches `pattern` again, in one or two other ways. */
    async reread(line: OpenLine, pattern: RegExp): Promise<void> {
      const letters = line.letters ?? [];
      const match = pattern.exec(textOf(letters));
      if (!match) return;
      const part = letters.slice(match.index, match.index + match[0].length);
      const margin = 0.6 * line.strip.thickness;
      const from = match.index === 0 ? 0 : part[0]!.at - margin;
      const to = part.at(-1) === letters.at(-1) ? Infinity : part.at(-1)!.at + margin;
      const second = await lettersOf(line, from, to, SECOND_READING);
      const settled =
        pattern.test(textOf(second)) &&
        figuresIn(second) !== '' &&
        figuresIn(second) === figuresIn(part) &&
        leastCertainDigit([...part, ...second]) >= BEYOND_DOUBT;
      const again = settled ? [second] : [second, await lettersOf(line, from, to, THIRD_READING)];
      line.rereadings = again.map((reading) => textOf(reading).trim());
      line.digitCertainty = Math.min(...[part, ...again].map(leastCertainDigit));
    },
  };
}

export type LineReader = ReturnType<typeof lineReader>;
