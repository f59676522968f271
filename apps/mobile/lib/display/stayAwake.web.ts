// A page on plain http gets no wake lock, so there NoSleep plays a silent video instead.
import NoSleep from 'nosleep.js';

const noSleep = new NoSleep();
const holders = new Set<string>();
let asking = false;

function settle(): void {
  if (holders.size === 0 || document.hidden) return noSleep.disable();
  if (asking || noSleep.isEnabled) return;
  asking = true;
  noSleep
    .enable()
    .finally(() => (asking = false))
    // A browser may start a video only from a tap, so a refusal waits for the next one.
    .then(settle, () => {});
}

for (const event of ['visibilitychange', 'touchend', 'click']) {
  document.addEventListener(event, settle, { capture: true });
}

export function stayAwake(tag: string): () => void {
  holders.add(tag);
  settle();
  return () => {
    holders.delete(tag);
    settle();
  };
}
