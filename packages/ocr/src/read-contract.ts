import type { ReadOptions, ScanLine } from '@companion/shared/scan';
import {
  heightOf,
  isDetailsHeading,
  isObjectivesHeading,
  middleOf,
  panelsOf,
  type Panels,
} from '@companion/shared/scan-layout';
import { findLines, slenderness } from './find-panel';
import type { Grey } from './grey';
import { isClear, lineReader, type LineReader, type OpenLine } from './line-reader';
import type { Models } from './models';

/** Bounds the time spent on a picture full of other text, in line thicknesses read. */
const SEARCH_BUDGET = 400;
/** Far more than any panel of a contract holds. */
const PANEL_LINES = 40;
const BOX_SIZE_TRIES = 5;
/** Anything stubbier is a bullet or an icon. */
const LEAST_SLENDERNESS = 1.5;
/** The words around an amount, such as "ver 0/48 SCU". They tell a digit from a letter. */
const QUANTITY =
  /.{0,5}\/.{1,6}(S ?[CG] ?U|Cargo ?Box)|[^/]{1,9}(S ?[CG] ?U|Cargo ?Box)|.{0,5}\/.{1,7}/i;
const REWARD = /^.*\d.*\d.*\d.*$/;
const GROUPED = /\d[,.] ?\d{3}$/;
/** The first of these figures could be the currency sign. */
const AMBIGUOUS = /^[148] ?\d{2,3}[,.]/;

const shorterThan = (most: number) => (line: OpenLine) => slenderness(line) < most;

const eachOf = (lines: OpenLine[], work: (line: OpenLine) => Promise<void>) =>
  Promise.all(lines.slice(0, PANEL_LINES).map(work));

/** With no heading to go by, as in a tight crop, lines are read from the right-most column on. */
async function readWithoutHeading(lines: OpenLine[], reader: LineReader): Promise<void> {
  let budget = SEARCH_BUDGET;
  const affordable = [...lines]
    .sort((a, b) => b.box.left - a.box.left)
    .filter((line) => (budget -= slenderness(line)) > 0);
  await eachOf(affordable, reader.read);
}

async function seekDetails(lines: OpenLine[], heading: OpenLine, reader: LineReader) {
  const offset = ({ box }: OpenLine) => Math.abs(middleOf(box) - middleOf(heading.box));
  const nearest = lines
    .filter((line) => line.box.right < heading.box.left && slenderness(line) < 7)
    .sort((a, b) => offset(a) - offset(b));
  for (const line of nearest.slice(0, 4)) {
    await reader.read(line);
    if (isDetailsHeading(line.text)) return;
  }
}

/** Of the letter, only its list of places is read: the prose would double the time. */
async function readPlaceList(letter: OpenLine[], reader: LineReader): Promise<void> {
  const paragraphs: OpenLine[][] = [];
  for (const [index, line] of letter.slice(0, PANEL_LINES).entries()) {
    const gap = line.box.top - (letter[index - 1]?.box.bottom ?? -Infinity);
    if (gap > 0.55 * heightOf(line.box)) paragraphs.push([]);
    paragraphs.at(-1)!.push(line);
  }
  await Promise.all(
    paragraphs.map(async (paragraph) => {
      const opening = await reader.glance(paragraph[0]!);
      if (/^\W*(dr.p\W*.f|p.ck\W*up|fre.?ght)/i.test(opening)) await eachOf(paragraph, reader.read);
    }),
  );
}

/** The list of contracts shows 510,500 as "510k". */
async function seekShortReward(reward: string, list: OpenLine[], reader: LineReader) {
  const short = `${reward.replace(/\D/g, '').slice(0, -3)}k`;
  for (const line of list.filter(shorterThan(3.2)).slice(0, PANEL_LINES)) {
    await reader.read(line);
    if (line.text === short) return;
  }
}

/** The reward is the top right line of its box. The list's short rewards can bear it out. */
async function readReward({ reward, list }: Panels<OpenLine>, reader: LineReader): Promise<void> {
  const rank = ({ box }: OpenLine) => 2 * box.top - box.right;
  const likeliest = reward.filter(shorterThan(8)).sort((a, b) => rank(a) - rank(b));
  for (const line of likeliest.slice(0, PANEL_LINES)) {
    await reader.readCarefully(line);
    await reader.reread(line, REWARD);
    if (!GROUPED.test(line.text)) continue;
    if (line.rereadings.length > 1 || AMBIGUOUS.test(line.text)) {
      await seekShortReward(line.text, list, reader);
    }
    return;
  }
}

/** The letter's list of places is the check on objectives that are blurred or unfinished. */
async function readObjectives(
  { objectives, details }: Panels<OpenLine>,
  reader: LineReader,
  thorough: boolean,
) {
  await eachOf(objectives, async (line) => {
    await reader.readCarefully(line);
    await reader.reread(line, QUANTITY);
  });
  const worded = objectives.filter(({ text }) => /[a-z]{3}/i.test(text));
  const finished = worded.at(-1)?.text.endsWith('.');
  if (thorough || !finished || !worded.every(isClear)) await readPlaceList(details, reader);
}

/** The largest box is named somewhere in the letter's prose, but in blue, so only that is read. */
async function readBoxSize(letter: OpenLine[], reader: LineReader): Promise<void> {
  let tries = BOX_SIZE_TRIES;
  for (const line of letter.slice(0, PANEL_LINES)) {
    const words = await reader.blueWords(line, 1.5, 3.8);
    const size = words.find((text) => /\d ?SCU/i.test(text));
    if (size) line.text ||= size;
    if (size || (tries -= words.length) <= 0) return;
  }
}

const readPanels = (panels: Panels<OpenLine>, reader: LineReader, thorough = false) =>
  Promise.all([
    readReward(panels, reader),
    readObjectives(panels, reader, thorough),
    eachOf(panels.title, reader.readCarefully),
    readBoxSize(panels.details, reader),
  ]);

/**
 * Finds every line of a picture and reads those that a contract's draft needs. Reading is the slow
 * step, and about three lines in four belong to other contracts or to the covering letter.
 */
export async function readContract(
  models: Models,
  grey: Grey,
  options: ReadOptions = {},
): Promise<ScanLine[]> {
  const reader = lineReader(models, grey, options);
  const found = await findLines(models.detector, grey, reader);
  const lines = found.filter((line) => slenderness(line) > LEAST_SLENDERNESS);
  const heading = lines.find(({ text }) => isObjectivesHeading(text));
  await (heading ? seekDetails(lines, heading, reader) : readWithoutHeading(lines, reader));
  const panels = panelsOf(lines);
  if (panels) await readPanels(panels, reader, options.thorough);
  return lines.map(({ strip: _strip, letters: _letters, ...line }) => line);
}
