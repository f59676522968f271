import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { z } from 'zod';
import type { Ciphers } from './noise';

/** Padding hides a key name's length, and makes a press look like a heartbeat. */
const BLOCK_BYTES = 256;
const SPACE = 0x20;
/** Stands between a message's JSON, which cannot hold this byte, and its chunk of a file. */
const CHUNK_MARK = 0;

export type Frame = string | Uint8Array;

function decode(plain: Uint8Array): unknown {
  const mark = plain.indexOf(CHUNK_MARK);
  try {
    if (mark < 0) return JSON.parse(bytesToUtf8(plain));
    return { ...JSON.parse(bytesToUtf8(plain.subarray(0, mark))), chunk: plain.subarray(mark + 1) };
  } catch {
    return null;
  }
}

/** Turns messages into encrypted frames and back. */
export class Channel<Outgoing extends { type: string; chunk?: Uint8Array }, Incoming> {
  constructor(
    private readonly ciphers: Ciphers,
    private readonly incoming: z.ZodType<Incoming>,
  ) {}

  seal({ chunk, ...message }: Outgoing): Uint8Array {
    const json = utf8ToBytes(JSON.stringify(message));
    const padded = Math.ceil(json.length / BLOCK_BYTES) * BLOCK_BYTES;
    const plain = new Uint8Array(padded + (chunk ? 1 + chunk.length : 0)).fill(SPACE, 0, padded);
    plain.set(json);
    if (chunk) {
      plain[padded] = CHUNK_MARK;
      plain.set(chunk, padded + 1);
    }
    return this.ciphers.sending.seal(plain);
  }

  /**
   * `broken` is anything but the next authentic frame, and the caller must then close. `unknown` is
   * authentic but fits no message of this version, and is skipped.
   */
  open(frame: Frame): Incoming | 'unknown' | 'broken' {
    if (typeof frame === 'string') return 'broken';
    try {
      return this.incoming.safeParse(decode(this.ciphers.receiving.open(frame))).data ?? 'unknown';
    } catch {
      return 'broken';
    }
  }
}
