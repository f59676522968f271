import { figure } from '@companion/shared/format';
import type { QuoteSide } from '@companion/shared/market';
import { use } from 'react';
import { PriceAge } from '@/components/market/PriceAge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { amountLabel, SIDE_WORDS } from '@/lib/sightings/words';
import type { PillProps } from '@/lib/theme/parts';
import { useTextScale } from '@/lib/theme/textScale';
import { corner, LARGE_TEXT_SCALE, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { OpenSighting } from './SightingHost';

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
  const open = use(OpenSighting);
  const { quote, side, price } = quoted;
  return (
    <Touchable
      accessibilityHint="Enter what the kiosk shows"
      onPress={() => open({ terminalId: quote.terminalId, commodityId: quote.commodityId, side })}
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
