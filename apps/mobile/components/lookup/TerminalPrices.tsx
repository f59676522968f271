import { quotesAt } from '@companion/rules/nav';
import { scu } from '@companion/shared/format';
import type { PriceList, PriceQuote } from '@companion/shared/market';
import { useMemo } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { ILLEGAL_PILL } from '@/components/market/CommodityPicker';
import { PriceAge } from '@/components/market/PriceAge';
import { EmptyView } from '@/components/ui/EmptyView';
import { commoditiesOf } from '@/lib/market/hooks';
import { demandLabel, priceLabel } from '@/lib/trade/wording';

const SIDES = [
  { side: 'buy', title: 'You can buy' },
  { side: 'sell', title: 'You can sell' },
] as const;

const stockLabel = ({ stockScu }: PriceQuote) =>
  stockScu === null ? 'stock not reported' : `${scu(stockScu)} in stock`;

export function TerminalPrices({ prices, terminalId }: { prices: PriceList; terminalId: string }) {
  const quotes = useMemo(() => quotesAt(prices.quotes, terminalId), [prices, terminalId]);
  const goods = commoditiesOf(prices);
  const sides = SIDES.filter(({ side }) => quotes[side].length > 0);
  if (sides.length === 0) {
    return <EmptyView icon="pricetag-outline" title="No commodity prices are reported here" />;
  }
  return sides.map(({ side, title }) => (
    <Section key={side} title={title}>
      {quotes[side].map((quote) => (
        <ItemRow
          key={quote.commodityId}
          title={goods.name(quote.commodityId)}
          detail={side === 'buy' ? stockLabel(quote) : demandLabel(quote)}
          figure={`${priceLabel(quote[side]!)} / SCU`}
          pills={goods.byId(quote.commodityId)?.illegal ? [ILLEGAL_PILL] : []}
        >
          <PriceAge observedAt={quote.observedAt} />
        </ItemRow>
      ))}
    </Section>
  ));
}
