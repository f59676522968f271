import { screen } from '@/lib/navigation/screen';
import { ShopItemScreen } from './ShopItemScreen';
import { ShopScreen } from './ShopScreen';

export const shopScreens = {
  Shop: screen({ path: 'shop', title: 'Shop', load: () => ShopScreen }),
  ShopItem: screen<{ itemId: string }>({
    path: 'shop/:itemId',
    title: 'Where to buy',
    tab: 'Shop',
    load: () => ShopItemScreen,
  }),
};
