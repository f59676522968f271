import { EmptyView } from '@/components/ui/EmptyView';
import { goInstead } from '@/lib/navigation/go';

export function MissingRun() {
  return (
    <EmptyView
      icon="trail-sign-outline"
      title="This run is not here"
      message="It may have been deleted."
      action={{ label: 'See all runs', onPress: () => goInstead('Runs') }}
    />
  );
}
