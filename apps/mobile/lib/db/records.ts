import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import uuid from 'react-native-uuid';
import { reportFailure } from '@/lib/feedback/toast';
import { queries } from '@/lib/queries';
import type { Database, Sql } from './connection';
import { databaseOf, openedIn, useDatabases, type Scope } from './databases';

export const newId = (): string => uuid.v4();

interface RecordsQuery<Result> {
  key: readonly unknown[];
  /** The tables that `read` looks at. A write to any of them runs it again. */
  tables: readonly Table[];
  /** Return null, not undefined, for "not found". */
  read: (sql: Sql) => PromiseLike<Result>;
  scope?: Scope;
  enabled?: boolean;
}

const optionsOf = <Result>(
  database: Database,
  { key, tables, read, enabled }: RecordsQuery<Result>,
) =>
  queryOptions({
    queryKey: ['records', database.name, ...key],
    queryFn: () => database.read(read),
    meta: { tables: tables.map(getTableName) },
    enabled,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    // An empty list in place of an unreadable one would look like lost records.
    throwOnError: true,
  });

export function useRecords<Result>(query: RecordsQuery<Result>): UseQueryResult<Result> {
  const database = useDatabases((state) => openedIn(state, query.scope ?? 'market')!.database);
  return useQuery(optionsOf(database, query));
}

/** Reads ahead of a screen, which then draws once. A failure is left for that screen to show. */
export const preloadRecords = <Result>(query: RecordsQuery<Result>): Promise<void> =>
  queries.prefetchQuery(optionsOf(databaseOf(query.scope), query));

export type Saved<Result> = { ok: true; value: Result } | { ok: false };

/** Runs one transaction. A failure is shown to the player and changes nothing. */
export async function saveRecords<Result>(
  work: (sql: Sql) => PromiseLike<Result>,
  scope: Scope = 'market',
): Promise<Saved<Result>> {
  try {
    return { ok: true, value: await databaseOf(scope).write(work) };
  } catch (error) {
    reportFailure(error);
    return { ok: false };
  }
}
