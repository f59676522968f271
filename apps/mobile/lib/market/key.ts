import { BackOff } from '@companion/market/back-off';
import type { MarketData } from '@companion/market/market-data';
import { MarketError, problemOf, type MarketProblem } from '@companion/market/problem';
import { liveMarket } from '@companion/market/uex/live';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import {
  definePreference,
  preferenceValue,
  setPreference,
  usePreference,
} from '@/lib/db/preferences';
import { reportFailure } from '@/lib/feedback/toast';
import { queries } from '@/lib/queries';
import { eraseSecret, readSecret, writeSecret } from '@/lib/storage/secrets';
import { LIVE_LISTS } from './lists';

/** `unchecked` is a key that the browser would not send. */
export type Verdict = 'valid' | 'unchecked' | 'rejected';
export type KeyState = Verdict | 'missing';

export const isUsable = (key: KeyState): boolean => key === 'valid' || key === 'unchecked';

const RETEST_MS = 5 * millisecondsInMinute;

/** The provider under one key. Only `market` holds the key, so no screen can show it. */
interface Session {
  market: MarketData;
  backOff: BackOff;
  /** Aborted when the key is replaced or cleared. */
  requests: AbortController;
}

/** Null without a key. */
const useSession = create<{ session: Session | null }>(() => ({ session: null }));

/** The provider has refused good keys under load, so a rejected key is marked and kept. */
const rejectedPreference = definePreference('marketKeyRejected', z.boolean(), false);
const uncheckedPreference = definePreference('marketKeyUnchecked', z.boolean(), false);

const sessionWith = (key: string): Session => ({
  market: liveMarket({ key, now: () => Date.now(), inBrowser: Platform.OS === 'web' }),
  backOff: new BackOff(() => performance.now()),
  requests: new AbortController(),
});

const currentSession = (): Session | null => useSession.getState().session;

export function useKeyState(): KeyState {
  const session = useSession((state) => state.session);
  const [rejected] = usePreference(rejectedPreference);
  const [unchecked] = usePreference(uncheckedPreference);
  if (!session) return 'missing';
  return rejected ? 'rejected' : unchecked ? 'unchecked' : 'valid';
}

async function markKey(session: Session | null, verdict: Verdict): Promise<void> {
  if (session !== currentSession()) return;
  const marks = [
    [uncheckedPreference, verdict === 'unchecked'],
    [rejectedPreference, verdict === 'rejected'],
  ] as const;
  for (const [mark, on] of marks) if (preferenceValue(mark) !== on) await setPreference(mark, on);
}

const verdictAfterTest = (session: Session | null) =>
  session?.market.withholdsKey() ? 'unchecked' : 'valid';

/** Every call with the stored key goes through here, for its back-off and for the key's state. */
export async function callProvider<Result>(
  name: string,
  call: (market: MarketData, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const session = currentSession();
  if (!session) throw new MarketError({ kind: 'cancelled' });
  const { market, backOff, requests } = session;
  try {
    const result = await backOff.run(name, () => call(market, requests.signal));
    if (market.withholdsKey()) await markKey(session, 'unchecked');
    return result;
  } catch (error) {
    if (problemOf(error).kind === 'keyRejected') await markKey(session, 'rejected');
    throw error;
  }
}

export const retryDelay = (name: string): number | false =>
  currentSession()?.backOff.delayOf(name) ?? false;

async function switchTo(session: Session | null): Promise<void> {
  const previous = currentSession();
  void queries.cancelQueries({ queryKey: LIVE_LISTS });
  previous?.requests.abort();
  useSession.setState({ session });
  await markKey(session, verdictAfterTest(session));
  if (session) void queries.refetchQueries({ queryKey: LIVE_LISTS, type: 'active', stale: true });
}

/** Stores the key if it passes its test before `signal` aborts. Otherwise the present key stays. */
export async function adoptKey(key: string, signal: AbortSignal): Promise<MarketProblem | null> {
  const session = sessionWith(key);
  const problem = await session.market.testKey({ signal }).then(() => null, problemOf);
  if (problem) return problem;
  await writeSecret('marketKey', key);
  await switchTo(session);
  return null;
}

/** Rejects with the problem, where the key does not pass. */
export async function retestKey(): Promise<Verdict> {
  const session = currentSession();
  await callProvider('testKey', (market, signal) => market.testKey({ signal }));
  const verdict = verdictAfterTest(session);
  await markKey(session, verdict);
  return verdict;
}

/** True if the key was rejected, and has now passed. */
export const retestRejectedKey = async (): Promise<boolean> =>
  preferenceValue(rejectedPreference) && retestKey().then(isUsable, () => false);

/** Gives a rejected key another chance at once, and then on a slow timer. */
export function useKeyRetests(): void {
  useQuery({
    queryKey: ['market', 'keyRetest'],
    queryFn: retestRejectedKey,
    enabled: useKeyState() === 'rejected',
    staleTime: RETEST_MS,
    refetchInterval: RETEST_MS,
  });
}

export async function clearKey(): Promise<void> {
  await eraseSecret('marketKey');
  await switchTo(null);
}

export async function loadKey(): Promise<void> {
  const key = await readSecret('marketKey').catch(reportFailure);
  useSession.setState({ session: key ? sessionWith(key) : null });
}
