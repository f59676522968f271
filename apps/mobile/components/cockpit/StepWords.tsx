import { wrapText } from '@companion/rules/cockpit';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Prompt } from '@/lib/cockpit/prompt';
import { useRoom } from '@/lib/controls/useRoom';
import { scaled } from '@/lib/theme/textScale';
import { typeface } from '@/lib/theme/tokens';
import { STRIP_ZOOM, useStripShape } from './stripShape';

const LEAST = { fontSize: 20, lineHeight: 26 };
const TITLES = [{ fontSize: 30, lineHeight: 38 }, { fontSize: 24, lineHeight: 30 }, LEAST];

/** The step, as large as its words allow and never under 20 points. Long ones run on as a sentence. */
export function StepWords({ title, detail }: Pick<Prompt, 'title' | 'detail'>) {
  const { stepHeight, zoom } = useStripShape();
  const [room, ruler] = useRoom();
  const heightOf = (text: string, { fontSize, lineHeight }: typeof LEAST) =>
    room ? wrapText(text, fontSize * zoom, room.width).lines * lineHeight : Infinity;
  const fitting = TITLES.filter(
    (size) => heightOf(title, size) + heightOf(detail, LEAST) <= stepHeight,
  );
  const onOneLine = fitting.find(
    (size) => size !== LEAST && heightOf(title, size) === size.lineHeight,
  );
  const large = onOneLine ?? fitting[0];
  const limit = { variant: 'figure', maxFontSizeMultiplier: STRIP_ZOOM } as const;
  const rest = (
    <Text {...limit} style={[scaled(LEAST, STRIP_ZOOM), styles.detail]}>
      {detail}
    </Text>
  );
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-live="polite"
      {...ruler}
      style={[styles.room, { minHeight: stepHeight * zoom }]}
    >
      <Text
        {...limit}
        numberOfLines={Math.floor(stepHeight / LEAST.lineHeight)}
        style={scaled(large ?? LEAST, STRIP_ZOOM)}
      >
        {title} {!large && rest}
      </Text>
      {large && rest}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: 'center' },
  detail: { fontFamily: typeface.regular },
});
