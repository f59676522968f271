import { useIsFocused, useRoute } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { SuggestionBar } from '@/components/journal/SuggestionBar';
import { SampleLabel } from '@/components/market/SampleLabel';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { isTab, MORE_TABS } from '@/lib/navigation/destinations';
import { go, goBack, navigator } from '@/lib/navigation/go';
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
  /** Leave out the journal's suggestion bar, on a page that places it itself. */
  ownSuggestions?: boolean;
  children?: ReactNode;
}

function Suggestions() {
  return useIsFocused() && <SuggestionBar />;
}

export function Page(props: PageProps) {
  const { title, subtitle, actions, fill, footer, ownSuggestions, children } = props;
  const styles = useStyles();
  const { name } = useRoute();
  const { tablet, short } = useFormFactor();
  const titleWidth = LEAST_TITLE_WIDTH * Math.min(useTextScale(), LARGE_TEXT_SCALE);
  const stacked = !isTab(name);
  const onBack = stacked ? goBack : !tablet && name in MORE_TABS ? () => go('More') : undefined;
  // A tap is answered with the header, and the rest follows in a draw that can be interrupted.
  const drawn = useDeferredValue(true, !navigator.isReady());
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
      <SampleLabel />
      <Column grow gap="none">
        {drawn && (fill ? children : <Scroller>{children}</Scroller>)}
      </Column>
      {drawn && !ownSuggestions && <Suggestions />}
      {!!footer && (
        <Row gap="md" style={styles.footer}>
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
