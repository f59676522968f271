import { del, get, set } from 'idb-keyval';
import type { SecretName } from './secrets';

/** Browsers have no secure store. The next best is a key that scripts can use but not export. */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

export async function readSecret(name: SecretName): Promise<string | null> {
  const sealed = await get<Sealed | string>(name);
  if (typeof sealed !== 'object') return sealed ?? null;
  const { key, iv, data } = sealed;
  return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, data));
}

export async function writeSecret(name: SecretName, value: string): Promise<void> {
  // A page on plain http has no WebCrypto. The bridge says so before it shares the app.
  if (!isSecureContext) return set(name, value);
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const plain = new TextEncoder().encode(value);
  const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plain);
  await set(name, { key, iv, data } satisfies Sealed);
}

export const eraseSecret = (name: SecretName): Promise<void> => del(name);
