import { isTrade } from '@companion/rules/ledger';
import { dotted, signed } from '@companion/shared/format';
import type { Deal } from '@companion/shared/ledger';
import { ItemRow } from '@/components/data/ItemRow';
import { useFleet } from '@/lib/fleet/hooks';
import { useDealAt } from '@/lib/ledger/deals';
import { dealLabel, shipLabel, timeLabel } from '@/lib/ledger/wording';

/** The deal at one position of the list, which it reads when it comes into view. */
export function DealItem({ index, onPress }: { index: number; onPress: (deal: Deal) => void }) {
  const deal = useDealAt(index);
  const { ships } = useFleet();
  if (!deal) return <ItemRow title="Loading" subtitle=" " detail=" " />;
  const selling = deal.kind === 'sell';
  return (
    <ItemRow
      title={dealLabel(deal)}
      subtitle={dotted(shipLabel(ships, deal.shipId), deal.terminalName)}
      detail={dotted(timeLabel(deal.at), deal.legId === null && 'On no run')}
      figure={isTrade(deal) ? signed(selling ? deal.total! : -deal.total!) : undefined}
      figureTone={selling ? 'good' : 'neutral'}
      onPress={() => onPress(deal)}
    />
  );
}
