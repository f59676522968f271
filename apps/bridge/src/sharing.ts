import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { hasAddress, isOnNetwork } from './addresses';
import type { Device, Devices } from './devices';

/**
 * A browser gives a page's secret to whatever answers at the page's address. So a pairing ends once
 * that is no longer this bridge. Returns a sentence for each that it ended.
 *
 * A PC whose network is only down is not judged, unless a device has `reached` it.
 */
export function revokeStrayPages(
  devices: Devices,
  reached: boolean,
  adapters = networkInterfaces,
): string[] {
  function reasonAgainst({ servedFrom }: Device): string | null {
    if (servedFrom === null) return null;
    if (!devices.shareApp) return 'the app is not shared';
    if (!isIP(servedFrom)) return null;
    const now = adapters();
    const moved = (reached || isOnNetwork(now)) && !hasAddress(servedFrom, now);
    return moved ? `this PC no longer has the address ${servedFrom}` : null;
  }

  return devices.all.flatMap((device) => {
    const reason = reasonAgainst(device);
    if (!reason) return [];
    devices.remove([device.id]);
    return `Forgot ${device.name}, since ${reason}. Pair it again to get its records back.`;
  });
}
