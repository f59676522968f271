import { compact, counted, dotted, signed } from '@companion/shared/format';
import { memo } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { ILLEGAL_PILL } from '@/components/market/CommodityPicker';
import { Card } from '@/components/ui/Card';
import type { Found } from '@/lib/trade/search';
import { minutesLabel } from '@/lib/trade/wording';

const COMPARED_ROUTES = 8;

interface RouteOverviewProps {
  found: Found | undefined;
  /** Given the route's place in the list, from 0. */
  onShow: (rank: number) => void;
}

/** The best routes, each named by its first leg, since only one or two cards fit on screen. */
export const RouteOverview = memo(function RouteOverview({ found, onShow }: RouteOverviewProps) {
  if (!found || found.routes.length < 2) return null;
  const { commodityName, terminalName } = found.market;
  return (
    <Section title="At a glance">
      <Card flush>
        {found.routes.slice(0, COMPARED_ROUTES).map((route, rank) => {
          const { legs, fromTerminalId, toTerminalId } = route.hops[0]!;
          const goods = legs.map(({ commodityId }) => commodityName(commodityId)).join(', ');
          return (
            <ItemRow
              key={rank}
              bare
              title={`${rank + 1}. ${goods} to ${terminalName(toTerminalId)}`}
              subtitle={
                fromTerminalId === found.query.startId
                  ? undefined
                  : `From ${terminalName(fromTerminalId)}`
              }
              detail={dotted(
                counted(route.hops.length, 'leg'),
                minutesLabel(route.minutes),
                `${compact(route.profitPerHour)} per hour`,
              )}
              figure={signed(route.profit)}
              figureTone="good"
              pills={route.illegal ? [ILLEGAL_PILL] : []}
              onPress={() => onShow(rank)}
            />
          );
        })}
      </Card>
    </Section>
  );
});
