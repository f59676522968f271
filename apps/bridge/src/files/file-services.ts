import type { FileReply, FileRequest, FileService } from '@companion/link/file-messages';
import { CHUNK_BYTES, MAX_FILES_LISTED, MAX_FILE_BYTES } from '@companion/link/limits';
import type { Journal } from '../journal/index';
import type { Log } from '../log';
import { reasonOf } from '../problem';
import type { Backups } from './backups';
import { readPart, type OfferedFile } from './offered-file';
import { screenshotsOf } from './screenshots';

interface FileSources {
  backups: Backups;
  journal: Pick<Journal, 'currentLog'>;
  log: Log;
}

const TASKS: Record<FileRequest['action'], string> = {
  'list-backups': 'list the backups',
  'list-screenshots': 'list the screenshots',
  read: 'read a file',
  'write-backup': 'store a backup',
  'delete-backups': 'delete the backups',
};

/** Answers one device's file requests. It finds a file only among those that it would list. */
export class FileServices {
  /** The file that is being fetched, so that it is looked for once and not for every chunk. */
  private fetching?: { key: string; file: Promise<OfferedFile | undefined> };

  constructor(
    private readonly sources: FileSources,
    private readonly device: { readonly id: string; readonly name: string },
  ) {}

  /** Never rejects. A failure's reason can hold a path, so only the bridge's window gets it. */
  async answer(request: FileRequest, chunk: Uint8Array = new Uint8Array()): Promise<FileReply> {
    try {
      return await this.serve(request, chunk);
    } catch (error) {
      const task = `${TASKS[request.action]} for ${this.device.name}`;
      this.sources.log.warn(`Could not ${task}: ${reasonOf(error)}`);
      return { fault: 'failed' };
    }
  }

  private async serve(request: FileRequest, chunk: Uint8Array): Promise<FileReply> {
    const { backups } = this.sources;
    const { id, name } = this.device;
    switch (request.action) {
      case 'list-backups': {
        const copies = (await backups.list()).slice(0, MAX_FILES_LISTED);
        return {
          backups: copies.map(({ remote, pairing, deviceName }) => ({
            ...remote,
            pairing,
            deviceName,
            own: pairing === id,
          })),
        };
      }
      case 'list-screenshots': {
        const all = (await this.offered('screenshots')).map(({ remote }) => remote);
        return { screenshots: { count: all.length, files: all.slice(-MAX_FILES_LISTED) } };
      }
      case 'read':
        return this.read(request.service, request.file, request.offset);
      case 'write-backup':
        if (request.size > MAX_FILE_BYTES) return { fault: 'too-large' };
        await backups.write(id, name, { ...request, chunk });
        return {};
      case 'delete-backups':
        await backups.delete(id);
        return {};
    }
  }

  private async offered(service: FileService): Promise<OfferedFile[]> {
    if (service === 'backups') return this.sources.backups.list();
    const log = await this.sources.journal.currentLog();
    return log ? screenshotsOf(log) : [];
  }

  private async read(service: FileService, id: string, offset: number): Promise<FileReply> {
    const key = `${service} ${id}`;
    if (offset === 0 || this.fetching?.key !== key) {
      const file = this.offered(service).then((all) => all.find(({ remote }) => remote.id === id));
      this.fetching = { key, file };
    }
    const file = await this.fetching.file;
    if (file && file.remote.size > MAX_FILE_BYTES) return { fault: 'too-large' };
    const chunk = file && (await readPart(file, offset, CHUNK_BYTES));
    return chunk ? { chunk } : { fault: 'gone' };
  }
}
