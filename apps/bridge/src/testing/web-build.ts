import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WEB_BUILD } from '@companion/testing/browser';
import { appFiles } from '../app/files';

/** Serves the production web build on loopback as the bridge does, with no bridge behind it. */
export async function serveWebBuild(): Promise<{ url: string; close(): void }> {
  const files = appFiles(WEB_BUILD);
  if (!files) throw new Error('There is no web build. Run: npm run build:web');
  const server = createServer(files);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
