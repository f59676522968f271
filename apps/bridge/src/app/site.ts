import type { RequestListener } from 'node:http';
import { isLocalHost } from '@companion/link/address';
import { SERVED_MARK } from '@companion/link/served';
import { hostnameOf, isLoopback } from '../addresses';
import { appFiles, say } from './files';

// Opening the address in a browser is also the quickest test of the network.
const REACHED = 'The Second Screen bridge can be reached from this device.';
const NOT_SHARED = `${REACHED}\nTo open the app here, type "share on" in the bridge's window.`;
const NO_APP = `${REACHED}\nThis copy of it has no app in it. Start it with "npm run bridge".`;

/** Everything that the bridge answers over plain http. */
export function appSite(folder: string, shared: () => boolean): RequestListener {
  const files = appFiles(folder, `<meta name="${SERVED_MARK}">`);
  return (request, response) => {
    const host = hostnameOf(`http://${request.headers.host ?? ''}`);
    // A website can point a name of its own at this PC.
    if (!isLocalHost(host)) return say(response, 403, 'Use the address that the bridge shows.');
    const onThisPc = isLoopback(host) && isLoopback(request.socket.remoteAddress ?? '');
    if (!onThisPc && !shared()) return say(response, 403, NOT_SHARED);
    return files ? files(request, response) : say(response, 404, NO_APP);
  };
}
