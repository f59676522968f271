import { notifyManager, QueryClient } from '@tanstack/react-query';

// With the default, a timer for each query, answers that came together would be drawn one by one.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** The one query cache: records from SQLite, and the market's lists. */
export const queries = new QueryClient();
