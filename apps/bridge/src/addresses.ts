import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { isLocalHost } from '@companion/link/address';
import { EVERY_INTERFACE } from './options';

export const LOOPBACK = '127.0.0.1';

/** Adapters of virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL = /vethernet|virtual|vmware|vmnet|wsl|vpn|zerotier|^(docker|br-|virbr|veth|tun|wg)/i;
/** What an adapter with no router gets, and VirtualBox's own, whose adapter has a plain name. */
const UNLIKELY = /^(169\.254|192\.168\.56)\./;

type Adapters = ReturnType<typeof networkInterfaces>;

const candidates = (adapters: Adapters) =>
  Object.entries(adapters).flatMap(([adapter, entries = []]) =>
    entries
      .filter(
        ({ family, internal, address }) => family === 'IPv4' && !internal && isLocalHost(address),
      )
      .map(({ address }) => ({
        address,
        doubtful: VIRTUAL.test(adapter) || UNLIKELY.test(address),
      })),
  );

/** The addresses that a phone could use, the likeliest first. */
export function lanAddresses(host: string, adapters = networkInterfaces()): string[] {
  if (host !== EVERY_INTERFACE) return [host];
  return candidates(adapters)
    .sort((a, b) => Number(a.doubtful) - Number(b.doubtful))
    .map(({ address }) => address);
}

export const isOnNetwork = (adapters: Adapters): boolean =>
  candidates(adapters).some(({ doubtful }) => !doubtful);

export const hasAddress = (wanted: string, adapters: Adapters): boolean =>
  Object.values(adapters).some((entries) => entries?.some(({ address }) => address === wanted));

export const isLoopback = (host: string): boolean =>
  host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));

/** Empty if `url` is not one. */
export const hostnameOf = (url: string): string =>
  URL.canParse(url) ? new URL(url).hostname.replace(/^\[|\]$/g, '') : '';
