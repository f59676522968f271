import type { Atlas } from '@companion/market/atlas';
import { Inset } from '@/components/layout/Inset';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { MarketGate } from '@/components/market/MarketGate';
import { LocationTree } from '@/components/nav/LocationTree';
import { RoutePlanner } from '@/components/nav/RoutePlanner';
import { Choices } from '@/components/ui/Chip';
import { usePreference } from '@/lib/db/preferences';
import { useShipChoice } from '@/lib/fleet/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { atlasOf, useLocations } from '@/lib/market/hooks';
import { navViewPreference } from '@/lib/nav/preferences';
import { useLocationTree } from '@/lib/nav/useLocationTree';

const VIEWS = [
  { value: 'map', label: 'Map', icon: 'planet-outline' },
  { value: 'planner', label: 'Route planner', icon: 'navigate-outline' },
] as const;

function MapAndPlanner({ atlas }: { atlas: Atlas }) {
  const { twoPanes } = useFormFactor();
  const [view, setView] = usePreference(navViewPreference);
  // Held here, so that both survive a change of view or of orientation.
  const shipChoice = useShipChoice();
  const tree = useLocationTree(atlas);
  const map = <LocationTree atlas={atlas} tree={tree} />;
  const planner = (
    <Scroller>
      <RoutePlanner atlas={atlas} shipChoice={shipChoice} />
    </Scroller>
  );
  const shows = (wanted: typeof view) => twoPanes || view === wanted;
  return (
    <>
      {!twoPanes && (
        <Inset>
          <Choices label="View" options={VIEWS} value={view} onChange={setView} />
        </Inset>
      )}
      <Panes left={shows('map') && map} right={shows('planner') && planner} share={0.5} />
    </>
  );
}

export function NavScreen() {
  const locations = useLocations();
  return (
    <Page title="Nav" fill>
      <MarketGate lists={[locations]} fill>
        {locations.data && <MapAndPlanner atlas={atlasOf(locations.data)} />}
      </MarketGate>
    </Page>
  );
}
