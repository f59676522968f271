import { FakeBridge } from '@companion/link/fake-bridge';
import { openRecords } from '@/lib/db/databases';
import { setPreference } from '@/lib/db/preferences';
import { writeSecret } from '@/lib/storage/secrets';
import { pairingPreference } from '../pairing';

/** Puts a fake bridge behind every socket that the app opens. */
export function fakeBridge() {
  const bridge = new FakeBridge();
  global.WebSocket = function (url) {
    return bridge.openSocket(url);
  };
  return bridge;
}

/** A fake bridge that the app is paired with, and connects to once it is launched. */
export async function pairedBridge() {
  const bridge = fakeBridge();
  const { sharedSecret, ...address } = bridge.paired();
  await openRecords();
  await writeSecret('bridgeSecret', sharedSecret);
  await setPreference(pairingPreference, { ...address, pairedAt: Date.now() });
  return bridge;
}
