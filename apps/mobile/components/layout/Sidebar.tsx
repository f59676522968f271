import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BridgeBadge } from '@/components/bridge/BridgeBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { setPreference } from '@/lib/db/preferences';
import { SIDEBAR_WIDTH, useFormFactor } from '@/lib/hooks/useFormFactor';
import { MAIN_TABS, MORE_TABS, namesOf, TABS, type TabName } from '@/lib/navigation/destinations';
import { go, useWhereabouts } from '@/lib/navigation/go';
import { sidebarFoldedPreference } from '@/lib/settings/general';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';

function SidebarTab({ name, folded }: { name: TabName; folded: boolean }) {
  const styles = useStyles();
  const { colors } = useScheme();
  const selected = useWhereabouts(({ tab }) => tab === name);
  const { label, icon } = TABS[name];
  const ink = selected ? colors.sidebarText : colors.sidebarMuted;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => go(name)}
      style={[styles.item, selected && styles.selected]}
    >
      <Icon name={icon} size={24} color={ink} />
      {!folded && (
        <Text variant={selected ? 'strong' : 'body'} color={ink} grow maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function Sidebar() {
  const styles = useStyles();
  const { colors } = useScheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const { folded } = useFormFactor();
  const width = SIDEBAR_WIDTH[folded ? 'folded' : 'open'] + left;
  const tabs = (names: TabName[]) =>
    names.map((name) => <SidebarTab key={name} name={name} folded={folded} />);
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <Touchable
        aria-label={folded ? 'Open the sidebar' : 'Second Screen: fold the sidebar'}
        onPress={() => setPreference(sidebarFoldedPreference, !folded)}
        style={[styles.item, styles.brand]}
      >
        <Icon name="menu-outline" size={24} color={colors.sidebarText} />
        {!folded && (
          <Text variant="heading" color={colors.sidebarText} grow maxFontSizeMultiplier={1.1}>
            Second Screen
          </Text>
        )}
      </Touchable>
      <ScrollView>
        <View role="tablist" style={styles.list}>
          {tabs(namesOf(MAIN_TABS))}
          <View style={styles.divider} />
          {tabs(namesOf(MORE_TABS))}
        </View>
      </ScrollView>
      <View style={styles.foot}>
        <BridgeBadge folded={folded} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sidebar: { backgroundColor: colors.sidebar },
  brand: { marginHorizontal: space.md, marginVertical: space.sm },
  list: { paddingHorizontal: space.md, gap: 2 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  selected: { backgroundColor: colors.sidebarActive },
  divider: { height: 1, margin: space.sm, backgroundColor: colors.sidebarActive },
  foot: { padding: space.md },
}));
