import { screen } from '@/lib/navigation/screen';
import { MiningScreen } from './MiningScreen';

export const miningScreens = {
  Mining: screen({ path: 'mining', title: 'Mining', load: () => MiningScreen }),
};
