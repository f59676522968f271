import { quotesAt } from '@companion/rules/nav';
import { figure, scu } from '@companion/shared/format';
import type { PriceList, PriceQuote } from '@companion/shared/market';
import { useMemo } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { PriceAge } from '@/components/market/PriceAge';
import { Blank } from '@/components/ui/Blank';
import { commoditiesOf } from '@/lib/market/hooks';

const SIDES = [
  { side: 'buy', title: 'You can buy' },
  { side: 'sell', title: 'You can sell' },
] as const;

function quantityOf(side: 'buy' | 'sell', { stockScu, demandScu, demandEstimated }: PriceQuote) {
  if (side === 'buy') return stockScu === null ? 'stock not reported' : `${scu(stockScu)} in stock`;
  if (demandScu === null) return 'demand not reported';
  return `demand ${demandEstimated ? 'about ' : ''}${scu(demandScu)}`;
}

export function TerminalPrices({ prices, terminalId }: { prices: PriceList; terminalId: string }) {
  const quotes = useMemo(() => quotesAt(prices.quotes, terminalId), [prices, terminalId]);
  const goods = commoditiesOf(prices);
  const sides = SIDES.filter(({ side }) => quotes[side].length > 0);
  if (sides.length === 0) {
    return <Blank icon="pricetag-outline" title="No commodity prices are reported here" />;
  }
  return sides.map(({ side, title }) => (
    <Section key={side} title={title}>
      {quotes[side].map((quote) => (
        <ItemRow
          key={quote.commodityId}
          title={goods.name(quote.commodityId)}
          detail={quantityOf(side, quote)}
          figure={`${figure(quote[side]!, 2)} / SCU`}
          pills={goods.byId(quote.commodityId)?.illegal ? [{ label: 'Illegal', tone: 'bad' }] : []}
        >
          <PriceAge observedAt={quote.observedAt} />
        </ItemRow>
      ))}
    </Section>
  ));
}
