import { use, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { setPreference } from '@/lib/db/preferences';
import { SIDEBAR_WIDTH, SidebarFolded, useFormFactor } from '@/lib/hooks/useFormFactor';
import { MAIN_TABS, MORE_TABS, namesOf, TABS } from '@/lib/navigation/destinations';
import type { TabName } from '@/lib/navigation/routes';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { sidebarFoldedPreference } from '@/lib/settings/general';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';

function SidebarTab(props: { name: TabName; folded: boolean; selected: boolean }) {
  const openTab = useOpenTab();
  const { name, folded, selected } = props;
  const styles = useStyles();
  const { colors } = useScheme();
  const { label, icon } = TABS[name];
  const ink = selected ? colors.sidebarText : colors.sidebarMuted;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => openTab(name)}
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

export function Sidebar({ current, foot }: { current: TabName; foot: ReactNode }) {
  const styles = useStyles();
  const { colors } = useScheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const { folded } = useFormFactor();
  const width = SIDEBAR_WIDTH[folded ? 'folded' : 'open'] + left;
  const list = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const [offset, setOffset] = useState(0);
  const atEnd = offset + room >= needed - 1;
  const tabs = (names: TabName[]) =>
    names.map((name) => (
      <SidebarTab key={name} name={name} folded={folded} selected={name === current} />
    ));
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <Touchable
        aria-label={folded ? 'Open the sidebar' : 'Second Screen: fold the sidebar'}
        disabled={use(SidebarFolded)}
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
      <ScrollView
        ref={list}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setNeeded(height)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        <View role="tablist" style={styles.list}>
          {tabs(namesOf(MAIN_TABS))}
          <View style={styles.divider} />
          {tabs(namesOf(MORE_TABS))}
        </View>
      </ScrollView>
      {room > 0 && needed > room && (
        <Touchable
          aria-label={atEnd ? 'Show the first entries' : 'Show further entries'}
          onPress={() => list.current?.scrollTo({ y: atEnd ? 0 : needed })}
          style={styles.more}
        >
          <Icon name={atEnd ? 'chevron-up' : 'chevron-down'} color={colors.sidebarText} />
        </Touchable>
      )}
      <View style={styles.foot}>{foot}</View>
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
  more: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.sidebarActive },
  foot: { padding: space.md },
}));
