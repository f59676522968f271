import type { Buyer } from '@companion/rules/cargo';
import { dotted, figure } from '@companion/shared/format';
import { isLawless, sideOf, type Location } from '@companion/shared/market';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { PriceAge } from '@/components/market/PriceAge';
import { OpenSighting } from '@/components/sightings/SightingHost';
import { FigureLine } from '@/components/ui/FigureLine';
import { Box } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { amountLabel } from '@/lib/sightings/words';
import { space } from '@/lib/theme/tokens';
import { LAWLESS_PILL } from '@/lib/trade/badges';
import { priceLabel } from '@/lib/trade/wording';

interface BuyerRowProps {
  buyer: Buyer;
  title: string | undefined;
  system?: Location;
  /** The cargo on offer, which the buyer may not take all of. */
  scu: number;
}

export function BuyerRow({ buyer, title, system, scu }: BuyerRowProps) {
  const openSighting = use(OpenSighting);
  const { quote, price, takesScu, value } = buyer;
  const { terminalId, commodityId } = quote;
  const bid = sideOf(quote, 'sell')!;
  const full = takesScu === 0;
  return (
    <Box role="listitem">
      <Touchable
        accessibilityHint="Enter what the kiosk shows"
        onPress={() => openSighting({ terminalId, commodityId, side: 'sell' })}
        style={styles.row}
      >
        <FigureLine words={<Text variant="label">{title}</Text>}>
          <Text variant="label">{`${priceLabel(price)} each`}</Text>
          <PriceAge observedAt={bid.observedAt} seen={bid.seen} />
        </FigureLine>
        <FigureLine
          words={
            <Text variant="small" tone={takesScu < scu && !full ? 'warn' : 'muted'}>
              {dotted(system?.name, !full && amountLabel(bid))}
            </Text>
          }
        >
          {isLawless(system) && <Pill {...LAWLESS_PILL} />}
          {full ? (
            <Pill label="No room" tone="warn" />
          ) : (
            <Text variant="small" tone="muted">{`pays ${figure(value)}`}</Text>
          )}
        </FigureLine>
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });
