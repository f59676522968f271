import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type BuildOptions } from 'esbuild';

export const inSource = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export const installed = (path: string): string => inSource(`../../../node_modules/${path}`);

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

export function licenceOf(folder: string): string {
  const { name, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  return `== ${name} (${license}) ==\n\n${file ? readFileSync(join(folder, file), 'utf8') : ''}`;
}

/** One CommonJS script with all that it imports but koffi, and the licences of what went into it. */
export async function bundle(entry: string, options: BuildOptions = {}) {
  const { outputFiles, metafile } = await build({
    entryPoints: [inSource(entry)],
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    // Optional accelerators of ws, which it works without.
    external: ['koffi', 'bufferutil', 'utf-8-validate'],
    minifyWhitespace: true,
    ...options,
    alias: { '#app-folder': inSource('packaging/adjacent-app.ts'), ...options.alias },
    bundle: true,
    write: false,
    metafile: true,
  });
  const folders = Object.keys(metafile.inputs).flatMap(
    (path) => PACKAGE_FOLDER.exec(path)?.[0] ?? [],
  );
  return { script: outputFiles[0]!.text, licences: [...new Set(folders)].map(licenceOf) };
}
