import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { StorageProblem } from './problems';

/** A write stores only the blocks that changed, so it stays quick however many records there are. */
const BLOCK_BYTES = 32_768;

interface Header {
  /** Counts the writes, by whichever tab. */
  revision: number;
  size: number;
}

interface Files extends DBSchema {
  headers: { key: string; value: Header };
  blocks: { key: [name: string, offset: number]; value: Uint8Array };
}

const STORES = ['headers', 'blocks'] as const;
const NO_FILE: Header = { revision: 0, size: 0 };

export interface BrowserFile {
  /** What was last stored. */
  bytes(): Uint8Array;
  /** Resolves once all of it is on disk. Otherwise none of it is. */
  write(bytes: Uint8Array): Promise<void>;
}

/** A connection for each use, since Safari cuts those of a page that has been in the background. */
async function connected<Result>(work: (files: IDBPDatabase<Files>) => Promise<Result>) {
  const files = await openDB<Files>('records', 1, {
    upgrade: (created) => STORES.forEach((store) => created.createObjectStore(store)),
  });
  return work(files).finally(() => files.close());
}

const blocksFrom = (name: string, offset: number) =>
  IDBKeyRange.bound([name, offset], [name, Infinity]);

function changedOffsets(before: Uint8Array, after: Uint8Array): number[] {
  const offsets = [];
  for (let offset = 0; offset < after.length; offset += BLOCK_BYTES) {
    const end = Math.min(offset + BLOCK_BYTES, Math.max(before.length, after.length));
    let at = offset;
    while (at < end && before[at] === after[at]) at++;
    if (at < end) offsets.push(offset);
  }
  return offsets;
}

const read = (name: string) =>
  connected(async (files) => {
    const reading = files.transaction(STORES);
    const { revision, size } = (await reading.objectStore('headers').get(name)) ?? NO_FILE;
    const blocks = await reading.objectStore('blocks').getAll(blocksFrom(name, 0));
    const bytes: Uint8Array = new Uint8Array(size);
    blocks.forEach((block, index) => bytes.set(block, index * BLOCK_BYTES));
    return { revision, bytes };
  });

/** A file in IndexedDB. It refuses a write once another tab has made one. */
export async function openBrowserFile(name: string): Promise<BrowserFile> {
  let stored = await read(name);

  const write = (bytes: Uint8Array) =>
    connected(async (files) => {
      const changed = changedOffsets(stored.bytes, bytes);
      const writing = files.transaction(STORES, 'readwrite', { durability: 'strict' });
      const [headers, blocks] = [writing.objectStore('headers'), writing.objectStore('blocks')];
      const { revision } = (await headers.get(name)) ?? NO_FILE;
      if (revision !== stored.revision) throw new StorageProblem('changedElsewhere');
      await Promise.all([
        writing.done,
        headers.put({ revision: revision + 1, size: bytes.length }, name),
        blocks.delete(blocksFrom(name, bytes.length)),
        ...changed.map((at) => blocks.put(bytes.slice(at, at + BLOCK_BYTES), [name, at])),
      ]);
      stored = { revision: revision + 1, bytes };
    });

  return { bytes: () => stored.bytes, write };
}
