import { screen } from '@/lib/navigation/screen';
import { ContractScreen } from './ContractScreen';
import { MissionsScreen } from './MissionsScreen';

export const missionScreens = {
  Missions: screen({ path: 'missions', title: 'Missions', load: () => MissionsScreen }),
  Contract: screen<{ contractId: string }>({
    path: 'contracts/:contractId',
    title: 'Contract',
    tab: 'Missions',
    load: () => ContractScreen,
  }),
};
