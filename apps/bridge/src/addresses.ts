import { networkInterfaces } from 'node:os';
import { isLocalHost } from '@companion/link/address';
import { EVERY_INTERFACE } from './options';

/** Adapters of virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL = /vethernet|virtual|vmware|vmnet|wsl|vpn|zerotier|^(docker|br-|virbr|veth|tun|wg)/i;
/** What an adapter with no router gets, and VirtualBox's own, whose adapter has a plain name. */
const UNLIKELY = /^(169\.254|192\.168\.56)\./;

/** The addresses that a phone could use, the likeliest first. */
export function lanAddresses(host: string, interfaces = networkInterfaces()): string[] {
  if (host !== EVERY_INTERFACE) return [host];
  return Object.entries(interfaces)
    .flatMap(([adapter, entries = []]) =>
      entries
        .filter(
          ({ family, internal, address }) => family === 'IPv4' && !internal && isLocalHost(address),
        )
        .map(({ address }) => ({
          address,
          doubtful: VIRTUAL.test(adapter) || UNLIKELY.test(address),
        })),
    )
    .sort((a, b) => Number(a.doubtful) - Number(b.doubtful))
    .map(({ address }) => address);
}
