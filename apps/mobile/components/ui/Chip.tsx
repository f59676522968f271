import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';
import { Box } from './Flex';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface ChipProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given either way, it makes the chip a checkbox, or a radio button with `role="radio"`. */
  selected?: boolean;
  /** Shows a cross: pressing the chip takes it away. */
  removable?: boolean;
  /** Shares its row evenly with its neighbours, and leaves out the tick to make room. */
  even?: boolean;
}

export function Chip({ label, icon, selected, removable, even, ...tap }: ChipProps) {
  const styles = useStyles();
  const { colors } = useScheme();
  const filled = selected || removable;
  const ink = filled ? colors.onPrimary : colors.text;
  const leading = selected && !even ? 'checkmark' : icon;
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : undefined}
      {...tap}
      style={[styles.target, even && styles.even, tap.style]}
    >
      <Box style={[styles.chip, even && styles.narrow, filled && styles.filled]}>
        {leading && <Icon name={leading} size={16} color={ink} />}
        <Txt kind="label" color={ink}>
          {label}
        </Txt>
        {removable && <Icon name="close" size={16} color={ink} />}
      </Box>
    </Tap>
  );
}

/** Chips that wrap, or with `scroll` keep to one line. */
export function Chips(props: { children: ReactNode; scroll?: boolean; radioLabel?: string }) {
  const { children, scroll, radioLabel } = props;
  const styles = useStyles();
  const chips = (
    <Box
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      style={[styles.chips, !scroll && styles.wrapping]}
    >
      {children}
    </Box>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

export interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => unknown;
  scroll?: boolean;
  even?: boolean;
}

/** One choice out of a few, as chips. The label is for screen readers. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
  even,
}: ChoicesProps<Value>) {
  return (
    <Chips radioLabel={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          even={even}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Chips>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  even: { flexGrow: 1 },
  narrow: { paddingHorizontal: space.xs },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
