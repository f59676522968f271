import type { TradeRoute } from '@companion/rules/trade';
import { scu } from '@companion/shared/format';
import { useCardStyle } from '@/components/ui/Card';
import { Box, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { changeOptions } from '@/lib/trade/filters';
import type { RouteRow } from '@/lib/trade/useRouteRows';
import { RouteDetail } from './RouteDetail';
import { LegLines, RouteFigures } from './RouteSummary';

interface RouteCardProps {
  row: RouteRow;
  /** The open route's detail stands beside the list, rather than inside its card. */
  beside: boolean;
  onPick: (route: TradeRoute) => unknown;
  onMap: (route: TradeRoute) => void;
}

export function RouteCard({ row, beside, onPick, onMap }: RouteCardProps) {
  const { route, found, open, similar } = row;
  const styles = useStyles();
  const card = useCardStyle();
  const pick = useSinglePress(() => onPick(route));
  const unfolded = open && !beside;
  const spareScu = Math.max(...route.hops.map((hop) => hop.spareScu));
  return (
    <Box
      testID="route"
      style={[card, styles.card, row.nested && styles.nested, open && beside && styles.ringed]}
    >
      <Touchable accessibilityHint="Starts a run" onPress={pick} style={styles.body}>
        <RouteFigures route={route} found={found} similar={similar?.count} />
        {!unfolded && <LegLines route={route} found={found} />}
      </Touchable>
      <Touchable
        aria-label={`Prices and boxes of route ${row.rank}`}
        aria-expanded={open}
        onPress={row.toggle}
        style={styles.toggle}
      >
        <Icon name={beside ? 'chevron-forward' : open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {unfolded && (
        <Box style={styles.detail}>
          <RouteDetail route={route} found={found} />
        </Box>
      )}
      {open && (
        <Row wrap gap="none">
          {unfolded && <TextLink label="Fly this route" onPress={pick} />}
          {unfolded && <TextLink label="Map" onPress={() => onMap(route)} />}
          {similar && (
            <TextLink
              label={similar.label}
              aria-expanded={similar.shown}
              onPress={similar.toggle}
            />
          )}
          {route.couldFill && (
            <TextLink
              label={`Fill spare hold (${scu(spareScu)} free)`}
              onPress={() => changeOptions({ fill: true })}
            />
          )}
        </Row>
      )}
    </Box>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { position: 'relative' },
  nested: { marginLeft: space.lg },
  ringed: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  body: { paddingHorizontal: space.md, paddingVertical: space.sm },
  detail: { paddingHorizontal: space.md },
  toggle: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
}));
