import { screen } from '@/lib/navigation/screen';
import { NavScreen } from './NavScreen';
import { TerminalScreen } from './TerminalScreen';

export const navScreens = {
  Nav: screen({ path: 'nav', title: 'Nav', load: () => NavScreen }),
  Terminal: screen<{ terminalId: string }>({
    path: 'terminals/:terminalId',
    title: 'Terminal',
    tab: 'Nav',
    load: () => TerminalScreen,
  }),
};
