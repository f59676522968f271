import type { MarketData } from '@companion/market/market-data';
import { problemOf, type MarketProblem } from '@companion/market/problem';
import { liveMarket } from '@companion/market/uex/live';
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

export type KeyState = 'loading' | 'missing' | 'rejected' | 'valid';

/** The provider under one key. Only `market` holds the key, so no screen can show it. */
export interface Session {
  market: MarketData;
  /** Aborted when the key is replaced or cleared. */
  requests: AbortController;
}

/** Undefined until secure storage has been read, and null without a key. */
const useSession = create<{ session?: Session | null }>(() => ({}));

/** The provider has refused good keys under load, so a rejected key is marked and kept. */
const rejectedPreference = definePreference('marketKeyRejected', z.boolean(), false);

const sessionWith = (key: string): Session => ({
  market: liveMarket({ key, now: () => Date.now() }),
  requests: new AbortController(),
});

export const currentSession = (): Session | null => useSession.getState().session ?? null;

export function useKeyState(): KeyState {
  const session = useSession((state) => state.session);
  const [rejected] = usePreference(rejectedPreference);
  if (!session) return session === undefined ? 'loading' : 'missing';
  return rejected ? 'rejected' : 'valid';
}

export async function markKey(session: Session | null, rejected: boolean): Promise<void> {
  if (session !== currentSession() || preferenceValue(rejectedPreference) === rejected) return;
  await setPreference(rejectedPreference, rejected);
}

async function switchTo(session: Session | null): Promise<void> {
  const previous = currentSession();
  void queries.cancelQueries({ queryKey: LIVE_LISTS });
  previous?.requests.abort();
  useSession.setState({ session });
  await markKey(session, false);
  if (session) void queries.refetchQueries({ queryKey: LIVE_LISTS, type: 'active', stale: true });
}

const problemWith = ({ market, requests }: Session): Promise<MarketProblem | null> =>
  market.testKey({ signal: requests.signal }).then(() => null, problemOf);

/** Stores the key if the provider accepts it. Otherwise the present key stays. */
export async function adoptKey(key: string): Promise<MarketProblem | null> {
  const session = sessionWith(key);
  const problem = await problemWith(session);
  if (problem) return problem;
  await writeSecret('marketKey', key);
  await switchTo(session);
  return null;
}

export async function retestKey(): Promise<MarketProblem | null> {
  const session = currentSession();
  if (!session) return { kind: 'keyRejected' };
  const problem = await problemWith(session);
  if (!problem || problem.kind === 'keyRejected') await markKey(session, problem !== null);
  return problem;
}

export async function clearKey(): Promise<void> {
  await eraseSecret('marketKey');
  await switchTo(null);
}

/** Reads the stored key, and gives a rejected one another chance. */
export async function loadKey(): Promise<void> {
  useSession.setState({ session: undefined });
  const key = await readSecret('marketKey').catch(reportFailure);
  useSession.setState({ session: key ? sessionWith(key) : null });
  if (key && preferenceValue(rejectedPreference)) await retestKey();
}
