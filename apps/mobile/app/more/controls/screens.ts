import type { PairingLinkParams } from '@/lib/bridge/pairingForm';
import { screen } from '@/lib/navigation/screen';
import { ControlsScreen } from './ControlsScreen';
import { LayoutScreen } from './LayoutScreen';
import { PairingScreen } from './PairingScreen';

export const controlScreens = {
  Controls: screen({ path: 'controls', title: 'Controls', load: () => ControlsScreen }),
  LayoutEditor: screen({
    path: 'layout',
    title: 'Layout editor',
    tab: 'Controls',
    load: () => LayoutScreen,
  }),
  BridgePairing: screen<PairingLinkParams | undefined>({
    path: 'pair',
    title: 'Bridge pairing',
    tab: 'Controls',
    load: () => PairingScreen,
  }),
};
