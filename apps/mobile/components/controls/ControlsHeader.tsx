import type { Tile } from '@companion/rules/controls';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useJournalBeside } from '@/lib/cockpit/useJournalBeside';
import { useBindingChanges } from '@/lib/controls/bindings';
import type { Deck } from '@/lib/controls/deck';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { LARGE_TEXT_SCALE, space } from '@/lib/theme/tokens';
import { BindingsSheet } from './BindingsSheet';
import { DeckStrip } from './DeckStrip';

/** One row in place of a page's header. A phone keeps the title for screen readers only. */
export function ControlsHeader({ tiles, deck }: { tiles: readonly Tile[]; deck: Deck }) {
  const navigation = useNavigation();
  const { tablet } = useFormFactor();
  const sample = useSampleMode();
  const journal = useJournalBeside();
  const { news } = useBindingChanges(tiles);
  const [reviewing, setReviewing] = useState(false);
  return (
    <Row gap={tablet ? 'sm' : 'xs'}>
      <Text
        role="heading"
        aria-level={1}
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        style={tablet ? styles.title : styles.unseen}
      >
        Controls
      </Text>
      {tablet && sample && <Pill label="Sample data" tone="info" icon="flask-outline" />}
      <DeckStrip deck={deck} onReview={news ? () => setReviewing(true) : undefined} />
      {journal && (
        <IconButton
          icon="pulse-outline"
          label={journal.open ? 'Hide the journal' : 'Show the journal'}
          mode={journal.open ? 'contained-tonal' : 'text'}
          tone={journal.open ? 'good' : 'neutral'}
          onPress={journal.toggle}
        />
      )}
      <IconButton
        icon="create-outline"
        label="Edit layout"
        onPress={() => navigation.navigate('LayoutEditor')}
      />
      {reviewing && <BindingsSheet tiles={tiles} onClose={() => setReviewing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, paddingHorizontal: space.xs },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
