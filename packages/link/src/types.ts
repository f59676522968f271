import type { BindingsReport } from '@companion/shared/controls';
import type { JournalCursor, JournalUpdate } from '@companion/shared/journal';
import type { BackupCopy, FileFault, RemoteFile, ScreenshotList } from './file-messages';
import type { BridgeHoldEnd, BridgeRefusal, LiveTile, Rejection } from './messages';

export type RandomBytes = (length: number) => Uint8Array;

/** The part of a WebSocket that the client uses. A browser's and React Native's both fit. */
export type LinkSocket = Pick<
  WebSocket,
  'binaryType' | 'onopen' | 'onmessage' | 'onclose' | 'onerror' | 'send' | 'close'
>;

export interface Platform {
  openSocket(url: string): LinkSocket;
  /** Must be a secure source, such as expo-crypto's `getRandomValues`. */
  randomBytes: RandomBytes;
  /** Milliseconds on a clock that never jumps, such as `performance.now`. */
  now(): number;
}

export interface ClientOptions extends Platform {
  /** Shown in the bridge's log and its list of devices. */
  deviceName: string;
  /** The game actions whose bindings the bridge should report. */
  actions?: readonly string[];
  /** The host that the app was loaded from, when it is a page that the bridge served. */
  servedFrom?: string;
  /** On iOS, which fails local connections until its Local Network question is answered. */
  asksForLocalNetwork?: boolean;
}

export interface BridgeAddress {
  host: string;
  port: number;
}

/** All that is needed to connect. `sharedSecret` belongs in secure storage. */
export interface Pairing extends BridgeAddress {
  sharedSecret: string;
}

export type LinkFailure =
  | Rejection
  | {
      cause:
        /** The address is outside the local network, so nothing was sent to it. */
        | 'not-local'
        /** The PC answered at once that nothing listens there. */
        | 'unreachable'
        /** No answer at all, which is how a firewall or a sleeping PC looks. */
        | 'timeout'
        /** Something answered, but not as our bridge would. */
        | 'not-the-bridge'
        /** A working connection ended. */
        | 'lost';
    };

export type PairResult = { ok: true; pairing: Pairing } | { ok: false; failure: LinkFailure };

export type LinkState =
  | { status: 'idle' }
  /** Only the first try after `connect`. Later tries stay `offline`, so nothing flickers. */
  | { status: 'connecting' }
  | { status: 'offline'; failure: LinkFailure }
  | {
      status: 'connected';
      pcName: string;
      dryRun: boolean;
      /** The bridge's features. Ask with `bridgeLacks`. */
      understands: readonly string[];
      /** Null when the bridge does not look. */
      gameInFront: boolean | null;
      /** Changes about once a second. */
      roundTripMs: number;
      /** Null until the bridge has reported them. */
      bindings: BindingsReport | null;
    };

/** Only after `no-answer` is it not known whether the key went down. */
export type PressRefusal = BridgeRefusal | { cause: 'offline' | 'update-bridge' | 'no-answer' };
export type PressResult = { ok: true; ms: number } | { ok: false; refusal: PressRefusal };
export type HoldEnd = BridgeHoldEnd | 'offline';

export type TransferFailure = FileFault | 'offline' | 'update-bridge' | 'cancelled';

export interface FetchOptions {
  signal?: { readonly aborted: boolean };
  /** Called for every chunk, with the share that has arrived. */
  onProgress?(share: number): void;
}

export interface BridgeClient {
  /** The same object until something changes, as `useSyncExternalStore` needs. */
  getState(): LinkState;
  subscribe(listener: () => void): () => void;

  /** Trades the code for a pairing, to store and pass to `connect`. Never rejects. */
  pair(address: BridgeAddress, code: string): Promise<PairResult>;
  /** Connects and stays connected. Call it again with a new host or port when the PC moves. */
  connect(pairing: Pairing): void;
  /** Skips the wait before the next try, as when the app returns to the foreground. */
  retryNow(): void;
  disconnect(): void;
  /** Disconnects, first asking the bridge to forget this device if it can be reached. */
  unpair(): void;

  /** The tiles that may be pressed. Those without keys are left out. */
  setTiles(tiles: readonly LiveTile[]): void;
  /** Taps a tile or starts its hold, and settles within a second. Never rejects or queues. */
  press(tileId: string): Promise<PressResult>;
  /** Ends a hold. Harmless for a tap, or before the press has settled. */
  release(tileId: string): void;
  /** Ends every hold. Taps run to their end. */
  releaseAll(): void;
  /** Tells of a hold that ended while the finger was still down, or a tap that was cut short. */
  onHoldEnded(listener: (tileId: string, cause: HoldEnd) => void): () => void;

  /**
   * Delivers the journal from `cursor` on, and after every drop resumes from the last update.
   * There is one follower at a time: a second call replaces the first.
   */
  followJournal(
    listener: (update: JournalUpdate) => void,
    cursor?: JournalCursor | null,
  ): () => void;

  /** Backups that the PC keeps. Like `screenshots`, each call rejects with a `TransferError`. */
  backups: {
    /** Resolves once the copy is on the PC's disk. */
    store(bytes: Uint8Array): Promise<void>;
    /** Those of every pairing, past ones too, newest first. */
    list(): Promise<BackupCopy[]>;
    fetch(copy: RemoteFile, options?: FetchOptions): Promise<Uint8Array>;
    deleteOwn(): Promise<void>;
  };
  /** The pictures that the game has saved since its log began. */
  screenshots: {
    list(): Promise<ScreenshotList>;
    fetch(file: RemoteFile, options?: FetchOptions): Promise<Uint8Array>;
  };
}
