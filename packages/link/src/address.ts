import ipaddr from 'ipaddr.js';
import type { BridgeAddress } from './types';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];
/** Other names go through DNS, which could point them anywhere. */
const LOCAL_NAME = /^(localhost|[a-z\d][a-z\d-]{0,62}\.local)$/i;

/** Whether a host is this machine or on its local network. */
export function isLocalHost(host: string): boolean {
  // Forms such as "010.1" are left out, since programs disagree on what they mean.
  const isIp =
    ipaddr.IPv4.isValidFourPartDecimal(host) ||
    (/^[\da-f:.]+$/i.test(host) && ipaddr.IPv6.isValid(host));
  return isIp ? LOCAL_RANGES.includes(ipaddr.process(host).range()) : LOCAL_NAME.test(host);
}

export const isPort = (port: number): boolean =>
  Number.isInteger(port) && port >= 1 && port <= 65_535;

export const addressText = ({ host, port }: BridgeAddress): string =>
  `${host.includes(':') ? `[${host}]` : host}:${port}`;

/** What the bridge's QR code holds. The app opens it as a filled pairing form. */
export const pairingLink = ({ host, port }: BridgeAddress, code: string): string =>
  `secondscreen://pair?host=${encodeURIComponent(host)}&port=${port}&code=${code}`;
