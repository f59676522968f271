import { serveWebBuild } from '@companion/bridge/testing/web-build';
import { PC_NAME } from '@companion/testing/browser';
import { PACKAGED_BRIDGE, startBridge } from './bridge';

/** Where a tablet finds the bridge's app: a page that is not a secure context. */
export const servedUrl = ({ port }: { port: number }): string => `http://${PC_NAME}:${port}`;

/** The web build on loopback, or under `npm run test:served`, the packaged bridge's copy of it. */
export async function serveApp(): Promise<{ url: string; close(): unknown }> {
  if (!PACKAGED_BRIDGE) return serveWebBuild();
  const bridge = await startBridge();
  return { url: servedUrl(bridge), close: () => bridge.stop() };
}
