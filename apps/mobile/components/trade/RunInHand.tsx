import { nextAction } from '@companion/rules/runs';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useRunAt } from '@/lib/runs/hooks';
import { actionLabel } from '@/lib/runs/wording';
import { Strip } from './Strip';

/** The way back into the newest active run. */
export const RunInHand = memo(function RunInHand() {
  const navigation = useNavigation();
  const run = useRunAt('active', 0);
  const next = run && nextAction(run.legs);
  if (!next) return null;
  return (
    <Strip
      icon="navigate-outline"
      label={`Active run · ${run.shipName}`}
      title={actionLabel(next)}
      action="Open"
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    />
  );
});
