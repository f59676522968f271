import { screen } from '@/lib/navigation/screen';
import { FleetScreen } from './FleetScreen';

export const fleetScreens = {
  Fleet: screen({ path: 'fleet', title: 'Fleet', load: () => FleetScreen }),
};
