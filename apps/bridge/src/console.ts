import type { PairingState } from '@companion/link/pc/pairing-window';
import type { Bridge } from './bridge';
import { forgetDevices, listDevices } from './device-commands';
import type { Devices } from './devices';
import type { Log } from './log';
import { COMMANDS, SHARE_QUESTION, addressNotice, pairingNotice } from './notices';
import type { Whereabouts } from './notices';
import { reasonOf } from './problem';
import { revokeStrayPages } from './sharing';

interface ConsoleParts {
  bridge: Pick<Bridge, 'pairing' | 'reloadDevices'>;
  devices: Devices;
  log: Log;
  where(): Whereabouts;
  quit(): void;
}

/** The bridge's window: what it shows the player, and what it does with a typed line. */
export class BridgeConsole {
  private forInstalledApp = false;

  constructor(private readonly parts: ConsoleParts) {}

  greet(openPairing: boolean): void {
    const { devices, log, where } = this.parts;
    const revoked = this.reviewPages(false);
    if (openPairing || revoked || devices.all.length === 0) this.pair();
    else log.show(`${addressNotice(where(), devices.shareApp === true)}\n${listDevices(devices)}`);
    log.show(`Ready. ${COMMANDS}${devices.shareApp === null ? `\n${SHARE_QUESTION}` : ''}`);
  }

  showPairing(state: PairingState): void {
    const { devices, log, where } = this.parts;
    const shared = devices.shareApp === true;
    // What the QR code should open depends on the answer, so there is none before it.
    const usual = shared ? 'browser' : null;
    const qr = this.forInstalledApp || devices.shareApp === false ? 'installed' : usual;
    log.show(pairingNotice(state, where(), { qr, shared }));
  }

  /** Tells whether a page's pairing was revoked. */
  reviewPages(reached: boolean): boolean {
    const { bridge, devices, log } = this.parts;
    const revoked = revokeStrayPages(devices, reached);
    for (const sentence of revoked) log.warn(sentence);
    if (revoked.length > 0) bridge.reloadDevices();
    return revoked.length > 0;
  }

  take(line: string): void {
    const [command = '', ...words] = line.trim().split(/\s+/);
    try {
      this.parts.bridge.reloadDevices();
      this.obey(command.toLowerCase(), words.join(' '));
    } catch (error) {
      this.parts.log.show(reasonOf(error));
    }
  }

  private obey(command: string, argument: string): void {
    const { bridge, devices, log, quit } = this.parts;
    const word = argument.toLowerCase();
    const asking = devices.shareApp === null;
    if (asking && /^(y|yes|n|no)$/.test(command)) return this.share(command.startsWith('y'));
    if (command === 'share' && /^(on|off)$/.test(word)) return this.share(word === 'on');
    if (command === 'quit') return quit();
    if (command === 'pair') this.pair(word === 'app');
    else if (command === 'devices') log.show(listDevices(devices));
    else if (command === 'forget') {
      log.show(forgetDevices(devices, argument));
      bridge.reloadDevices();
    } else log.show(COMMANDS);
    if (asking) log.show(SHARE_QUESTION);
  }

  private pair(forInstalledApp = false): void {
    this.forInstalledApp = forInstalledApp;
    this.parts.bridge.pairing.open();
  }

  private share(on: boolean): void {
    const { bridge, devices, log } = this.parts;
    devices.setShareApp(on);
    log.show(on ? 'The app is shared on this network.' : 'The app opens on this PC only.');
    this.reviewPages(false);
    const pairing = bridge.pairing.current();
    if (on) this.pair();
    else if (pairing.status === 'open') this.showPairing(pairing);
  }
}
