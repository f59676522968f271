import { ExponentialBackoff, noJitterGenerator, type IBackoff } from 'cockatiel';
import { MarketError, problemOf } from './problem';

/** The provider sends no hint of how long to wait. */
const SCHEDULE = new ExponentialBackoff({
  initialDelay: 15_000,
  maxDelay: 5 * 60_000,
  generator: noJitterGenerator,
});

/**
 * Spaces out the retries of each named call. After a refusal for quota, no call at all is made
 * until that one's wait is over.
 */
export class BackOff {
  private readonly waits = new Map<string, IBackoff<unknown>>();
  private pausedUntil = 0;

  /** `clock` is in milliseconds, and never goes back. */
  constructor(private readonly clock: () => number) {}

  /** How long after its failure a call should be tried again. */
  delayOf(name: string): number {
    return (this.waits.get(name) ?? SCHEDULE.next()).duration;
  }

  async run<Result>(name: string, call: () => Promise<Result>): Promise<Result> {
    if (this.clock() < this.pausedUntil) throw new MarketError({ kind: 'rateLimited' });
    try {
      const result = await call();
      this.waits.delete(name);
      return result;
    } catch (error) {
      const wait = (this.waits.get(name) ?? SCHEDULE).next(error);
      this.waits.set(name, wait);
      if (problemOf(error).kind === 'rateLimited') this.pausedUntil = this.clock() + wait.duration;
      throw error;
    }
  }
}
