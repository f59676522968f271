import type { MarketData } from '../market-data';
import { MarketError, problemOf, type MarketProblem } from '../problem';
import { KEY_TEST, uexAdapter } from './adapter';
import { download, LIMITS, type Limits } from './download';
import type { ReplySource } from './reader';
import { FIRST_PAUSE_MS, openReply } from './reply';

/** Both serve the same data, and each has failed for some players while the other worked. */
export const UEX_HOSTS = ['https://api.uexcorp.uk/2.0/', 'https://api.uexcorp.space/2.0/'];

const LONGEST_PAUSE_MS = 5 * 60_000;

export interface LiveOptions extends Partial<Limits> {
  key: string;
  now: () => number;
  hosts?: readonly string[];
}

const otherHostMayDo = (problem: MarketProblem) =>
  problem.kind === 'badReply'
    ? problem.flaw !== 'oversized'
    : ['unreachable', 'timeout', 'blocked', 'serverFault'].includes(problem.kind);

function acrossHosts({ key, now, hosts = UEX_HOSTS, ...limits }: LiveOptions): ReplySource {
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

/** After a refusal for quota, nothing is sent until the pause is over. Each new one doubles it. */
function backingOff(source: ReplySource, now: () => number): ReplySource {
  let pauseMs = 0;
  let resumeAt = 0;
  const paused = (resource: string) =>
    new MarketError({ kind: 'rateLimited', retryAfterMs: resumeAt - now() }, resource);
  return async (resource, params, signal) => {
    if (now() < resumeAt) throw paused(resource);
    try {
      const data = await source(resource, params, signal);
      if (now() >= resumeAt) pauseMs = 0;
      return data;
    } catch (error) {
      if (problemOf(error).kind !== 'rateLimited') throw error;
      // Requests that were refused together count as one refusal.
      if (now() >= resumeAt) {
        pauseMs = Math.min(pauseMs * 2 || FIRST_PAUSE_MS, LONGEST_PAUSE_MS);
        resumeAt = now() + pauseMs;
      }
      throw paused(resource);
    }
  };
}

/** UEX over the network, with the player's key. */
export const liveMarket = (options: LiveOptions): MarketData =>
  uexAdapter(backingOff(acrossHosts(options), options.now));
