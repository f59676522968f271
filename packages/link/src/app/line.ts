import { addressText, isLocalHost, isPort } from '../address';
import type { Frame } from '../crypto/channel';
import { HANDSHAKE_MS, MAX_FRAME_BYTES } from '../limits';
import { bridgeGreetingSchema, readMessage } from '../messages';
import type { AppGreeting, BridgeGreeting } from '../messages';
import type { BridgeAddress, LinkFailure, LinkSocket, Platform } from '../types';

export class LinkError extends Error {
  constructor(readonly failure: LinkFailure) {
    super(failure.cause);
  }
}

/** Anything else that a handshake throws is the other side's bytes failing a check. */
export const failureOf = (error: unknown): LinkFailure =>
  error instanceof LinkError ? error.failure : { cause: 'not-the-bridge' };

/** One socket to the bridge. It ends by itself unless `keep` is called within the time limit. */
export class Line {
  private socket?: LinkSocket;
  private failure?: LinkFailure;
  private deadline?: ReturnType<typeof setTimeout>;
  private onFrame?: (frame: Frame) => void;
  private onEnd?: (failure: LinkFailure) => void;

  open(platform: Platform, address: BridgeAddress): Promise<void> {
    return new Promise((resolve, reject) => {
      this.onEnd = (failure) => reject(new LinkError(failure));
      if (!isLocalHost(address.host)) return this.end({ cause: 'not-local' });
      if (!isPort(address.port)) return this.end({ cause: 'unreachable' });
      try {
        this.socket = platform.openSocket(`ws://${addressText(address)}`);
      } catch {
        return this.end({ cause: 'unreachable' });
      }
      let opened = false;
      this.deadline = setTimeout(() => this.end({ cause: 'timeout' }), HANDSHAKE_MS);
      this.socket.binaryType = 'arraybuffer';
      this.socket.onopen = () => {
        opened = true;
        resolve();
      };
      this.socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
        if (this.failure) return;
        const frame = typeof data === 'string' ? data : new Uint8Array(data);
        if (frame.length > MAX_FRAME_BYTES) this.end({ cause: 'not-the-bridge' });
        else this.onFrame?.(frame);
      };
      this.socket.onclose = this.socket.onerror = () =>
        this.end({ cause: opened ? 'lost' : 'unreachable' });
    });
  }

  /** Sends a greeting and waits for the reply of that type. Throws the cause of any other. */
  async ask<Type extends BridgeGreeting['type']>(greeting: AppGreeting, type: Type) {
    const frame = await new Promise<Frame>((resolve, reject) => {
      this.listen(resolve, (failure) => reject(new LinkError(failure)));
      this.send(JSON.stringify(greeting));
    });
    const reply = typeof frame === 'string' ? readMessage(bridgeGreetingSchema, frame) : null;
    if (reply?.type === type) return reply as Extract<BridgeGreeting, { type: Type }>;
    throw new LinkError(reply?.type === 'reject' ? reply.rejection : { cause: 'not-the-bridge' });
  }

  listen(onFrame: (frame: Frame) => void, onEnd: (failure: LinkFailure) => void): void {
    this.onFrame = onFrame;
    this.onEnd = onEnd;
    if (this.failure) onEnd(this.failure);
  }

  keep(): void {
    clearTimeout(this.deadline);
  }

  send(frame: Frame): void {
    if (this.failure) return;
    try {
      this.socket?.send(frame as string | Uint8Array<ArrayBuffer>);
    } catch {
      this.end({ cause: 'lost' });
    }
  }

  end(failure: LinkFailure = { cause: 'lost' }): void {
    if (this.failure) return;
    this.failure = failure;
    clearTimeout(this.deadline);
    this.socket?.close();
    this.onEnd?.(failure);
  }
}
