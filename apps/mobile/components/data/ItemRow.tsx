import type { ReactNode } from 'react';
import { useCardStyle } from '@/components/ui/Card';
import { Box, Column, Row } from '@/components/ui/Flex';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { Pills } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import type { IconName, PillProps } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { useTextScale } from '@/lib/theme/textScale';
import { corner, LARGE_TEXT_SCALE, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

export interface ItemRowProps {
  title: string;
  subtitle?: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** At the right, in bold. */
  figure?: string;
  figureTone?: Tone;
  /** Under the figure. */
  pills?: readonly PillProps[];
  selected?: boolean;
  chevron?: boolean;
  /** For a row that opens and closes a branch. */
  expanded?: boolean;
  /** Without a card of its own, for a row inside a card or a sheet. */
  bare?: boolean;
  onPress?: () => unknown;
  /** Under the words, inside the pressable area. */
  children?: ReactNode;
  /** Buttons at the far right, outside the pressable area. */
  trailing?: ReactNode;
}

export function ItemRow(props: ItemRowProps) {
  const { title, subtitle, detail, icon, figure, pills = [], selected, expanded, onPress } = props;
  const styles = useStyles();
  const card = useCardStyle();
  const large = useTextScale() >= LARGE_TEXT_SCALE;
  const aside = (!!figure || pills.length > 0) && (
    <>
      {!!figure && (
        <Text variant="strong" tone={props.figureTone}>
          {figure}
        </Text>
      )}
      <Pills of={pills} />
    </>
  );
  const content = (
    <>
      {icon && <IconSquare name={icon} tone={props.iconTone} />}
      <Column grow gap="none">
        <Text variant="strong">{title}</Text>
        {!!subtitle && <Text variant="small">{subtitle}</Text>}
        {!!detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
        {props.children}
        {aside && large && <Row wrap>{aside}</Row>}
      </Column>
      {aside && !large && (
        <Column gap="xs" align="flex-end" style={styles.aside}>
          {aside}
        </Column>
      )}
      {selected && props.bare && <Icon name="checkmark" tone="good" />}
      {props.chevron && <Icon name="chevron-forward" size={18} />}
      {expanded !== undefined && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />}
    </>
  );
  const ground = props.bare ? selected && styles.tinted : [card, selected && styles.ringed];
  return (
    <Row gap="none" style={ground}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          aria-expanded={expanded}
          accessibilityState={{ selected }}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <Box style={styles.main}>{content}</Box>
      )}
      {props.trailing}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  ringed: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  tinted: { backgroundColor: tones.good.wash, borderRadius: corner.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  aside: { maxWidth: '45%' },
}));
