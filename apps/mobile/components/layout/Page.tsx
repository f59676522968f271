import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Box, Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/lib/feedback/toast';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { isTab, MORE_TABS } from '@/lib/navigation/destinations';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { useTextScale } from '@/lib/theme/textScale';
import { LARGE_TEXT_SCALE, space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { Frame } from './Frame';
import { Scroller } from './Scroller';

/** Buttons that would leave the title less than this go under it. */
const LEAST_TITLE_WIDTH = 80;

interface PageProps {
  title: string;
  subtitle?: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** The children fill the page and do their own scrolling: an `ItemList`, `Panes`, a grid. */
  fill?: boolean;
  /** Buttons that stay at the foot of the page. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** What the shell puts on every page: under its title, and above its footer. */
export const PageSlots = createContext<{ top?: ReactNode; bottom?: ReactNode }>({});

function BottomSlot() {
  const focused = useIsFocused();
  const { bottom } = use(PageSlots);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (focused) useToast.setState({ clearance: height });
  }, [focused, height]);
  return (
    <Box onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {focused && bottom}
    </Box>
  );
}

export function Page({ title, subtitle, actions, fill, footer, children }: PageProps) {
  const styles = useStyles();
  const { name } = useRoute();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { tablet, short } = useFormFactor();
  const titleWidth = LEAST_TITLE_WIDTH * Math.min(useTextScale(), LARGE_TEXT_SCALE);
  const stacked = !isTab(name);
  const onBack = stacked
    ? navigation.goBack
    : !tablet && name in MORE_TABS
      ? () => openTab('More')
      : undefined;
  return (
    <Frame except={{ left: tablet, bottom: !tablet && !stacked }}>
      <Row wrap gap="xs" style={[styles.header, onBack && styles.withBack, !short && styles.roomy]}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        <Column grow gap="none" style={{ minWidth: titleWidth }}>
          <Text
            role="heading"
            aria-level={1}
            variant={stacked || short ? 'figure' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && !short && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {!!actions && <Row gap="xs">{actions}</Row>}
      </Row>
      {use(PageSlots).top}
      <Column grow gap="none">
        {fill ? children : <Scroller>{children}</Scroller>}
      </Column>
      <BottomSlot />
      {!!footer && (
        <Row wrap gap="md" style={styles.footer}>
          {footer}
        </Row>
      )}
    </Frame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    alignContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  roomy: { minHeight: TOUCH_TARGET + space.lg, paddingVertical: space.sm },
  withBack: { paddingLeft: space.xs },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
