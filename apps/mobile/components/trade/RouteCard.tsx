import type { RouteLeg, TradeRoute } from '@companion/rules/trade';
import { compact, dotted, figure, scu, signed } from '@companion/shared/format';
import { Fragment, memo } from 'react';
import { ILLEGAL_PILL } from '@/components/market/CommodityPicker';
import { PriceAge } from '@/components/market/PriceAge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/Flex';
import { FigureLine } from '@/components/ui/FigureLine';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { useSinglePress } from '@/lib/hooks/useSinglePress';
import { space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { changeOptions } from '@/lib/trade/filters';
import type { NamedMarket } from '@/lib/trade/search';
import {
  boxesLabel,
  boxWarning,
  demandLabel,
  distanceLabel,
  LIMIT_LABELS,
  minutesLabel,
  priceLabel,
} from '@/lib/trade/wording';

const Stop = memo(function Stop({ id, market: { atlas } }: { id: string; market: NamedMarket }) {
  const styles = useStyles();
  return (
    <Box style={styles.stop}>
      <Box style={styles.dot} />
      <Text variant="strong">
        {atlas.name(id)}
        <Text variant="small" tone="muted">{`  ${atlas.where(id)}`}</Text>
      </Text>
    </Box>
  );
});

function Load({ leg, market }: { leg: RouteLeg; market: NamedMarket }) {
  const styles = useStyles();
  const warning = boxWarning(leg.boxPlan);
  return (
    <Box style={styles.load}>
      <FigureLine
        words={
          <Text variant="label">{`${scu(leg.scu)} ${market.commodityName(leg.commodityId)}`}</Text>
        }
      >
        {leg.illegal && <Pill {...ILLEGAL_PILL} />}
        <Text variant="label" tone="good">
          {signed(leg.profit)}
        </Text>
      </FigureLine>
      <Box style={styles.prices}>
        <PriceAge price={`Buy ${priceLabel(leg.buyPrice)}`} observedAt={leg.buyQuote.observedAt} />
        <PriceAge
          price={`Sell ${priceLabel(leg.sellPrice)}`}
          observedAt={leg.sellQuote.observedAt}
        />
      </Box>
      <Text variant="tiny" tone="muted">
        {dotted(LIMIT_LABELS[leg.limitedBy], demandLabel(leg.sellQuote), boxesLabel(leg.boxPlan))}
      </Text>
      {warning && (
        <Text variant="tiny" tone="warn">
          {warning}
        </Text>
      )}
    </Box>
  );
}

interface RouteCardProps {
  route: TradeRoute;
  /** Its place in the list, from 0. */
  rank: number;
  market: NamedMarket;
  perHour: boolean;
  onPick: (route: TradeRoute) => unknown;
}

/** Keys are positions, so that the list can reuse a card's views for the next route it shows. */
export const RouteCard = memo(function RouteCard(props: RouteCardProps) {
  const { route, rank, market, perHour, onPick } = props;
  const styles = useStyles();
  const hourly = `${compact(route.profitPerHour)} per hour`;
  const spareScu = Math.max(...route.hops.map((hop) => hop.spareScu));
  return (
    <Card flush testID="route">
      <Touchable onPress={useSinglePress(() => onPick(route))} style={styles.body}>
        <Box style={styles.top}>
          <Text variant="figure" tone="good">{`${signed(route.profit)} aUEC`}</Text>
          <Text variant={perHour ? 'strong' : 'label'} tone={perHour ? 'good' : 'muted'}>
            {hourly}
          </Text>
        </Box>
        <Text variant="small" tone="muted" style={styles.summary}>
          {`Route ${rank + 1} · ${figure(route.profitPerScu)} per SCU · invest ${figure(route.investment)}\n`}
          {`About ${minutesLabel(route.minutes)} · ${distanceLabel({ ...route, guessed: route.distanceGuessed })}`}
        </Text>
        <Stop id={route.hops[0]!.fromTerminalId} market={market} />
        {route.hops.map((hop, at) => (
          <Fragment key={at}>
            {hop.legs.map((leg, good) => (
              <Load key={good} leg={leg} market={market} />
            ))}
            <Stop id={hop.toTerminalId} market={market} />
          </Fragment>
        ))}
      </Touchable>
      {route.couldFill && (
        <Button
          mode="text"
          icon="layers-outline"
          label={`Fill spare hold (${scu(spareScu)} free)`}
          onPress={() => changeOptions({ fill: true })}
          style={styles.offer}
        />
      )}
    </Card>
  );
});

const DOT = 10;

const useStyles = themedStyles(({ colors, tones }) => ({
  body: { paddingHorizontal: space.lg, paddingVertical: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  summary: { paddingBottom: space.sm },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: tones.good.solid },
  load: {
    marginLeft: DOT / 2 - 1,
    paddingLeft: DOT / 2 - 1 + space.sm,
    paddingVertical: space.xs,
    gap: 2,
    borderLeftWidth: 2,
    borderLeftColor: colors.line,
  },
  prices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  offer: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.line },
}));
