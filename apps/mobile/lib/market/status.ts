import type { MarketProblem } from '@companion/market/problem';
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
  | { kind: 'problem'; problem: MarketProblem; retry: NextStep };

export function useObstacle(lists: MarketLists): Obstacle | null {
  const sample = useSampleMode();
  const key = useKeyState();
  const offline = useOffline();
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
  if (!problem) return null;
  const retry = {
    label: failed.some(({ refreshing }) => refreshing) ? 'Trying…' : 'Try again',
    onPress: () => Promise.all(failed.map((list) => list.refresh())),
  };
  return { kind: 'problem', problem, retry };
}

/** When the oldest of some lists was fetched. */
export function oldestFetch(lists: MarketLists): number | null {
  const times = lists.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}
