import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Fetched, MarketData } from '@companion/market/market-data';
import { MarketError } from '@companion/market/problem';
import { uexAdapter } from '@companion/market/uex/adapter';
import { idIn } from '@companion/market/uex/ids';
import { openReply } from '@companion/market/uex/reply';
import type { Location, PriceList, TravelTable } from '@companion/shared/market';
import { answer, type ReplyFiles } from '@companion/testing/provider-files';
import { recordedFiles } from '@companion/testing/provider-recordings';

export { providerNumber } from '@companion/market/uex/ids';

export const terminalId = (number: number): string => idIn('terminal', number);

export interface LoadedMarket {
  locations: readonly Location[];
  prices: PriceList;
  /** Empty where the replies hold no distances. */
  travel: TravelTable;
}

/** The app's own adapter, reading saved replies instead of the network. */
export const marketOver = (files: ReplyFiles): MarketData =>
  uexAdapter(async (resource, params) => {
    const body = answer(files, resource, params);
    return body === undefined ? undefined : openReply(resource, 200, body);
  });

/** Takes a folder of replies, or replies in memory such as `enlarged(recordedFiles())`. */
export async function loadMarket(from: string | ReplyFiles): Promise<LoadedMarket> {
  if (typeof from === 'string' && !existsSync(from)) throw new Error(`No such folder: ${from}`);
  const files = typeof from === 'string' ? recordedFiles(from) : from;
  const market = marketOver(files);

  async function listOf<List>(call: Promise<Fetched<List>>): Promise<List> {
    try {
      return (await call).list;
    } catch (cause) {
      if (!(cause instanceof MarketError) || !cause.resource) throw cause;
      const reason = files(cause.resource) === undefined ? 'The file is missing.' : cause.message;
      throw new Error(`${cause.resource}.json: ${reason}`, { cause });
    }
  }
  const locations = await listOf(market.locations());
  return {
    locations,
    prices: await listOf(market.prices({ locations })),
    travel: await listOf(market.travel({ locations })),
  };
}

/** Loads the folder named by `--market DIR`, and gives the other arguments back as `files`. */
export async function marketFromArgs(args: string[]): Promise<LoadedMarket & { files: string[] }> {
  const options = { market: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (!values.market) throw new Error('Name the folder of market replies with --market DIR.');
  return { ...(await loadMarket(values.market)), files: positionals };
}
