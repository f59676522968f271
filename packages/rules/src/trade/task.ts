/** Work that pauses every few milliseconds. Dropping it cancels it. */
export type Task<Result> = Generator<void, Result, void>;

/** A step is about one bid looked at. A phone's interpreter does this many in a millisecond. */
export const STEPS_PER_MS = 8_000;
const STEPS_PER_PAUSE = 2 * STEPS_PER_MS;

/** Counts work instead of reading a clock, so that results never depend on the device's speed. */
export class Pacer {
  steps = 0;
  private pauseAt = STEPS_PER_PAUSE;

  get overdue(): boolean {
    return this.steps >= this.pauseAt;
  }

  /** Adds the work just done. True means that the caller should yield now. */
  due(steps = 0): boolean {
    this.steps += steps;
    if (this.steps < this.pauseAt) return false;
    this.pauseAt = this.steps + STEPS_PER_PAUSE;
    return true;
  }
}

export function runToEnd<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

export interface Slicing {
  /** A clock in milliseconds, such as `performance.now`. */
  clock: () => number;
  /** Resolves once the screen has had its turn. */
  pause: () => Promise<void>;
  signal?: { aborted: boolean };
  sliceMs?: number;
}

/** Runs a task a few milliseconds at a time. Rejects, with an AbortError, once aborted. */
export async function runInSlices<Result>(
  task: Task<Result>,
  { clock, pause, signal, sliceMs = 8 }: Slicing,
): Promise<Result> {
  while (!signal?.aborted) {
    const until = clock() + sliceMs;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (clock() < until);
    await pause();
  }
  throw Object.assign(new Error('The search was cancelled.'), { name: 'AbortError' });
}
