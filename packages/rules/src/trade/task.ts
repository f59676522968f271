/** Work that pauses every millisecond or so. Dropping it cancels it. */
export type Task<Result> = Generator<void, Result, void>;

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
