import type { LinkState } from '@companion/link/types';
import { failureText } from '@companion/link/wording';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { millisecondsText, useLinkState, usePaired } from '@/lib/bridge/status';
import type { Deck } from '@/lib/controls/deck';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import type { IconName, NextStep } from '@/lib/theme/parts';
import type { Tone } from '@/lib/theme/schemes';
import { useTextScale } from '@/lib/theme/textScale';
import { corner, space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

interface Line {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  action?: NextStep;
}

const MAX_ZOOM = 1.3;
const THREE_LINES = 52;
const FOUR_LINES = 74;

const NOTICE_LOOKS = {
  sent: { tone: 'good', icon: 'checkmark-circle' },
  armed: { tone: 'bad', icon: 'lock-open' },
  refused: { tone: 'warn', icon: 'close-circle' },
} as const;

function offlineLine(link: LinkState, paired: boolean, onPress: () => void): Line {
  const waiting = paired ? 'Looking for the bridge.' : 'Pair with the bridge on your gaming PC.';
  return {
    tone: 'warn',
    icon: 'cloud-offline-outline',
    title: 'Controls disabled – bridge offline',
    // Only the cause fits here. Bridge pairing has the advice that goes with it.
    detail: link.status === 'offline' ? failureText(link.failure).replace(/\. .*/, '.') : waiting,
    action: { label: paired ? 'Fix' : 'Pair', onPress },
  };
}

function restingLine(link: LinkState & { status: 'connected' }, onReview?: () => void): Line {
  const action = onReview && { label: 'Review', onPress: onReview };
  if (link.gameInFront === false) {
    const detail = 'Keys go only to the game. Click its window on the PC.';
    return { tone: 'warn', icon: 'browsers', title: 'Star Citizen is not in front', detail };
  }
  if (action) {
    const detail = 'Update the tiles to match your bindings.';
    return { tone: 'info', icon: 'sync', title: 'Your game uses other keys', detail, action };
  }
  const detail = link.dryRun ? 'Dry run: keys are logged, not pressed.' : 'Ready for a touch.';
  return { tone: 'good', icon: 'desktop-outline', title: `Connected to ${link.pcName}`, detail };
}

interface DeckStripProps {
  deck: Deck;
  /** Given while the game's bindings differ from the tiles. */
  onReview?: () => void;
}

/** The connection, or the outcome of the last touch. Its height is fixed, so tiles never move. */
export function DeckStrip({ deck, onReview }: DeckStripProps) {
  const { colors, tones, shadow } = useScheme();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const { tablet } = useFormFactor();
  const link = useLinkState((state) => state);
  const paired = usePaired();
  const notice = useStore(deck.store, (state) => state.notice);

  useEffect(() => {
    // Phones do not read out a changed status by themselves. On web this does nothing.
    if (notice) AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.detail}`);
  }, [notice]);

  const { tone, icon, title, detail, action }: Line =
    link.status !== 'connected'
      ? offlineLine(link, paired, () => navigation.navigate('BridgePairing'))
      : notice
        ? { ...notice, ...NOTICE_LOOKS[notice.tone] }
        : restingLine(link, onReview);
  const resting = tone === 'good' && !notice;
  const zoom = Math.min(MAX_ZOOM, Math.max(1, fontScale));
  const height = tablet ? TOUCH_TARGET : width / zoom < 380 ? FOUR_LINES : THREE_LINES;
  const words = { tone, maxFontSizeMultiplier: MAX_ZOOM };
  return (
    <Row
      style={[
        styles.strip,
        {
          height: height * zoom,
          backgroundColor: resting ? colors.card : tones[tone].wash,
          boxShadow: shadow,
        },
      ]}
    >
      {(tablet || !action) && <Icon name={icon} size={22} tone={tone} />}
      <Column grow gap="none" role="status">
        <Text variant="label" numberOfLines={2} {...words}>
          {title}
        </Text>
        <Text variant="tiny" numberOfLines={2} {...words}>
          {detail}
        </Text>
      </Column>
      {action && <Button {...action} mode="text" tone={tone} style={styles.action} />}
      {!action && !notice && link.status === 'connected' && (
        <Text variant="label" {...words}>
          {millisecondsText(link.roundTripMs)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, paddingHorizontal: space.md, borderRadius: corner.md, overflow: 'hidden' },
  action: { marginRight: -space.md },
});
