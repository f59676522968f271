import { screen } from '@/lib/navigation/screen';
import { FleetScreen } from './FleetScreen';
import { ShipScreen } from './ShipScreen';

export const fleetScreens = {
  Fleet: screen({ path: 'fleet', title: 'Fleet', load: () => FleetScreen }),
  Ship: screen<{ shipId: string }>({
    path: 'fleet/:shipId',
    title: 'Ship',
    tab: 'Fleet',
    load: () => ShipScreen,
  }),
};
