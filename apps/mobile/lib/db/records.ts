import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useCallback } from 'react';
import uuid from 'react-native-uuid';
import { reportFailure } from '@/lib/feedback/toast';
import { queries } from '@/lib/queries';
import type { Database } from './connection';
import { databaseOf, loadPreferences, openedIn, useDatabases, type Scope } from './databases';
import type { Work } from './sql';

export const newId = (): string => uuid.v4();

/** The tables that a query reads, or whose queries a mutation invalidates. Name cascades too. */
export interface Resource {
  tables: readonly Table[];
  scope?: Scope;
}

interface RecordsQuery<Result> extends Resource {
  key: readonly unknown[];
  /** Return null, not undefined, for "not found". */
  read: Work<Result>;
  enabled?: boolean;
}

/** Heads the key of every query and mutation of the records. */
export const RECORDS_KEY = 'records';

const queryOf = <Result>(database: Database, query: RecordsQuery<Result>) =>
  queryOptions({
    queryKey: [RECORDS_KEY, database.name, ...query.key],
    queryFn: () => database.readTogether(query.read),
    meta: { tables: query.tables },
    enabled: query.enabled,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    // An empty list in place of an unreadable one would look like lost records.
    throwOnError: true,
  });

export function useRecordsQuery<Result>(query: RecordsQuery<Result>) {
  const database = useDatabases((state) => openedIn(state, query.scope ?? 'records')!.database);
  return useQuery(queryOf(database, query));
}

/** Reads ahead of a screen, which then draws once. A failure is left for that screen to show. */
export const preloadRecords = <Result>(query: RecordsQuery<Result>): Promise<void> =>
  queries.prefetchQuery(queryOf(databaseOf(query.scope), query));

const mutationOf = ({ tables, scope }: Resource) => ({
  mutationKey: [RECORDS_KEY],
  networkMode: 'always' as const,
  gcTime: 0,
  meta: { tables },
  async mutationFn(work: Work<unknown>) {
    const database = databaseOf(scope);
    const result = await database.write(work);
    await Promise.all([
      // Any transaction may have set a preference.
      loadPreferences(database),
      queries.invalidateQueries({
        queryKey: [RECORDS_KEY, database.name],
        predicate: ({ meta }) => (meta?.tables as Table[]).some((read) => tables.includes(read)),
      }),
    ]);
    return result;
  },
  onError: reportFailure,
});

export type Saved<Result> = { ok: true; value: Result } | { ok: false };

/**
 * Runs one transaction, and resolves once the resource's queries are fresh. A failure is shown to
 * the player and changes nothing.
 */
export type Save = <Result>(work: Work<Result>) => Promise<Saved<Result>>;

const outcomeOf = <Result>(mutation: Promise<unknown>): Promise<Saved<Result>> =>
  mutation.then(
    (value) => ({ ok: true, value: value as Result }),
    () => ({ ok: false }),
  );

export function useRecordsMutation(resource: Resource): Save {
  const { mutateAsync } = useMutation(mutationOf(resource));
  return useCallback((work) => outcomeOf(mutateAsync(work)), [mutateAsync]);
}

/** The same mutation, for a write that no component starts, such as one that follows a download. */
export const saveRecords = <Result>(
  resource: Resource,
  work: Work<Result>,
): Promise<Saved<Result>> =>
  outcomeOf(queries.getMutationCache().build(queries, mutationOf(resource)).execute(work));
