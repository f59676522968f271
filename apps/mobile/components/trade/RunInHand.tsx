import { nextAction } from '@companion/rules/runs';
import { memo } from 'react';
import { go } from '@/lib/navigation/go';
import { useRunAt } from '@/lib/runs/hooks';
import { actionLabel } from '@/lib/runs/wording';
import { Strip } from './Strip';

/** The way back into the newest active run. */
export const RunInHand = memo(function RunInHand() {
  const run = useRunAt('active', 0);
  const next = run && nextAction(run.legs);
  if (!next) return null;
  return (
    <Strip
      icon="navigate-outline"
      label={`Active run · ${run.shipName}`}
      title={actionLabel(next)}
      action="Open"
      onPress={() => go('RunDetail', { runId: run.id })}
    />
  );
});
