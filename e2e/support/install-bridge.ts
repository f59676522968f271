import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installTarball } from '@companion/bridge/testing/install-tarball';

/** Playwright's global set-up: has every test use the packaged bridge, outside the checkout. */
export default async function installBridge(): Promise<() => void> {
  const folder = mkdtempSync(join(tmpdir(), 'bridge-install-'));
  process.env.PACKAGED_BRIDGE = await installTarball(folder);
  return () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
}
