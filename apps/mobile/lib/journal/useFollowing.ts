import { needsChoice, placeFinder, review, timeOf, type Situation } from '@companion/rules/follow';
import { eventId, type JournalEvent } from '@companion/shared/journal';
import { useEffect, useMemo, useState } from 'react';
import { usePreference } from '@/lib/db/preferences';
import { saveRecords, useRecordsQuery } from '@/lib/db/records';
import { useFleet } from '@/lib/fleet/hooks';
import { useLocations, usePrices, type MarketList } from '@/lib/market/hooks';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { useJournal } from './feed';
import { FOLLOWED_TABLES, markAnswered, readFollowed } from './store';
import { accept, autoApplyPreference, useSuggestions } from './suggestions';

const isComing = ({ data, restoring, refreshing }: MarketList<unknown>) =>
  !data && (restoring || refreshing);

/** Null until everything has loaded. With no market at all, legs and contracts still match. */
function useSituation(): Situation | null {
  const { data: records } = useRecordsQuery({
    key: ['followed'],
    tables: FOLLOWED_TABLES,
    read: readFollowed,
  });
  const fleet = useFleet();
  const [locations, prices] = [useLocations(), usePrices()];
  const [tradeStartId] = usePreference(tradeStartPreference);
  const clockSkew = useJournal((journal) => journal.clockSkew);
  const findPlace = useMemo(() => placeFinder(locations.data ?? []), [locations.data]);
  const commodities = prices.data?.commodities;
  const waiting = !fleet.loaded || isComing(locations) || isComing(prices);

  return useMemo(() => {
    if (waiting || !records) return null;
    const ships = { ships: fleet.ships, activeShipId: fleet.active?.id ?? null };
    const market = { findPlace, commodities: commodities ?? [] };
    return { ...records, ...ships, ...market, tradeStartId, clockSkew };
  }, [waiting, records, fleet, findPlace, commodities, tradeStartId, clockSkew]);
}

/** Keeps the offer on the bar up to date with `events`, or applies it if the player has so chosen. */
export function useFollowing(events: readonly JournalEvent[]): void {
  const situation = useSituation();
  const caughtUp = useJournal((journal) => journal.caughtUp);
  const isDemo = useJournal(({ status }) => status?.state === 'demo');
  const [autoApply] = usePreference(autoApplyPreference);
  // The demo's trades never happened, so they reach real records only by a tap.
  const automatic = useSampleMode() ? autoApply : autoApply && !isDemo;
  // One write at a time, however fast events come. A failed one waits for something to change.
  const [writer] = useState({ busy: false, next: undefined as (() => void) | undefined });

  useEffect(() => {
    function step() {
      if (!situation || !caughtUp) return;
      const { suggestion, passed } = review(events, situation);
      const offer = suggestion && { ...suggestion, events, situation };
      const applying = offer && automatic && !needsChoice(offer.change);
      useSuggestions.setState({ offer: applying ? null : offer });
      if (!applying && passed.length === 0) return;

      const answers = passed.map((event) => ({ id: eventId(event), at: timeOf(event, situation) }));
      writer.busy = true;
      const written = applying
        ? accept(offer)
        : saveRecords({ tables: FOLLOWED_TABLES }, (sql) => markAnswered(sql, answers));
      void written.then(() => {
        const { next } = writer;
        Object.assign(writer, { busy: false, next: undefined });
        next?.();
      });
    }
    if (writer.busy) writer.next = step;
    else step();
    return () => {
      writer.next = undefined;
    };
  }, [events, situation, caughtUp, automatic, writer]);

  useEffect(() => () => useSuggestions.setState({ offer: null }), []);
}
