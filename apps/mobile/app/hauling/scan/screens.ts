import { screen } from '@/lib/navigation/screen';
import { ScanScreen } from './ScanScreen';

export const scanScreens = {
  HaulingScan: screen({
    path: 'hauling/scan',
    title: 'Scan a contract',
    tab: 'Hauling',
    load: () => ScanScreen,
  }),
};
