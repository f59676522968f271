import { contains, overlap, squareAround, type Point, type Rect } from './geometry';

export interface LabelWish {
  text: string;
  beside: Point;
  /** The radius of what it names. */
  clearance: number;
  fontSize: number;
}

/** Its text is centred in the box. */
export type MapLabel<Wish extends LabelWish = LabelWish> = Wish & { box: Rect };

/** A generous mean width of a letter, as a share of the font's size. */
const LETTER = 0.6;
const LINE = 1.25;
const GAP = 3;
// prettier-ignore
const SIDES = [[0, 1], [0, -1], [1, 0], [-1, 0], [1, 1], [-1, 1], [1, -1], [-1, -1]] as const;

function boxesFor({ text, beside, clearance, fontSize }: LabelWish, room: Rect): Rect[] {
  const [width, height] = [text.length * fontSize * LETTER, fontSize * LINE];
  return SIDES.map(([across, down]) => {
    const x = beside.x - width / 2 + across * (width / 2 + (down ? 0 : clearance + GAP));
    const y = beside.y - height / 2 + down * (height / 2 + clearance + GAP);
    // Above or below its mark, a label can slide along to stay in view.
    const slid = Math.max(room.x, Math.min(x, room.x + room.width - width - GAP));
    return { x: down ? slid : x, y, width, height };
  });
}

/**
 * Puts each label, most important first, on the side of its mark that hides least of the route. One
 * that would cover a mark or another label is left out.
 */
export function placeLabels<Wish extends LabelWish>(
  wishes: readonly Wish[],
  room: Rect,
  marks: readonly Rect[],
  route: readonly Point[],
): MapLabel<Wish>[] {
  const taken = [...marks];
  const dots = route.map((point) => squareAround(point, GAP));
  return wishes.flatMap((wish) => {
    const [best] = boxesFor(wish, room)
      .filter((box) => contains(room, box) && !taken.some((other) => overlap(box, other)))
      .map((box) => ({ box, hides: dots.filter((dot) => overlap(box, dot)).length }))
      .sort((a, b) => a.hides - b.hides);
    if (!best) return [];
    taken.push(best.box);
    return { ...wish, box: best.box };
  });
}
