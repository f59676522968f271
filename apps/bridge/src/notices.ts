import { pairingLink } from '@companion/link/address';
import { PAIRING_LOCK_MS, PAIRING_OPEN_MS } from '@companion/link/limits';
import type { Fault } from '@companion/link/pc/door';
import type { PairingState } from '@companion/link/pc/pairing-window';
import { renderUnicodeCompact } from 'uqr';

const LOOPBACK = '127.0.0.1';

export const COMMANDS = 'Type "pair", "devices", "forget NUMBER" or "quit", then Enter.';

export function addressNotice(addresses: string[], port: number): string {
  const [first = `${LOOPBACK} (this PC only: no local network was found)`, ...others] = addresses;
  const rest = others.length > 0 ? ` (or ${others.join(', ')})` : '';
  return `  Address: ${first}${rest}\n  Port: ${port}`;
}

export function pairingNotice(state: PairingState, addresses: string[], port: number): string {
  if (state.status === 'closed') return 'Pairing is closed. Type "pair" to add a device.';
  if (state.status === 'locked') {
    return `Three wrong codes. Pairing is locked for ${PAIRING_LOCK_MS / 1000} s, then a new code appears.`;
  }
  const link = pairingLink({ host: addresses[0] ?? LOOPBACK, port }, state.code);
  return [
    '',
    "Point your phone's camera at this, or enter the details under Bridge pairing in the app.",
    '',
    renderUnicodeCompact(link, { border: 2 }).replace(/^/gm, '  '),
    '',
    addressNotice(addresses, port),
    `  Pairing code: ${state.code} (for one device, within ${PAIRING_OPEN_MS / 60_000} minutes)`,
    '',
  ].join('\n');
}

export const FAULTS: Record<Fault | 'not-local' | 'website', string> = {
  'wrong-code': 'it gave a wrong code',
  locked: 'pairing is locked',
  'pairing-closed': 'pairing is closed; type "pair" to open it',
  'not-saved': 'its pairing could not be saved',
  forgotten: 'it is not paired',
  version: 'its app is another version; update both',
  malformed: 'it sent something that is not a valid message',
  'too-large': 'it sent a message that is too large',
  'too-fast': 'it sent too much at once',
  'too-slow': 'it did not finish connecting',
  'not-local': 'it is outside the local network',
  website: 'the request came from a website',
};
