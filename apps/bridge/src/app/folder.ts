// Imported as #app-folder, which each package replaces with where its own copy is.
import { fileURLToPath } from 'node:url';

/** The web build of this checkout. */
export const appFolder = (): string =>
  fileURLToPath(new URL('../../../mobile/dist/web', import.meta.url));
