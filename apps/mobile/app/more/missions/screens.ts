import { screen } from '@/lib/navigation/screen';
import { MissionsScreen } from './MissionsScreen';

export const missionScreens = {
  Missions: screen({ path: 'missions', title: 'Missions', load: () => MissionsScreen }),
};
