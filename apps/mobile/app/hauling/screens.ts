import { screen } from '@/lib/navigation/screen';
import { HaulingScreen } from './HaulingScreen';

export const haulingScreens = {
  Hauling: screen({ path: 'hauling', title: 'Hauling', load: () => HaulingScreen }),
};
