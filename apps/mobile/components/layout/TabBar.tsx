import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { MAIN_TABS, namesOf } from '@/lib/navigation/destinations';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

export function TabBar({ current }: { current: string }) {
  const openTab = useOpenTab();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { short } = useFormFactor();
  return (
    <Row
      gap="none"
      align="stretch"
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {namesOf(MAIN_TABS).map((name) => {
        const { label, icon } = MAIN_TABS[name];
        const selected = name === (current in MAIN_TABS ? current : 'More');
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => openTab(name)}
            style={[styles.tab, short ? styles.inline : styles.stacked]}
          >
            <Box style={[styles.icon, selected && styles.selected]}>
              <Icon name={icon} size={22} tone={selected ? 'good' : undefined} />
            </Box>
            <Text variant="tiny" tone={selected ? 'good' : 'muted'} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center' },
  stacked: { paddingVertical: space.xs + 2 },
  inline: { flexDirection: 'row', gap: space.xs },
  icon: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: corner.pill },
  selected: { backgroundColor: tones.good.wash },
}));
