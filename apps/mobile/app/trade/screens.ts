import { screen } from '@/lib/navigation/screen';
import { TradeScreen } from './TradeScreen';

export const tradeScreens = {
  Trade: screen({ path: 'trade', title: 'Trade', load: () => TradeScreen }),
};
