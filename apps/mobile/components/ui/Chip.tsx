import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import type { IconName } from '@/lib/theme/parts';
import { scaled } from '@/lib/theme/textScale';
import { corner, LARGE_TEXT_SCALE, space, textVariants } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';
import { Box } from './Flex';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given either way, it makes the chip a checkbox, or a radio button with `role="radio"`. */
  selected?: boolean;
  /** Shows a cross: pressing the chip takes it away. */
  removable?: boolean;
  /** Shares its row evenly with its neighbours, and leaves out the tick to make room. */
  even?: boolean;
}

/** Paper's chip is too low for a thumb and cannot say that it is checked, so a target holds it. */
export function Chip({ label, icon, selected, removable, even, ...target }: ChipProps) {
  const styles = useStyles();
  const { colors } = useScheme();
  const filled = selected || removable;
  const ink = filled ? colors.onPrimary : colors.text;
  const mark = removable ? 'close' : selected && !even ? 'checkmark' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : undefined}
      {...target}
      style={[styles.target, even && styles.even, target.style]}
    >
      <PaperChip
        compact
        // Left out, it is an animated value, whose shadow is worked out at each draw.
        elevation={0}
        accessibilityRole="none"
        icon={mark && (() => <Icon name={mark} size={16} color={ink} />)}
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        style={[styles.chip, filled && styles.filled]}
        textStyle={[styles.label, even && styles.centred, { color: ink }]}
      >
        {label}
      </PaperChip>
    </Touchable>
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
  target: { maxWidth: '100%', pointerEvents: 'box-only' },
  chip: { borderRadius: corner.pill, borderColor: colors.line, backgroundColor: colors.card },
  label: {
    ...textVariants.label,
    ...scaled(textVariants.label, LARGE_TEXT_SCALE),
    marginVertical: 7.5,
  },
  even: { flexGrow: 1 },
  centred: { flexGrow: 1, marginLeft: space.xs, marginRight: space.xs, textAlign: 'center' },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
