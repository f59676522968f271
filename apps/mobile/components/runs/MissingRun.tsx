import { Blank } from '@/components/ui/Blank';
import { goInstead } from '@/lib/navigation/go';

export function MissingRun() {
  return (
    <Blank
      icon="trail-sign-outline"
      title="This run is not here"
      message="It may have been deleted."
      action={{ label: 'See all runs', onPress: () => goInstead('Runs') }}
    />
  );
}
