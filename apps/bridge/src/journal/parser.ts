import {
  balanceChange,
  MAX_EVENT_TEXT,
  withdrawnId,
  type JournalEvent,
  type SessionTotals,
} from '@companion/shared/journal';
import { Game } from './game';
import { decoded, LineSplitter } from './lines';
import { clipped, digestOf } from './names/words';
import { NOTICE_SHAPES, readBy, shapesStarting, shapesTagged } from './shapes/index';
import type { Shape } from './shapes/shape';
import { Undecided, type Pending } from './undecided';

/** Stray bytes, the time, and for a tagged line its level. A tag ends at the first "> ". */
const LINE_HEAD =
  /^[^<]*<(\d{4}-\d\d-\d\dT[\d:.]{8,16}Z)> ?(?:(?:\[SPAM \d+\] ?)?(?:\[\w+\] )?<(.{1,160}?)>(?: |\r?$))?/;
const NOTICE_TAG = 'SHUDEvent_OnNotification';
const NOTICE_START = 'Added notification "';
const NOTICE_END = /" \[\d+\] to queue/;
const MAX_NOTICE_LINES = 8;

/** Turns the bytes of one Game.log into events. How the bytes are cut up makes no difference. */
export class LogParser {
  /** Known once the first line is whole. */
  session: string | null = null;
  /** The first time in the log. Null until a line looks like the game's. */
  startedAt: number | null = null;

  private readonly game = new Game();
  private readonly lines = new LineSplitter((line, offset) => this.readLine(line, offset));
  private readonly waiting = new Undecided((pending) => this.emit(pending));
  private earned = 0;
  private spent = 0;
  /** The latest line's time, left as text until it is needed. */
  private stamp = '';
  /** The lines so far of a notice that spans several. */
  private notice: string[] | null = null;

  constructor(private readonly onEvent: (event: JournalEvent) => void) {}

  get totals(): SessionTotals {
    const { place, ship, kiosk } = this.game;
    const totals = { place, ship, earned: this.earned, spent: this.spent };
    return kiosk.unread && !kiosk.read ? { ...totals, kioskUnreadable: true } : totals;
  }

  get undecided(): readonly Pending[] {
    return this.waiting.pending;
  }

  push(chunk: Buffer): void {
    this.lines.push(chunk);
  }

  /** Call when there is nothing more to read for now, so that a last trade does not wait forever. */
  idle(now: number): void {
    this.waiting.passRealTime(now);
  }

  end(): void {
    this.lines.finishLine();
    this.waiting.releaseIf(() => true);
  }

  private readLine(line: string, offset: number): void {
    this.session ??= digestOf(line);
    const head = LINE_HEAD.exec(line);
    const bodyAt = head ? head[0].length : 0;
    const tag = head?.[2];
    if (head) {
      this.stamp = head[1]!;
      this.startedAt ??= Date.parse(this.stamp) || null;
      if (!this.waiting.isEmpty) this.waiting.passLogTime(Date.parse(this.stamp));
    }

    if (tag === NOTICE_TAG) {
      this.notice = line.startsWith(NOTICE_START, bodyAt) ? [] : null;
      this.continueNotice(line.slice(bodyAt + NOTICE_START.length), offset);
      return;
    }
    const shapes = tag === undefined ? shapesStarting(line, bodyAt) : shapesTagged(tag);
    if (shapes || tag !== undefined) this.notice = null;
    if (shapes) {
      const message = decoded(line.slice(bodyAt)).trimEnd();
      this.read(shapes, message, message, offset);
    } else if (this.notice) {
      this.continueNotice(line.slice(bodyAt), offset);
    }
  }

  private continueNotice(bytes: string, offset: number): void {
    if (!this.notice) return;
    const part = decoded(bytes).trimEnd();
    const endAt = part.search(NOTICE_END);
    if (endAt < 0) {
      if (this.notice.push(part) >= MAX_NOTICE_LINES) this.notice = null;
      return;
    }
    const text = [...this.notice, part.slice(0, endAt)].join('\n').replace(/: ?$/, '').trim();
    this.notice = null;
    this.read(NOTICE_SHAPES, text, part.slice(endAt), offset);
  }

  private read(shapes: readonly Shape[], text: string, message: string, offset: number): void {
    const ts = Date.parse(this.stamp);
    if (Number.isNaN(ts)) return;
    const draft = readBy(shapes, text, {
      ts,
      offset,
      message,
      game: this.game,
      hold: (key, windowMs, held) => this.waiting.hold({ key, windowMs, draft: held, ts, offset }),
      overrule: (key, replace) => this.waiting.overrule(key, replace),
      release: (isDue) => this.waiting.releaseIf((held) => isDue(held.draft)),
    });
    if (draft) this.emit({ draft, ts, offset });
  }

  private emit({ draft, ts, offset }: Pending): void {
    const text = clipped(draft.text, MAX_EVENT_TEXT);
    const event = { session: this.session!, offset, ts, ...draft, text };
    const change = balanceChange(event);
    // A withdrawal comes off the total that its trade went on.
    if (withdrawnId(event) ? change < 0 : change > 0) this.earned += change;
    else this.spent -= change;
    this.onEvent(event);
  }
}
