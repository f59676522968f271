import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { ConstantBackoff, handleWhen, retry } from 'cockatiel';
import { Channel } from '../crypto/channel';
import { deviceIdOf, noiseInput, sameTag, startPairing } from '../crypto/keys';
import { initiateNoise } from '../crypto/noise';
import { LOCAL_NETWORK_QUESTION_MS, PROTOCOL_VERSION as version } from '../limits';
import { bridgeMessageSchema, type AppMessage, type BridgeMessage } from '../messages';
import type { BridgeAddress, ClientOptions, PairResult, Pairing, Platform } from '../types';
import { Line, failureOf } from './line';

export type AppChannel = Channel<AppMessage, BridgeMessage>;

const PAIRING_RETRY_MS = 500;

/** Tries again only while no socket has opened, so that it never spends a second guess. */
function openForPairing(options: ClientOptions, address: BridgeAddress): Promise<Line> {
  const until = options.now() + (options.asksForLocalNetwork ? LOCAL_NETWORK_QUESTION_MS : 0);
  const whileAsking = handleWhen(
    (error) => failureOf(error).cause !== 'not-local' && options.now() < until,
  );
  return retry(whileAsking, { backoff: new ConstantBackoff(PAIRING_RETRY_MS) }).execute(
    async () => {
      const line = new Line();
      await line.open(options, address);
      return line;
    },
  );
}

export async function pairWith(
  platform: ClientOptions,
  { host, port }: BridgeAddress,
  code: string,
): Promise<PairResult> {
  let line: Line | undefined;
  try {
    line = await openForPairing(platform, { host, port });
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
    line?.end();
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
