/** Something that the pilot did. Starting a run or buying earns nothing, but marks time played. */
export interface Earning {
  at: number;
  profit: number;
  planned: number;
}

export interface Evening {
  profit: number;
  planned: number;
  minutes: number;
  /** Null when it was over too soon for a rate to mean anything. */
  perHour: number | null;
}

const MINUTE = 60_000;
/** A pause this long ends an evening. */
const BREAK_MS = 180 * MINUTE;
/** How far back an evening's records can lie. */
export const LONGEST_EVENING_MS = 24 * 60 * MINUTE;

/** Sums up the stretch of play that is still going on or has just ended. Null if it earned nothing. */
export function sumUpEvening(earnings: readonly Earning[], now: number): Evening | null {
  const latestFirst = [...earnings].sort((a, b) => b.at - a.at);
  const broken = latestFirst.findIndex(
    ({ at }, index) => (latestFirst[index - 1]?.at ?? now) - at >= BREAK_MS,
  );
  const played = broken < 0 ? latestFirst : latestFirst.slice(0, broken);
  if (!played.some(({ profit, planned }) => profit !== 0 || planned !== 0)) return null;

  const total = (key: keyof Earning) => played.reduce((sum, each) => sum + each[key], 0);
  const minutes = (played[0]!.at - played[played.length - 1]!.at) / MINUTE;
  const profit = total('profit');
  const perHour = minutes >= 1 ? (profit / minutes) * 60 : null;
  return { profit, planned: total('planned'), minutes, perHour };
}
