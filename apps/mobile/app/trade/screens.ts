import { screen } from '@/lib/navigation/screen';
import { CargoNotesScreen } from './CargoNotesScreen';
import { ChainScreen } from './ChainScreen';
import { RunScreen } from './RunScreen';
import { RunsScreen } from './RunsScreen';
import { TradeScreen } from './TradeScreen';

export const tradeScreens = {
  Trade: screen({ path: 'trade', title: 'Trade', load: () => TradeScreen }),
  Runs: screen({ path: 'runs', title: 'Runs', tab: 'Trade', load: () => RunsScreen }),
  RunDetail: screen<{ runId: string }>({
    path: 'runs/:runId',
    title: 'Run',
    tab: 'Trade',
    load: () => RunScreen,
  }),
  Chain: screen<{ runId: string; legId: string }>({
    path: 'runs/:runId/chain/:legId',
    title: 'Chain',
    tab: 'Trade',
    load: () => ChainScreen,
  }),
  CargoNotes: screen({
    path: 'cargo',
    title: 'Cargo Notes',
    tab: 'Trade',
    load: () => CargoNotesScreen,
  }),
};
