import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { lacking, projectRoot } from '@companion/testing/needs';
import { buildSync } from 'esbuild';
import { expect, it, onTestFinished } from 'vitest';
import { mainPaths } from './main-paths';

// The newest Hermes that can be had as a program. Phones have a later one.
const HERMES = join(projectRoot, '.cache/hermes/node_modules/hermes-engine-cli/linux64-bin/hermes');

/** Only what the app has on a phone and this Hermes lacks. Its timers ignore their delay. */
const PRELUDE = `
Object.defineProperty(Array.prototype, 'at', {
  value(index) { return this[index < 0 ? this.length + index : index]; },
});
globalThis.TextEncoder = class {
  encode(text) { return Uint8Array.from(unescape(encodeURIComponent(text)), (c) => c.charCodeAt(0)); }
};
globalThis.TextDecoder = class {
  decode(bytes) { return decodeURIComponent(escape(String.fromCharCode(...bytes))); }
};
globalThis.global = globalThis;
const soon = setTimeout;
globalThis.setTimeout = (run, ms) => (ms > 0 ? 0 : soon(run));
globalThis.setInterval = globalThis.clearInterval = globalThis.clearTimeout = () => 0;`;

// React Native supplies AbortController from this package.
const ENTRY = `import 'abort-controller/polyfill.js';
import { mainPaths } from './main-paths';
mainPaths().then((results) => print(JSON.stringify(results)), (error) => print(JSON.stringify(error.stack)));`;

function onHermes() {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY, resolveDir: import.meta.dirname },
    banner: { js: PRELUDE },
    bundle: true,
    write: false,
  });
  const { code } = transformSync(outputFiles[0].text, {
    filename: 'main-paths.js',
    compact: true,
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'paths.js'), code);
  return JSON.parse(
    execFileSync(HERMES, ['-O', '-w', 'paths.js'], { cwd: folder, maxBuffer: 1e8 }),
  );
}

it.skipIf(lacking(existsSync(HERMES), 'the Hermes VM that .ci/run installs'))(
  'gives the same results on Hermes as on Node',
  { timeout: 180_000 },
  async () => {
    const onNode = JSON.parse(JSON.stringify(await mainPaths()));
    expect(onNode.routes.length).toBeGreaterThan(5);
    expect(onNode).toMatchObject({
      haul: { fits: true },
      contract: { payout: { value: 68_750 } },
      hulls: [{ cargoScu: 96 }],
      link: { press: { ok: true } },
    });
    expect(onHermes()).toEqual(onNode);
  },
);
