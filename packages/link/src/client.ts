import { MAX_TILES } from '@companion/shared/controls';
import type { JournalCursor, JournalUpdate } from '@companion/shared/journal';
import { IterableBackoff, type IBackoffFactory } from 'cockatiel';
import { Connection } from './app/connection';
import { pairWith } from './app/handshakes';
import { TransferError, createTransfers } from './app/transfers';
import { bridgeLacks } from './features';
import { liveTileSchema, type LiveTile } from './messages';
import type {
  BridgeClient,
  ClientOptions,
  HoldEnd,
  LinkFailure,
  LinkState,
  Pairing,
} from './types';

/** The waits between tries. The last one repeats. */
const BACKOFF: IBackoffFactory<unknown> = new IterableBackoff([100, 250, 500, 1000]);
/**
 * A bridge that turned us away is still asked now and then: its answer was not authenticated, and
 * it may have been updated or replaced since.
 */
const REJECTED_RETRY_MS = 10_000;

function listenTo<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createBridgeClient(options: ClientOptions): BridgeClient {
  let state: LinkState = { status: 'idle' };
  let pairing: Pairing | null = null;
  let connection: Connection | null = null;
  let backoff = BACKOFF;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let tiles: LiveTile[] = [];
  let follower: { listener(update: JournalUpdate): void; cursor: JournalCursor | null } | undefined;
  const stateListeners = new Set<() => void>();
  const holdListeners = new Set<(tileId: string, cause: HoldEnd) => void>();

  function publish(next: LinkState): void {
    state = next;
    for (const listener of [...stateListeners]) listener();
  }

  function askForJournal(): void {
    if (follower) connection?.send({ type: 'follow-journal', cursor: follower.cursor });
  }

  function failed(failure: LinkFailure): void {
    connection = null;
    const wait = backoff.next(failure);
    backoff = wait;
    const rejected = failure.cause === 'forgotten' || failure.cause === 'version';
    if (failure.cause !== 'not-local') {
      retry = setTimeout(dial, rejected ? REJECTED_RETRY_MS : wait.duration);
    }
    if (state.status !== 'offline' || state.failure.cause !== failure.cause) {
      publish({ status: 'offline', failure });
    }
  }

  function hangUp(): void {
    const old = connection;
    connection = null;
    clearTimeout(retry);
    old?.close();
  }

  function dial(): void {
    hangUp();
    if (!pairing) return;
    const attempt: Connection = new Connection(options, pairing, {
      onReady() {
        backoff = BACKOFF;
        attempt.sendTiles(tiles);
        askForJournal();
      },
      onState: (next) => attempt === connection && publish(next),
      onEnd: (failure) => attempt === connection && failed(failure),
      onHoldEnded: (tileId, cause) => holdListeners.forEach((listener) => listener(tileId, cause)),
      onJournal(update) {
        if (!follower) return;
        follower.cursor = update.cursor;
        follower.listener(update);
      },
    });
    connection = attempt;
  }

  function disconnect(): void {
    pairing = null;
    hangUp();
    if (state.status !== 'idle') publish({ status: 'idle' });
  }

  return {
    ...createTransfers((service) => {
      if (!connection || state.status !== 'connected') throw new TransferError('offline');
      if (bridgeLacks(state, service)) throw new TransferError('update-bridge');
      return connection.files;
    }),
    getState: () => state,
    subscribe: (listener) => listenTo(stateListeners, listener),
    onHoldEnded: (listener) => listenTo(holdListeners, listener),
    pair: (address, code) => pairWith(options, address, code),
    disconnect,

    connect(next) {
      pairing = next;
      backoff = BACKOFF;
      dial();
      publish({ status: 'connecting' });
    },

    retryNow() {
      if (state.status === 'offline') dial();
    },

    unpair() {
      connection?.send({ type: 'unpair' });
      disconnect();
    },

    setTiles(next) {
      tiles = next.flatMap((tile) => liveTileSchema.safeParse(tile).data ?? []).slice(0, MAX_TILES);
      connection?.sendTiles(tiles);
    },

    async press(tileId) {
      const tile = tiles.find(({ id }) => id === tileId);
      if (!connection || state.status !== 'connected') {
        return { ok: false, refusal: { cause: 'offline' } };
      }
      return tile ? connection.press(tile) : { ok: false, refusal: { cause: 'unknown-tile' } };
    },

    release: (tileId) => connection?.presses.release(tileId),
    releaseAll: () => connection?.presses.releaseAll(),

    followJournal(listener, cursor = null) {
      const own = { listener, cursor };
      follower = own;
      askForJournal();
      return () => {
        if (follower === own) follower = undefined;
      };
    },
  };
}
