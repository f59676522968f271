import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { engineFiles } from './engine-files';

/** The page can run its own scripts and reach nothing: no picture or text can leave it. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' blob:; worker-src blob:";

const bundled = (name: string): string =>
  buildSync({
    entryPoints: [fileURLToPath(new URL(`../page/${name}.ts`, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome100'],
    // The runtime works out addresses from its own, though it is handed every file.
    define: { 'import.meta.url': '"app://reader/"' },
  }).outputFiles[0]!.text;

/**
 * Writes the reader as one self-contained page: its code, the WebAssembly runtime and the models,
 * all from installed packages. A page that is up to date is left alone.
 */
export function writeReaderPage(path: string): void {
  const main = bundled('main');
  // In the order that the engine needs them.
  const { recogniser, ...earlier } = engineFiles();
  const files = Object.entries({ worker: Buffer.from(bundled('worker')), ...earlier, recogniser });
  const hash = createHash('sha256').update(POLICY).update(main);
  for (const [, file] of files) hash.update(file);
  const head = `<!doctype html><!-- ${hash.digest('hex')} -->`;
  if (existsSync(path) && readFileSync(path).toString('utf8', 0, head.length) === head) return;

  const page = [
    head,
    `<meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<title>Text reader</title>',
    `<script>${main}</script>`,
    ...files.map(
      ([name, file]) =>
        `<script type="text/plain" id="${name}">${gzipSync(file).toString('base64')}</script>`,
    ),
  ];
  mkdirSync(dirname(path), { recursive: true });
  // Two builds may run at once, and neither may see half a page.
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, page.join('\n'));
  renameSync(draft, path);
}
