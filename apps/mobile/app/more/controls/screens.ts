import type { PairingLinkParams } from '@/lib/bridge/pairingForm';
import { screen } from '@/lib/navigation/screen';
import { ControlsScreen } from './ControlsScreen';
import { PairingScreen } from './PairingScreen';

export const controlScreens = {
  Controls: screen({ path: 'controls', title: 'Controls', load: () => ControlsScreen }),
  BridgePairing: screen<PairingLinkParams | undefined>({
    path: 'pair',
    title: 'Bridge pairing',
    load: () => PairingScreen,
  }),
};
