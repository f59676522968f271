import { holdOfFleet, holdOfShip } from '@companion/rules/fleet';
import {
  confirmed,
  findLeg,
  resumed,
  withPlan,
  withoutRun,
  withRun,
  withStatus,
  type Action,
  type Leg,
  type NewPlan,
  type Planning,
} from '@companion/rules/ledger';
import type { TradeRoute } from '@companion/rules/trade';
import type { Hold } from '@companion/shared/fleet';
import type { LegStatus } from '@companion/shared/ledger';
import { useNavigation } from '@react-navigation/native';
import { and, eq } from 'drizzle-orm';
import { newId, useRecordsMutation } from '@/lib/db/records';
import { runs } from '@/lib/db/tables/runs';
import { announceWithUndo } from '@/lib/feedback/toast';
import { useFleet } from '@/lib/fleet/hooks';
import { BOOKS, idsOf, readBooks } from '@/lib/ledger/read';
import { useLedger, type Rule } from '@/lib/ledger/useLedger';
import { writeBooks } from '@/lib/ledger/write';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

/** Makes a route a run, and opens it. `query.ship` may be the hold less what is aboard. */
export function useStartRun() {
  const save = useRecordsMutation(BOOKS);
  const { remove } = useRunChanges();
  const { ships } = useFleet();
  const [navigation, openTab] = [useNavigation(), useOpenTab()];
  return async (
    route: TradeRoute,
    { query, market }: { query: { ship: Hold; budget: number | null }; market: Planning },
  ) => {
    const ship = ships.find(({ id }) => id === query.ship.shipId);
    const hold =
      query.ship.shipId === null ? holdOfFleet(ships) : ship ? holdOfShip(ship) : query.ship;
    const saved = await save(async (sql) => {
      const alike = and(eq(runs.status, 'active'), eq(runs.routeKey, route.key));
      const runIds = idsOf(await sql.select({ id: runs.id }).from(runs).where(alike));
      const books = await readBooks(sql, { runIds });
      const start = { hold, budget: query.budget, now: Date.now() };
      const started = withRun(books, route, start, market);
      await writeBooks(sql, books, started.books);
      return started;
    });
    if (!saved.ok) return;
    const { runId, isNew } = saved.value;
    navigation.navigate('RunDetail', { runId });
    if (!isNew) return;
    announceWithUndo('Run started', () => {
      openTab('Trade');
      return remove(runId);
    });
  };
}

/** Each resolves to its undo, or to null if it could not be saved. None announces anything. */
export function useRunChanges() {
  const ledger = useLedger();
  const change = (runId: string, rule: Rule) => ledger({ runIds: [runId] }, rule);
  return {
    /** Records an action with the figures on show, unless its leg has had a deal since it was shown. */
    confirm: (action: Action) =>
      change(action.leg.runId, (books, now) => {
        const same = findLeg(books, action.leg.id)?.leg.deals.length === action.leg.deals.length;
        return same ? confirmed(books, action, now, newId) : books;
      }),
    setStatus: (leg: Leg, status: LegStatus) =>
      change(leg.runId, (books, now) => withStatus(books, leg.id, status, now, newId)),
    resume: (leg: Leg) => change(leg.runId, (books, now) => resumed(books, leg.id, now, newId)),
    /** Gives a run new onward legs, or new buyers for its cargo. */
    takePlan: (runId: string, plan: NewPlan, planning: Planning) =>
      change(runId, (books) => withPlan(books, runId, plan, planning)),
    remove: (runId: string) => change(runId, (books) => withoutRun(books, runId)),
  };
}
