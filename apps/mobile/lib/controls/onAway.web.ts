/** A click in another window blurs this one without hiding it, so AppState would miss it. */
export function onAway(listener: () => void): () => void {
  const watch = new AbortController();
  window.addEventListener('blur', listener, { signal: watch.signal });
  document.addEventListener('visibilitychange', listener, { signal: watch.signal });
  return () => watch.abort();
}
