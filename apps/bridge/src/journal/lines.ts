/** The game's longest lines are about 1,200 bytes. A line beyond this is dropped whole. */
export const MAX_LINE_BYTES = 16_384;

/**
 * Cuts bytes into lines, however they arrive. Lines are given one character per byte, which keeps
 * positions exact and leaves decoding to the few lines that matter.
 */
export class LineSplitter {
  /** Null once the unfinished line has outgrown the limit. */
  private unfinished: string | null = '';
  private lineStart = 0;
  private received = 0;

  constructor(private readonly onLine: (bytes: string, offset: number) => void) {}

  push(chunk: Buffer): void {
    const text = chunk.toString('latin1');
    let from = 0;
    for (let end = text.indexOf('\n'); end >= 0; end = text.indexOf('\n', from)) {
      this.extend(text.slice(from, end));
      this.finishLine();
      from = end + 1;
      this.lineStart = this.received + from;
    }
    this.extend(text.slice(from));
    this.received += text.length;
  }

  /** Gives out the line so far. For a log that will grow no more, this is its last line. */
  finishLine(): void {
    if (this.unfinished) this.onLine(this.unfinished, this.lineStart);
    this.unfinished = '';
  }

  private extend(part: string): void {
    if (this.unfinished === null) return;
    const fits = this.unfinished.length + part.length <= MAX_LINE_BYTES;
    this.unfinished = fits ? this.unfinished + part : null;
  }
}

export const decoded = (bytes: string): string => Buffer.from(bytes, 'latin1').toString('utf8');
