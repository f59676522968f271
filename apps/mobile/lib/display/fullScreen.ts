/** Hides the browser's own bars. Null where there are none, or it cannot. */
export const enterFullScreen: (() => Promise<void>) | null = null;
