import { nextAction } from '@companion/rules/ledger';
import { useNavigation } from '@react-navigation/native';
import { useCurrentRun } from '@/lib/runs/hooks';
import { actionLabel } from '@/lib/runs/wording';
import { Strip } from './Strip';

/** The way back into the run that is being flown. */
export function RunInHand() {
  const navigation = useNavigation();
  const run = useCurrentRun();
  const next = run && nextAction(run);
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
}
