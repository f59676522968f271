import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import uuid from 'react-native-uuid';
import { reportFailure } from '@/lib/feedback/toast';
import type { Sql } from './connection';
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

export function useRecords<Result>({
  key,
  tables,
  read,
  scope = 'market',
  enabled,
}: RecordsQuery<Result>): UseQueryResult<Result> {
  const database = useDatabases((state) => openedIn(state, scope)!.database);
  return useQuery({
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
}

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
