import type { RunStatus } from '@companion/shared/runs';
import { databaseOf } from '@/lib/db/databases';
import { useRecords } from '@/lib/db/records';
import { legs, runs } from '@/lib/db/tables/runs';
import { readActiveRunsOfShip, readProfitSince, readRun, readRuns, readRunTotals } from './store';

const tables = [runs, legs];

export const useRun = (id: string) =>
  useRecords({ key: ['run', id], tables, read: (sql) => readRun(sql, id) });

/** The newest `limit` runs. */
export const useRuns = (status: RunStatus, limit: number) =>
  useRecords({ key: ['runs', status, limit], tables, read: (sql) => readRuns(sql, status, limit) });

export const useRunTotals = () => useRecords({ key: ['runTotals'], tables, read: readRunTotals });

export const useProfitSince = (since: number) =>
  useRecords({ key: ['profitSince', since], tables, read: (sql) => readProfitSince(sql, since) });

export const activeRunsOfShip = (shipId: string) =>
  databaseOf().read((sql) => readActiveRunsOfShip(sql, shipId));
