import { GROUP_LOOKS, type PageTab } from '@companion/rules/controls';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { corner, TOUCH_TARGET } from '@/lib/theme/tokens';
import { themedStyles, useScheme } from '@/lib/theme/useScheme';

export const PAGE_TABS_HEIGHT = TOUCH_TARGET;

interface PageTabsProps {
  tabs: readonly PageTab[];
  page: number;
  onTurn: (page: number) => void;
}

export function PageTabs({ tabs, page, onTurn }: PageTabsProps) {
  const styles = useStyles();
  const { colors } = useScheme();
  return (
    <Row role="radiogroup" aria-label="Page of tiles" gap="none" style={styles.bar}>
      {tabs.map(({ groups, pages }) => {
        const at = pages.indexOf(page);
        const ink = at >= 0 ? colors.onPrimary : colors.muted;
        const looks = groups.map((group) => GROUP_LOOKS[group]);
        const names = looks.map(({ name }) => name).join(' · ');
        const place = at >= 0 && pages.length > 1 && `${at + 1}/${pages.length}`;
        return (
          <Touchable
            key={groups[0]}
            role="radio"
            aria-checked={at >= 0}
            aria-label={place ? `${names} ${place}` : names}
            onPress={() => onTurn(pages[(at + 1) % pages.length]!)}
            style={[styles.tab, at >= 0 && styles.current]}
          >
            <Row gap={place ? 'xs' : 'sm'}>
              {looks.map(({ icon }) => (
                <Icon key={icon} name={icon} size={18} color={ink} />
              ))}
              {place && (
                <Text variant="tiny" color={ink} maxFontSizeMultiplier={1}>
                  {place}
                </Text>
              )}
            </Row>
            <Text variant="tiny" color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
              {names}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  bar: { borderRadius: corner.md, backgroundColor: colors.card, boxShadow: shadow },
  tab: {
    // Each takes the width of its name and shares what is left, so seven fit the narrowest phone.
    flexGrow: 1,
    minWidth: 0,
    height: PAGE_TABS_HEIGHT,
    alignItems: 'center',
    gap: 2,
    borderRadius: corner.md,
  },
  current: { backgroundColor: colors.primary },
}));
