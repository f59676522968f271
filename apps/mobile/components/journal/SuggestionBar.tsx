import { needsChoice, wordingOf, type Change } from '@companion/rules/follow';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  accept,
  dismiss,
  inFront,
  putAway,
  undo,
  useSuggestions,
  type Offer,
  type Outcome,
} from '@/lib/journal/suggestions';
import type { IconName } from '@/lib/theme/parts';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { ContractChooser } from './ContractChooser';

/** New buttons ignore a tap that was meant for whatever was there a moment before. */
const ARMING_MS = 350;
const OUTCOME_MS = 10_000;
const CHAIN_OFFER_MS = 5 * 60_000;

const ICONS: Record<Change['kind'], IconName> = {
  start: 'location-outline',
  ship: 'rocket-outline',
  leg: 'swap-horizontal-outline',
  cargo: 'cube-outline',
  contract: 'document-text-outline',
};

interface BarProps {
  /** Keeps the words to two lines, for a slot of fixed height. */
  slim?: boolean;
}

interface FrameProps extends BarProps {
  icon: IconName;
  title: string;
  detail?: string;
  children: (disabled: boolean) => ReactNode;
}

function Bar({ icon, title, detail, slim, children }: FrameProps) {
  const styles = useStyles();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);
  const limits = slim && { numberOfLines: 2, maxFontSizeMultiplier: 1.2 };
  return (
    <Row
      role="region"
      aria-label="From the game"
      wrap={!slim}
      gap="xs"
      style={slim ? styles.slim : styles.bar}
    >
      <Row aria-live="polite" style={slim ? styles.slimWords : styles.words}>
        {!slim && <Icon name={icon} tone="good" />}
        <Column grow gap="none">
          <Text variant="label" {...limits}>
            {title}
          </Text>
          {!!detail && !slim && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="none" style={styles.buttons}>
        {children(!armed)}
      </Row>
    </Row>
  );
}

function OfferBar({ offer, slim }: BarProps & { offer: Offer }) {
  const [choosing, setChoosing] = useState(false);
  const { change } = offer;
  const { headline, question, verb } = wordingOf(change);
  const answer = () => (needsChoice(change) ? setChoosing(true) : accept(offer));
  return (
    <>
      <Bar icon={ICONS[change.kind]} title={headline} detail={question} slim={slim}>
        {(disabled) => (
          <>
            <Button label={verb} mode="contained-tonal" disabled={disabled} onPress={answer} />
            <IconButton
              icon="close"
              label="Dismiss the suggestion"
              disabled={disabled}
              onPress={() => dismiss(offer)}
            />
          </>
        )}
      </Bar>
      {choosing && change.kind === 'contract' && (
        <ContractChooser
          choices={change.choices}
          onChoose={(contractId) => accept(offer, contractId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function OutcomeBar({ outcome, slim }: BarProps & { outcome: Outcome }) {
  const navigation = useNavigation();
  const { chain, text } = outcome;
  useEffect(() => {
    const shownUntil = outcome.madeAt + (outcome.chain ? CHAIN_OFFER_MS : OUTCOME_MS);
    const timer = setTimeout(() => putAway(outcome), shownUntil - Date.now());
    return () => clearTimeout(timer);
  }, [outcome]);
  const openChain = () => {
    putAway(outcome);
    if (chain) navigation.navigate('Chain', chain);
  };
  return (
    <Bar icon="checkmark-circle-outline" title={text} slim={slim}>
      {(disabled) => (
        <>
          <Button label="Undo" mode="text" disabled={disabled} onPress={() => undo(outcome)} />
          {chain && (
            <Button
              label={slim ? 'Chain' : 'Chain next leg'}
              mode="contained-tonal"
              disabled={disabled}
              onPress={openChain}
            />
          )}
          <IconButton
            icon="close"
            label="Hide this"
            disabled={disabled}
            onPress={() => putAway(outcome)}
          />
        </>
      )}
    </Bar>
  );
}

/** What the game log suggests, or what has just been done about it. */
export function SuggestionBar({ slim }: BarProps) {
  const shown = useSuggestions(inFront);
  if (!shown) return null;
  const key = shown.eventIds.join();
  return 'undo' in shown ? (
    <OutcomeBar key={key} outcome={shown} slim={slim} />
  ) : (
    <OfferBar key={key} offer={shown} slim={slim} />
  );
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
  slim: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.xs },
  slimWords: { flex: 1 },
  buttons: { marginLeft: 'auto', maxWidth: '100%' },
}));
