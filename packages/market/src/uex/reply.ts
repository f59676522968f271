import { z } from 'zod';
import { MarketError, type MarketProblem } from '../problem';

const envelope = z.object({ status: z.string(), data: z.unknown().optional() });

const KEY_REFUSALS = ['not_allowed', 'access_denied'];

function parsedJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function problemIn(status: number, body: string, json: unknown): MarketProblem {
  const verdict = envelope.safeParse(json).data?.status;
  if (status === 429 || verdict === 'requests_limit_reached') return { kind: 'rateLimited' };
  if (status === 401 || status === 403) {
    // Only the provider answers in its envelope; the filter sends a page, or JSON of its own.
    return { kind: verdict === undefined ? 'blocked' : 'keyRejected' };
  }
  if (status !== 200) return { kind: 'serverFault', status };
  if (KEY_REFUSALS.includes(verdict ?? '')) return { kind: 'keyRejected' };
  if (body.trim() === '') return { kind: 'badReply', flaw: 'empty' };
  return { kind: 'badReply', flaw: /^\s*</.test(body) ? 'html' : 'broken' };
}

/** The `data` of a successful reply. Anything else throws the problem that it shows. */
export function openReply(resource: string, status: number, body: string): unknown {
  const json = parsedJson(body);
  const reply = envelope.safeParse(json).data;
  if (status === 200 && reply?.status === 'ok') return reply.data ?? null;
  throw new MarketError(problemIn(status, body, json), resource);
}
