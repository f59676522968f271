import type { Task } from '@companion/rules/trade';
import { useSettled } from '@/lib/hooks/useSettled';
import { useTask } from './useTask';

const PAUSE_MS = 500;

/** A search beside the main one. It waits for a pause in the typing, so that it delays no route. */
export const useAfterthought = <Result>(start: (() => Task<Result>) | null) => {
  const settled = useSettled(start, PAUSE_MS);
  const { result, working } = useTask(settled ? start : null);
  return { result, current: start !== null && settled && !working };
};
