import { randomBytes } from 'node:crypto';
import { createBridgeClient } from '@companion/link/client';
import type { LiveTile } from '@companion/link/messages';
import type { BridgeAddress, BridgeClient, ClientOptions } from '@companion/link/types';
import type { LinkSocket, LinkState } from '@companion/link/types';
import { PRESS_MS, type KeyName, type TileMode } from '@companion/shared/controls';
import { WebSocket } from 'ws';

export const nodePlatform = {
  openSocket: (url: string) => new WebSocket(url) as unknown as LinkSocket,
  randomBytes,
  now: () => performance.now(),
};

/** The app's own client, on Node's sockets. */
export const nodeClient = (options: Partial<ClientOptions> = {}): BridgeClient =>
  createBridgeClient({ ...nodePlatform, deviceName: 'Test tablet', ...options });

export const testTile = (id: string, keys: KeyName[], mode: TileMode = 'tap'): LiveTile => ({
  id,
  label: id,
  keys,
  mode,
  pressMs: PRESS_MS.short,
});

export function reaches(client: BridgeClient, status: LinkState['status']): Promise<void> {
  return new Promise((resolve) => {
    const look = () => {
      if (client.getState().status !== status) return;
      leave();
      resolve();
    };
    const leave = client.subscribe(look);
    look();
  });
}

/** Pairs a new client with a bridge whose pairing is open, and waits until it is connected. */
export async function pairedClient(
  bridge: BridgeAddress & { code: string },
  tiles: LiveTile[] = [],
  options: Partial<ClientOptions> = {},
) {
  const client = nodeClient(options);
  const result = await client.pair(bridge, bridge.code);
  if (!result.ok) throw new Error(`Pairing failed: ${result.failure.cause}`);
  client.setTiles(tiles);
  client.connect(result.pairing);
  await reaches(client, 'connected');
  return { client, pairing: result.pairing };
}
