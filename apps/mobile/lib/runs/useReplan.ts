import { bestOffer, type Conditions, type Offer, type Run } from '@companion/rules/ledger';
import { useDeferredValue, useMemo } from 'react';
import { useCargo, useQuotesOf } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import type { Undo } from '@/lib/ledger/useLedger';
import { staleHoursPreference } from '@/lib/settings/general';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { indexOf, useNamedMarket } from '@/lib/trade/search';
import { useTask } from '@/lib/trade/useTask';
import { useRunHold } from './hooks';
import { useRunChanges } from './mutations';
import { offerLabel } from './wording';

/** Nobody waits for this search, and on Controls a key press must not either. */
const SLICE_MS = 5;

export interface Replan {
  searching: boolean;
  /** `label` says what it is, in one line. */
  offer: (Offer & { label: string }) | null;
  take(): Promise<Undo | null>;
}

/** The best plan from where a run's ship is, if it beats going on as planned. */
export function useReplan(run: Run | null | undefined): Replan {
  const market = useNamedMarket();
  const quotesOf = useQuotesOf();
  const cargo = useCargo();
  const hold = useRunHold(run);
  const [options] = usePreference(routeOptionsPreference);
  const [staleHours] = usePreference(staleHoursPreference);
  const { takePlan } = useRunChanges();
  const start = useMemo(() => {
    if (!run || !market || !cargo || !hold) return null;
    return () => search(run, { market, quotesOf, cargo, hold, options, staleHours });
  }, [run, market, quotesOf, cargo, hold, options, staleHours]);
  // A deal changes the run, the cargo and the prices in turn. Deferred, they start one search.
  const started = useDeferredValue(start, null);
  const { result, working } = useTask(started, SLICE_MS);
  const searching = working || started !== start;
  // An offer that was worked out for other books must not be taken.
  const offer = (start && !searching && result) || null;
  return {
    searching,
    offer: offer && market && { ...offer, label: offerLabel(offer, market) },
    take: async () => (run && offer && market ? takePlan(run.id, offer, market) : null),
  };
}

function* search(run: Run, given: Omit<Conditions, 'index' | 'now'>) {
  return yield* bestOffer(run, { ...given, index: yield* indexOf(given.market), now: Date.now() });
}
