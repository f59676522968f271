import { unwatchFile, watchFile } from 'node:fs';

/** Change notifications are unreliable for a file that the game holds open, so it is polled. */
export const POLL_MS = 60;

/**
 * Sleeps until a file changes. `watchFile` polls outside JavaScript, at a third of the cost of a
 * timer and a `stat` of our own.
 */
export class ChangeAlarm {
  private path: string | null = null;
  private changed = false;
  private wake: (() => void) | undefined;

  private readonly ring = () => {
    this.changed = true;
    this.wake?.();
  };

  watch(path: string | null): void {
    if (path === this.path) return;
    if (this.path) unwatchFile(this.path, this.ring);
    if (path) watchFile(path, { interval: POLL_MS, persistent: false }, this.ring);
    this.path = path;
    this.ring();
  }

  /** Returns at once if the file has changed since the last sleep. */
  async sleep(atMostMs: number): Promise<void> {
    if (!this.changed) {
      let timer: NodeJS.Timeout | undefined;
      await new Promise<void>((resolve) => {
        this.wake = resolve;
        timer = setTimeout(resolve, atMostMs).unref();
      });
      clearTimeout(timer);
    }
    this.changed = false;
  }
}
