import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { useTextScale } from '@/lib/theme/textScale';
import { space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Card } from './Card';
import { Row } from './Flex';
import { IconSquare } from './Icon';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  note?: string;
}

/** A total. Screen readers and tests find it as "label: value". */
export function FigureTile({ label, value, icon, tone = 'good', note }: FigureTileProps) {
  const { tones } = useScheme();
  const fontScale = useTextScale();
  return (
    <Card
      flush
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={note}
      style={[styles.tile, { flexBasis: 136 * fontScale }]}
    >
      <Row justify="space-between">
        <Text variant="overline" tone="muted">
          {label}
        </Text>
        <IconSquare name={icon} tone={tone} size={28} />
      </Row>
      <Text variant={value.length > 12 ? 'heading' : 'figure'}>{value}</Text>
      {!!note && (
        <Text variant="tiny" tone="muted">
          {note}
        </Text>
      )}
      <View style={[styles.strip, { backgroundColor: tones[tone].solid }]} />
    </Card>
  );
}

/** Tiles share a row, and wrap where it is narrow. */
export function FigureTiles({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="md" align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, padding: space.md },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
