import { runInSlices, type Task } from '@companion/rules/trade';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { reportFailure } from '@/lib/feedback/toast';

/** Just under two frames. A pause costs 4 ms or the rest of a frame, so shorter slices waste more. */
const SLICE_MS = 28;

/** A task that takes longer than this shows what it has so far. A quicker one is drawn once. */
const INTERIM_MS = 100;

type Start<Result> = (report: (interim: Result) => void) => Task<Result>;

function run<Result>(
  start: Start<Result>,
  sliceMs: number,
  show: (result: Result, done: boolean) => void,
) {
  const signal = { aborted: false };
  let interim: Result | undefined;
  let showAt = performance.now() + INTERIM_MS;
  function pause() {
    if (interim !== undefined && performance.now() >= showAt) {
      show(interim, false);
      showAt = Infinity;
    }
    return new Promise<void>((resume) => setTimeout(resume));
  }
  const task = start((result) => (interim = result));
  runInSlices(task, { clock: () => performance.now(), sliceMs, pause, signal }).then(
    (result) => signal.aborted || show(result, true),
    (error: unknown) => signal.aborted || reportFailure(error),
  );
  return () => {
    signal.aborted = true;
  };
}

/**
 * Runs a task a slice at a time while the screen is in front. A new `start` cancels the old task.
 * The last result stays until the next is ready, so that a list never blinks.
 */
export function useTask<Result>(start: Start<Result> | null, sliceMs = SLICE_MS) {
  const [last, setLast] = useState<{ finished?: Start<Result>; result: Result }>();
  const working = start !== null && start !== last?.finished;
  useFocusEffect(
    useCallback(() => {
      if (!start || !working) return;
      return run(start, sliceMs, (result, done) =>
        setLast({ finished: done ? start : undefined, result }),
      );
    }, [start, sliceMs, working]),
  );
  return { result: last?.result, working };
}
