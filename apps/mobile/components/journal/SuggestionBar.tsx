import { useIsFocused, useRoute } from '@react-navigation/native';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useArmed } from '@/lib/hooks/useSettled';
import { useOutcomes } from '@/lib/journal/outcomes';
import { useSuggestion, type SuggestionKind } from '@/lib/journal/useSuggestion';
import { useWaiting } from '@/lib/journal/waiting';
import type { IconName } from '@/lib/theme/parts';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

const ICONS: Record<SuggestionKind, IconName> = {
  start: 'location-outline',
  ship: 'rocket-outline',
  trade: 'swap-horizontal-outline',
  whichGoods: 'cube-outline',
  withdrawal: 'warning-outline',
  contract: 'document-text-outline',
  whichContract: 'document-text-outline',
};

function Bar() {
  const styles = useStyles();
  // Every landing suggests a start, which is only in the way on other screens.
  const shown = useSuggestion(useRoute().name === 'Trade' ? [] : ['start']);
  const armed = useArmed(shown?.key);
  if (!shown) return null;
  const { kind, done, title, detail, actions } = shown;
  return (
    <Row role="region" aria-label="From the game" wrap gap="xs" style={styles.bar}>
      <Row aria-live="polite" style={styles.words}>
        <Icon
          name={done ? 'checkmark-circle-outline' : ICONS[kind]}
          tone={kind === 'withdrawal' ? 'warn' : 'good'}
        />
        <Column grow gap="none">
          <Text variant="label">{title}</Text>
          {!!detail && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      <Row key={shown.key} wrap gap="none" style={styles.buttons}>
        {actions.map(({ label, run }, at) => (
          <Button
            key={label}
            label={label}
            mode={at === 0 && (done || actions.length > 1) ? 'text' : 'contained-tonal'}
            disabled={!armed}
            onPress={run}
          />
        ))}
        <IconButton
          icon="close"
          label={done ? 'Hide this' : 'Dismiss the suggestion'}
          disabled={!armed}
          onPress={shown.dismiss}
        />
      </Row>
    </Row>
  );
}

/** What the game log suggests, or what has just been done about it. */
export function SuggestionBar() {
  const { events } = useWaiting();
  const hasOutcome = useOutcomes(({ fresh }) => fresh !== null);
  // Every page has one, and those out of sight would each work the suggestion out again.
  return useIsFocused() && (events > 0 || hasOutcome) && <Bar />;
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.xs },
  buttons: { marginLeft: 'auto', maxWidth: '100%' },
}));
