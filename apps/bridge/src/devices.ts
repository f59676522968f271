import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deviceIdOf } from '@companion/link/crypto/keys';
import { readMessage, secretSchema } from '@companion/link/messages';
import { z } from 'zod';
import { Problem, codeOf, reasonOf } from './problem';

const FORMAT = 1;

const formatSchema = z.object({ format: z.number() });
const configSchema = z.object({
  format: z.literal(FORMAT),
  devices: z.array(
    z.object({ name: z.string(), secret: secretSchema, pairedAt: z.int().max(8e15) }),
  ),
});

export type Device = z.infer<typeof configSchema>['devices'][number] & { id: string };

function readConfig(path: string): Device[] {
  let text: string;
  try {
    text = new TextDecoder().decode(readFileSync(path));
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return [];
    throw new Problem(`The config file ${path} cannot be read: ${reasonOf(error)}`);
  }
  const config = readMessage(configSchema, text);
  if (config) return config.devices.map((device) => ({ ...device, id: deviceIdOf(device.secret) }));
  throw new Problem(
    (readMessage(formatSchema, text)?.format ?? FORMAT) > FORMAT
      ? `The config file ${path} is from a newer bridge, and was left as it is. Update the bridge.`
      : `The config file ${path} is damaged, and was left as it is. Restore it, or delete it and pair again.`,
  );
}

function writeConfig(path: string, devices: Device[]): void {
  const config = { format: FORMAT, devices: devices.map(({ id: _id, ...stored }) => stored) };
  const draft = `${path}.${process.pid}.tmp`;
  try {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    writeFileSync(draft, `${JSON.stringify(config, null, 2)}\n`, { mode: 0o600, flush: true });
    renameSync(draft, path);
  } catch (error) {
    throw new Problem(`The config file ${path} cannot be written: ${reasonOf(error)}`);
  }
}

/** The paired devices. Every change rereads the file, since another process may have edited it. */
export class Devices {
  all: Device[] = [];

  constructor(private readonly path: string) {
    this.reload();
  }

  reload(): void {
    this.all = readConfig(this.path);
  }

  byId(id: string): Device | undefined {
    return this.all.find((device) => device.id === id);
  }

  add(secret: string): void {
    const device = { id: deviceIdOf(secret), name: 'New device', secret, pairedAt: Date.now() };
    this.change((all) => [...all, device]);
  }

  rename(id: string, name: string): void {
    if (this.byId(id)?.name === name) return;
    this.change((all) => all.map((device) => (device.id === id ? { ...device, name } : device)));
  }

  remove(ids: string[]): void {
    this.change((all) => all.filter((device) => !ids.includes(device.id)));
  }

  private change(edit: (all: Device[]) => Device[]): void {
    const next = edit(readConfig(this.path));
    writeConfig(this.path, next);
    this.all = next;
  }
}
