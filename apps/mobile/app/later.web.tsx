import { onDemand } from '@/components/layout/onDemand';

const screens = onDemand(() => import('./laterScreens'));

export function later(name: Parameters<typeof screens.component>[0]) {
  const Screen = screens.component(name);
  return () => Screen;
}

/** Soon, so that every screen opens once the bridge that served the page has gone. */
export function fetchLaterScripts(): void {
  setTimeout(() => screens.load().catch(() => {}), 2000);
  setTimeout(() => import('@/components/gestures').catch(() => {}), 60_000);
}
