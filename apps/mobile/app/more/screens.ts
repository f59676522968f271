import { screen } from '@/lib/navigation/screen';
import { MoreScreen } from './MoreScreen';
import { ProfileScreen } from './ProfileScreen';

export const moreScreens = {
  More: screen({ path: 'more', title: 'More', load: () => MoreScreen }),
  Profile: screen({ path: 'profile', title: 'Profile', load: () => ProfileScreen }),
};
