import { bytesToNumberLE } from '@noble/curves/utils.js';
import { CODE_LENGTH, PAIRING_LOCK_MS, PAIRING_OPEN_MS, PAIRING_TRIES } from '../limits';
import type { Rejection } from '../messages';
import type { RandomBytes } from '../types';

export type PairingState =
  { status: 'closed' } | { status: 'open'; code: string } | { status: 'locked'; until: number };

/** 64 bits leave no bias that could be measured. */
export const randomCode = (randomBytes: RandomBytes): string =>
  String(bytesToNumberLE(randomBytes(8)) % BigInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

interface PairingWindowOptions {
  now(): number;
  newCode(): string;
  onChange?(state: PairingState): void;
}

/** The time in which a device may pair, and the count of wrong codes over all connections. */
export class PairingWindow {
  private state: PairingState = { status: 'closed' };
  private closesAt = -Infinity;
  private triesLeft = PAIRING_TRIES;

  constructor(private readonly options: PairingWindowOptions) {}

  /** Shows a new code, though not before a lock has run out. */
  open(): void {
    const before = this.current();
    this.closesAt = this.options.now() + PAIRING_OPEN_MS;
    if (before.status === 'locked') this.change(before);
    else this.showNewCode();
  }

  /** Also moves the state on with the clock, so call it regularly to hear of changes. */
  current(): PairingState {
    const now = this.options.now();
    const { state } = this;
    if (state.status === 'closed' || (state.status === 'locked' && now < state.until)) return state;
    if (now >= this.closesAt) this.change({ status: 'closed' });
    else if (state.status === 'locked') this.showNewCode();
    return this.state;
  }

  /** The code to pair with, or why there is none. */
  code(): string | Rejection {
    const state = this.current();
    if (state.status === 'open') return state.code;
    if (state.status === 'closed') return { cause: 'pairing-closed' };
    const secondsLeft = Math.max(1, Math.ceil((state.until - this.options.now()) / 1000));
    return { cause: 'locked', secondsLeft };
  }

  /**
   * Judges one guess at `code`; null means that it was right. Every guess ends here, in one step,
   * so exchanges that were begun side by side still get three between them.
   */
  judge(code: string, matched: boolean): Rejection | null {
    const current = this.code();
    if (typeof current !== 'string') return current;
    if (matched && code === current) return null;
    if (--this.triesLeft > 0) return { cause: 'wrong-code', triesLeft: this.triesLeft };
    this.change({ status: 'locked', until: this.options.now() + PAIRING_LOCK_MS });
    return { cause: 'locked', secondsLeft: PAIRING_LOCK_MS / 1000 };
  }

  close(): void {
    this.change({ status: 'closed' });
  }

  private showNewCode(): void {
    this.triesLeft = PAIRING_TRIES;
    this.change({ status: 'open', code: this.options.newCode() });
  }

  private change(state: PairingState): void {
    this.state = state;
    this.options.onChange?.(state);
  }
}
