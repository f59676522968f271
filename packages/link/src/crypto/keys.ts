// How this protocol uses CPace and Noise. Both ends call the same functions, with values in hex.
import { equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { PROTOCOL_VERSION } from '../limits';
import type { RandomBytes } from '../types';
import { startCpace } from './cpace';
import type { NoiseInput } from './noise';

const CONTEXT = `second-screen/${PROTOCOL_VERSION}`;

const derive = (key: Uint8Array, purpose: string, length = 32): string =>
  bytesToHex(hkdf(sha256, key, undefined, utf8ToBytes(`${CONTEXT} ${purpose}`), length));

/** The two ends get the same values only if they used the same code. */
export interface PairingKeys {
  appTag: string;
  bridgeTag: string;
  secret: string;
}

export function startPairing(
  role: 'app' | 'bridge',
  code: string,
  session: string,
  randomBytes: RandomBytes,
) {
  const cpace = startCpace(
    { password: utf8ToBytes(code), channel: utf8ToBytes(CONTEXT), session: hexToBytes(session) },
    randomBytes,
  );
  return {
    share: bytesToHex(cpace.share),

    finish(theirShare: string): PairingKeys {
      const theirs = hexToBytes(theirShare);
      const [app, bridge] = role === 'app' ? [cpace.share, theirs] : [theirs, cpace.share];
      const key = cpace.finish(theirs, [app, utf8ToBytes('app')], [bridge, utf8ToBytes('bridge')]);
      return {
        appTag: derive(key, 'app tag'),
        bridgeTag: derive(key, 'bridge tag'),
        secret: derive(key, 'device secret'),
      };
    },
  };
}

export const sameTag = (a: string, b: string): boolean => equalBytes(hexToBytes(a), hexToBytes(b));

/** Tells the bridge which secret to use, and reveals nothing of it. */
export const deviceIdOf = (secret: string): string => derive(hexToBytes(secret), 'device id', 8);

export const noiseInput = (secret: string, randomBytes: RandomBytes): NoiseInput => ({
  psk: hexToBytes(secret),
  prologue: utf8ToBytes(CONTEXT),
  randomBytes,
});
