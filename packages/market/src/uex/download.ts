import axios from 'axios';
import { MarketError, type MarketProblem } from '../problem';
import type { Params } from './reader';

export interface Limits {
  timeoutMs: number;
  maxBytes: number;
}

/** The provider has been seen to take 43 s, and its largest list of ours is 1.1 MB. */
export const LIMITS: Limits = { timeoutMs: 60_000, maxBytes: 24_000_000 };

export interface Download extends Limits {
  host: string;
  resource: string;
  params: Params;
  key: string | null;
  signal?: AbortSignal;
}

const OVERSIZED: MarketProblem = { kind: 'badReply', flaw: 'oversized' };

/** One GET. Axios's errors hold the request's headers, so none of them leaves this function. */
export async function download(request: Download): Promise<{ status: number; body: string }> {
  const { host, resource, params, key, signal, timeoutMs, maxBytes } = request;
  const transfer = new AbortController();
  let stoppedFor: MarketProblem | undefined;
  const stop = (problem: MarketProblem) => {
    stoppedFor ??= problem;
    transfer.abort();
  };
  const cancel = () => stop({ kind: 'cancelled' });
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  // Axios's own time-out and size limit each hold for only some of its transports.
  const timer = setTimeout(() => stop({ kind: 'timeout' }), timeoutMs);
  try {
    const { status, data } = await axios.get<string>(host + resource, {
      params,
      headers: { Accept: 'application/json', ...(key && { Authorization: `Bearer ${key}` }) },
      responseType: 'text',
      validateStatus: null,
      maxRedirects: 0,
      withCredentials: false,
      signal: transfer.signal,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > maxBytes) stop(OVERSIZED);
      },
    });
    if (data.length <= maxBytes) return { status, body: data };
    stop(OVERSIZED);
  } catch {
    stop({ kind: 'unreachable' });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
  throw new MarketError(stoppedFor!, resource);
}
