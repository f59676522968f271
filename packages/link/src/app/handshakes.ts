import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { Channel } from '../crypto/channel';
import { deviceIdOf, noiseInput, sameTag, startPairing } from '../crypto/keys';
import { initiateNoise } from '../crypto/noise';
import { PROTOCOL_VERSION as version } from '../limits';
import { bridgeMessageSchema, type AppMessage, type BridgeMessage } from '../messages';
import type { BridgeAddress, PairResult, Pairing, Platform } from '../types';
import { Line, failureOf } from './line';

export type AppChannel = Channel<AppMessage, BridgeMessage>;

export async function pairWith(
  platform: Platform,
  { host, port }: BridgeAddress,
  code: string,
): Promise<PairResult> {
  const line = new Line();
  try {
    await line.open(platform, { host, port });
    const session = bytesToHex(platform.randomBytes(16));
    const pairing = startPairing('app', code, session, platform.randomBytes);
    const reply = await line.ask({ type: 'pair', version, session, share: pairing.share }, 'share');
    const keys = pairing.finish(reply.share);
    const { tag } = await line.ask({ type: 'prove', tag: keys.appTag }, 'paired');
    return sameTag(tag, keys.bridgeTag)
      ? { ok: true, pairing: { host, port, sharedSecret: keys.secret } }
      : { ok: false, failure: { cause: 'not-the-bridge' } };
  } catch (error) {
    const failure = failureOf(error);
    return { ok: false, failure: failure.cause === 'lost' ? { cause: 'unreachable' } : failure };
  } finally {
    line.end();
  }
}

export async function openChannel(
  line: Line,
  platform: Platform,
  pairing: Pairing,
): Promise<AppChannel> {
  await line.open(platform, pairing);
  const noise = initiateNoise(noiseInput(pairing.sharedSecret, platform.randomBytes));
  const device = deviceIdOf(pairing.sharedSecret);
  const reply = await line.ask(
    { type: 'connect', version, device, noise: bytesToHex(noise.message) },
    'accept',
  );
  return new Channel(noise.finish(hexToBytes(reply.noise)), bridgeMessageSchema);
}
