import { WATCHDOG_FLAG } from './keys/watchdog';

// Imported late, so that the watchdog's process loads only what it needs.
void (process.argv[2] === WATCHDOG_FLAG ? import('./keys/watchdog-main') : import('./cli'));
