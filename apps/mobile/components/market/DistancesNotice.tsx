import { describeProblem } from '@companion/market/problem';
import { View, type ViewProps } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useTravelTable } from '@/lib/market/hooks';
import { useObstacle } from '@/lib/market/status';

/** Screens work without the distances, on guesses, so nothing else would say that they failed. */
export function DistancesNotice({ style }: Pick<ViewProps, 'style'>) {
  const distances = useTravelTable();
  const obstacle = useObstacle([distances]);
  if (obstacle?.kind !== 'problem') return null;
  const effect = distances.data
    ? 'The stored ones are in use.'
    : 'Distances and times are guesses.';
  return (
    <View style={style}>
      <Notice
        tone="warn"
        title="Distances did not load"
        message={`${describeProblem(obstacle.problem)} ${effect}`}
        action={obstacle.retry}
      />
    </View>
  );
}
