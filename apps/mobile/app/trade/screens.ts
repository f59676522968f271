import { screen } from '@/lib/navigation/screen';
import { CargoNotesScreen } from './CargoNotesScreen';
import { ChainScreen } from './ChainScreen';
import { RunScreen } from './RunScreen';
import { RunsScreen } from './RunsScreen';
import { TradeScreen } from './TradeScreen';

export const tradeScreens = {
  Trade: screen({ path: 'trade', title: 'Trade', load: () => TradeScreen }),
  Runs: screen({ path: 'runs', title: 'Runs', load: () => RunsScreen }),
  RunDetail: screen<{ runId: string }>({
    path: 'runs/:runId',
    title: 'Run',
    load: () => RunScreen,
  }),
  Chain: screen<{ runId: string; legId: string }>({
    path: 'runs/:runId/chain/:legId',
    title: 'Chain',
    load: () => ChainScreen,
  }),
  CargoNotes: screen({ path: 'cargo', title: 'Cargo Notes', load: () => CargoNotesScreen }),
};
