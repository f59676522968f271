import { open } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';

const CHUNK_BYTES = 65_536;

/** A write to a connection that is closing never calls back. */
const written = (response: ServerResponse, chunk: Uint8Array) =>
  new Promise((done) => {
    response.once('close', done).write(chunk, () => done(response.off('close', done)));
  });

/**
 * Sends a file through one buffer. A read stream makes a new one for each chunk, and some 20 MB of
 * those pile up between collections while the text reader is served.
 */
export async function writeFileTo(response: ServerResponse, path: string | Buffer): Promise<void> {
  const buffer = new Uint8Array(CHUNK_BYTES);
  const file = await open(path);
  try {
    while (!response.destroyed) {
      const { bytesRead } = await file.read(buffer, 0, CHUNK_BYTES);
      if (bytesRead === 0) return void response.end();
      await written(response, buffer.subarray(0, bytesRead));
    }
  } finally {
    await file.close();
  }
}
