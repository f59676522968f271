import { distance } from 'fastest-levenshtein';
import type { Box } from './scan';

/**
 * Where things are on the game's contract screen. The reader uses this to choose the lines worth
 * reading, and the rules to take them apart. Every length is a share of the distance between the
 * DETAILS and PRIMARY OBJECTIVES headings, so resolution and framing do not matter.
 */

interface Placed {
  text: string;
  box: Box;
}

export interface Panels<Line> {
  title: Line[];
  reward: Line[];
  details: Line[];
  objectives: Line[];
  /** The cards of all contracts on offer, at the left. */
  list: Line[];
  /** The objectives reach the foot of their column, so more may be scrolled out of view. */
  columnFull: boolean;
}

export const HEADING_WIDTH = 0.49;
const COLUMN_WIDTH = 0.95;
const COLUMN_DEPTH = 0.92;
const FULL_DEPTH = 0.8;
/** Objectives slide in from the left as they appear, so their column starts before its heading. */
const GUTTER = 0.22;
const TITLE_RISE = 0.28;
const REWARD_RISE = 0.33;

export const heightOf = ({ top, bottom }: Box): number => bottom - top;
export const widthOf = ({ left, right }: Box): number => right - left;
export const middleOf = ({ top, bottom }: Box): number => (top + bottom) / 2;

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

/** Whether the text is this label, give or take one misread letter in five. */
export const readsAs = (text: string, label: string): boolean =>
  distance(lettersOf(text), lettersOf(label)) <= label.length / 5;

export const isObjectivesHeading = (text: string): boolean => readsAs(text, 'primary objectives');
export const isDetailsHeading = (text: string): boolean => readsAs(text, 'details');

/** Without its heading, as in a tight crop, the column is taken to start at its first Deliver line. */
function objectivesCorner(lines: readonly Placed[]) {
  const heading = lines.find(({ text }) => isObjectivesHeading(text))?.box;
  if (heading) {
    return { left: heading.left, top: middleOf(heading), span: widthOf(heading) / HEADING_WIDTH };
  }
  const first = lines.find(({ text }) => /de\w{3,4}r.{2,12}scu/i.test(text));
  if (!first) return null;
  const letter = widthOf(first.box) / first.text.length;
  return {
    left: first.box.left - 3 * letter,
    top: first.box.top - 3 * letter,
    span: 65 * letter,
  };
}

/** Sorts lines into the screen's panels, each from top to bottom. Null for any other picture. */
export function panelsOf<Line extends Placed>(unsorted: readonly Line[]): Panels<Line> | null {
  const lines = [...unsorted].sort((a, b) => middleOf(a.box) - middleOf(b.box));
  const corner = objectivesCorner(lines);
  if (!corner) return null;
  const details = lines.find(({ text, box }) => box.right < corner.left && isDetailsHeading(text));
  const span = details ? corner.left - details.box.left : corner.span;
  const letterTop = details ? middleOf(details.box) : corner.top;

  const within = (left: number, right: number, origin: number, from: number, to: number) =>
    lines.filter(({ box }) => {
      const across = (box.left - corner.left) / span;
      const down = (middleOf(box) - origin) / span;
      return across >= left && across < right && down > from && down < to;
    });
  const clear = 0.03;
  // The last word of one of the letter's lines can be found on its own, inside the gutter.
  const objectives = within(-GUTTER, COLUMN_WIDTH / 2, corner.top, clear, COLUMN_DEPTH).filter(
    ({ box }) => box.right > corner.left,
  );
  const foot = objectives.at(-1)?.box.bottom ?? corner.top;
  return {
    title: within(-1.1, -GUTTER, letterTop, -TITLE_RISE, -clear),
    reward: within(-GUTTER, COLUMN_WIDTH + GUTTER, corner.top, -REWARD_RISE, -clear),
    details: within(-1.1, -GUTTER, letterTop, clear, COLUMN_DEPTH),
    objectives,
    list: within(-2.2, -1.1, letterTop, -REWARD_RISE, 1.1),
    columnFull: (foot - corner.top) / span > FULL_DEPTH,
  };
}

/** The box around the reward and the objectives, which is what a review is checked against. */
export function figuresBoxOf(lines: readonly Placed[]): Box | null {
  const panels = panelsOf(lines);
  if (!panels?.objectives.length) return null;
  const sides = (side: keyof Box) =>
    [...panels.reward, ...panels.objectives].map(({ box }) => box[side]);
  return {
    left: Math.min(...sides('left')),
    top: Math.min(...sides('top')),
    right: Math.max(...sides('right')),
    bottom: Math.max(...sides('bottom')),
  };
}
