import { evenLight } from './even-light';
import { cutOut, type Grey, type Strip } from './grey';
import type { Models } from './models';

const INPUT_HEIGHT = 48;
/** The recogniser gives one verdict for this many columns of its input. */
const STEP = 8;
const MAX_INPUT_WIDTH = 2000;
/** The model learnt mostly Chinese, and seldom makes a space its first choice. */
const SPACE_ODDS = 0.04;

/** One way of showing a line to the recogniser. Different ways make different mistakes. */
export interface Preparation {
  /** Below 1 narrows the letters, which is quicker; above 1 parts doubled ones such as "11". */
  stretch: number;
  /** Scales the strip's thickness, and so the room above and below the letters. */
  headroom: number;
  inverted: boolean;
}

export interface Letter {
  text: string;
  certainty: number;
  /** For a digit: its likelihood as a share of all ten digits'. */
  digitCertainty: number;
  /** Pixels from the start of the strip. */
  at: number;
}

/** The model also knows Chinese. Whatever it sees outside ASCII is a bullet or a currency sign. */
function plain(letter: string): string {
  const folded = letter.normalize('NFKC').replace(/[‘’]/, "'");
  return /^[ -~]$/.test(folded) && !/[①-⑨]/.test(letter) ? folded : '¤';
}

/** The odds add up to 1, so the search ends at any class with more than half. */
function likeliest(odds: Float32Array): number {
  let [best, most] = [0, odds[0]!];
  for (let index = 1; index < odds.length && most <= 0.5; index++) {
    if (odds[index]! > most) [best, most] = [index, odds[index]!];
  }
  return best;
}

/** Takes the likeliest class of each step, and drops the blanks and the repeats between them. */
function lettersIn(odds: Float32Array, alphabet: string[], length: number): Letter[] {
  const digits = [...'0123456789'].map((digit) => alphabet.indexOf(digit));
  const steps = odds.length / alphabet.length;
  const letters: Letter[] = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const here = odds.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const best = likeliest(here);
    const certainty = here[best]!;
    const at = ((step + 0.5) / steps) * length;
    const last = letters.at(-1);
    if (best === 0) {
      const spaced = here.at(-1)! > SPACE_ODDS && last?.text !== ' ';
      if (spaced) letters.push({ text: ' ', certainty: 1, digitCertainty: 1, at });
    } else if (best !== previous) {
      const anyDigit = digits.reduce((sum, digit) => sum + here[digit]!, 0);
      const digitCertainty = digits.includes(best) ? certainty / anyDigit : 1;
      const text = plain(alphabet[best]!);
      if (text !== ' ' || last?.text !== ' ') letters.push({ text, certainty, digitCertainty, at });
    }
    previous = best;
  }
  return letters;
}

export async function recognise(
  { recogniser, alphabet }: Models,
  grey: Grey,
  line: Strip,
  { stretch, headroom, inverted }: Preparation,
): Promise<Letter[]> {
  const natural = (INPUT_HEIGHT * stretch * line.length) / line.thickness;
  const width = Math.ceil(Math.min(Math.max(natural, INPUT_HEIGHT), MAX_INPUT_WIDTH) / STEP) * STEP;
  const strip = { ...line, thickness: line.thickness * headroom };
  const plane = evenLight(cutOut(grey, strip, width, INPUT_HEIGHT), width, INPUT_HEIGHT);
  // Letters lie about two units of contrast above their ground, and the recogniser takes -1 to 1.
  const sign = inverted ? -1 : 1;
  for (let at = 0; at < plane.length; at++) {
    plane[at] = sign * Math.max(-1, Math.min(1, 0.55 * plane[at]! - 0.4));
  }
  return lettersIn(await recogniser(plane, width, INPUT_HEIGHT), alphabet, line.length);
}

export const textOf = (letters: Letter[]): string => letters.map(({ text }) => text).join('');
