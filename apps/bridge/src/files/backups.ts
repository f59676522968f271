import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_NAME_LENGTH } from '@companion/link/limits';
import { deviceIdSchema } from '@companion/link/messages';
import { Problem } from '../problem';
import { namesIn, offer, unlessMissing, type OfferedFile } from './offered-file';
import { worthKeeping } from './retention';

/** A copy is named by a rising number, so that its order outlasts a change of the PC's clock. */
const COPY_NAME = /^backup-(\d{1,12})\.json$/;
const DRAFT = 'draft.tmp';
/** Beside the copies, since they outlive the pairing's entry in the config. */
const DEVICE_NAME = 'device.txt';

export interface StoredBackup extends OfferedFile {
  pairing: string;
  deviceName: string;
}

interface Part {
  /** Of the whole backup. */
  size: number;
  offset: number;
  chunk: Uint8Array;
}

/** Newest first. */
async function copiesIn(folder: string): Promise<(OfferedFile & { number: number })[]> {
  const copies = [];
  for (const name of await namesIn(folder)) {
    const number = COPY_NAME.exec(name)?.[1];
    const file = number && (await offer(join(folder, name)));
    if (file) copies.push({ ...file, number: Number(number) });
  }
  return copies.sort((a, b) => b.number - a.number);
}

/** True once the draft is whole, and on the disk. */
async function extendDraft(folder: string, { size, offset, chunk }: Part): Promise<boolean> {
  if (offset === 0) await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = await open(join(folder, DRAFT), offset === 0 ? 'w' : 'a+', 0o600);
  try {
    const end = offset + chunk.length;
    if (end === offset || end > size || (await draft.stat()).size !== offset) {
      throw new Problem('the backup is empty, or a part of it is out of place');
    }
    await draft.appendFile(chunk);
    if (end === size) await draft.sync();
    return end === size;
  } finally {
    await draft.close();
  }
}

async function keepDraft(folder: string, deviceName: string): Promise<void> {
  const [newest] = await copiesIn(folder);
  await writeFile(join(folder, DEVICE_NAME), deviceName);
  await rename(join(folder, DRAFT), join(folder, `backup-${(newest?.number ?? 0) + 1}.json`));
  const copies = await copiesIn(folder);
  const kept = worthKeeping(copies.map(({ remote }) => remote));
  for (const { path, remote } of copies) if (!kept.has(remote)) await rm(path, { force: true });
}

/** The backups that devices keep on this PC, in a folder for each pairing. */
export class Backups {
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(private readonly folder: string) {}

  /** Newest first, and within one pairing in the order of saving. */
  async list(): Promise<StoredBackup[]> {
    const ranked: { copy: StoredBackup; time: number }[] = [];
    for (const pairing of await namesIn(this.folder)) {
      if (!deviceIdSchema.safeParse(pairing).success) continue;
      const folder = join(this.folder, pairing);
      const name = await unlessMissing(readFile(join(folder, DEVICE_NAME), 'utf8'));
      const deviceName = name?.slice(0, MAX_NAME_LENGTH) || 'A device';
      let time = Infinity;
      for (const { path, remote } of await copiesIn(folder)) {
        time = Math.min(time, remote.savedAt);
        ranked.push({ copy: { path, remote, pairing, deviceName }, time });
      }
    }
    return ranked.sort((a, b) => b.time - a.time).map(({ copy }) => copy);
  }

  /** Takes a backup's parts in order. Nothing that is listed changes before the last one. */
  write(pairing: string, deviceName: string, part: Part): Promise<void> {
    return this.change(pairing, async (folder) => {
      if (await extendDraft(folder, part)) await keepDraft(folder, deviceName);
    });
  }

  delete(pairing: string): Promise<void> {
    return this.change(pairing, (folder) =>
      rm(folder, { recursive: true, force: true, maxRetries: 3 }),
    );
  }

  /** Changes take turns: a device may be back before its last connection's write has ended. */
  private change(pairing: string, work: (folder: string) => Promise<void>): Promise<void> {
    const done = this.lastChange.then(() => work(join(this.folder, pairing)));
    this.lastChange = done.catch(() => undefined);
    return done;
  }
}
