import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deviceIdOf } from '@companion/link/crypto/keys';
import { readMessage, secretSchema } from '@companion/link/messages';
import * as z from 'zod';
import { isLoopback } from './addresses';
import { Problem, codeOf, reasonOf } from './problem';

const FORMAT = 2;

const formatSchema = z.object({ format: z.number() });
const pairedSchema = z.object({
  name: z.string(),
  secret: secretSchema,
  pairedAt: z.int().max(8e15),
});
const configSchema = z.union([
  z.object({
    format: z.literal(FORMAT),
    shareApp: z.boolean().nullable(),
    devices: z.array(pairedSchema.extend({ servedFrom: z.string().nullable() })),
  }),
  z.object({ format: z.literal(1), devices: z.array(pairedSchema) }).transform(({ devices }) => ({
    shareApp: null,
    devices: devices.map((device) => ({ ...device, servedFrom: null })),
  })),
]);

export interface Device extends z.infer<typeof pairedSchema> {
  id: string;
  /** The host that its page came from, if it is a browser on another device. */
  servedFrom: string | null;
}

interface Config {
  shareApp: boolean | null;
  devices: Device[];
}

function readConfig(path: string): Config {
  let text: string;
  try {
    text = new TextDecoder().decode(readFileSync(path));
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return { shareApp: null, devices: [] };
    throw new Problem(`The config file ${path} cannot be read: ${reasonOf(error)}`);
  }
  const config = readMessage(configSchema, text);
  if (config) {
    const devices = config.devices.map((device) => ({ ...device, id: deviceIdOf(device.secret) }));
    return { shareApp: config.shareApp, devices };
  }
  throw new Problem(
    (readMessage(formatSchema, text)?.format ?? FORMAT) > FORMAT
      ? `The config file ${path} is from a newer bridge, and was left as it is. Update the bridge.`
      : `The config file ${path} is damaged, and was left as it is. Restore it, or delete it and pair again.`,
  );
}

function writeConfig(path: string, { shareApp, devices }: Config): void {
  const config = {
    format: FORMAT,
    shareApp,
    devices: devices.map(({ id: _id, ...stored }) => stored),
  };
  const draft = `${path}.${process.pid}.tmp`;
  try {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    writeFileSync(draft, `${JSON.stringify(config, null, 2)}\n`, { mode: 0o600, flush: true });
    renameSync(draft, path);
  } catch (error) {
    throw new Problem(`The config file ${path} cannot be written: ${reasonOf(error)}`);
  }
}

/** The config. Every change rereads the file, since another process may have edited it. */
export class Devices {
  private config: Config;

  constructor(private readonly path: string) {
    this.config = readConfig(path);
  }

  get all(): Device[] {
    return this.config.devices;
  }

  /** Whether other devices may open the app. Null until the player has said. */
  get shareApp(): boolean | null {
    return this.config.shareApp;
  }

  reload(): void {
    this.config = readConfig(this.path);
  }

  byId(id: string): Device | undefined {
    return this.all.find((device) => device.id === id);
  }

  add(secret: string): void {
    const device = { name: 'New device', secret, pairedAt: Date.now(), servedFrom: null };
    this.change(({ devices }) => ({
      devices: [...devices, { ...device, id: deviceIdOf(secret) }],
    }));
  }

  /** Notes what a device says of itself. A page stays a page, whatever its secret says later. */
  greet(id: string, { name, servedFrom: host }: Pick<Device, 'name' | 'servedFrom'>): void {
    const known = this.byId(id);
    const servedFrom = known?.servedFrom ?? (host && !isLoopback(host) ? host : null);
    if (known?.name === name && known.servedFrom === servedFrom) return;
    this.change(({ devices }) => ({
      devices: devices.map((device) =>
        device.id === id ? { ...device, name, servedFrom } : device,
      ),
    }));
  }

  remove(ids: string[]): void {
    this.change(({ devices }) => ({ devices: devices.filter(({ id }) => !ids.includes(id)) }));
  }

  setShareApp(shareApp: boolean): void {
    this.change(() => ({ shareApp }));
  }

  private change(edit: (config: Config) => Partial<Config>): void {
    const stored = readConfig(this.path);
    const next = { ...stored, ...edit(stored) };
    writeConfig(this.path, next);
    this.config = next;
  }
}
