import type { BridgeHoldEnd, BridgeRefusal, LiveTile } from '@companion/link/messages';
import { PRESS_MS, orderKeys, type KeyName } from '@companion/shared/controls';
import { dangerOf, wouldMix, type DangerousChord } from './chords';
import type { Desktop } from './desktop';
import { stagesOf, type Stage } from './stages';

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
  /** The keys of the present stage, and the stages after it. */
  keys: readonly KeyName[];
  ahead: Stage[];
  /** A hold whose finger is still down. */
  open: boolean;
  /** When its keys are free for another press. */
  freeAt: number;
  timer?: NodeJS.Timeout;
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

  /**
   * The finger is gone. What has begun runs to its end, a hold as a short tap, since the game would
   * take a part of it for another action: half of Auto land is Landing gear.
   */
  lift(press: Press): void {
    const stroke = this.strokes.get(press);
    if (stroke && !stroke.open) return;
    const hold = stroke?.ahead.at(-1);
    if (!stroke || !hold) return this.release(press);
    stroke.open = false;
    stroke.freeAt -= hold.ms - PRESS_MS.short;
    hold.ms = PRESS_MS.short;
  }

  /** Lets the keys up at once, or drops the press if it is still waiting. */
  release(press: Press, cause: BridgeHoldEnd | null = null): void {
    const label = this.waiting.get(press);
    if (label !== undefined) {
      this.waiting.delete(press);
      return press.answered({ cause: 'busy', label });
    }
    const stroke = this.strokes.get(press);
    if (stroke?.phase !== 'down') return;
    clearTimeout(stroke.timer);
    this.letUp(stroke.keys);
    this.strokes.set(press, {
      phase: 'resting',
      keys: [],
      ahead: [],
      open: false,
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
    if (desktop.gameInFront() === false) return { cause: 'game-not-in-front' };
    if (desktop.frontIsElevated()) return { cause: 'elevated' };
    const danger = dangerOf(press.tile.keys, this.keysDown(), dangerous());
    if (danger) return { cause: 'dangerous', ...danger };
    if (!this.freeStuckKeys()) return { cause: 'not-sent' };

    this.watch ??= setInterval(() => this.check(), WATCH_MS);
    const ahead = stagesOf(press.tile);
    const freeAt = ahead.reduce((time, { ms }) => time + ms, now() + REST_MS);
    const open = press.tile.mode === 'hold';
    const stroke: Stroke = { phase: 'down', keys: [], ahead, open, freeAt };
    if (!this.enterStage(press, stroke)) {
      this.letUp(stroke.keys);
      return { cause: 'not-sent' };
    }
    this.strokes.set(press, stroke);
    return null;
  }

  /** False if the system did not take the keys. */
  private enterStage(press: Press, stroke: Stroke): boolean {
    const before = stroke.keys;
    const { keys, ms } = stroke.ahead.shift()!;
    const added = keys.filter((key) => !before.includes(key));
    stroke.keys = keys;
    this.letUp(before.filter((key) => !keys.includes(key)));
    if (added.length > 0 && !this.options.desktop.send(added, true)) return false;
    stroke.timer = setTimeout(() => this.stageOver(press, stroke), ms);
    return true;
  }

  private stageOver(press: Press, stroke: Stroke): void {
    if (stroke.ahead.length === 0) {
      return this.release(press, stroke.open ? 'too-long' : null);
    }
    const objection = this.objectionTo(press, this.keysDown());
    if (objection) this.release(press, objection);
    // The system stops taking keys when its lock screen or a prompt of its own comes to the front.
    else if (!this.enterStage(press, stroke)) this.release(press, 'game-not-in-front');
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

  private objectionTo({ tile }: Press, down: KeyName[]): BridgeHoldEnd | null {
    const { desktop, dangerous } = this.options;
    if (desktop.gameInFront() === false) return 'game-not-in-front';
    return dangerOf(tile.keys, down, dangerous()) && 'dangerous';
  }

  /** Runs only while a key is down: the focus or the player's hands may change under it. */
  private check(): void {
    const presses = this.pressesDown();
    if (this.freeStuckKeys() && presses.length === 0) {
      clearInterval(this.watch);
      this.watch = undefined;
      return;
    }
    const down = this.keysDown();
    for (const press of presses) {
      const objection = this.objectionTo(press, down);
      if (objection) this.release(press, objection);
    }
  }
}
