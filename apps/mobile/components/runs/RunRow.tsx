import { nextAction, runFigures } from '@companion/rules/ledger';
import { dotted, signed } from '@companion/shared/format';
import type { RunStatus } from '@companion/shared/ledger';
import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '@/components/data/ItemRow';
import { timeLabel } from '@/lib/ledger/wording';
import { useRunAt } from '@/lib/runs/hooks';
import { actionLabel, courseLabel, gainTone } from '@/lib/runs/wording';

/** The run at one position of the list, which it reads when it comes into view. */
export function RunRow({ status, index }: { status: RunStatus; index: number }) {
  const navigation = useNavigation();
  const run = useRunAt(status, index);
  if (!run) return <ItemRow title="Loading" subtitle=" " detail=" " />;
  const { legs } = run;
  const next = nextAction(run);
  const { real } = runFigures(run);
  const sold = legs.filter((leg) => leg.status === 'sold').length;
  return (
    <ItemRow
      title={courseLabel(legs)}
      subtitle={
        next ? actionLabel(next) : [...new Set(legs.map((leg) => leg.commodityName))].join(', ')
      }
      detail={dotted(run.shipName, timeLabel(run.createdAt))}
      figure={sold > 0 ? signed(real) : undefined}
      figureTone={gainTone(real)}
      pills={[{ label: `${sold} of ${legs.length} sold`, tone: next ? 'info' : 'good' }]}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    />
  );
}
