import type { MarketProblem } from '@companion/market/problem';
import { useEffect, useState } from 'react';
import { useSampleMode } from '@/lib/settings/sampleMode';
import type { NextStep } from '@/lib/theme/parts';
import { useOffline } from './connection';
import type { MarketList } from './hooks';
import { useKeyState } from './key';

export type MarketLists = readonly MarketList<unknown>[];

/** What stands between some lists and fresh data. The first that applies is the one to fix. */
export type Obstacle =
  | { kind: 'key'; rejected: boolean }
  | { kind: 'offline' }
  | { kind: 'problem'; problem: MarketProblem; retry: NextStep }
  | { kind: 'slow' };

/** A request may take a minute on each host, and the player should not wait that long in the dark. */
const PATIENCE_MS = 8000;

export function useTakingLong(waiting: boolean): boolean {
  const [long, setLong] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLong(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLong(false);
    };
  }, [waiting]);
  return long;
}

export function useObstacle(lists: MarketLists): Obstacle | null {
  const sample = useSampleMode();
  const key = useKeyState();
  const offline = useOffline();
  const slow = useTakingLong(lists.some(({ refreshing }) => refreshing));
  if (!sample) {
    if (key === 'missing' || key === 'rejected')
      return { kind: 'key', rejected: key === 'rejected' };
    if (offline) return { kind: 'offline' };
  }
  // A rejection from before the key was accepted is no news while the list is fetched again.
  const failed = lists.filter(
    ({ problem, refreshing }) => problem && !(refreshing && problem.kind === 'keyRejected'),
  );
  const problem = failed[0]?.problem;
  if (!problem) return slow ? { kind: 'slow' } : null;
  const retry = {
    label: failed.some(({ refreshing }) => refreshing) ? 'Trying…' : 'Try again',
    onPress: () => Promise.all(failed.map((list) => list.refresh())),
  };
  return { kind: 'problem', problem, retry };
}

/** When a screen's data was fetched: its prices if it has any, or else its first list. */
export const fetchTime = (lists: MarketLists): number | null =>
  (lists.find(({ name }) => name === 'prices') ?? lists[0])?.fetchedAt ?? null;
