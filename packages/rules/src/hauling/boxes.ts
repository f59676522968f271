import { MAX_BOXES } from '@companion/shared/contracts';

export interface BoxCount {
  boxes: number;
  scuPerBox: number;
}

const LARGEST_BOX = 32;
export const GAME_BOX_SIZES = [1, 2, 4, 8, 16, 24, LARGEST_BOX];
/** An amount beyond any hold is not put in boxes, since it would take hundreds of stops. */
export const MOST_SCU = 100_000;
const GRAINS_PER_SCU = 10_000;

/** Amounts are added as whole grains, since fractions of an SCU would leave rounding errors. */
export const toGrains = (scu: number): number => Math.round(scu * GRAINS_PER_SCU);
export const fromGrains = (grains: number): number => grains / GRAINS_PER_SCU;

export const scuOf = ({ boxes, scuPerBox }: BoxCount): number =>
  fromGrains(toGrains(boxes * scuPerBox));

export const totalScu = (counts: readonly BoxCount[]): number =>
  fromGrains(counts.reduce((sum, count) => sum + toGrains(scuOf(count)), 0));

/**
 * Whole SCU as one-SCU boxes, or as bigger ones where there would be too many. An amount that no
 * one size divides takes two stops: the largest boxes, and the rest.
 */
export function boxesFor(scu: number): BoxCount[] {
  const size = GAME_BOX_SIZES.find((box) => scu % box === 0 && scu / box <= MAX_BOXES);
  if (size) return [{ boxes: scu / size, scuPerBox: size }];
  const boxes = Math.min(MAX_BOXES, Math.floor(scu / LARGEST_BOX));
  return [{ boxes, scuPerBox: LARGEST_BOX }, ...boxesFor(scu - boxes * LARGEST_BOX)];
}

/** Shares a delivery's SCU evenly between its pickups, with at least 1 each. */
export const pickupShares = (scu: number, pickups: number): number[] =>
  Array.from({ length: pickups }, (_, index) =>
    Math.max(1, Math.floor(scu / pickups) + (index < scu % pickups ? 1 : 0)),
  );
