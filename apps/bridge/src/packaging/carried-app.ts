import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Problem } from '../problem';

/** The files of a web build that a package carries: each once, compressed if it comes that way. */
export function carriedFiles(webBuild: string): string[] {
  if (!existsSync(join(webBuild, 'index.html'))) {
    throw new Problem('There is no web build to put in the bridge. Run: npm run build:web');
  }
  return readdirSync(webBuild, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(webBuild, name)).isFile())
    .filter((name) => !existsSync(join(webBuild, `${name}.gz`)))
    .map((name) => name.replaceAll('\\', '/'))
    .sort();
}
