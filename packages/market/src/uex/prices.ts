import type { Location, PriceList, PriceQuote } from '@companion/shared/market';
import { z } from 'zod';
import { amount, flag, id, looseText, milliseconds, name, numbersIn } from './fields';
import { idIn } from './ids';
import { terminalIdsIn } from './locations';
import { flawed, type RowReader } from './reader';

const commodityRow = z.object({ id, name, is_illegal: flag });

const quoteRow = z.object({
  id_terminal: id,
  id_commodity: id,
  price_buy: amount,
  price_buy_avg: amount,
  price_sell: amount,
  price_sell_avg: amount,
  scu_buy: amount,
  scu_sell: amount,
  scu_sell_avg: amount,
  scu_sell_stock: amount,
  status_sell: amount,
  container_sizes: looseText,
  date_modified: amount,
});

type QuoteRow = z.infer<typeof quoteRow>;

/** The newest row for each side of one terminal's trade in one commodity. */
interface Sides {
  offer?: QuoteRow;
  bid?: QuoteRow;
}

const WAREHOUSE_FULL = 7;

const newer = (kept: QuoteRow | undefined, row: QuoteRow) =>
  kept && kept.date_modified > row.date_modified ? kept : row;

/** The room left in the buyer's warehouse. A size of 0, as on most rows, means "not reported". */
function demandOf(bid: QuoteRow): number | null {
  if (bid.status_sell === WAREHOUSE_FULL) return 0;
  if (bid.scu_sell > 0) return Math.max(0, bid.scu_sell - bid.scu_sell_stock);
  return bid.scu_sell_avg || null;
}

function newestSides(rows: QuoteRow[]): Iterable<Sides> {
  const pairs = new Map<string, Sides>();
  for (const row of rows) {
    if (!row.price_buy && !row.price_sell) continue;
    const key = `${row.id_terminal} ${row.id_commodity}`;
    let sides = pairs.get(key);
    if (!sides) pairs.set(key, (sides = {}));
    if (row.price_buy) sides.offer = newer(sides.offer, row);
    if (row.price_sell) sides.bid = newer(sides.bid, row);
  }
  return pairs.values();
}

export async function readPrices(
  reader: RowReader,
  locations: Promise<readonly Location[]>,
): Promise<PriceList> {
  const [goods, rows, terminalIds] = await Promise.all([
    reader.rows('commodities', commodityRow),
    reader.rows('commodities_prices_all', quoteRow),
    locations.then(terminalIdsIn),
  ]);
  const commodities = new Map(
    goods.map((row) => [row.id, { id: String(row.id), name: row.name, illegal: row.is_illegal }]),
  );
  const boxSets = new Map<string | null, number[]>();
  const quotes: PriceQuote[] = [];
  for (const { offer, bid } of newestSides(rows)) {
    const row = (offer ?? bid)!;
    const terminalId = idIn('terminal', row.id_terminal);
    const commodity = commodities.get(row.id_commodity);
    if (!commodity || !terminalIds.has(terminalId)) continue;
    let boxSizes = boxSets.get(row.container_sizes);
    if (!boxSizes) boxSets.set(row.container_sizes, (boxSizes = numbersIn(row.container_sizes)));
    const demandScu = bid ? demandOf(bid) : null;
    quotes.push({
      terminalId,
      commodityId: commodity.id,
      buy: offer ? offer.price_buy : null,
      sell: bid ? bid.price_sell : null,
      stockScu: offer ? offer.scu_buy : null,
      demandScu,
      demandEstimated: Boolean(demandScu) && bid?.scu_sell === 0,
      boxSizes,
      // Two sides share one age, and the older never passes a stale price off as fresh.
      observedAt: milliseconds(Math.min(row.date_modified, (bid ?? row).date_modified)),
      ...(offer?.price_buy_avg ? { buyAverage: offer.price_buy_avg } : null),
      ...(bid?.price_sell_avg ? { sellAverage: bid.price_sell_avg } : null),
    });
  }
  if (quotes.length === 0) throw flawed('empty', 'commodities_prices_all');
  return { commodities: [...commodities.values()], quotes };
}
