import {
  barStarts,
  fitted,
  profitOverTime,
  usesShip,
  type Period,
  type Run,
} from '@companion/rules/ledger';
import { WHOLE_FLEET, type Hold } from '@companion/shared/fleet';
import type { RunStatus } from '@companion/shared/ledger';
import { useMemo } from 'react';
import { useCargo, useQuotesOf } from '@/lib/cargo/hooks';
import { databaseOf } from '@/lib/db/databases';
import { useRecordsQuery } from '@/lib/db/records';
import { useFleet, useHold } from '@/lib/fleet/hooks';
import { useNow } from '@/lib/hooks/useNow';
import { PAGE } from '@/lib/ledger/deals';
import { BOOKS } from '@/lib/ledger/read';
import {
  readCurrentRun,
  readProfitSince,
  readRun,
  readRuns,
  readRunsSince,
  readRunTotals,
} from './store';

/** A run whose planned loads leave room for what is aboard. Undefined until both have been read. */
function useFitted(run: Run | null | undefined): Run | null | undefined {
  const cargo = useCargo();
  const quotesOf = useQuotesOf();
  return useMemo(() => run && cargo && fitted(run, cargo, quotesOf), [run, cargo, quotesOf]);
}

export const useRun = (id: string) =>
  useFitted(useRecordsQuery({ ...BOOKS, key: ['run', id], read: (sql) => readRun(sql, id) }).data);

/** The run that the player is flying: the active ship's newest, or else the newest of all. */
export function useCurrentRun() {
  const shipId = useFleet().active?.id ?? null;
  return useFitted(
    useRecordsQuery({
      ...BOOKS,
      key: ['currentRun', shipId],
      read: (sql) => readCurrentRun(sql, shipId),
    }).data,
  );
}

/** Lists read only the pages in view, however many runs there are. */
export function useRunAt(status: RunStatus, index: number) {
  const offset = index - (index % PAGE);
  const { data: page } = useRecordsQuery({
    ...BOOKS,
    key: ['runs', status, offset],
    read: (sql) => readRuns(sql, status, { limit: PAGE, offset }),
  });
  return useFitted(page?.[index % PAGE]);
}

/** The runs with a deal since that time, done ones too. */
export const useRunsSince = (since: number) =>
  useRecordsQuery({ ...BOOKS, key: ['runsSince', since], read: (sql) => readRunsSince(sql, since) })
    .data;

export const FIRST_PERIOD: Period = 'week';

export function useProfitBars(period: Period) {
  const starts = barStarts(period, useNow());
  const { data = [] } = useRecordsQuery({
    ...BOOKS,
    key: ['profitSince', starts[0]],
    read: (sql) => readProfitSince(sql, starts[0]!),
  });
  return { starts, bars: profitOverTime(data, starts) };
}

/** What the list opens with is read in the same turn, so that it is drawn once. */
export function useRunTotals() {
  useRunAt('active', 0);
  useProfitBars(FIRST_PERIOD);
  return useRecordsQuery({ ...BOOKS, key: ['runTotals'], read: readRunTotals }).data;
}

/** What a run's further plans are sized to: its ship or fleet today, or as it was if that is gone. */
export function useRunHold(run: Run | null | undefined): Hold | null {
  const today = useHold(run?.shipId ?? WHOLE_FLEET);
  return useMemo(() => {
    if (!run) return null;
    const { shipId, shipName: name, cargoScu, maxBoxScu, needsLoadingDock } = run;
    return today?.shipId === shipId
      ? today
      : { shipId, name, cargoScu, maxBoxScu, needsLoadingDock, leftOut: [] };
  }, [run, today]);
}

/** Whole-fleet runs count too. */
export const activeRunsOfShip = async (shipId: string): Promise<Run[]> =>
  (await databaseOf().read((sql) => readRuns(sql, 'active'))).filter((run) =>
    usesShip(run, shipId),
  );
