import {
  JOURNAL_LENGTH,
  startOf,
  TRADES_HELD,
  type JournalCursor,
  type JournalEvent,
  type SessionTotals,
} from '@companion/shared/journal';
import { LogParser } from './parser';

const SESSIONS_HELD = 100;

const isAtStart = ({ through, ts }: JournalCursor) => through === 0 && ts === undefined;

const lacks = (cursor: JournalCursor, offset: number): boolean =>
  isAtStart(cursor) || offset > cursor.through || cursor.undecided.includes(offset);

/** The latest events of every log that has been read, and where a cursor stands among them. */
export class History {
  /** Counts the events added, so that an idle poll need not look through them. */
  revision = 0;

  private log = new LogParser(() => undefined);
  private sessions: string[] = [];
  private latest: JournalEvent[] = [];
  /** Trades from before `latest`. An app that has been away long still needs them for its books. */
  private earlier: JournalEvent[] = [];

  get totals(): SessionTotals {
    return this.log.totals;
  }

  openLog(): LogParser {
    let isFirst = true;
    return (this.log = new LogParser((event) => {
      if (isFirst) this.begin(event.session);
      isFirst = false;
      this.add(event);
    }));
  }

  /** A cursor whose last event is no longer in its log goes back to that log's start. */
  checked(cursor: JournalCursor | null): JournalCursor | null {
    if (!cursor) return null;
    const { session, through } = cursor;
    const held = this.latest.filter((event) => event.session === session);
    if (!held[0] || through < held[0].offset) return cursor;
    const lines = session === this.log.session ? [...held, ...this.log.undecided] : held;
    const stands = lines.some(({ offset, ts }) => offset === through && ts === (cursor.ts ?? ts));
    return stands ? cursor : startOf(session);
  }

  /** With no cursor, or one into a log that was never read, that is the present log's events. */
  after(cursor: JournalCursor | null): JournalEvent[] {
    this.trim();
    const from = cursor ? this.sessions.indexOf(cursor.session) : -1;
    const wanted = new Set(from < 0 ? [this.log.session] : this.sessions.slice(from));
    return [...this.earlier, ...this.latest].filter(({ session, offset }) =>
      session === cursor?.session ? lacks(cursor, offset) : wanted.has(session),
    );
  }

  advanced(cursor: JournalCursor | null, last?: JournalEvent): JournalCursor | null {
    if (!last) return cursor;
    const { session } = last;
    const before = cursor?.session === session ? cursor : startOf(session);
    const waiting = session === this.log.session ? this.log.undecided : [];
    const undecided = new Set([
      ...before.undecided.filter((offset) => offset > last.offset),
      ...waiting
        .map(({ offset }) => offset)
        .filter((offset) => offset < last.offset && lacks(before, offset)),
    ]);
    const furthest = last.offset < before.through ? before : { through: last.offset, ts: last.ts };
    return { ...furthest, session, undecided: [...undecided] };
  }

  /** A log is read again after it is cut back, or when the player returns from another channel. */
  private begin(session: string): void {
    const isOther = (event: JournalEvent) => event.session !== session;
    this.latest = this.latest.filter(isOther);
    this.earlier = this.earlier.filter(isOther);
    const others = this.sessions.filter((other) => other !== session);
    this.sessions = [...others, session].slice(-SESSIONS_HELD);
  }

  /** Keeps events in the log's order, which a trade that was held back arrives out of. */
  private add(event: JournalEvent): void {
    const { latest } = this;
    let at = latest.length;
    while (latest[at - 1]?.session === event.session && latest[at - 1]!.offset > event.offset) at--;
    latest.splice(at, 0, event);
    this.revision++;
    if (latest.length >= 2 * JOURNAL_LENGTH) this.trim();
  }

  private trim(): void {
    const dropped = this.latest.splice(0, Math.max(0, this.latest.length - JOURNAL_LENGTH));
    const trades = dropped.filter(({ kind }) => kind === 'trade');
    if (trades.length > 0) this.earlier = [...this.earlier, ...trades].slice(-TRADES_HELD);
  }
}
