/** The game counts cargo in millionths of an SCU. Rounding there keeps sums free of binary noise. */
export const roundScu = (scu: number): number => Math.round(scu * 1e6) / 1e6;

/** A note's amount after cargo comes or goes. More cannot be taken than there is. */
export const adjustedScu = (held: number, change: number): number =>
  Math.max(0, roundScu(held + change));
