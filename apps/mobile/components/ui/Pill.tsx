import { memo } from 'react';
import { keptStyle } from '@/lib/theme/keptStyle';
import type { PillProps } from '@/lib/theme/parts';
import { corner, space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** A badge that states something in a word or two. */
export const Pill = memo(function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { wash } = useScheme().tones[tone];
  const ground = keptStyle(`pill ${wash}`, () => ({
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.pill,
    backgroundColor: wash,
  }));
  const words = (
    <Text variant="tiny" tone={tone} style={icon ? undefined : ground}>
      {label}
    </Text>
  );
  if (!icon) return words;
  return (
    <Row gap="xs" style={ground}>
      <Icon name={icon} size={12} tone={tone} />
      {words}
    </Row>
  );
});

export const Pills = ({ of }: { of: readonly PillProps[] }) =>
  of.map((pill) => <Pill key={pill.label} {...pill} />);
