import { useRecordsQuery } from '@/lib/db/records';
import { loggedEvents } from '@/lib/db/tables/journal';
import { countWaiting } from './store';

export const LOGGED = { tables: [loggedEvents] };

const NOTHING = { events: 0, trades: 0 };

/** Cheap enough for every page. The market and the books are read only once an event waits. */
export const useWaiting = (): typeof NOTHING =>
  useRecordsQuery({ ...LOGGED, key: ['waiting'], read: countWaiting }).data ?? NOTHING;
