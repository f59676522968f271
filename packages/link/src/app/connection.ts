import type { JournalUpdate } from '@companion/shared/journal';
import { FEATURES, featuresOf } from '../features';
import { MAX_NAME_LENGTH } from '../limits';
import type { AppMessage, BridgeMessage, LiveTile } from '../messages';
import type {
  ClientOptions,
  HoldEnd,
  LinkFailure,
  LinkState,
  Pairing,
  PressResult,
} from '../types';
import { openChannel, type AppChannel } from './handshakes';
import { Heartbeat } from './heartbeat';
import { Line, failureOf } from './line';
import { Presses } from './presses';
import { FileRequests } from './transfers';

type Connected = Extract<LinkState, { status: 'connected' }>;

export interface ConnectionEvents {
  /** Called once, before the first `onState`, to send what the bridge must know first. */
  onReady(): void;
  onState(state: Connected): void;
  onJournal(update: JournalUpdate): void;
  onHoldEnded(tileId: string, cause: HoldEnd): void;
  onEnd(failure: LinkFailure): void;
}

/** One try at connecting, and the encrypted conversation that follows if it works. */
export class Connection {
  readonly presses: Presses;
  readonly files = new FileRequests((message) => this.send(message));
  private readonly line = new Line();
  private readonly heartbeat: Heartbeat;
  private channel?: AppChannel;
  private state?: Connected;
  private greetedAt = 0;

  constructor(
    private readonly options: ClientOptions,
    pairing: Pairing,
    private readonly events: ConnectionEvents,
  ) {
    const now = () => options.now();
    this.heartbeat = new Heartbeat(now);
    this.presses = new Presses({
      send: (message) => this.send(message),
      now,
      onHoldEnded: events.onHoldEnded,
    });
    openChannel(this.line, options, pairing).then(
      (channel) => this.greet(channel),
      (error) => {
        this.line.end();
        events.onEnd(failureOf(error));
      },
    );
  }

  /** Does nothing until the bridge has welcomed us, or after the end. */
  send(message: AppMessage): void {
    if (this.state && this.channel) this.line.send(this.channel.seal(message));
  }

  /** Leaves out those that an older bridge would press wrongly, or close the link for. */
  sendTiles(tiles: LiveTile[]): void {
    this.send({ type: 'tiles', tiles: tiles.filter((tile) => this.bridgeCanPress(tile)) });
  }

  async press(tile: LiveTile): Promise<PressResult> {
    if (!this.bridgeCanPress(tile)) return { ok: false, refusal: { cause: 'update-bridge' } };
    this.files.giveWay();
    return this.presses.press(tile, this.heartbeat.bridgeTime());
  }

  close(): void {
    this.line.end();
  }

  private bridgeCanPress(tile: LiveTile): boolean {
    return featuresOf(tile).every((feature) => this.state?.understands.includes(feature));
  }

  private greet(channel: AppChannel): void {
    const { deviceName, actions = [], servedFrom = null } = this.options;
    this.channel = channel;
    this.line.listen(
      (frame) => {
        const message = channel.open(frame);
        if (message === 'broken') this.line.end({ cause: this.state ? 'lost' : 'not-the-bridge' });
        else if (message !== 'unknown') this.receive(message);
      },
      (failure) => {
        this.heartbeat.stop();
        this.presses.abandon();
        this.files.abandon();
        this.events.onEnd(failure);
      },
    );
    this.greetedAt = this.options.now();
    const name = deviceName.slice(0, MAX_NAME_LENGTH);
    this.line.send(
      channel.seal({
        type: 'hello',
        name,
        understands: FEATURES,
        actions: [...actions],
        servedFrom,
      }),
    );
  }

  private receive(message: BridgeMessage): void {
    switch (message.type) {
      case 'welcome':
        return this.welcomed(message);
      case 'pong':
        this.heartbeat.answered(message.sentAt, message.clock);
        return this.update({
          gameInFront: message.gameInFront,
          roundTripMs: this.heartbeat.roundTripMs,
        });
      case 'pressed':
        return this.presses.answer(message.id);
      case 'refused':
        return this.presses.answer(message.id, message.refusal);
      case 'hold-ended':
        return this.presses.holdEnded(message.id, message.cause);
      case 'bindings':
        return this.update({ bindings: message.report });
      case 'journal':
        return this.events.onJournal(message.update);
      case 'file-reply':
        return this.files.answer(message.id, message.fault ?? message);
    }
  }

  private welcomed(welcome: Extract<BridgeMessage, { type: 'welcome' }>): void {
    this.line.keep();
    this.heartbeat.answered(this.greetedAt, welcome.clock);
    this.heartbeat.start(
      (sentAt) => this.send({ type: 'ping', sentAt }),
      () => this.close(),
      () => this.presses.holding(),
    );
    this.state = {
      status: 'connected',
      pcName: welcome.name,
      dryRun: welcome.dryRun,
      understands: welcome.understands,
      gameInFront: welcome.gameInFront,
      roundTripMs: this.heartbeat.roundTripMs,
      bindings: null,
    };
    this.events.onReady();
    this.events.onState(this.state);
  }

  private update(change: Partial<Connected>): void {
    const { state } = this;
    const fields = Object.keys(change) as (keyof Connected)[];
    if (!state || fields.every((field) => state[field] === change[field])) return;
    this.state = { ...state, ...change };
    this.events.onState(this.state);
  }
}
