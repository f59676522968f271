import type { RouteHop, RouteLeg } from '@companion/rules/trade';
import { dotted, figure, scu, signed } from '@companion/shared/format';
import { NameLink } from '@/components/lookup/NameLink';
import { PriceButton } from '@/components/sightings/PriceButton';
import { Column, Row } from '@/components/ui/Flex';
import { Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { loadingPills, riskPills } from '@/lib/trade/badges';
import type { NamedMarket } from '@/lib/trade/search';
import { sidesOf } from '@/lib/trade/sides';
import { boxesLabel, boxWarning, distanceLabel, LIMIT_LABELS } from '@/lib/trade/wording';
import type { RouteProps } from './RouteSummary';

function LegDetail({ leg, hop, market }: { leg: RouteLeg; hop: RouteHop; market: NamedMarket }) {
  const { atlas } = market;
  const warning = boxWarning(leg.boxPlan);
  const notes = [
    dotted(
      signed(leg.profit),
      LIMIT_LABELS[leg.limitedBy],
      leg.split.length === 0 && boxesLabel(leg.boxPlan),
      leg.loadingFee > 0 && `loading fee about ${figure(leg.loadingFee)}`,
    ),
    ...leg.split.map((hull) => dotted(`${hull.name}: ${scu(hull.scu)}`, boxesLabel(hull))),
  ];
  return (
    <Column gap="xs">
      <Row wrap gap="xs">
        <Text variant="label">
          {`${scu(leg.scu)} `}
          <NameLink commodityId={leg.commodityId}>{market.commodityName(leg.commodityId)}</NameLink>
          {' → '}
          <NameLink terminalId={leg.toTerminalId}>{atlas.name(leg.toTerminalId)}</NameLink>
          <Text variant="small" tone="muted">{`  ${atlas.where(leg.toTerminalId)}`}</Text>
        </Text>
        <Pills of={riskPills(leg, hop)} />
      </Row>
      <Row wrap align="stretch">
        {sidesOf(leg).map((quoted) => (
          <PriceButton
            key={quoted.side}
            quoted={quoted}
            pills={loadingPills(atlas.byId(quoted.quote.terminalId))}
          />
        ))}
      </Row>
      <Text variant="small" tone="muted">
        {notes.join('\n')}
      </Text>
      {warning && (
        <Text variant="small" tone="warn">
          {warning}
        </Text>
      )}
    </Column>
  );
}

/** A route's prices and boxes. */
export function RouteDetail({ route, found: { market } }: RouteProps) {
  const firstId = route.hops[0]!.fromTerminalId;
  return (
    <Column gap="md">
      {route.legs.map((leg, at) => (
        <LegDetail key={at} leg={leg} hop={route.hops[leg.order]!} market={market} />
      ))}
      <Text variant="small" tone="muted">
        {`${distanceLabel({ ...route, guessed: route.distanceGuessed })} · invest ${figure(route.investment)} at `}
        <NameLink terminalId={firstId}>{market.terminalName(firstId)}</NameLink>
        {`, ${market.atlas.where(firstId)}`}
      </Text>
    </Column>
  );
}
