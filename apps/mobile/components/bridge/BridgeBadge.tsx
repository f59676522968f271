import { useNavigation } from '@react-navigation/native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { STATUS_LOOKS, useBridgeStatus } from '@/lib/bridge/status';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';

/** The live connection's state, at the foot of the sidebar. */
export function BridgeBadge() {
  const navigation = useNavigation();
  const { folded } = useFormFactor();
  const styles = useStyles();
  const { colors } = useScheme();
  const status = useBridgeStatus();
  const { label, icon } = STATUS_LOOKS[status];
  const ink = { color: colors.sidebarText, maxFontSizeMultiplier: 1.4 };
  return (
    <Touchable
      aria-label={`Bridge: ${label}`}
      onPress={() => navigation.navigate('BridgePairing')}
      style={[styles.badge, status === 'connected' && styles.live]}
    >
      <Icon name={icon} size={22} color={colors.sidebarText} />
      {!folded && (
        <Column grow gap="none">
          <Text variant="overline" {...ink}>
            Bridge
          </Text>
          <Text variant="label" {...ink}>
            {label}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.sidebarActive,
    borderRadius: corner.md,
  },
  live: { backgroundColor: colors.sidebarActive },
}));
