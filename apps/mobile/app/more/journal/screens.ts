import { screen } from '@/lib/navigation/screen';
import { JournalScreen } from './JournalScreen';

export const journalScreens = {
  Journal: screen({ path: 'journal', title: 'Journal', load: () => JournalScreen }),
};
