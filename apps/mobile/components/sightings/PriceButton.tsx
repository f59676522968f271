import { figure } from '@companion/shared/format';
import type { QuoteSide } from '@companion/shared/market';
import { useState } from 'react';
import { PriceAge } from '@/components/market/PriceAge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Kiosk } from '@/lib/sightings/store';
import { amountLabel, SIDE_WORDS } from '@/lib/sightings/words';
import type { PillProps } from '@/lib/theme/parts';
import { useTextScale } from '@/lib/theme/textScale';
import { corner, LARGE_TEXT_SCALE, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { SightingSheet } from './SightingSheet';

/** A price with its amount and age. A tap corrects it. */
export function PriceButton({
  quoted,
  pills,
}: {
  quoted: QuoteSide;
  pills?: readonly PillProps[];
}) {
  const styles = useStyles();
  const large = useTextScale() >= LARGE_TEXT_SCALE;
  // Kept from the tap, since a list may reuse this row for another price meanwhile.
  const [kiosk, setKiosk] = useState<Kiosk>();
  const { quote, side, price } = quoted;
  return (
    <>
      <Touchable
        accessibilityHint="Enter what the kiosk shows"
        onPress={() =>
          setKiosk({ terminalId: quote.terminalId, commodityId: quote.commodityId, side })
        }
        style={[styles.price, large && styles.wide]}
      >
        <Text variant="label">{`${SIDE_WORDS[side].verb} ${figure(price, 2)}`}</Text>
        <PriceAge observedAt={quoted.observedAt} seen={quoted.seen} />
        <Text variant="small" tone={quoted.scu === 0 ? 'warn' : 'muted'}>
          {amountLabel(quoted)}
        </Text>
        {pills?.map(({ label, tone }) => (
          <Text key={label} variant="small" tone={tone}>
            {label}
          </Text>
        ))}
      </Touchable>
      {kiosk && <SightingSheet {...kiosk} onClose={() => setKiosk(undefined)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  price: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corner.md,
  },
  wide: { flexBasis: '100%' },
}));
