import type { Task } from '@companion/rules/trade';
import { createContext, use } from 'react';
import { useSettled } from '@/lib/hooks/useSettled';
import { useTask } from './useTask';

const PAUSE_MS = 500;

/** Whether the main search is running. As a prop, it would have the list of routes drawn again. */
export const Searching = createContext(false);

/** A search beside the main one. It waits for a pause in the typing, so that it delays no route. */
export function useAfterthought<Result>(wanted: (() => Task<Result>) | null) {
  const start = use(Searching) ? null : wanted;
  const settled = useSettled(start, PAUSE_MS);
  const { result, working } = useTask(settled ? start : null);
  return { result, current: start !== null && settled && !working };
}
