import { clockSkewOf, withArrivals } from '@companion/rules/follow';
import {
  NO_TOTALS,
  startOf,
  type FollowStatus,
  type JournalEvent,
  type JournalUpdate,
  type SessionTotals,
} from '@companion/shared/journal';
import { create } from 'zustand';
import { bridgeClient } from '@/lib/bridge/client';
import { preferenceValue } from '@/lib/db/preferences';
import { Intake } from './intake';
import { lastSessionPreference } from './preferences';

/** Drawing shares one thread with key presses, so a flood of events is drawn only once it ends. */
const BURST = 10;
const LULL_MS = 200;

interface JournalFeed {
  /** The last 500, newest first, in memory only. */
  events: readonly JournalEvent[];
  totals: SessionTotals;
  /** Null until the bridge has said. */
  status: FollowStatus | null;
  /** False while the bridge has more to send, when the newest event here may be long past. */
  caughtUp: boolean;
  /** Added to the PC's clock, it gives this device's. */
  clockSkew: number;
}

const EMPTY: JournalFeed = {
  events: [],
  totals: NO_TOTALS,
  status: null,
  caughtUp: false,
  clockSkew: 0,
};

export const useJournal = create<JournalFeed>(() => EMPTY);

/** Fills `useJournal` and the stored events from the bridge. The returned function stops that. */
export function followBridge(): () => void {
  const intake = new Intake();
  /** Whether the bridge has sent all its backlog on this connection. */
  let live = false;
  let feed = EMPTY;
  let burstAt = -Infinity;
  let redraw: ReturnType<typeof setTimeout> | undefined;

  function show(): void {
    clearTimeout(redraw);
    useJournal.setState(feed);
    void intake.save();
  }

  function receive(update: JournalUpdate): void {
    const { events, totals, status, more, sentAt } = update;
    intake.add(update, live);
    feed = {
      events: withArrivals(feed.events, events),
      totals,
      status,
      caughtUp: !more && status.state !== 'reading',
      clockSkew: clockSkewOf(Date.now() - sentAt),
    };
    live = feed.caughtUp;
    const now = performance.now();
    const isBurst = events.length >= BURST;
    if (more || (isBurst && now - burstAt < LULL_MS)) {
      clearTimeout(redraw);
      redraw = setTimeout(show, LULL_MS);
    } else {
      show();
    }
    if (isBurst) burstAt = now;
  }

  // From the last session seen, since the game may have been restarted while the app was closed.
  const session = preferenceValue(lastSessionPreference);
  const stopFollowing = bridgeClient.followJournal(receive, session ? startOf(session) : null);
  const stopWatching = bridgeClient.subscribe(() => {
    if (bridgeClient.getState().status !== 'connected') live = false;
  });
  return () => {
    stopFollowing();
    stopWatching();
    clearTimeout(redraw);
    useJournal.setState(EMPTY);
  };
}
