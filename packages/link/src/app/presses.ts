import { ACKNOWLEDGE_MS } from '../limits';
import type { AppMessage, LiveTile } from '../messages';
import type { HoldEnd, PressRefusal, PressResult } from '../types';

interface PressesOptions {
  send(message: AppMessage): void;
  now(): number;
  onHoldEnded(tileId: string, cause: HoldEnd): void;
}

/** One connection's presses: those that await an answer, and the holds under a finger. */
export class Presses {
  private nextId = 0;
  private readonly unanswered = new Map<number, (refusal?: PressRefusal) => void>();
  private readonly holds = new Map<number, string>();
  /** Each tile's last tap, which the PC may yet cut short. */
  private readonly taps = new Map<string, number>();

  constructor(private readonly options: PressesOptions) {}

  press({ id: tileId, keys, mode }: LiveTile, at: number): Promise<PressResult> {
    const { send, now } = this.options;
    const id = this.nextId++;
    const began = now();
    this.release(tileId);
    if (mode === 'hold') this.holds.set(id, tileId);
    else this.taps.set(tileId, id);

    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        this.letGo(id);
        this.answer(id, { cause: 'no-answer' });
      }, ACKNOWLEDGE_MS);
      this.unanswered.set(id, (refusal) => {
        clearTimeout(timer);
        resolve(refusal ? { ok: false, refusal } : { ok: true, ms: now() - began });
      });
      send({ type: 'press', id, tileId, keys, mode, at });
    });
  }

  answer(id: number, refusal?: PressRefusal): void {
    if (refusal) this.holds.delete(id);
    this.unanswered.get(id)?.(refusal);
    this.unanswered.delete(id);
  }

  holding(): boolean {
    return this.holds.size > 0;
  }

  release(tileId: string): void {
    for (const [id, held] of this.holds) if (held === tileId) this.letGo(id);
  }

  /** Not by `release-all`, on which a bridge of the first release cuts taps short. */
  releaseAll(): void {
    for (const id of this.holds.keys()) this.letGo(id);
  }

  holdEnded(id: number, cause: HoldEnd): void {
    const tileId = this.holds.get(id) ?? [...this.taps].find(([, tap]) => tap === id)?.[0];
    this.holds.delete(id);
    if (tileId !== undefined) this.options.onHoldEnded(tileId, cause);
  }

  /** The bridge lets go of everything by itself when a connection ends. */
  abandon(): void {
    for (const id of this.unanswered.keys()) this.answer(id, { cause: 'no-answer' });
    for (const id of this.holds.keys()) this.holdEnded(id, 'offline');
  }

  private letGo(id: number): void {
    if (this.holds.delete(id)) this.options.send({ type: 'release', id });
  }
}
