// CPACE-RISTR255-SHA512 in the initiator-responder setting, from draft-irtf-cfrg-cpace-21.
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RandomBytes } from '../types';

const DOMAIN = utf8ToBytes('CPaceRistretto255');
const KEY_DOMAIN = utf8ToBytes('CPaceRistretto255_ISK');

/** The draft's `lv_cat`. Every part here is under 128 bytes, so its length takes one byte. */
const withLengths = (...parts: Uint8Array[]): Uint8Array =>
  concatBytes(...parts.flatMap((part) => [Uint8Array.of(part.length), part]));

export interface CpaceInput {
  password: Uint8Array;
  channel: Uint8Array;
  session: Uint8Array;
}

/** What one side sends: its public share and its associated data. */
export type CpaceMessage = [share: Uint8Array, data: Uint8Array];

export function startCpace({ password, channel, session }: CpaceInput, randomBytes: RandomBytes) {
  const padding = new Uint8Array(sha512.blockLen - 1 - withLengths(DOMAIN, password).length);
  const seed = sha512(withLengths(DOMAIN, password, padding, channel, session));
  const generator = ristretto255_hasher.deriveToCurve!(seed);
  const scalar = BigInt.asUintN(252, bytesToNumberLE(randomBytes(32)));

  return {
    share: generator.multiply(scalar).toBytes(),

    /** The session key. Throws if the other side's share is no point, or the neutral one. */
    finish(theirShare: Uint8Array, initiator: CpaceMessage, responder: CpaceMessage): Uint8Array {
      const shared = ristretto255.Point.fromBytes(theirShare).multiply(scalar);
      if (shared.is0()) throw new Error('The share is the neutral element.');
      return sha512(withLengths(KEY_DOMAIN, session, shared.toBytes(), ...initiator, ...responder));
    },
  };
}
