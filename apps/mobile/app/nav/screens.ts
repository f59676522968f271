import { screen } from '@/lib/navigation/screen';
import { NavScreen } from './NavScreen';

export const navScreens = {
  Nav: screen({ path: 'nav', title: 'Nav', load: () => NavScreen }),
};
