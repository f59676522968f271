import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { isLocalHost } from '@companion/link/address';
import type { Frame } from '@companion/link/crypto/channel';
import { HANDSHAKE_MS, MAX_FRAME_BYTES } from '@companion/link/limits';
import { createAllowance } from '@companion/link/pc/allowance';
import type { Inlet, Outlet } from '@companion/link/pc/door';
import type { BridgeAddress } from '@companion/link/types';
import { WebSocketServer, type WebSocket } from 'ws';
import { LOOPBACK, hostnameOf } from './addresses';
import type { FAULTS } from './notices';
import { EVERY_INTERFACE } from './options';
import { Problem, codeOf, reasonOf } from './problem';

const MAX_SOCKETS = 128;
const MAX_SOCKETS_PER_ADDRESS = 16;
const NEW_SOCKET_BURST = 60;
const NEW_SOCKETS_PER_SECOND = 20;
const MAX_KNOWN_ADDRESSES = 1024;
/** A device this far behind with its reading is gone. It catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1 << 20;
const CLOSING_MS = 1000;
const STALLED_MS = 60_000;

export interface ServerHooks {
  accept(socket: Outlet<Frame>, from: string): Inlet<Frame>;
  turnedAway(from: string, fault: keyof typeof FAULTS): void;
}

/** Any website open on the network could otherwise try codes. Only a local page is our web build. */
export const isLocalOrigin = (origin: string | undefined): boolean =>
  origin === undefined || isLocalHost(hostnameOf(origin));

/** Ends a new socket that comes from outside the local network, or from one address too often. */
export function socketGuard(turnedAway: ServerHooks['turnedAway']) {
  const known = new Map<string, { open: number; mayOpen(): boolean }>();
  return (socket: Socket): void => {
    const from = socket.remoteAddress?.replace(/%.*/, '') ?? '';
    const refuse = (fault: 'not-local' | 'too-fast') => {
      socket.destroy();
      if (from) turnedAway(from, fault);
    };
    if (!isLocalHost(from)) return refuse('not-local');
    if (known.size >= MAX_KNOWN_ADDRESSES) known.clear();
    const peer = known.get(from) ?? {
      open: 0,
      mayOpen: createAllowance(NEW_SOCKET_BURST, NEW_SOCKETS_PER_SECOND, () => performance.now()),
    };
    known.set(from, peer);
    if (peer.open >= MAX_SOCKETS_PER_ADDRESS || !peer.mayOpen()) return refuse('too-fast');
    peer.open++;
    socket.once('close', () => peer.open--);
  };
}

function carry(socket: WebSocket, from: string, hooks: ServerHooks): void {
  const inlet = hooks.accept(
    {
      send: (frame) =>
        socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(frame),
      close() {
        socket.close();
        setTimeout(() => socket.terminate(), CLOSING_MS).unref();
      },
    },
    from,
  );
  socket.on('message', (data: Buffer, binary) => inlet.receive(binary ? data : data.toString()));
  socket.on('close', () => inlet.closed());
  socket.on('error', (error) => {
    const tooLarge = codeOf(error) === 'WS_ERR_UNSUPPORTED_MESSAGE_LENGTH';
    hooks.turnedAway(from, tooLarge ? 'too-large' : 'malformed');
    inlet.closed();
    socket.terminate();
  });
}

function listenProblem(error: unknown, { host, port }: BridgeAddress): Problem {
  const messages: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use. The bridge may already be running; if not, choose another with --port.`,
    EACCES: `This PC does not allow listening on port ${port}. Choose another with --port.`,
    EADDRNOTAVAIL: `${host} is not an address of this PC. Leave --host out to use all of them.`,
  };
  return new Problem(messages[codeOf(error) ?? ''] ?? `Cannot listen: ${reasonOf(error)}`);
}

/** One port takes both the link and, through `site`, plain requests. */
export async function startServer(
  address: BridgeAddress,
  hooks: ServerHooks,
  site: RequestListener = (_request, response) => response.writeHead(404).end(),
) {
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    autoPong: false,
  });
  const servers: Server[] = [];

  function close(): void {
    for (const socket of sockets.clients) socket.terminate();
    for (const server of servers) server.close().closeAllConnections();
  }

  async function listen(at: BridgeAddress): Promise<number> {
    const server = createServer(
      { requestTimeout: HANDSHAKE_MS, connectionsCheckingInterval: HANDSHAKE_MS },
      site,
    );
    servers.push(server);
    server.maxConnections = MAX_SOCKETS;
    // A tablet that falls asleep during a download would hold its socket for good.
    server.timeout = STALLED_MS;
    server.on('connection', socketGuard(hooks.turnedAway));
    server.on('upgrade', (request, socket, head) => {
      const from = request.socket.remoteAddress ?? '';
      if (isLocalOrigin(request.headers.origin)) {
        return sockets.handleUpgrade(request, socket, head, (opened) => carry(opened, from, hooks));
      }
      socket.destroy();
      hooks.turnedAway(from, 'website');
    });
    try {
      await once(server.listen(at.port, at.host), 'listening');
    } catch (error) {
      close();
      throw listenProblem(error, at);
    }
    return (server.address() as AddressInfo).port;
  }

  const port = await listen(address);
  // The PC itself always gets the app, whichever address was chosen.
  if (![EVERY_INTERFACE, LOOPBACK].includes(address.host)) await listen({ host: LOOPBACK, port });
  return { port, close };
}
