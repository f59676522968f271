import type { Listing } from '@companion/rules/trade';
import type { MarketSide } from '@companion/shared/market';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemList } from '@/components/data/ItemList';
import { Section } from '@/components/layout/Section';
import { SwitchedPanes } from '@/components/layout/SwitchedPanes';
import { UexCredit } from '@/components/market/UexCredit';
import { PriceButton } from '@/components/sightings/PriceButton';
import { useCardStyle } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Box, Row } from '@/components/ui/Flex';
import { Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import type { PillProps } from '@/lib/theme/parts';
import { space } from '@/lib/theme/tokens';

interface ListingListProps extends Record<MarketSide, readonly Listing[]> {
  describe: (listing: Listing) => { name: ReactNode; detail?: string; pills: PillProps[] };
}

/** What the player can buy beside what they can sell. It fills its page. */
export function ListingList({ describe, ...sides }: ListingListProps) {
  const { twoPanes } = useFormFactor();
  const card = useCardStyle();
  const [chosen, choose] = useState<MarketSide>(sides.buy.length > 0 ? 'buy' : 'sell');
  const titleOf = (side: MarketSide) => `You can ${side} (${sides[side].length})`;

  function row(listing: Listing) {
    const { name, detail, pills } = describe(listing);
    return (
      <Row wrap testID="listing" style={[card, styles.row]}>
        <Box style={styles.words}>
          <Text variant="strong">{name}</Text>
          {!!detail && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
          <Row wrap gap="xs">
            <Pills of={pills} />
          </Row>
        </Box>
        <PriceButton quoted={listing} />
      </Row>
    );
  }
  const list = (side: MarketSide) => (
    <ItemList
      items={sides[side]}
      keyOf={({ quote }) => `${quote.terminalId} ${quote.commodityId}`}
      render={row}
      header={twoPanes && <Section title={titleOf(side)} />}
      footer={<UexCredit />}
      empty={<EmptyView icon="pricetag-outline" title="No prices are reported" />}
    />
  );
  return (
    <SwitchedPanes
      label="Side"
      options={(['buy', 'sell'] as const).map((value) => ({ value, label: titleOf(value) }))}
      value={chosen}
      onChange={choose}
      left={list('buy')}
      right={list('sell')}
    />
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingLeft: space.lg },
  words: { flexGrow: 1, flexBasis: '45%' },
});
