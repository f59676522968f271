import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { answer, replyBody, type ReplyFiles } from './provider-files';
import { smallMarket } from './provider-market';

export const VALID_KEY = '0f1e2d3c4b5a69788796a5b4c3d2e1f00f1e2d3c';

const PAGE = '<!DOCTYPE html><html><body><h1>Just a moment</h1></body></html>';
const refusal = (status: string, code: number) => [code, replyBody([], status, code)] as const;

/** Each way to go wrong, as a status and body made from the proper body. */
const FAULTS = {
  rejected: () => refusal('access_denied', 403),
  blocked: () => [403, PAGE],
  rateLimited: () => refusal('requests_limit_reached', 429),
  serverFault: () => refusal('error', 500),
  broken: (body) => [200, body.slice(0, body.length / 2)],
  empty: () => [200, ''],
  noRows: () => [200, replyBody([])],
  html: () => [200, PAGE],
  // Still valid JSON, so that only the size limit can refuse it.
  oversized: (body) => [200, body + ' '.repeat(24_000_000)],
} satisfies Record<string, (body: string) => readonly [number, string]>;

/** `silent` never answers, `dropped` cuts the connection, and `preflight` lets no browser send a key. */
export type Fault = keyof typeof FAULTS | 'silent' | 'dropped' | 'preflight';

export interface ProviderRequest {
  resource: string;
  params: Record<string, string>;
  authorization: string | undefined;
}

export interface ProviderServer {
  /** Stands for `https://api.uexcorp.uk/2.0/`. */
  url: string;
  requests: ProviderRequest[];
  /** Answers from this market from now on. */
  serve(files: ReplyFiles): void;
  /** Answers one resource, or all, in this faulty way until `recover`. */
  fail(fault: Fault, resource?: string): void;
  recover(): void;
  close(): Promise<void>;
}

function send(response: ServerResponse, status: number, body: string) {
  const type = body.startsWith('<') ? 'text/html' : 'application/json';
  response.writeHead(status, { 'content-type': type, 'access-control-allow-origin': '*' });
  response.end(body);
}

/** A stand-in for the provider on loopback. Like the real one, only its key test needs the key. */
export async function startProvider(market = smallMarket()): Promise<ProviderServer> {
  const requests: ProviderRequest[] = [];
  let failure: { fault: Fault; resource?: string } | undefined;

  function properReply({ resource, params, authorization }: ProviderRequest) {
    if (resource === 'commodities_averages') {
      if (!authorization) return refusal('not_allowed', 403);
      if (authorization !== `Bearer ${VALID_KEY}`) return FAULTS.rejected();
      if (!params.id_commodity) return refusal('missing_id_commodity', 400);
      return [200, replyBody([{ id_commodity: Number(params.id_commodity) }])] as const;
    }
    const body = answer(market, resource, params);
    return body === undefined ? ([404, PAGE] as const) : ([200, body] as const);
  }

  const server = createServer(({ method, url = '', headers }, response) => {
    if (method === 'OPTIONS') {
      if (failure?.fault === 'preflight') return send(response, 405, PAGE);
      response.setHeader('access-control-allow-headers', 'authorization');
      return send(response, 204, '');
    }
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const resource = pathname.replace('/2.0/', '');
    const params = Object.fromEntries(searchParams);
    const request = { resource, params, authorization: headers.authorization };
    requests.push(request);
    const fault = (failure?.resource ?? resource) === resource ? failure?.fault : undefined;
    if (fault === 'silent') return;
    if (fault === 'dropped') return void response.destroy();
    const proper = properReply(request);
    const [status, body] = fault && fault !== 'preflight' ? FAULTS[fault](proper[1]) : proper;
    send(response, status, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/2.0/`,
    requests,
    serve: (files) => void (market = files),
    fail: (fault, resource) => void (failure = { fault, resource }),
    recover: () => void (failure = undefined),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
