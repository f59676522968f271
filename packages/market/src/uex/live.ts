import type { MarketData } from '../market-data';
import { problemOf, type MarketProblem } from '../problem';
import { KEY_TEST, uexAdapter } from './adapter';
import { download, LIMITS, type Limits } from './download';
import type { ReplySource } from './reader';
import { openReply } from './reply';

/** Both serve the same data, and each has failed for some players while the other worked. */
export const UEX_HOSTS = ['https://api.uexcorp.uk/2.0/', 'https://api.uexcorp.space/2.0/'];

/** A small public list, which shows that the provider answers where the key test cannot. */
const KEYLESS_TEST = 'jump_points';

export interface LiveOptions extends Partial<Limits> {
  key: string;
  now: () => number;
  hosts?: readonly string[];
  /** A browser sends the key only if the provider allows that header, which is unconfirmed. */
  inBrowser?: boolean;
}

const otherHostMayDo = (problem: MarketProblem) =>
  problem.kind === 'badReply'
    ? problem.flaw !== 'oversized'
    : ['unreachable', 'timeout', 'blocked', 'serverFault'].includes(problem.kind);

function acrossHosts(
  key: string | null,
  { now, hosts = UEX_HOSTS, ...limits }: Omit<LiveOptions, 'key' | 'inBrowser'>,
): ReplySource {
  let working = hosts[0]!;
  return async (resource, asked, signal) => {
    // Replies are marked cacheable, and a cached success would pass a later bad key.
    const params = resource === KEY_TEST ? { ...asked, at: now() } : asked;
    let failure: unknown;
    for (const host of new Set([working, ...hosts])) {
      try {
        const request = { ...LIMITS, ...limits, host, resource, params, key, signal };
        const { status, body } = await download(request);
        const data = openReply(resource, status, body);
        working = host;
        return data;
      } catch (error) {
        if (!otherHostMayDo(problemOf(error))) throw error;
        // An answer from either host says more than the other's silence.
        if (!failure || problemOf(failure).kind === 'unreachable') failure = error;
      }
    }
    throw failure;
  };
}

/** UEX over the network, with the player's key. */
export function liveMarket({ key, inBrowser = false, ...options }: LiveOptions): MarketData {
  const withKey = acrossHosts(key, options);
  const withoutKey = acrossHosts(null, options);
  let withheld = false;
  const source: ReplySource = async (resource, params, signal) => {
    const isTest = resource === KEY_TEST;
    if (withheld && !isTest) return withoutKey(resource, params, signal);
    try {
      const data = await withKey(resource, params, signal);
      withheld = false;
      return data;
    } catch (error) {
      // A page cannot tell a refused preflight from a dead network, except by asking without one.
      if (!inBrowser || problemOf(error).kind !== 'unreachable') throw error;
      const data = await (isTest
        ? withoutKey(KEYLESS_TEST, {}, signal)
        : withoutKey(resource, params, signal));
      withheld = true;
      return data;
    }
  };
  return { ...uexAdapter(source), withholdsKey: () => withheld };
}
