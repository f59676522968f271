/** A tab that hears of a newer one this late was suspended, and the player has moved on from it. */
const SUSPENDED_MS = 10_000;

/**
 * Calls `giveWay` if another tab has the app. This only spares the player a refused write: the
 * records' file guards itself. Web Locks would be simpler, but plain http has none.
 */
export function watchOtherTabs(giveWay: () => void): () => void {
  const openedAt = Date.now();
  const tabs = new BroadcastChannel('tabs');
  tabs.onmessage = ({ data: theirs }: MessageEvent<number>) => {
    if (theirs > openedAt && Date.now() - theirs < SUSPENDED_MS) return tabs.postMessage(openedAt);
    tabs.close();
    giveWay();
  };
  tabs.postMessage(openedAt);
  return () => tabs.close();
}
