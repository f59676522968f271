import { auec } from '@companion/shared/format';
import type { Location } from '@companion/shared/market';
import { useNavigation } from '@react-navigation/native';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { MarketGate } from '@/components/market/MarketGate';
import { PriceAge } from '@/components/market/PriceAge';
import { UexCredit } from '@/components/market/UexCredit';
import { EmptyView } from '@/components/ui/EmptyView';
import { useWares } from '@/lib/market/hooks';

const PILLS = { buy: [], sell: [{ label: 'Buys from you' }], rent: [{ label: 'To rent' }] };

/** What a shop, pump, dealer or ore buyer deals in. It fills its page. */
export function TerminalWares({ terminal }: { terminal: Location }) {
  const navigation = useNavigation();
  const wares = useWares(terminal);
  const nothing =
    terminal.terminal?.service === 'refinery'
      ? 'A refinery takes ore to refine, and sells nothing'
      : 'Nobody has reported a price here';
  return (
    <MarketGate lists={[wares]} fill>
      <ItemList
        items={wares.data ?? []}
        keyOf={({ name, side }) => `${side} ${name}`}
        render={({ name, side, price, observedAt, itemId }) => (
          <ItemRow
            title={name}
            figure={auec(price)}
            pills={PILLS[side]}
            chevron={!!itemId}
            onPress={itemId ? () => navigation.navigate('ShopItem', { itemId }) : undefined}
          >
            <PriceAge observedAt={observedAt} />
          </ItemRow>
        )}
        empty={<EmptyView icon="pricetag-outline" title={nothing} />}
        footer={<UexCredit />}
      />
    </MarketGate>
  );
}
