import { screen } from '@/lib/navigation/screen';
import { ShopScreen } from './ShopScreen';

export const shopScreens = {
  Shop: screen({ path: 'shop', title: 'Shop', load: () => ShopScreen }),
};
