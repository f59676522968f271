// Noise_NNpsk0_25519_ChaChaPoly_SHA256, from revision 34 of the Noise Protocol Framework:
//   -> psk, e
//   <- e, ee
// Every function that reads the other side's bytes throws if they are not authentic.
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RandomBytes } from '../types';

const NAME = utf8ToBytes('Noise_NNpsk0_25519_ChaChaPoly_SHA256');
const KEY_BYTES = 32;
const EMPTY: Uint8Array = new Uint8Array();

/** One direction's key. Its counter makes a repeated, dropped or reordered message fail. */
export class Cipher {
  private counter = 0;

  constructor(private readonly key: Uint8Array) {}

  seal(plain: Uint8Array, data = EMPTY): Uint8Array {
    return this.next(data).encrypt(plain);
  }

  open(sealed: Uint8Array, data = EMPTY): Uint8Array {
    return this.next(data).decrypt(sealed);
  }

  private next(data: Uint8Array) {
    const nonce = new Uint8Array(12);
    const view = createView(nonce);
    view.setUint32(4, this.counter % 2 ** 32, true);
    view.setUint32(8, Math.floor(this.counter / 2 ** 32), true);
    this.counter++;
    return chacha20poly1305(this.key, nonce, data);
  }
}

export interface Ciphers {
  sending: Cipher;
  receiving: Cipher;
}

export interface NoiseInput {
  psk: Uint8Array;
  prologue: Uint8Array;
  randomBytes: RandomBytes;
}

class Handshake {
  private hash: Uint8Array = sha256(NAME);
  private chain = this.hash;
  private key = EMPTY;

  constructor({ psk, prologue }: NoiseInput) {
    this.mixHash(prologue);
    const [chain, hashed] = this.derive(psk);
    this.chain = chain;
    this.mixHash(hashed);
  }

  mixKey(material: Uint8Array): void {
    [this.chain, this.key] = this.derive(material);
  }

  /** In a psk pattern an ephemeral key goes into the key as well as the hash. */
  mixEphemeral(publicKey: Uint8Array): Uint8Array {
    this.mixHash(publicKey);
    this.mixKey(publicKey);
    return publicKey;
  }

  // The pattern seals one payload under each key, so each gets a fresh counter.
  seal(payload: Uint8Array): Uint8Array {
    const sealed = new Cipher(this.key).seal(payload, this.hash);
    this.mixHash(sealed);
    return sealed;
  }

  open(sealed: Uint8Array): void {
    new Cipher(this.key).open(sealed, this.hash);
    this.mixHash(sealed);
  }

  /** The initiator's sending cipher, then the responder's. */
  split(): [Cipher, Cipher] {
    const [first, second] = this.derive(EMPTY);
    return [new Cipher(first), new Cipher(second)];
  }

  private mixHash(data: Uint8Array): void {
    this.hash = sha256(concatBytes(this.hash, data));
  }

  private derive(material: Uint8Array): [Uint8Array, Uint8Array] {
    const output = hkdf(sha256, material, this.chain, EMPTY, 2 * KEY_BYTES);
    return [output.subarray(0, KEY_BYTES), output.subarray(KEY_BYTES)];
  }
}

/** `getPublicKey` first builds a table, which costs a phone more than the whole handshake. */
const publicKeyOf = (secret: Uint8Array): Uint8Array => x25519.scalarMult(secret, x25519.GuBytes);

export function initiateNoise(input: NoiseInput, payload = EMPTY) {
  const state = new Handshake(input);
  const secret = input.randomBytes(KEY_BYTES);
  const ours = state.mixEphemeral(publicKeyOf(secret));

  return {
    message: concatBytes(ours, state.seal(payload)),

    finish(reply: Uint8Array): Ciphers {
      const theirs = state.mixEphemeral(reply.subarray(0, KEY_BYTES));
      state.mixKey(x25519.getSharedSecret(secret, theirs));
      state.open(reply.subarray(KEY_BYTES));
      const [sending, receiving] = state.split();
      return { sending, receiving };
    },
  };
}

export function respondToNoise(input: NoiseInput, message: Uint8Array, payload = EMPTY) {
  const state = new Handshake(input);
  const theirs = state.mixEphemeral(message.subarray(0, KEY_BYTES));
  state.open(message.subarray(KEY_BYTES));

  const secret = input.randomBytes(KEY_BYTES);
  const ours = state.mixEphemeral(publicKeyOf(secret));
  state.mixKey(x25519.getSharedSecret(secret, theirs));
  const reply = concatBytes(ours, state.seal(payload));
  const [receiving, sending] = state.split();
  return { reply, ciphers: { sending, receiving } };
}
