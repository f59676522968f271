import type { Log } from '../log';
import type { Options } from '../options';
import { reasonOf } from '../problem';
import { dryRunDesktop, type Desktop } from './desktop';
import { systemDesktop } from './system-desktop';
import { withWatchdog } from './watchdog';

/** Key-ups succeed, since nothing can be down. */
const NO_DESKTOP: Desktop = { ...dryRunDesktop, send: (_keys, down) => !down };

export async function openDesktop(options: Options, log: Log): Promise<Desktop> {
  if (options['dry-run']) {
    log.warn('Dry run: key presses are logged, but not sent.');
    return dryRunDesktop;
  }
  try {
    const desktop = withWatchdog(await systemDesktop(), () =>
      log.warn('The key watchdog has stopped. Ending the bridge by force could leave a key down.'),
    );
    // An earlier bridge may have been ended together with its watchdog.
    desktop.send(desktop.heldKeys(), false);
    if (!options['any-window']) return desktop;
    log.warn('Keys go to whichever window is in front, not only to the game.');
    return { ...desktop, gameInFront: () => null };
  } catch (error) {
    log.warn(`Keys cannot be sent here (${reasonOf(error)}). The journal still works.`);
    return NO_DESKTOP;
  }
}
