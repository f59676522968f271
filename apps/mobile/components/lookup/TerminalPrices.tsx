import { lookUpTerminal } from '@companion/rules/trade';
import { MarketGate } from '@/components/market/MarketGate';
import { useCommodities, usePrices } from '@/lib/market/hooks';
import { ILLEGAL_PILL } from '@/lib/trade/badges';
import { useNamedMarket } from '@/lib/trade/search';
import { ListingList } from './ListingList';
import { NameLink } from './NameLink';

export function TerminalPrices({ terminalId }: { terminalId: string }) {
  const market = useNamedMarket();
  const goods = useCommodities();
  const found = market && lookUpTerminal(market, terminalId, null);
  return (
    <MarketGate lists={[usePrices()]} fill>
      {found && goods && (
        <ListingList
          buy={found.sells}
          sell={found.buys}
          describe={({ quote: { commodityId } }) => ({
            name: <NameLink commodityId={commodityId}>{goods.name(commodityId)}</NameLink>,
            pills: goods.byId(commodityId)?.illegal ? [ILLEGAL_PILL] : [],
          })}
        />
      )}
    </MarketGate>
  );
}
