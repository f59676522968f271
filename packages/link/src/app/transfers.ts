import type { FileReply, FileRequest, FileService, RemoteFile } from '../file-messages';
import { CHUNK_BYTES, CHUNKS_IN_FLIGHT, FILE_REPLY_MS, MAX_FILE_BYTES } from '../limits';
import type { AppMessage } from '../messages';
import type { BridgeClient, FetchOptions, TransferFailure } from '../types';
import { TRANSFER_FAILURES } from '../wording';

export class TransferError extends Error {
  constructor(readonly reason: TransferFailure) {
    super(TRANSFER_FAILURES[reason]);
  }
}

/** One connection's file requests that await their reply. */
export class FileRequests {
  /** How many chunks the present download may ask for at once. */
  lanes = CHUNKS_IN_FLIGHT;
  private nextId = 0;
  private ended = false;
  private readonly unanswered = new Map<number, (outcome: FileReply | TransferFailure) => void>();

  constructor(private readonly send: (message: AppMessage) => void) {}

  ask(request: FileRequest, chunk?: Uint8Array): Promise<FileReply> {
    if (this.ended) return Promise.reject(new TransferError('offline'));
    const id = this.nextId++;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.answer(id, 'failed'), FILE_REPLY_MS);
      this.unanswered.set(id, (outcome) => {
        clearTimeout(timer);
        if (typeof outcome === 'string') reject(new TransferError(outcome));
        else resolve(outcome);
      });
      this.send({ type: 'file-request', id, request, chunk });
    });
  }

  answer(id: number, outcome: FileReply | TransferFailure): void {
    this.unanswered.get(id)?.(outcome);
    this.unanswered.delete(id);
  }

  /** A press is answered behind whatever was asked for, so the rest of a download takes one lane. */
  giveWay(): void {
    this.lanes = 1;
  }

  abandon(): void {
    this.ended = true;
    for (const id of this.unanswered.keys()) this.answer(id, 'offline');
  }
}

function expected<Part>(part: Part | undefined): Part {
  if (part === undefined) throw new TransferError('failed');
  return part;
}

/** The bridge sends a chunk only when asked, so a busy or slow device sets its own pace. */
async function download(
  requests: FileRequests,
  service: FileService,
  { id: file, size }: RemoteFile,
  { signal, onProgress }: FetchOptions = {},
): Promise<Uint8Array> {
  if (size > MAX_FILE_BYTES) throw new TransferError('too-large');
  const bytes = new Uint8Array(size);
  let asked = 0;
  let received = 0;

  async function readOn(lane: number): Promise<void> {
    while (asked < size && lane < requests.lanes) {
      if (signal?.aborted) throw new TransferError('cancelled');
      const offset = asked;
      asked += CHUNK_BYTES;
      const { chunk } = await requests.ask({ action: 'read', service, file, offset });
      if (chunk?.length !== Math.min(CHUNK_BYTES, size - offset)) throw new TransferError('gone');
      bytes.set(chunk, offset);
      received += chunk.length;
      onProgress?.(received / size);
    }
  }

  requests.lanes = CHUNKS_IN_FLIGHT;
  const readers = Array.from({ length: CHUNKS_IN_FLIGHT }, (_, lane) => readOn(lane));
  try {
    await Promise.all(readers);
    return bytes;
  } finally {
    // After one has failed, the others' chunks must not add to the next transfer's.
    asked = size;
    await Promise.allSettled(readers);
  }
}

/** One chunk at a time, since a press travels the same way and waits behind whatever was sent. */
async function upload(requests: FileRequests, bytes: Uint8Array): Promise<void> {
  const size = bytes.length;
  let offset = 0;
  do {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    await requests.ask({ action: 'write-backup', size, offset }, chunk);
    offset += CHUNK_BYTES;
  } while (offset < size);
}

/**
 * The client's file services. Their calls take turns, which keeps a delete behind the store before
 * it. `requestsFor` throws when there is no connection that offers the service.
 */
export function createTransfers(
  requestsFor: (service: FileService) => FileRequests,
): Pick<BridgeClient, FileService> {
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(service: FileService, work: (requests: FileRequests) => Promise<Result>) {
    const result = last.then(() => work(requestsFor(service)));
    last = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }
  const ask = (service: FileService, request: FileRequest) =>
    inTurn(service, (requests) => requests.ask(request));
  const fetchFrom = (service: FileService) => (file: RemoteFile, options?: FetchOptions) =>
    inTurn(service, (requests) => download(requests, service, file, options));

  return {
    backups: {
      store: (bytes) => inTurn('backups', (requests) => upload(requests, bytes)),
      list: async () => expected((await ask('backups', { action: 'list-backups' })).backups),
      fetch: fetchFrom('backups'),
      deleteOwn: async () => void (await ask('backups', { action: 'delete-backups' })),
    },
    screenshots: {
      list: async () =>
        expected((await ask('screenshots', { action: 'list-screenshots' })).screenshots),
      fetch: fetchFrom('screenshots'),
    },
  };
}
