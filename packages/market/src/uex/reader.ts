import type { z } from 'zod';
import { MarketError, type ReplyFlaw } from '../problem';

export type Params = Record<string, number>;

/**
 * Where replies come from: the network, or saved files. It gives the `data` of one reply, or
 * undefined when a set of saved replies lacks that one.
 */
export type ReplySource = (
  resource: string,
  params: Params,
  signal?: AbortSignal,
) => Promise<unknown>;

interface RowOptions {
  params?: Params;
  /** The list only adds detail, so saved replies need not include it. */
  optional?: boolean;
  /** The provider really has no rows for some parameters. */
  mayBeEmpty?: boolean;
}

/** About one frame's work on a phone. */
const ROWS_PER_SLICE = 1000;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Reads the rows for one call of the adapter, and counts those that it had to skip. */
export class RowReader {
  skipped = 0;
  /** Optional lists that the saved replies did not have. */
  readonly absent = new Set<string>();

  constructor(
    private readonly source: ReplySource,
    private readonly signal?: AbortSignal,
  ) {}

  async rows<Row>(
    resource: string,
    schema: z.ZodType<Row>,
    { params = {}, optional = false, mayBeEmpty = false }: RowOptions = {},
  ): Promise<Row[]> {
    const data = await this.source(resource, params, this.signal);
    if (data === undefined && optional) {
      this.absent.add(resource);
      return [];
    }
    // An empty result comes as [], null or false, depending on the endpoint.
    const given = data || [];
    if (!Array.isArray(given)) throw flawed('broken', resource);
    if (given.length === 0 && !mayBeEmpty) throw flawed('empty', resource);

    const rows: Row[] = [];
    for (let index = 0; index < given.length; index++) {
      if (index > 0 && index % ROWS_PER_SLICE === 0) await letScreenDraw();
      const parsed = schema.safeParse(given[index]);
      if (parsed.success) rows.push(parsed.data);
    }
    // Mostly bad rows mean a changed format, and the few good ones must not replace a full cache.
    if (rows.length < given.length / 2) throw flawed('broken', resource);
    this.skipped += given.length - rows.length;
    return rows;
  }
}

export const flawed = (flaw: ReplyFlaw, resource: string): MarketError =>
  new MarketError({ kind: 'badReply', flaw }, resource);
