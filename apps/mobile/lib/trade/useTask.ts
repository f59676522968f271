import { runInSlices, type Task } from '@companion/rules/trade';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { reportFailure } from '@/lib/feedback/toast';

const slicing = {
  clock: () => performance.now(),
  pause: () => new Promise<void>((resume) => setTimeout(resume)),
  // Just under two frames. A pause costs 4 ms or the rest of a frame, so shorter slices waste more.
  sliceMs: 28,
};

/**
 * Runs a task a slice at a time while the screen is in front. A new `start` cancels the old task.
 * The last result stays until the next is ready, so that a list never blinks.
 */
export function useTask<Result>(start: (() => Task<Result>) | null) {
  const [last, setLast] = useState<{ start: () => Task<Result>; result: Result }>();
  const working = start !== null && start !== last?.start;

  const run = useCallback(() => {
    if (!start || !working) return;
    const signal = { aborted: false };
    runInSlices(start(), { ...slicing, signal }).then(
      (result) => signal.aborted || setLast({ start, result }),
      (error: unknown) => signal.aborted || reportFailure(error),
    );
    return () => {
      signal.aborted = true;
    };
  }, [start, working]);
  useFocusEffect(run);

  return { result: last?.result, working };
}
