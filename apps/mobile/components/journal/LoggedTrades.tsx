import { suggestForTrade } from '@companion/rules/follow';
import { counted, dotted, signed } from '@companion/shared/format';
import { balanceChange } from '@companion/shared/journal';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { IconButton } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { useArmed } from '@/lib/hooks/useSettled';
import { clockTime } from '@/lib/journal/looks';
import { dismissAllTrades, takeUp, unrecord } from '@/lib/journal/mutations';
import { useLoggedTrades, useReview, type ListedTrade } from '@/lib/journal/queries';
import { useWaiting } from '@/lib/journal/waiting';
import { dealLabel } from '@/lib/ledger/wording';
import type { PillProps } from '@/lib/theme/parts';

function pillOf({ state, recorded }: ListedTrade): PillProps {
  if (state === 'withdrawn') return { label: recorded ? 'Hung, recorded' : 'Hung', tone: 'bad' };
  if (recorded) return { label: 'Recorded', tone: 'good' };
  return state === 'waiting' ? { label: 'Waiting', tone: 'warn' } : { label: 'Left out' };
}

/** Every stored trade from the log, each with the way into the books or out of them. */
export function LoggedTrades() {
  const trades = useLoggedTrades();
  const waiting = useWaiting().trades;
  const situation = useReview()?.situation;
  // Record turns into Undo, which the second half of a double tap must not press.
  const armed = useArmed(`${trades?.filter(({ recorded }) => recorded).length}`);

  async function record(trade: ListedTrade) {
    const suggestion = situation && suggestForTrade([trade], situation);
    if (suggestion) await takeUp(suggestion, situation);
  }

  function rowOf(trade: ListedTrade) {
    const { event, recorded } = trade;
    if (event.kind !== 'trade' || !event.data) return null;
    const { side, commodity, scu, place } = event.data;
    const title = dealLabel({ kind: side, scu, commodityName: commodity ?? 'of unknown goods' });
    return (
      <ItemRow
        title={title}
        detail={dotted(clockTime(event.ts), place?.name)}
        figure={signed(balanceChange(event))}
        pills={[pillOf(trade)]}
        trailing={
          <IconButton
            icon={recorded ? 'arrow-undo-outline' : 'add-circle-outline'}
            label={`${recorded ? 'Undo' : 'Record'}: ${title}`}
            tone="good"
            disabled={!armed}
            onPress={() => (recorded ? unrecord : record)(trade)}
          />
        }
      />
    );
  }

  return (
    <ItemList
      items={trades ?? []}
      keyOf={({ id }) => id}
      render={rowOf}
      header={
        !!trades?.length && (
          <Notice
            tone={waiting > 0 ? 'warn' : 'neutral'}
            title={waiting > 0 ? `${counted(waiting, 'trade')} to answer` : 'No trade is waiting'}
            action={waiting > 0 ? { label: 'Dismiss all', onPress: dismissAllTrades } : undefined}
          />
        )
      }
      empty={
        trades && (
          <EmptyView
            icon="swap-horizontal-outline"
            title="No trades logged yet"
            message="Each one waits here until you record or dismiss it."
          />
        )
      }
    />
  );
}
