import { hostname } from 'node:os';
import { FEATURES } from '@companion/link/features';
import {
  HOLD_SILENCE_MS,
  LATE_PRESS_MS,
  MAX_NAME_LENGTH,
  PRESS_DEADLINE_MS,
} from '@companion/link/limits';
import type { FileRequestMessage, HelloMessage } from '@companion/link/messages';
import type { AppMessage, BridgeHoldEnd, BridgeMessage } from '@companion/link/messages';
import type { BridgeRefusal, LiveTile, PressMessage } from '@companion/link/messages';
import type { Inlet, Outlet } from '@companion/link/pc/door';
import { HOLD_ENDS, refusalText } from '@companion/link/wording';
import { sameKeys, strokeText, type BindingsReport } from '@companion/shared/controls';
import type { FileServices } from './files/file-services';
import type { Journal } from './journal/index';
import type { Desktop } from './keys/desktop';
import type { Keyboard, Press } from './keys/keyboard';
import type { Log } from './log';

/** Longer than the minute that a hidden browser tab may go between heartbeats. */
const GONE_MS = 90_000;

export interface GuestServices {
  keyboard: Keyboard;
  desktop: Desktop;
  journal: Pick<Journal, 'subscribe'>;
  files: FileServices;
  log: Log;
  dryRun: boolean;
  now(): number;
  greeted(hello: HelloMessage): void;
  unpaired(): void;
  left(): void;
}

type Chord = Pick<LiveTile, 'keys' | 'mode'>;
const sameChord = (a: Chord, b: Chord): boolean => a.mode === b.mode && sameKeys(a.keys, b.keys);

/** One connected device: its tiles, its presses, its files and its share of the journal. */
export class Guest implements Inlet<AppMessage> {
  private tiles: LiveTile[] = [];
  private actions: string[] = [];
  private toldBindings = '';
  private leaveJournal?: () => void;
  private readonly presses = new Map<number, Press>();
  private readonly silence = setTimeout(() => this.endHolds('silence'), HOLD_SILENCE_MS);
  private readonly absence = setTimeout(() => this.close(), GONE_MS);

  constructor(
    private readonly outlet: Outlet<BridgeMessage>,
    private readonly services: GuestServices,
  ) {}

  receive(message: AppMessage): void {
    const { outlet, services } = this;
    this.silence.refresh();
    this.absence.refresh();
    switch (message.type) {
      case 'hello':
        this.actions = message.actions;
        services.greeted(message);
        return outlet.send({
          type: 'welcome',
          name: hostname().slice(0, MAX_NAME_LENGTH),
          understands: FEATURES,
          dryRun: services.dryRun,
          ...this.pulse(),
        });
      case 'ping':
        return outlet.send({ type: 'pong', sentAt: message.sentAt, ...this.pulse() });
      case 'tiles':
        this.tiles = message.tiles;
        return this.endHolds('changed', ({ tile }) => !this.tileFor(tile.id, tile));
      case 'press':
        return this.press(message);
      case 'release':
        return this.endHolds(null, (press) => press === this.presses.get(message.id));
      case 'release-all':
        return this.endHolds(null);
      case 'follow-journal':
        this.leaveJournal?.();
        this.leaveJournal = services.journal.subscribe(message.cursor, (update) =>
          outlet.send({ type: 'journal', update }),
        );
        return;
      case 'file-request':
        return void this.serveFile(message);
      case 'unpair':
        return services.unpaired();
    }
  }

  /** Sends the bindings that the device asked about, if they are news to it. */
  tellBindings(all: BindingsReport): void {
    const report =
      all.status === 'read'
        ? { ...all, bindings: all.bindings.filter(({ action }) => this.actions.includes(action)) }
        : all;
    const text = JSON.stringify(report);
    if (text !== this.toldBindings) this.outlet.send({ type: 'bindings', report });
    this.toldBindings = text;
  }

  close(): void {
    this.outlet.close();
  }

  closed(): void {
    clearTimeout(this.silence);
    clearTimeout(this.absence);
    for (const press of this.presses.values()) this.services.keyboard.lift(press);
    this.leaveJournal?.();
    this.services.left();
  }

  private async serveFile({ id, request, chunk }: FileRequestMessage): Promise<void> {
    const reply = await this.services.files.answer(request, chunk);
    this.outlet.send({ type: 'file-reply', id, fault: null, ...reply });
  }

  private pulse() {
    return { gameInFront: this.services.desktop.gameInFront(), clock: this.services.now() };
  }

  private tileFor(id: string, chord: Chord): LiveTile | undefined {
    return this.tiles.find((tile) => tile.id === id && sameChord(tile, chord));
  }

  private press(message: PressMessage): void {
    const { keyboard, log, now, dryRun } = this.services;
    const { id, at } = message;
    const tile = this.tileFor(message.tileId, message);
    const title = tile ? `${strokeText(tile)} (${tile.label})` : 'a press';
    const refuse = (refusal: BridgeRefusal) => {
      this.outlet.send({ type: 'refused', id, refusal });
      log.warn(`Refused ${title}. ${refusalText(refusal)}`);
    };
    // An id that is still in use would hide the earlier press from every later release.
    if (!tile || this.presses.has(id)) return refuse({ cause: 'unknown-tile' });
    if (Math.abs(now() - at) > LATE_PRESS_MS) return refuse({ cause: 'late' });

    const held = tile.mode === 'hold';
    const press: Press = {
      tile,
      layout: this.tiles,
      deadline: at + PRESS_DEADLINE_MS,
      answered: (refusal) => {
        if (refusal) {
          this.presses.delete(id);
          return refuse(refusal);
        }
        this.outlet.send({ type: 'pressed', id });
        log.info(`${held ? 'Holding' : 'Pressed'} ${title}${dryRun ? ', dry run' : ''}`);
      },
      ended: (cause) => {
        this.presses.delete(id);
        if (cause) this.outlet.send({ type: 'hold-ended', id, cause });
        if (held || cause)
          log.info(`Released ${title}${cause ? `, because ${HOLD_ENDS[cause]}` : ''}`);
      },
    };
    this.presses.set(id, press);
    keyboard.press(press);
  }

  /** A cause of null is the finger lifting. */
  private endHolds(cause: BridgeHoldEnd | null, chosen = (_press: Press) => true): void {
    const { keyboard } = this.services;
    for (const press of this.presses.values()) {
      if (press.tile.mode !== 'hold' || !chosen(press)) continue;
      if (cause) keyboard.release(press, cause);
      else keyboard.lift(press);
    }
  }
}
