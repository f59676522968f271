const MINUTE_MS = 60_000;

/** The last copy is kept of this many periods of each length. A period with no copy is not counted. */
const PERIODS = [
  { ms: 10 * MINUTE_MS, count: 2 },
  { ms: 60 * MINUTE_MS, count: 2 },
  { ms: 24 * 60 * MINUTE_MS, count: 3 },
];
/** A backup under this share of the one before it may be of an app that lost its records. */
const SHRUNK = 0.75;

interface Copy {
  size: number;
  savedAt: number;
}

/** Which of one pairing's copies, given newest first, are worth their room: at most seven. */
export function worthKeeping<Kept extends Copy>(copies: readonly Kept[]): Set<Kept> {
  const spaced = PERIODS.flatMap(({ ms, count }) => {
    const periods = copies.map(({ savedAt }) => Math.floor(savedAt / ms));
    return copies.filter((_copy, at) => periods[at] !== periods[at - 1]).slice(0, count);
  });
  const beforeShrinking = copies.filter(
    (copy, at) => at > 0 && copies[at - 1]!.size < copy.size * SHRUNK,
  );
  const fullest = [...copies].sort((a, b) => b.size - a.size);
  return new Set([...spaced, ...beforeShrinking.slice(0, 1), ...fullest.slice(0, 1)]);
}
