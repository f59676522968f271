import type { HaulMap, NamedPlace } from './haul-map';

/** The destination of each mark. A mark is shown as a letter on a colour. */
export type Marks = readonly NamedPlace[];

/** A, B … Z, AA, AB and so on. */
export const markLetter = (mark: number): string =>
  (mark >= 26 ? markLetter(Math.floor(mark / 26) - 1) : '') + String.fromCharCode(65 + (mark % 26));

/**
 * Marks for these destinations. Boxes are stacked by their mark, so a destination keeps the one it
 * has, and a new one takes the first that is free. Gives `marks` itself when nothing is new.
 */
export function withMarksFor(
  marks: Marks,
  destinations: readonly NamedPlace[],
  { placeOf }: HaulMap,
): Marks {
  const wanted = new Map(destinations.map((named) => [placeOf(named), named]));
  const free = marks.flatMap((named, mark) => (wanted.delete(placeOf(named)) ? [] : mark));
  if (wanted.size === 0) return marks;
  const next = [...marks];
  for (const { locationId, locationName } of wanted.values()) {
    next[free.shift() ?? next.length] = { locationId, locationName };
  }
  return next;
}
