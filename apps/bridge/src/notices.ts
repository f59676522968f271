import { pairingLink } from '@companion/link/address';
import { PAIRING_LOCK_MS, PAIRING_OPEN_MS } from '@companion/link/limits';
import type { Fault } from '@companion/link/pc/door';
import type { PairingState } from '@companion/link/pc/pairing-window';
import { appUrl, servedPairingLink } from '@companion/link/served';
import { renderUnicodeCompact } from 'uqr';
import { LOOPBACK } from './addresses';

export const COMMANDS =
  'Type "pair", "devices", "forget NUMBER", "share on", "share off" or "quit", then Enter.';

export const SHARE_QUESTION = `
Open the app on a tablet or phone, with nothing to install?

  The bridge would send it to the browser of any device on this network, and keep
  a backup of each paired device's records on this PC.
  The page travels unencrypted. Someone on your network could replace it, take your
  UEX key and its pairing, and press keys in the game. It cannot lock either away
  on the device. So say yes only on a network that you trust, such as your home's.

Type "yes" or "no", then Enter. You can change it later.`;

export const PUBLIC_NETWORK =
  'Windows has this network as Public, where its firewall usually keeps tablets out. At home, choose Private in Settings > Network & internet > Properties.';

export interface Whereabouts {
  addresses: string[];
  port: number;
}

export function addressNotice({ addresses, port }: Whereabouts, shared: boolean): string {
  const [first = `${LOOPBACK} (this PC only: no local network was found)`, ...others] = addresses;
  const rest = others.length > 0 ? ` (or ${others.join(', ')})` : '';
  return [
    `  The app on this PC: ${appUrl({ host: 'localhost', port })}`,
    ...addresses
      .slice(0, shared ? 1 : 0)
      .map((host) => `  The app on a tablet: ${appUrl({ host, port })}`),
    `  Address: ${first}${rest}`,
    `  Port: ${port}`,
  ].join('\n');
}

const QR_CODES = {
  browser: {
    link: servedPairingLink,
    caption: `Point your tablet's camera at this to open the app. For the installed app, type "pair app".`,
  },
  installed: {
    link: pairingLink,
    caption:
      "Point your phone's camera at this, or enter the details under Bridge pairing in the app.",
  },
};

/** What a QR code opens. */
export type QrKind = keyof typeof QR_CODES;

function qrLines(kind: QrKind, { addresses, port }: Whereabouts, code: string): string[] {
  const link = QR_CODES[kind].link({ host: addresses[0] ?? LOOPBACK, port }, code);
  const picture = renderUnicodeCompact(link, { border: 2 });
  return [QR_CODES[kind].caption, '', `${picture}\n${link}`.replace(/^/gm, '  '), ''];
}

export function pairingNotice(
  state: PairingState,
  where: Whereabouts,
  { qr, shared }: { qr: QrKind | null; shared: boolean },
): string {
  if (state.status === 'closed') return 'Pairing is closed. Type "pair" to add a device.';
  if (state.status === 'locked') {
    return `Three wrong codes. Pairing is locked for ${PAIRING_LOCK_MS / 1000} s, then a new code appears.`;
  }
  return [
    '',
    ...(qr ? qrLines(qr, where, state.code) : []),
    addressNotice(where, shared),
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
