import { markLetter } from '@companion/rules/hauling';
import { Text } from '@/components/ui/Text';
import { keptStyle } from '@/lib/theme/keptStyle';
import { MARK_COLORS, ON_MARK } from '@/lib/theme/markColors';
import { corner, space } from '@/lib/theme/tokens';

/** A destination's letter on its colour. */
export function DestinationMark({ mark }: { mark: number }) {
  const backgroundColor = MARK_COLORS[mark % MARK_COLORS.length];
  const ground = keptStyle(`mark ${backgroundColor}`, () => ({
    flexShrink: 0,
    minWidth: 28,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: corner.sm,
    backgroundColor,
  }));
  return (
    <Text variant="strong" center color={ON_MARK} style={ground}>
      {markLetter(mark)}
    </Text>
  );
}
