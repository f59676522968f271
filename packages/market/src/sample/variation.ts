const MINUTE = 60_000;
/** A quarter of these are past the default six hours. */
const AGES_IN_MINUTES = [4, 12, 25, 41, 55, 75, 130, 190, 280, 490, 1150, 4400];

/** A number from 0 to 1 that is always the same for the same words. */
export function varied(...words: string[]): number {
  let hash = 7;
  for (const letter of words.join())
    hash = Math.imul(hash ^ letter.charCodeAt(0), 0x2c1b3c6d) >>> 3;
  return (hash % 1009) / 1009;
}

/** A terminal is reported all at once, so its prices share one age. */
export const reportedAt = (terminal: string, now: number): number =>
  now - AGES_IN_MINUTES[Math.floor(varied(terminal, 'age') * AGES_IN_MINUTES.length)]! * MINUTE;
