import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';

const HASH = '0123456789abcdef'.repeat(2);
export const SCRIPT = {
  path: `/_expo/static/js/web/index-${HASH}.js`,
  text: 'start();'.repeat(99),
};
export const FONT = { path: `/assets/__node_modules/@fonts/Sans.${HASH}.ttf`, text: 'glyphs' };

/** Writes a web build in miniature, and returns its folder. */
export function writeSmallApp(parent) {
  const folder = join(parent, 'web');
  const files = {
    'index.html': '<html><head></head><body>The app</body></html>',
    [SCRIPT.path]: SCRIPT.text,
    [`${SCRIPT.path}.gz`]: gzipSync(SCRIPT.text),
    [FONT.path]: FONT.text,
  };
  for (const [name, contents] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), contents);
  }
  return folder;
}

export async function expectSmallApp({ host, port }) {
  const textAt = async (path) => (await fetch(`http://${host}:${port}${path}`)).text();
  expect(await textAt('/pair')).toContain('The app');
  expect([await textAt(SCRIPT.path), await textAt(FONT.path)]).toEqual([SCRIPT.text, FONT.text]);
}
