import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/parts';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';

interface KeyCapProps {
  label: string;
  /** Shown in place of the label, which makes the cap one of a set of radio buttons. */
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
}

/** A square choice, for a keyboard key or an icon. A chosen one is drawn pressed down. */
export function KeyCap({ label, icon, selected, onPress }: KeyCapProps) {
  const styles = useStyles();
  const { colors } = useScheme();
  const ink = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={icon ? 'radio' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.cap, selected && styles.selected]}
    >
      {icon ? (
        <Icon name={icon} size={24} color={ink} />
      ) : (
        <Text variant="strong" color={ink}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  cap: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.sm,
    backgroundColor: tones.neutral.wash,
    boxShadow: `inset 0 -3px 0 ${colors.pressed}`,
  },
  selected: { backgroundColor: colors.primary, boxShadow: `inset 0 3px 0 ${colors.scrim}` },
}));
