import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { Channel, type Frame } from '../crypto/channel';
import { noiseInput, sameTag, startPairing, type PairingKeys } from '../crypto/keys';
import { respondToNoise } from '../crypto/noise';
import {
  CHUNKS_IN_FLIGHT,
  FRAME_BURST,
  FRAMES_PER_SECOND,
  HANDSHAKE_MS,
  MAX_FRAME_BYTES,
  MAX_GREETING_LENGTH,
  PROTOCOL_VERSION,
} from '../limits';
import { appGreetingSchema, appMessageSchema, readMessage, versionedSchema } from '../messages';
import type { AppMessage, BridgeGreeting, BridgeMessage, Rejection } from '../messages';
import type { RandomBytes } from '../types';
import { createAllowance } from './allowance';
import type { PairingWindow } from './pairing-window';
import { reduceFor } from './reduce';

/** The way to the other end. */
export interface Outlet<Message> {
  send(message: Message): void;
  close(): void;
}

/** What takes in the other end's messages. */
export interface Inlet<Message> {
  receive(message: Message): void;
  closed(): void;
}

export type Fault = Rejection['cause'] | 'malformed' | 'too-large' | 'too-fast' | 'too-slow';

export interface DoorOptions {
  pairing: PairingWindow;
  randomBytes: RandomBytes;
  now(): number;
  secretOf(deviceId: string): string | undefined;
  /** Stores a new device's secret. False if that failed. */
  enrol(secret: string): boolean;
  /** Called once a device has proved itself. */
  admit(deviceId: string, outlet: Outlet<BridgeMessage>): Inlet<AppMessage>;
  onFault?(fault: Fault): void;
}

/** The bridge's end of one socket. It lets nothing through but a paired device's messages. */
export class Door implements Inlet<Frame> {
  private step: ((frame: Frame) => void) | null = (frame) => this.greeted(frame);
  private guest?: Inlet<AppMessage>;
  private understands: readonly string[] = [];
  private fileRequests = 0;
  private readonly deadline = setTimeout(() => this.fail('too-slow'), HANDSHAKE_MS);
  private readonly mayReceive: () => boolean;

  constructor(
    private readonly socket: Outlet<Frame>,
    private readonly options: DoorOptions,
  ) {
    this.mayReceive = createAllowance(FRAME_BURST, FRAMES_PER_SECOND, options.now);
  }

  receive(frame: Frame): void {
    const limit = typeof frame === 'string' ? MAX_GREETING_LENGTH : MAX_FRAME_BYTES;
    if (frame.length > limit) this.fail('too-large');
    else this.step?.(frame);
  }

  closed(): void {
    if (!this.step) return;
    this.step = null;
    clearTimeout(this.deadline);
    this.guest?.closed();
  }

  private greeted(frame: Frame): void {
    const text = typeof frame === 'string' ? frame : '';
    const version = readMessage(versionedSchema, text)?.version ?? PROTOCOL_VERSION;
    if (version !== PROTOCOL_VERSION) {
      return this.reject({ cause: 'version', bridgeVersion: PROTOCOL_VERSION });
    }
    const greeting = readMessage(appGreetingSchema, text);
    try {
      if (greeting?.type === 'pair') this.pair(greeting.session, greeting.share);
      else if (greeting?.type === 'connect') this.connect(greeting.device, greeting.noise);
      else this.fail('malformed');
    } catch {
      this.fail('malformed');
    }
  }

  /** Our share goes out alone: without our tag, it gives the app no way to test a guess. */
  private pair(session: string, theirShare: string): void {
    const code = this.options.pairing.code();
    if (typeof code !== 'string') return this.reject(code);
    const { share, finish } = startPairing('bridge', code, session, this.options.randomBytes);
    const keys = finish(theirShare);
    this.step = (frame) => this.proved(frame, code, keys);
    this.reply({ type: 'share', share });
  }

  private proved(frame: Frame, code: string, keys: PairingKeys): void {
    const { pairing } = this.options;
    const proof = typeof frame === 'string' ? readMessage(appGreetingSchema, frame) : null;
    if (proof?.type !== 'prove') return this.fail('malformed');
    const rejection = pairing.judge(code, sameTag(proof.tag, keys.appTag));
    if (rejection) return this.reject(rejection);
    if (!this.options.enrol(keys.secret)) return this.reject({ cause: 'not-saved' });
    pairing.close();
    this.reply({ type: 'paired', tag: keys.bridgeTag });
    this.close();
  }

  private connect(deviceId: string, noise: string): void {
    const secret = this.options.secretOf(deviceId);
    if (!secret) return this.reject({ cause: 'forgotten' });
    const input = noiseInput(secret, this.options.randomBytes);
    const { reply, ciphers } = respondToNoise(input, hexToBytes(noise));
    const channel = new Channel<BridgeMessage, AppMessage>(ciphers, appMessageSchema);

    this.step = (frame) => {
      const message = channel.open(frame);
      if (message === 'broken') return this.fail('malformed');
      if (!this.withinLimits(message)) return this.fail('too-fast');
      if (message === 'unknown') return;
      if (message.type === 'hello') this.understands = message.understands;
      // Anyone can replay the first Noise message, so only a sealed one proves who is there.
      if (!this.guest) {
        if (!this.options.secretOf(deviceId)) return this.fail('forgotten');
        clearTimeout(this.deadline);
        this.guest = this.options.admit(deviceId, {
          send: (outgoing) => {
            if (outgoing.type === 'file-reply') this.fileRequests--;
            if (this.step) this.socket.send(channel.seal(reduceFor(outgoing, this.understands)));
          },
          close: () => this.close(),
        });
      }
      this.guest.receive(message);
    };
    this.reply({ type: 'accept', noise: bytesToHex(reply) });
  }

  /** File requests are paced by their replies, and so take nothing from the presses' allowance. */
  private withinLimits(message: AppMessage | 'unknown'): boolean {
    const isFileRequest = message !== 'unknown' && message.type === 'file-request';
    return isFileRequest ? ++this.fileRequests <= CHUNKS_IN_FLIGHT : this.mayReceive();
  }

  private reply(greeting: BridgeGreeting): void {
    this.socket.send(JSON.stringify(greeting));
  }

  private reject(rejection: Rejection): void {
    this.reply({ type: 'reject', rejection });
    this.fail(rejection.cause);
  }

  private fail(fault: Fault): void {
    if (!this.step) return;
    this.options.onFault?.(fault);
    this.close();
  }

  private close(): void {
    this.closed();
    this.socket.close();
  }
}
