import type { BridgeAddress, LinkFailure } from '@companion/link/types';
import { z } from 'zod';
import {
  definePreference,
  preferenceValue,
  savePreference,
  setPreference,
} from '@/lib/db/preferences';
import { eraseSecret, readSecret, writeSecret } from '@/lib/storage/secrets';
import { bridgeClient } from './client';

const pairedPcSchema = z.object({ host: z.string(), port: z.int(), pairedAt: z.number() });
export type PairedPc = z.infer<typeof pairedPcSchema>;

/** Where the bridge is. The secret that goes with it is in secure storage. */
export const pairingPreference = definePreference('bridgePairing', pairedPcSchema.nullable(), null);

/** Resolves to why it failed, or null. An earlier pairing stands until the new one has worked. */
export async function pairWithPc(
  address: BridgeAddress,
  code: string,
): Promise<LinkFailure | null> {
  const result = await bridgeClient.pair(address, code);
  if (!result.ok) return result.failure;
  const { host, port, sharedSecret } = result.pairing;
  await writeSecret('bridgeSecret', sharedSecret);
  bridgeClient.unpair();
  // Not setPreference, which would show "Connected" before the pairing is safely stored.
  await savePreference(pairingPreference, { host, port, pairedAt: Date.now() });
  return null;
}

/** Points the pairing at the same PC's new address. */
export async function movePairing({ host, port }: BridgeAddress): Promise<boolean> {
  const pc = preferenceValue(pairingPreference);
  return pc !== null && setPreference(pairingPreference, { ...pc, host, port });
}

/** Forgets the PC, and has the bridge forget this device if it can be reached. */
export async function forgetPairing(): Promise<void> {
  // The secret goes first: without it, an address left behind is dropped at the next start.
  await eraseSecret('bridgeSecret');
  bridgeClient.unpair();
  await setPreference(pairingPreference, null);
}

/** Stays connected to `pc` until the function that it returns is called. */
export function stayConnected(pc: PairedPc, onFailure: (error: unknown) => void): () => void {
  let wanted = true;
  readSecret('bridgeSecret').then((sharedSecret) => {
    if (!wanted) return;
    if (sharedSecret) bridgeClient.connect({ host: pc.host, port: pc.port, sharedSecret });
    // As when a device backup brings the database to a new phone without the secret.
    else void setPreference(pairingPreference, null);
  }, onFailure);
  return () => {
    wanted = false;
    bridgeClient.disconnect();
  };
}
