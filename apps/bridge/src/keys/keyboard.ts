import { MAX_HOLD_MS } from '@companion/link/limits';
import type { BridgeHoldEnd, BridgeRefusal, LiveTile } from '@companion/link/messages';
import { orderKeys, type KeyName } from '@companion/shared/controls';
import { dangerOf, wouldMix, type DangerousChord } from './chords';
import type { Desktop } from './desktop';

/** A game that looks once a frame must see a key up before it goes down again. */
const REST_MS = 20;
const WATCH_MS = 15;

export interface Press {
  tile: LiveTile;
  /** All of that device's tiles. */
  layout: readonly LiveTile[];
  /** The key goes down by this time or not at all. */
  deadline: number;
  /** Called once: at key-down, or with the reason why there will be none. */
  answered(refusal: BridgeRefusal | null): void;
  /** Called at key-up. The cause is null when the tap was over or the finger lifted. */
  ended(cause: BridgeHoldEnd | null): void;
}

interface Stroke {
  phase: 'down' | 'resting';
  /** When its keys are free for another press. */
  freeAt: number;
  timer: NodeJS.Timeout;
}

interface KeyboardOptions {
  desktop: Desktop;
  now(): number;
  dangerous(): readonly DangerousChord[];
}

/** The one keyboard that all devices share. It keeps their chords apart, and lets no key stick. */
export class Keyboard {
  private readonly strokes = new Map<Press, Stroke>();
  /** Presses that are waiting out a tap, each with that tap's label. */
  private readonly waiting = new Map<Press, string>();
  /** Keys whose key-up the system refused, as it does while the screen is locked. */
  private stuck: KeyName[] = [];
  private watch?: NodeJS.Timeout;

  constructor(private readonly options: KeyboardOptions) {}

  press(press: Press): void {
    const blockers = [...this.strokes].filter(([other]) =>
      wouldMix(press.tile.keys, other.tile.keys, press.layout),
    );
    const lasting = blockers.find(([, { freeAt }]) => freeAt > press.deadline);
    if (this.options.now() > press.deadline) press.answered({ cause: 'late' });
    else if (lasting) press.answered({ cause: 'busy', label: lasting[0].tile.label });
    else if (blockers[0]) this.waiting.set(press, blockers[0][0].tile.label);
    else press.answered(this.putDown(press));
  }

  /** Lets the keys up, or drops the press if it is still waiting. */
  release(press: Press, cause: BridgeHoldEnd | null = null): void {
    const label = this.waiting.get(press);
    if (label !== undefined) {
      this.waiting.delete(press);
      return press.answered({ cause: 'busy', label });
    }
    const stroke = this.strokes.get(press);
    if (stroke?.phase !== 'down') return;
    clearTimeout(stroke.timer);
    this.letUp(press.tile.keys);
    this.strokes.set(press, {
      phase: 'resting',
      freeAt: this.options.now() + REST_MS,
      timer: setTimeout(() => this.rested(press), REST_MS),
    });
    press.ended(cause);
  }

  releaseAll(): void {
    for (const press of [...this.waiting.keys(), ...this.strokes.keys()]) this.release(press);
  }

  private putDown(press: Press): BridgeRefusal | null {
    const { desktop, now, dangerous } = this.options;
    const { keys, mode, pressMs } = press.tile;
    if (desktop.gameInFront() === false) return { cause: 'game-not-in-front' };
    const danger = dangerOf(keys, this.keysDown(), dangerous());
    if (danger) return { cause: 'dangerous', ...danger };
    if (!this.freeStuckKeys()) return { cause: 'not-sent' };

    this.watch ??= setInterval(() => this.check(), WATCH_MS);
    if (!desktop.send(orderKeys(keys), true)) {
      this.letUp(keys);
      return { cause: 'not-sent' };
    }
    const length = mode === 'tap' ? pressMs : MAX_HOLD_MS;
    this.strokes.set(press, {
      phase: 'down',
      freeAt: now() + length + REST_MS,
      timer: setTimeout(() => this.release(press, mode === 'tap' ? null : 'too-long'), length),
    });
    return null;
  }

  private letUp(keys: readonly KeyName[]): void {
    this.stuck = [...this.stuck, ...keys];
    this.freeStuckKeys();
  }

  private freeStuckKeys(): boolean {
    const { desktop } = this.options;
    if (this.stuck.length > 0 && !desktop.send(orderKeys(this.stuck).reverse(), false))
      return false;
    this.stuck = [];
    return true;
  }

  private rested(press: Press): void {
    this.strokes.delete(press);
    for (const next of [...this.waiting.keys()]) {
      this.waiting.delete(next);
      this.press(next);
    }
  }

  private pressesDown(): Press[] {
    return [...this.strokes].flatMap(([press, { phase }]) => (phase === 'down' ? [press] : []));
  }

  private keysDown(): KeyName[] {
    const ours = this.pressesDown().flatMap(({ tile }) => tile.keys);
    return orderKeys([...this.options.desktop.heldKeys(), ...ours]);
  }

  /** Runs only while a key is down: the focus or the player's hands may change under it. */
  private check(): void {
    const { desktop, dangerous } = this.options;
    const presses = this.pressesDown();
    if (this.freeStuckKeys() && presses.length === 0) {
      clearInterval(this.watch);
      this.watch = undefined;
      return;
    }
    const inFront = desktop.gameInFront() !== false;
    const down = this.keysDown();
    for (const press of presses) {
      if (!inFront) this.release(press, 'game-not-in-front');
      else if (dangerOf(press.tile.keys, down, dangerous())) this.release(press, 'dangerous');
    }
  }
}
