import { QueryClient } from '@tanstack/react-query';

/** The one query cache: records from SQLite, and the market's lists. */
export const queries = new QueryClient();
