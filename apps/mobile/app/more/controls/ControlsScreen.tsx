import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ButtonBox } from '@/components/controls/ButtonBox';
import { JournalPane } from '@/components/journal/JournalPane';
import { JournalStrip } from '@/components/journal/JournalStrip';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { usePaired } from '@/lib/bridge/status';
import { journalBesidePreference } from '@/lib/controls/settings';
import { useTiles } from '@/lib/controls/tiles';
import { usePreference } from '@/lib/db/preferences';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { space } from '@/lib/theme/tokens';

function Tiles() {
  const tiles = useTiles();
  return tiles ? <ButtonBox tiles={tiles} /> : <View style={styles.loading} />;
}

export function ControlsScreen() {
  const navigation = useNavigation();
  const { twoPanes, short } = useFormFactor();
  const [journal, setJournal] = usePreference(journalBesidePreference);
  const paired = usePaired();
  const beside = twoPanes && journal && paired;
  const actions = (
    <>
      {twoPanes && paired && (
        <IconButton
          icon="pulse-outline"
          label={journal ? 'Hide the journal' : 'Show the journal'}
          mode={journal ? 'contained-tonal' : 'text'}
          tone={journal ? 'good' : 'neutral'}
          onPress={() => setJournal(!journal)}
        />
      )}
      <IconButton
        icon="create-outline"
        label="Edit layout"
        onPress={() => navigation.navigate('LayoutEditor')}
      />
    </>
  );
  return (
    <Page title="Controls" actions={actions} fill ownSuggestions>
      <Row grow align="stretch" gap="none">
        <Tiles />
        {beside && (
          <View style={styles.journal}>
            <JournalPane />
          </View>
        )}
      </Row>
      {paired && !beside && !short && (
        <View style={styles.strip}>
          <JournalStrip />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
  journal: { width: 320 },
  strip: { marginHorizontal: space.md, marginBottom: space.sm },
});
