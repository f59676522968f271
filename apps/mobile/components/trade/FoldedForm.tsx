import { compact, counted, dotted, scu } from '@companion/shared/format';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import type { Found } from '@/lib/trade/search';

/** The form as one line, over the list once the form itself has scrolled away. */
export function FoldedForm({
  found: { query, market },
  onPress,
}: {
  found: Found;
  onPress: () => void;
}) {
  const styles = useStyles();
  const question = dotted(
    query.startId === null ? 'Anywhere' : market.atlas.name(query.startId),
    scu(query.ship.cargoScu),
    query.budget !== null && compact(query.budget),
    counted(query.maxLegs, 'leg'),
  );
  return (
    <Touchable aria-label={`${question}: change the search`} onPress={onPress} style={styles.bar}>
      <Text variant="label" grow numberOfLines={1}>
        {question}
      </Text>
      <Icon name="options-outline" tone="good" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));
