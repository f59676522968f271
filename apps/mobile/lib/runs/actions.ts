import { chained, isUntouchedRunOf, runFromRoute, type Planning } from '@companion/rules/runs';
import type { TradeRoute } from '@companion/rules/trade';
import type { Hold } from '@companion/shared/fleet';
import type { Leg } from '@companion/shared/runs';
import { TRADING } from '@/lib/cargo/store';
import type { Sql } from '@/lib/db/sql';
import { newId, saveRecords } from '@/lib/db/records';
import { announceWithUndo } from '@/lib/feedback/toast';
import type { Found } from '@/lib/trade/search';
import { putRun, readActiveRunsOfRoute, readLeg, readRun, removeRun, saveLeg } from './store';

export const offerUndo = (message: string, undo: (sql: Sql) => PromiseLike<unknown>): void =>
  announceWithUndo(message, () => saveRecords(TRADING, undo));

/** Opens a route as a run. An untouched run of the same route and ship is reused, at today's prices. */
export async function startRun(
  route: TradeRoute,
  { query, market }: Found<Hold>,
  screen: { open(runId: string): void; close(): void },
): Promise<void> {
  const { shipId, name: shipName, cargoScu, maxBoxScu, needsLoadingDock } = query.ship;
  const setup = { shipId, shipName, cargoScu, maxBoxScu, needsLoadingDock, budget: query.budget };
  const saved = await saveRecords(TRADING, async (sql) => {
    const same = (await readActiveRunsOfRoute(sql, route.key)).find(
      (run) => run.shipId === shipId && isUntouchedRunOf(route, run),
    );
    const id = same?.id ?? newId();
    const run = runFromRoute(route, { ...setup, id, createdAt: Date.now() }, market);
    await putRun(sql, run);
    return { runId: id, isNew: !same };
  });
  if (!saved.ok) return;
  const { runId, isNew } = saved.value;
  screen.open(runId);
  if (!isNew) return;
  offerUndo('Run started', (sql) => {
    screen.close();
    return removeRun(sql, runId);
  });
}

/** `change` is given the leg as it is stored now, which the journal may have just changed. */
export async function changeLeg(
  { id }: Leg,
  message: string,
  change: (leg: Leg, now: number) => Leg,
): Promise<boolean> {
  const saved = await saveRecords(TRADING, async (sql) => {
    const before = await readLeg(sql, id);
    if (before) await saveLeg(sql, change(before, Date.now()));
    return before;
  });
  const before = saved.ok && saved.value;
  if (before) offerUndo(message, (sql) => saveLeg(sql, before));
  return saved.ok;
}

export async function chainRoute(sold: Leg, route: TradeRoute, names: Planning): Promise<boolean> {
  const saved = await saveRecords(TRADING, async (sql) => {
    const before = await readRun(sql, sold.runId);
    if (before) await putRun(sql, chained(before, sold, route, names));
    return before;
  });
  const before = saved.ok && saved.value;
  if (before) offerUndo('Added to the run', (sql) => putRun(sql, before));
  return saved.ok;
}

export async function deleteRun(id: string, close: () => void): Promise<void> {
  const saved = await saveRecords(TRADING, async (sql) => {
    const before = await readRun(sql, id);
    await removeRun(sql, id);
    return before;
  });
  const before = saved.ok && saved.value;
  if (!before) return;
  close();
  offerUndo('Run deleted', (sql) => putRun(sql, before));
}
