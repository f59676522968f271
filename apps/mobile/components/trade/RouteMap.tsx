import type { TradeRoute } from '@companion/rules/trade';
import { SystemMap } from '@/components/map/SystemMap';

export function RouteMap({ route: { emptyHop, hops } }: { route: TradeRoute }) {
  const stopIds = [hops[0]!.fromTerminalId, ...hops.map(({ toTerminalId }) => toTerminalId)];
  return <SystemMap stopIds={emptyHop ? [emptyHop.fromId, ...stopIds] : stopIds} height={260} />;
}
