// Stands in for #app-folder in the npm package, whose script is CommonJS.
import { join } from 'node:path';

export const appFolder = (): string => join(__dirname, 'app');
