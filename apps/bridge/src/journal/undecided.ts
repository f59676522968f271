import { MAX_UNDECIDED } from '@companion/shared/journal';
import type { Draft } from './game';

export interface Pending {
  draft: Draft;
  ts: number;
  offset: number;
}

interface Held extends Pending {
  key: string;
  windowMs: number;
  /** When the reader first ran out of lines after this one. */
  idleSince?: number;
}

/** Events that a later line may yet overrule. Each is let go when its window has passed. */
export class Undecided {
  private held: Held[] = [];

  constructor(private readonly release: (pending: Pending) => void) {}

  get isEmpty(): boolean {
    return this.held.length === 0;
  }

  get pending(): readonly Pending[] {
    return this.held;
  }

  hold(held: Held): void {
    if (this.held.push(held) > MAX_UNDECIDED) this.release(this.held.shift()!);
  }

  overrule(key: string, replace: (held: Draft) => Draft): boolean {
    const at = this.held.map((held) => held.key).lastIndexOf(key);
    if (at < 0) return false;
    const held = this.held.splice(at, 1)[0]!;
    this.release({ ...held, draft: replace(held.draft) });
    return true;
  }

  /** The log's own clock has reached `ts`. It can step back, and a long step also ends a window. */
  passLogTime(ts: number): void {
    this.releaseIf((held) => ts - held.ts > held.windowMs || held.ts - ts > 60_000);
  }

  /** The log has been read to its end at `now`, on any steady clock. */
  passRealTime(now: number): void {
    this.releaseIf((held) => now - (held.idleSince ??= now) >= held.windowMs);
  }

  releaseIf(isDue: (held: Held) => boolean): void {
    const due = this.held.filter(isDue);
    if (due.length === 0) return;
    this.held = this.held.filter((held) => !due.includes(held));
    for (const held of due) this.release(held);
  }
}
