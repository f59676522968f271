import { bytesToHex, hexToBytes as bytes } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';
import { CPACE, NOISE } from '../test/vectors';
import { startCpace } from './cpace';
import { initiateNoise, respondToNoise } from './noise';

describe('CPace', () => {
  const input = { password: bytes(CPACE.PRS), channel: bytes(CPACE.CI), session: bytes(CPACE.sid) };
  const a = startCpace(input, () => bytes(CPACE.ya));
  const b = startCpace(input, () => bytes(CPACE.yb));
  const transcript = [
    [a.share, bytes(CPACE.ADa)],
    [b.share, bytes(CPACE.ADb)],
  ];

  it('gives the published shares and key', () => {
    expect([a.share, b.share].map(bytesToHex)).toEqual([CPACE.Ya, CPACE.Yb]);
    expect(bytesToHex(a.finish(b.share, ...transcript))).toBe(CPACE.ISK_IR);
    expect(bytesToHex(b.finish(a.share, ...transcript))).toBe(CPACE.ISK_IR);
  });

  it.each(CPACE.invalid)('refuses the invalid share %s', (share) => {
    expect(() => a.finish(bytes(share), ...transcript)).toThrow();
  });
});

describe('Noise NNpsk0', () => {
  const [first, second, ...transport] = NOISE.messages;
  const side = (ephemeral, psk = NOISE.psk) => ({
    psk: bytes(psk),
    prologue: bytes(NOISE.prologue),
    randomBytes: () => bytes(ephemeral),
  });

  it('gives the published handshake and transport messages', () => {
    const start = initiateNoise(side(NOISE.initiator), bytes(first.payload));
    const answer = respondToNoise(side(NOISE.responder), start.message, bytes(second.payload));
    expect(bytesToHex(start.message)).toBe(first.ciphertext);
    expect(bytesToHex(answer.reply)).toBe(second.ciphertext);

    const ends = [start.finish(answer.reply), answer.ciphers];
    transport.forEach(({ payload, ciphertext }, turn) => {
      expect(bytesToHex(ends[turn % 2].sending.seal(bytes(payload)))).toBe(ciphertext);
      expect(bytesToHex(ends[1 - (turn % 2)].receiving.open(bytes(ciphertext)))).toBe(payload);
    });
  });

  it('fails on both sides under another secret', () => {
    const other = '00'.repeat(32);
    expect(() => respondToNoise(side(NOISE.responder, other), bytes(first.ciphertext))).toThrow();
    const start = initiateNoise(side(NOISE.initiator, other), bytes(first.payload));
    expect(() => start.finish(bytes(second.ciphertext))).toThrow();
  });
});
