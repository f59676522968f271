import { clockSkewOf, withArrivals } from '@companion/rules/follow';
import {
  NO_TOTALS,
  type FollowStatus,
  type JournalEvent,
  type JournalUpdate,
  type SessionTotals,
} from '@companion/shared/journal';
import { create } from 'zustand';
import { bridgeClient } from '@/lib/bridge/client';

/** Drawing shares one thread with key presses, so a flood of events is drawn only once it ends. */
const BURST = 10;
const LULL_MS = 200;

interface JournalFeed {
  /** The last 500, newest first. They are never stored. */
  events: readonly JournalEvent[];
  totals: SessionTotals;
  /** Null until the bridge has said. */
  status: FollowStatus | null;
  /** False while the bridge has more to send, when the newest event here may be long past. */
  caughtUp: boolean;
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

/** Fills `useJournal` from the bridge. The returned function stops that and empties it. */
export function followBridge(): () => void {
  let leastGap = Infinity;
  let feed = EMPTY;
  let burstAt = -Infinity;
  let redraw: ReturnType<typeof setTimeout> | undefined;

  function show(): void {
    clearTimeout(redraw);
    useJournal.setState(feed);
  }

  function receive({ events, totals, status, more, sentAt }: JournalUpdate): void {
    leastGap = Math.min(leastGap, Date.now() - sentAt);
    feed = {
      events: withArrivals(feed.events, events),
      totals,
      status,
      caughtUp: !more && status.state !== 'reading',
      clockSkew: clockSkewOf(leastGap),
    };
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

  const stopFollowing = bridgeClient.followJournal(receive);
  const stopWatching = bridgeClient.subscribe(() => {
    // Either clock may have been set while the two were apart.
    if (bridgeClient.getState().status !== 'connected') leastGap = Infinity;
  });
  return () => {
    stopFollowing();
    stopWatching();
    feed = EMPTY;
    show();
  };
}
