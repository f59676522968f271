import { setTimeout as sleep } from 'node:timers/promises';
import type { FollowStatus } from '@companion/shared/journal';
import { ChangeAlarm, POLL_MS } from './alarm';
import { readBackups } from './backups';
import type { Feed } from './feed';
import { channelOf, type Finder } from './finder';
import type { LogParser } from './parser';
import { Tail } from './tail';

/** For a change that the alarm missed, as one made just before it was set. */
const RECHECK_MS = 1_000;
const FIND_EVERY_MS = 2_000;

type State = Exclude<FollowStatus['state'], 'demo'>;

const SENTENCES: Record<State, (path: string | null) => string> = {
  searching: () =>
    'Game.log was not found. Start the game from its launcher, or give its folder with --log.',
  waiting: (path) => `Waiting for the game to write ${path}`,
  unreadable: (path) => `Cannot read ${path}. Check that this user may open it.`,
  reading: (path) => `Catching up on ${path}`,
  following: (path) => `Following ${path}`,
};

const MISSING = ['ENOENT', 'ENOTDIR'];

/** Keeps a feed supplied from whichever log the finder names, until the signal is aborted. */
export class Follower {
  private path: string | null = null;
  private state: State = 'searching';
  private reported = '';
  private parser: LogParser | null = null;
  private found: Promise<void>;
  private readonly tail: Tail;
  private readonly alarm = new ChangeAlarm();

  constructor(
    private readonly feed: Feed,
    private readonly find: Finder,
    private readonly report: (sentence: string) => void,
    private readonly signal: AbortSignal,
  ) {
    this.tail = new Tail(
      {
        restart: () => {
          this.parser?.end();
          this.state = 'reading';
          this.parser = feed.openLog();
          this.publish();
        },
        bytes: (chunk) => {
          this.parser?.push(chunk);
          if (this.state === 'following') this.publish();
        },
      },
      signal,
    );
    this.found = this.look();
  }

  async logPath(): Promise<string | null> {
    await this.found;
    return this.path;
  }

  /** The time of the present log's first line. */
  get startedAt(): number | null {
    return this.parser?.startedAt ?? null;
  }

  /** Searching and polling run side by side, so that a slow drive holds up no line. */
  async run(): Promise<void> {
    await this.found;
    if (this.path) await this.readEarlierLogs(this.path);
    await Promise.all([this.keepLooking(), this.keepReading()]);
    this.alarm.watch(null);
  }

  private async readEarlierLogs(path: string): Promise<void> {
    this.state = 'reading';
    this.publish();
    await readBackups(path, this.feed, this.signal).catch((error: NodeJS.ErrnoException) => {
      if (MISSING.includes(error.code ?? '') || this.signal.aborted) return;
      this.report(`Cannot read the game's earlier logs: ${error.message}`);
    });
    // None of them is the present log, even while there is no Game.log.
    this.feed.openLog();
  }

  private async keepLooking(): Promise<void> {
    while (!this.signal.aborted) {
      await sleep(FIND_EVERY_MS, undefined, { ref: false });
      await this.look();
    }
  }

  private async keepReading(): Promise<void> {
    while (!this.signal.aborted) {
      await this.poll();
      await this.alarm.sleep(this.parser?.undecided.length ? POLL_MS / 2 : RECHECK_MS);
    }
  }

  private async look(): Promise<void> {
    this.path = await this.find(this.path);
    this.alarm.watch(this.path);
  }

  private async poll(): Promise<void> {
    const { path } = this;
    try {
      if (path) await this.tail.readOn(path);
      this.state = path ? 'following' : 'searching';
    } catch (error) {
      const { code = '' } = error as NodeJS.ErrnoException;
      this.state = MISSING.includes(code) ? 'waiting' : 'unreadable';
    }
    this.parser?.idle(performance.now());
    this.publish();
    const sentence = SENTENCES[this.state](path);
    if (sentence !== this.reported) this.report((this.reported = sentence));
  }

  private publish(): void {
    this.feed.publish({ state: this.state, channel: this.path && channelOf(this.path) });
  }
}
