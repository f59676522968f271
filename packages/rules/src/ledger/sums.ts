import { groupBy } from '@companion/shared/groups';
import { LOADING_KINDS, type Deal, type DealKind } from '@companion/shared/ledger';

/** The game counts cargo in millionths of an SCU. Rounding there keeps sums free of binary noise. */
export const roundScu = (scu: number): number => Math.round(scu * 1e6) / 1e6 + 0;

export const sum = <Item>(items: readonly Item[], of: (item: Item) => number): number =>
  items.reduce((total, item) => total + of(item), 0);

export const scuOf = (items: readonly { scu: number }[]): number =>
  roundScu(sum(items, ({ scu }) => scu));

export const isLoading = ({ kind }: { kind: DealKind }): boolean =>
  LOADING_KINDS.some((each) => each === kind);

/** What these deals put aboard one ship. */
export const scuLoadedOn = (deals: readonly Deal[], shipId: string): number =>
  scuOf(deals.filter((deal) => deal.shipId === shipId && isLoading(deal)));

export const isTrade = ({ kind }: { kind: DealKind }): boolean => kind === 'buy' || kind === 'sell';

export const priceOf = ({ scu, total }: Pick<Deal, 'scu' | 'total'>): number | null =>
  total === null ? null : total / scu;

/** Oldest first. Cargo comes aboard before it leaves. */
export const inOrder = (deals: readonly Deal[]): Deal[] =>
  [...deals].sort((a, b) => a.at - b.at || Number(isLoading(b)) - Number(isLoading(a)));

export interface LotSums {
  loadedScu: number;
  soldScu: number;
  lostScu: number;
  /** Below 0 when more has left than came aboard. */
  leftScu: number;
  /** The average paid for one SCU, if that is known. */
  unitCost: number | null;
  spent: number;
  income: number;
  /** On what was sold at a known cost, less the cost of what was written off. */
  profit: number;
}

/** The figures of one lot. None depends on the order of its deals. */
export function lotSums(deals: readonly Deal[]): LotSums {
  const scu = { buy: 0, sell: 0, note: 0, unload: 0, writeOff: 0 };
  const total = { ...scu };
  let costedScu = 0;
  for (const deal of deals) {
    scu[deal.kind] = roundScu(scu[deal.kind] + deal.scu);
    total[deal.kind] += deal.total ?? 0;
    if (deal.total !== null && isLoading(deal)) costedScu += deal.scu;
  }
  const [loadedScu, cost] = [roundScu(scu.buy + scu.note), total.buy + total.note];
  const share = (part: number, whole: number) => (whole > 0 ? Math.min(1, part / whole) : 0);
  return {
    loadedScu,
    soldScu: scu.sell,
    lostScu: scu.writeOff,
    leftScu: roundScu(loadedScu - scu.sell - scu.unload - scu.writeOff),
    unitCost: costedScu > 0 ? cost / costedScu : null,
    spent: total.buy,
    income: total.sell,
    profit:
      total.sell * share(costedScu, scu.sell) - cost * share(scu.sell + scu.writeOff, costedScu),
  };
}

export const lotsOf = (deals: readonly Deal[]): Deal[][] => [
  ...groupBy(deals, ({ lotId }) => lotId).values(),
];

export interface ProfitAt {
  at: number;
  profit: number;
}

/** What each sale and write-off added to the profit. `deals` holds whole lots. */
export const profitsOf = (deals: readonly Deal[]): ProfitAt[] =>
  lotsOf(deals).flatMap((lot) => {
    const counted = lot.filter(isLoading);
    let before = 0;
    return inOrder(lot)
      .filter(({ kind }) => kind === 'sell' || kind === 'writeOff')
      .map((deal) => {
        counted.push(deal);
        const profit = lotSums(counted).profit - before;
        before += profit;
        return { at: deal.at, profit };
      });
  });
