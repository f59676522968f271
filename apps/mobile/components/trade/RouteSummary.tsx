import type { TradeRoute } from '@companion/rules/trade';
import { compact, dotted, figure, signed } from '@companion/shared/format';
import { StyleSheet } from 'react-native';
import { PriceAge } from '@/components/market/PriceAge';
import { Box } from '@/components/ui/Flex';
import { Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/lib/theme/tokens';
import { riskPills } from '@/lib/trade/badges';
import type { Found } from '@/lib/trade/search';
import { sidesOf } from '@/lib/trade/sides';
import { minutesLabel } from '@/lib/trade/wording';

export interface RouteProps {
  route: TradeRoute;
  found: Found;
}

/** What a route earns and takes, and where it begins. */
export function RouteFigures({
  route,
  found: { market },
  similar,
}: RouteProps & { similar?: number }) {
  const firstId = route.hops[0]!.fromTerminalId;
  const first = market.terminalName(firstId);
  const start = route.emptyHop
    ? `Fly empty to ${first}, ${minutesLabel(route.emptyHop.trip.minutes)}`
    : `From ${first}`;
  const facts = dotted(
    `${figure(route.profitPerScu)} per SCU`,
    minutesLabel(route.minutes),
    `${compact(route.profitPerHour)} per hour`,
  );
  return (
    <>
      <Box style={[styles.line, styles.figures]}>
        <Text variant="figure" tone="good">{`${signed(route.profit)} aUEC`}</Text>
        <Text variant="label">{`likely ${compact(route.likely)}`}</Text>
      </Box>
      <Text variant="small" tone="muted">
        {`${facts}\n${dotted(start, !!similar && `${similar} similar`)}`}
      </Text>
    </>
  );
}

/** One line to a leg. Keys are positions, so that a list can reuse the views for another route. */
export function LegLines({ route, found: { market } }: RouteProps) {
  return route.legs.map((leg, at) => {
    const sides = sidesOf(leg);
    return (
      <Box key={at} style={styles.line}>
        <Text variant="label" style={styles.load}>
          {`${figure(leg.scu, 2)} SCU ${market.commodityName(leg.commodityId)} → ${market.terminalName(leg.toTerminalId)}`}
        </Text>
        <PriceAge
          observedAt={sides.map(({ observedAt }) => observedAt)}
          seen={sides.some(({ seen }) => seen)}
        />
        <Pills of={riskPills(leg, route.hops[leg.order]!)} />
      </Box>
    );
  });
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingTop: 2,
  },
  figures: { alignItems: 'baseline', columnGap: space.sm, paddingRight: TOUCH_TARGET - space.md },
  load: { marginRight: space.xs },
});
