import type { CallOptions, Fetched, MarketData } from '../market-data';
import { readHulls } from './hulls';
import { readLocations } from './locations';
import { readPrices } from './prices';
import { RowReader, type ReplySource } from './reader';
import { readShop } from './shop';
import { readTravel } from './travel';
import { readWares } from './wares';

/** The cheapest call that needs the key. The provider's lists answer without one. */
export const KEY_TEST = 'commodities_averages';

/** UEX as `MarketData`, whether its replies come from the network or from saved files. */
export function uexAdapter(source: ReplySource): MarketData {
  const call =
    <List>(read: (reader: RowReader, held: CallOptions) => Promise<List>) =>
    async (options: CallOptions = {}): Promise<Fetched<List>> => {
      const requests = new AbortController();
      const cancel = () => requests.abort();
      if (options.signal?.aborted) cancel();
      options.signal?.addEventListener('abort', cancel);
      try {
        const reader = new RowReader(source, requests.signal);
        const list = await read(reader, options);
        return { list, skipped: reader.skipped };
      } finally {
        // Once one request of a call has failed, the others would only use up the quota.
        cancel();
        options.signal?.removeEventListener('abort', cancel);
      }
    };
  const locations = async (reader: RowReader, held: CallOptions) =>
    held.locations ?? readLocations(reader);
  const hulls = async (reader: RowReader, held: CallOptions) => held.hulls ?? readHulls(reader);

  return {
    async testKey({ signal } = {}) {
      await source(KEY_TEST, { id_commodity: 1 }, signal);
    },
    withholdsKey: () => false,
    // No reader is named outside its call, so the app builds their schemas only when it fetches.
    hulls: call((reader) => readHulls(reader)),
    locations: call((reader) => readLocations(reader)),
    prices: call((reader, held) => readPrices(reader, locations(reader, held))),
    travel: call(async (reader, held) => readTravel(reader, await locations(reader, held))),
    shopStock: call((reader, held) =>
      readShop(reader, locations(reader, held), hulls(reader, held)),
    ),
    wares: (terminal, options) =>
      call((reader, held) => readWares(reader, terminal, () => hulls(reader, held)))(options),
  };
}
