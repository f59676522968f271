import { randomBytes } from 'node:crypto';
import type { Frame } from '@companion/link/crypto/channel';
import type { BridgeMessage } from '@companion/link/messages';
import { Door, type Inlet, type Outlet } from '@companion/link/pc/door';
import { PairingWindow, randomCode, type PairingState } from '@companion/link/pc/pairing-window';
import type { BindingsFile } from './bindings/bindings-file';
import type { Devices } from './devices';
import type { Backups } from './files/backups';
import { FileServices } from './files/file-services';
import { Guest } from './guest';
import type { Journal } from './journal/index';
import type { Desktop } from './keys/desktop';
import { Keyboard } from './keys/keyboard';
import type { Log } from './log';
import { FAULTS } from './notices';
import { reasonOf } from './problem';
import type { ServerHooks } from './server';

/** How often the config and the bindings are looked at, which is much of what an idle bridge does. */
const UPKEEP_MS = 2000;

export interface BridgeParts {
  devices: Devices;
  desktop: Desktop;
  journal: Pick<Journal, 'subscribe' | 'currentLog'>;
  backups: Backups;
  bindings: BindingsFile;
  log: Log;
  dryRun: boolean;
  onPairing(state: PairingState): void;
}

const now = () => performance.now();

/** Joins sockets to paired devices, and those to the keyboard, the bindings and the journal. */
export class Bridge implements ServerHooks {
  readonly pairing: PairingWindow;
  private readonly keyboard: Keyboard;
  private readonly guests = new Map<string, Guest>();
  private readonly upkeep = setInterval(() => this.keepUp(), UPKEEP_MS).unref();
  private bindingsRead: Promise<void> | null = null;

  constructor(private readonly parts: BridgeParts) {
    const { desktop, bindings, onPairing } = parts;
    this.keyboard = new Keyboard({ desktop, now, dangerous: () => bindings.dangerous });
    this.pairing = new PairingWindow({
      now,
      newCode: () => randomCode(randomBytes),
      onChange: onPairing,
    });
  }

  accept(socket: Outlet<Frame>, from: string): Inlet<Frame> {
    const { devices } = this.parts;
    return new Door(socket, {
      pairing: this.pairing,
      randomBytes,
      now,
      secretOf: (id) => {
        this.reloadDevices();
        return devices.byId(id)?.secret;
      },
      enrol: (secret) =>
        this.attempt(() => {
          devices.add(secret);
          this.parts.log.info(`Paired with the device at ${from}`);
        }),
      admit: (id, outlet) => this.admit(id, outlet, from),
      onFault: (fault) => this.turnedAway(from, fault),
    });
  }

  readonly turnedAway: ServerHooks['turnedAway'] = (from, fault) =>
    this.parts.log.warn(`Turned ${from} away: ${FAULTS[fault]}.`);

  /** Also cuts off any device that has been forgotten, here or by another process. */
  reloadDevices(): void {
    const { devices } = this.parts;
    this.attempt(() => devices.reload());
    for (const [id, guest] of this.guests) if (!devices.byId(id)) guest.close();
  }

  stop(): void {
    clearInterval(this.upkeep);
    this.keyboard.releaseAll();
    for (const guest of this.guests.values()) guest.close();
  }

  private admit(id: string, outlet: Outlet<BridgeMessage>, from: string): Guest {
    const { devices, log } = this.parts;
    const device = { id, name: 'A device' };
    // After a Wi-Fi drop the old socket still looks open from this end.
    this.guests.get(id)?.close();
    const guest = new Guest(outlet, {
      ...this.parts,
      keyboard: this.keyboard,
      files: new FileServices(this.parts, device),
      now,
      greeted: ({ name, servedFrom }) => {
        device.name = name.trim() || device.name;
        log.info(`${device.name} connected from ${from}`);
        this.attempt(() => devices.greet(id, { name: device.name, servedFrom }));
        this.shareBindings();
      },
      unpaired: () => {
        if (this.attempt(() => devices.remove([id])))
          log.info(`Forgot ${device.name}, as it asked`);
        guest.close();
      },
      left: () => {
        this.guests.delete(id);
        log.info(`${device.name} disconnected`);
      },
    });
    this.guests.set(id, guest);
    return guest;
  }

  private keepUp(): void {
    this.pairing.current();
    if (this.guests.size === 0) return;
    this.reloadDevices();
    this.shareBindings();
  }

  private shareBindings(): void {
    const { bindings } = this.parts;
    this.bindingsRead ??= bindings.refresh().then(() => {
      this.bindingsRead = null;
      for (const guest of this.guests.values()) guest.tellBindings(bindings.report);
    });
  }

  /** A config file that fails while the bridge runs must not take the controls down with it. */
  private attempt(change: () => void): boolean {
    try {
      change();
      return true;
    } catch (error) {
      this.parts.log.warn(reasonOf(error));
      return false;
    }
  }
}
