import { nextAction, runFigures } from '@companion/rules/runs';
import { dotted, signed } from '@companion/shared/format';
import type { RunStatus } from '@companion/shared/runs';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { useRunAt } from '@/lib/runs/hooks';
import { actionLabel, courseLabel, gainTone } from '@/lib/runs/wording';

/** The run at one position of the list, which it reads when it comes into view. */
export const RunRow = memo(function RunRow({
  status,
  index,
}: {
  status: RunStatus;
  index: number;
}) {
  const navigation = useNavigation();
  const run = useRunAt(status, index);
  if (!run) return <ItemRow title="Loading" subtitle=" " detail=" " />;
  const { legs } = run;
  const next = nextAction(legs);
  const { real } = runFigures(run);
  const sold = legs.filter((leg) => leg.status === 'sold').length;
  return (
    <ItemRow
      title={courseLabel(legs)}
      subtitle={
        next ? actionLabel(next) : [...new Set(legs.map((leg) => leg.commodityName))].join(', ')
      }
      detail={dotted(run.shipName, format(run.createdAt, 'd MMM HH:mm'))}
      figure={sold > 0 ? signed(real) : undefined}
      figureTone={gainTone(real)}
      pills={[{ label: `${sold} of ${legs.length} sold`, tone: next ? 'info' : 'good' }]}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    />
  );
});
