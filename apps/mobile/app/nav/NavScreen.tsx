import type { Atlas } from '@companion/market/atlas';
import { Page } from '@/components/layout/Page';
import { Scroller } from '@/components/layout/Scroller';
import { SwitchedPanes } from '@/components/layout/SwitchedPanes';
import { MarketGate } from '@/components/market/MarketGate';
import { LocationTree } from '@/components/nav/LocationTree';
import { RoutePlanner } from '@/components/nav/RoutePlanner';
import { usePreference } from '@/lib/db/preferences';
import { useShipChoice } from '@/lib/fleet/hooks';
import { atlasOf, useLocations } from '@/lib/market/hooks';
import { navViewPreference } from '@/lib/nav/preferences';
import { useLocationTree } from '@/lib/nav/useLocationTree';

const VIEWS = [
  { value: 'map', label: 'Places', icon: 'planet-outline' },
  { value: 'planner', label: 'Route planner', icon: 'navigate-outline' },
] as const;

function PlacesAndPlanner({ atlas }: { atlas: Atlas }) {
  const [view, setView] = usePreference(navViewPreference);
  // Held here, so that both survive a change of view or of orientation.
  const shipChoice = useShipChoice('nav');
  const tree = useLocationTree(atlas);
  return (
    <SwitchedPanes
      label="View"
      options={VIEWS}
      value={view}
      onChange={setView}
      left={<LocationTree atlas={atlas} tree={tree} />}
      right={
        <Scroller>
          <RoutePlanner atlas={atlas} shipChoice={shipChoice} />
        </Scroller>
      }
    />
  );
}

export function NavScreen() {
  const locations = useLocations();
  return (
    <Page title="Nav" fill>
      <MarketGate lists={[locations]} fill>
        {locations.data && <PlacesAndPlanner atlas={atlasOf(locations.data)} />}
      </MarketGate>
    </Page>
  );
}
