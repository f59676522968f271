import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { z } from 'zod';
import { readMessage } from '../messages';
import type { Ciphers } from './noise';

/** Padding hides a key name's length, and makes a press look like a heartbeat. */
const BLOCK_BYTES = 256;
const SPACE = 0x20;

export type Frame = string | Uint8Array;

/** Turns messages into encrypted frames and back. */
export class Channel<Outgoing, Incoming> {
  constructor(
    private readonly ciphers: Ciphers,
    private readonly incoming: z.ZodType<Incoming>,
  ) {}

  seal(message: Outgoing): Uint8Array {
    const json = utf8ToBytes(JSON.stringify(message));
    const padded = new Uint8Array(Math.ceil(json.length / BLOCK_BYTES) * BLOCK_BYTES).fill(SPACE);
    padded.set(json);
    return this.ciphers.sending.seal(padded);
  }

  /** Null for anything but the next authentic, well-formed message. The caller must then close. */
  open(frame: Frame): Incoming | null {
    if (typeof frame === 'string') return null;
    try {
      return readMessage(this.incoming, bytesToUtf8(this.ciphers.receiving.open(frame)));
    } catch {
      return null;
    }
  }
}
