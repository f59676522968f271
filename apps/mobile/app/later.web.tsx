import { onDemand } from '@/components/layout/onDemand';

const screens = onDemand(() => import('./laterScreens'));

export function later(name: Parameters<typeof screens.component>[0]) {
  const Screen = screens.component(name);
  return () => Screen;
}

/** Soon, so that every screen opens once the bridge that served the page has gone. */
export function fetchLaterScripts(): void {
  setTimeout(() => screens.load().catch(() => {}), 2000);
  // Only into the browser's cache: running it would take megabytes, and hold up a key press.
  const gestures = document.querySelector<HTMLMetaElement>('meta[name=gestures-script]')?.content;
  const cache = async (url: string) => (await fetch(url)).blob();
  if (gestures) setTimeout(() => cache(gestures).catch(() => {}), 60_000);
}
