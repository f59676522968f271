import { open, stat, type FileHandle } from 'node:fs/promises';

/** Small enough to parse in about a millisecond, after which a waiting key press has its turn. */
const CHUNK_BYTES = 65_536;
/** Reaches past the time in the first line, which is what tells one game session from the next. */
const HEAD_BYTES = 256;
/** Longer than any of the game's lines, so it holds a time. */
const SEAM_BYTES = 2_048;

export interface TailListener {
  /** What follows is another file, from its start. */
  restart(): void;
  /** The buffer is used again, so nothing may keep it. */
  bytes(chunk: Buffer): void;
}

/** Reads what has been added to a file. It keeps no handle, so the game can move its log away. */
export class Tail {
  private readonly buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  private head: string | null = null;
  /** The last bytes read. A log that was cut back and has grown again has others there. */
  private seam = '';
  private position = 0;
  private lastSeen = '';

  constructor(
    private readonly listener: TailListener,
    private readonly signal: AbortSignal,
  ) {}

  /** Rejects as the file system does, for a missing or unreadable file. */
  async readOn(path: string): Promise<void> {
    const { size, mtimeMs, ino } = await stat(path);
    const seen = `${size} ${mtimeMs} ${ino} ${path}`;
    if (seen === this.lastSeen) return;

    const file = await open(path);
    try {
      const head = await this.textAt(file, 0, HEAD_BYTES);
      const seam = await this.textAt(file, this.position - this.seam.length, this.seam.length);
      // Size alone would miss a log that has already outgrown the one before.
      if (this.head === null || !head.startsWith(this.head) || seam !== this.seam) {
        [this.position, this.seam] = [0, ''];
        this.listener.restart();
      }
      this.head = head;
      while (this.position < size && !this.signal.aborted) {
        const length = Math.min(CHUNK_BYTES, size - this.position);
        const { bytesRead } = await file.read(this.buffer, 0, length, this.position);
        if (bytesRead === 0) break;
        this.position += bytesRead;
        const last = this.buffer.toString('latin1', Math.max(0, bytesRead - SEAM_BYTES), bytesRead);
        this.seam = (this.seam + last).slice(-SEAM_BYTES);
        this.listener.bytes(this.buffer.subarray(0, bytesRead));
      }
      this.lastSeen = seen;
    } finally {
      await file.close();
    }
  }

  private async textAt(file: FileHandle, position: number, length: number): Promise<string> {
    const { bytesRead } = await file.read(this.buffer, 0, length, position);
    return this.buffer.toString('latin1', 0, bytesRead);
  }
}
