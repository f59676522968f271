import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useJournal } from '@/lib/journal/feed';
import { lookOf } from '@/lib/journal/looks';
import { useSuggestion } from '@/lib/journal/useSuggestion';
import { corner, space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { SuggestionBar } from './SuggestionBar';

function Latest() {
  const styles = useStyles();
  const event = useJournal(({ events }) => events[0]);
  const look = event && lookOf(event);
  return (
    <Row grow style={styles.latest}>
      <Icon name={look?.icon ?? 'pulse-outline'} tone={look?.tone} />
      <Text variant="small" tone="muted" grow numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {event?.text ?? 'Your game’s latest event shows here.'}
      </Text>
    </Row>
  );
}

/** A suggestion or else the latest event, always at one height, so nothing beside it ever moves. */
export function JournalStrip() {
  const styles = useStyles();
  const suggesting = useSuggestion() !== null;
  return <Row style={styles.strip}>{suggesting ? <SuggestionBar slim /> : <Latest />}</Row>;
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  strip: {
    height: TOUCH_TARGET + space.sm,
    overflow: 'hidden',
    paddingLeft: space.md,
    borderRadius: corner.lg,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  latest: { paddingRight: space.md },
}));
