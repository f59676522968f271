import type { Desktop } from './desktop';

/** Imports late, so that the journal works where the native library does not load. */
export async function systemDesktop(): Promise<Desktop> {
  if (process.platform === 'win32') return (await import('./windows')).openWindowsDesktop();
  if (process.platform === 'linux') return (await import('./x11')).openX11Desktop();
  throw new Error('that takes Windows, or Linux with X11');
}
