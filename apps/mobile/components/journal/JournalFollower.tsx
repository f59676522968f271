import { actionable } from '@companion/rules/follow';
import type { JournalEvent } from '@companion/shared/journal';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePaired } from '@/lib/bridge/status';
import { followBridge, useJournal } from '@/lib/journal/feed';
import { NO_SUGGESTIONS, useSuggestions } from '@/lib/journal/suggestions';
import { useFollowing } from '@/lib/journal/useFollowing';
import { useSampleMode } from '@/lib/settings/sampleMode';

function Following({ events }: { events: readonly JournalEvent[] }) {
  useFollowing(events);
  return null;
}

/** Receives the journal and works out its suggestions, whichever screen is in front. */
export function JournalFollower() {
  const paired = usePaired();
  const sample = useSampleMode();
  const events = useJournal(useShallow((journal) => actionable(journal.events, journal.totals)));

  useEffect(() => (paired ? followBridge() : undefined), [paired]);
  // An Undo belongs to the records that it was made on.
  useEffect(() => () => useSuggestions.setState(NO_SUGGESTIONS), [paired, sample]);

  // Nothing is read or fetched until there is an event to act on.
  return events.length > 0 && <Following events={events} />;
}
