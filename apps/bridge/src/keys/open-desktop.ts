import type { Log } from '../log';
import type { Options } from '../options';
import { reasonOf } from '../problem';
import { dryRunDesktop, type Desktop } from './desktop';

/** Key-ups succeed, since nothing can be down. */
const NO_DESKTOP: Desktop = { ...dryRunDesktop, send: (_keys, down) => !down };

// Imported late, so that the journal works where the native library does not load.
async function systemDesktop(): Promise<Desktop> {
  if (process.platform === 'win32') return (await import('./windows')).openWindowsDesktop();
  if (process.platform === 'linux') return (await import('./x11')).openX11Desktop();
  throw new Error('that takes Windows, or Linux with X11');
}

export async function openDesktop(options: Options, log: Log): Promise<Desktop> {
  if (options['dry-run']) {
    log.warn('Dry run: key presses are logged, but not sent.');
    return dryRunDesktop;
  }
  try {
    const desktop = await systemDesktop();
    if (!options['any-window']) return desktop;
    log.warn('Keys go to whichever window is in front, not only to the game.');
    return { ...desktop, gameInFront: () => null };
  } catch (error) {
    log.warn(`Keys cannot be sent here (${reasonOf(error)}). The journal still works.`);
    return NO_DESKTOP;
  }
}
