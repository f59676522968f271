import { holdOfFleet, holdOfShip } from '@companion/rules/fleet';
import {
  confirmed,
  dealsAgainst,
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
import { counted } from '@companion/shared/format';
import type { LegStatus } from '@companion/shared/ledger';
import { useNavigation } from '@react-navigation/native';
import { and, eq } from 'drizzle-orm';
import { useRecordsMutation } from '@/lib/db/records';
import { runs } from '@/lib/db/tables/runs';
import { removeWithUndo } from '@/lib/feedback/removal';
import { announceWithUndo } from '@/lib/feedback/toast';
import { useFleet } from '@/lib/fleet/hooks';
import { BOOKS, idsOf, readBooks } from '@/lib/ledger/read';
import { announced, useLedger } from '@/lib/ledger/useLedger';
import { writeBooks } from '@/lib/ledger/write';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

/** Makes a route a run, and opens it. `query.ship` may be the hold less what is aboard. */
export function useStartRun() {
  const save = useRecordsMutation(BOOKS);
  const change = useLedger();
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
      const started = withRun(
        books,
        route,
        { hold, budget: query.budget, now: Date.now() },
        market,
      );
      await writeBooks(sql, books, started.books);
      return started;
    });
    if (!saved.ok) return;
    const { runId, isNew } = saved.value;
    navigation.navigate('RunDetail', { runId });
    if (!isNew) return;
    announceWithUndo('Run started', () => {
      openTab('Trade');
      return change({ runIds: [runId] }, (books) => withoutRun(books, runId));
    });
  };
}

/** Records an action with the figures on show, unless its leg has had a deal since it was shown. */
export function useConfirmAction() {
  const change = useLedger();
  return (action: Action) =>
    change({ runIds: [action.leg.runId] }, (books, now, newId) => {
      const unchanged = findLeg(books, action.leg.id)?.leg.deals.length === action.leg.deals.length;
      return unchanged ? confirmed(books, action, now, newId) : books;
    });
}

export function useLegStatus() {
  const change = useLedger();
  return {
    set(leg: Leg, status: LegStatus) {
      const dropped = dealsAgainst(leg, status).length;
      return announced(
        `${leg.commodityName} is ${status}${dropped ? `: ${counted(dropped, 'deal')} removed` : ''}`,
        change({ runIds: [leg.runId] }, (books, now, newId) =>
          withStatus(books, leg.id, status, now, newId),
        ),
      );
    },
    resume: (leg: Leg) =>
      announced(
        `${leg.commodityName} resumed`,
        change({ runIds: [leg.runId] }, (books, now, newId) => resumed(books, leg.id, now, newId)),
      ),
  };
}

/** Gives a run new onward legs, or new buyers for its cargo. */
export function useTakePlan() {
  const change = useLedger();
  return (runId: string, plan: NewPlan, planning: Planning) =>
    change({ runIds: [runId] }, (books) => withPlan(books, runId, plan, planning));
}

export function useDeleteRun() {
  const change = useLedger();
  return (runId: string) =>
    removeWithUndo('Run deleted', () =>
      change({ runIds: [runId] }, (books) => withoutRun(books, runId)),
    );
}
