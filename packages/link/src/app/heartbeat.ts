import { HEARTBEAT_MS, MAX_MISSED_HEARTBEATS } from '../limits';

const SAMPLES = 16;
const SHOWN_FOR_MS = 900;
/** With no hold to keep alive, one beat in this many is enough, and spares both ends' processors. */
const BEATS_PER_IDLE_PING = 10;

/** Pings the bridge, and from its answers knows the round trip and the time on its clock. */
export class Heartbeat {
  roundTripMs = 0;
  private shownAt = -Infinity;
  private offsets: number[] = [];
  private missed = 0;
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly now: () => number) {}

  /** Beats are counted rather than timed, since a hidden browser tab runs its timers slowly. */
  start(ping: (sentAt: number) => void, giveUp: () => void, holding: () => boolean): void {
    let beats = 0;
    this.stop();
    this.timer = setInterval(() => {
      if (++beats % BEATS_PER_IDLE_PING !== 0 && this.missed === 0 && !holding()) return;
      if (this.missed++ < MAX_MISSED_HEARTBEATS) ping(this.now());
      else giveUp();
    }, HEARTBEAT_MS);
  }

  answered(sentAt: number, bridgeClock: number): void {
    const now = this.now();
    this.missed = 0;
    this.offsets = [bridgeClock - now, ...this.offsets.slice(0, SAMPLES - 1)];
    if (now - this.shownAt < SHOWN_FOR_MS) return;
    this.shownAt = now;
    this.roundTripMs = Math.max(1, Math.round(now - sentAt));
  }

  /**
   * Goes by the answer that came quickest. Any delay makes this earlier than the truth, so a press
   * can look later than it is, but never fresher.
   */
  bridgeTime(): number {
    return this.now() + Math.max(...this.offsets);
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
