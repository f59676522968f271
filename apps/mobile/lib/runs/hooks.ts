import type { RunStatus } from '@companion/shared/runs';
import { databaseOf } from '@/lib/db/databases';
import { useRecordsQuery } from '@/lib/db/records';
import { legs, runs } from '@/lib/db/tables/runs';
import { readActiveRunsOfShip, readProfitSince, readRun, readRuns, readRunTotals } from './store';

const tables = [runs, legs];

export const useRun = (id: string) =>
  useRecordsQuery({ key: ['run', id], tables, read: (sql) => readRun(sql, id) });

const PAGE = 20;

/** One page of runs, newest first. Lists read only the pages in view, however many there are. */
const useRunPage = (status: RunStatus, page: number) =>
  useRecordsQuery({
    key: ['runs', status, page],
    tables,
    read: (sql) => readRuns(sql, status, PAGE, page * PAGE),
  }).data;

export const useRunAt = (status: RunStatus, index: number) =>
  useRunPage(status, Math.floor(index / PAGE))?.[index % PAGE];

export const useRunTotals = () =>
  useRecordsQuery({ key: ['runTotals'], tables, read: readRunTotals });

export const useProfitSince = (since: number) =>
  useRecordsQuery({
    key: ['profitSince', since],
    tables,
    read: (sql) => readProfitSince(sql, since),
  });

export const activeRunsOfShip = (shipId: string) =>
  databaseOf().read((sql) => readActiveRunsOfShip(sql, shipId));
