/** A token bucket: each call of the result spends one, and is false when none is left. */
export function createAllowance(burst: number, perSecond: number, now: () => number) {
  let left = burst;
  let filledAt = now();
  return (): boolean => {
    const time = now();
    left = Math.min(burst, left + ((time - filledAt) * perSecond) / 1000);
    filledAt = time;
    if (left < 1) return false;
    left--;
    return true;
  };
}
