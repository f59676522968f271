import type { Atlas } from '@companion/market/atlas';
import { Inset } from '@/components/layout/Inset';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { MarketGate } from '@/components/market/MarketGate';
import { LocationTree } from '@/components/nav/LocationTree';
import { RoutePlanner } from '@/components/nav/RoutePlanner';
import { Choices } from '@/components/ui/Chip';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { atlasOf, useLocations } from '@/lib/market/hooks';
import { go } from '@/lib/navigation/go';
import type { ScreenProps } from '@/lib/navigation/screen';

const VIEWS = [
  { value: 'map', label: 'Map', icon: 'planet-outline' },
  { value: 'planner', label: 'Route planner', icon: 'navigate-outline' },
] as const;

function MapAndPlanner({ atlas, planning }: { atlas: Atlas; planning: boolean }) {
  const { twoPanes } = useFormFactor();
  const map = <LocationTree atlas={atlas} />;
  const planner = (
    <Scroller>
      <RoutePlanner atlas={atlas} />
    </Scroller>
  );
  if (twoPanes) return <Panes left={map} right={planner} share={0.5} />;
  return (
    <>
      <Inset>
        <Choices
          label="View"
          options={VIEWS}
          value={planning ? 'planner' : 'map'}
          onChange={(view) => go('Nav', { view })}
        />
      </Inset>
      {planning ? planner : map}
    </>
  );
}

export function NavScreen({ route }: ScreenProps<{ view?: string } | undefined>) {
  const locations = useLocations();
  const planning = route.params?.view === 'planner';
  return (
    <Page title="Nav" fill>
      <MarketGate lists={[locations]} fill>
        {locations.data && <MapAndPlanner atlas={atlasOf(locations.data)} planning={planning} />}
      </MarketGate>
    </Page>
  );
}
