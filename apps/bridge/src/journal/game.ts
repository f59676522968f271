import type { JournalEvent, LoggedPlace } from '@companion/shared/journal';
import { Mission } from './mission';
import { masked } from './names/handles';
import { Recent } from './recent';

type Unstamped<Event> = Event extends unknown ? Omit<Event, 'session' | 'offset' | 'ts'> : never;

/** An event, before it is given its line's time and position. */
export type Draft = Unstamped<JournalEvent>;

export interface ShopRequest {
  ts: number;
  verb: 'Bought' | 'Sold' | 'Rented';
  goods: string;
  total: number;
}

export interface KioskRequest {
  offset: number;
  ts: number;
  side: 'buy' | 'sell';
  total: number;
  commodity: string | null;
  /** The amount and the commodity, in words. */
  goods: string;
}

interface Kiosk {
  /** The latest that were not refused, oldest first. */
  requests: KioskRequest[];
  /** The shop last traded with since the log named a place. */
  shopId: string | null;
  /** Whether any request of this log could be read, and whether any could not. */
  read: boolean;
  unread: boolean;
}

/** What earlier lines of a log have said. Handles and ids are kept here, for comparisons only. */
export class Game {
  private handle: string | null = null;
  private playerId: string | null = null;
  private readonly handles = new Recent<true>(2_000);
  private readonly said = new Recent<{ text: string; ts: number }>(1_000);
  private readonly missions = new Recent<Mission>(500);

  place: LoggedPlace | null = null;
  /** False once the player has flown on, since nothing logs a departure. */
  landed = false;
  ship: string | null = null;
  readonly ownShipIds = new Recent<true>(50);
  route: { shipId: string; destination: LoggedPlace | null } | null = null;
  inArena = false;
  diedAt: number | null = null;
  /** When some body's belongings were last listed, which may or may not be the player's. */
  corpseAt: number | null = null;
  shopRequests: ShopRequest[] = [];
  readonly kiosk: Kiosk = { requests: [], shopId: null, read: false, unread: false };
  /** The latest, for an award to be joined to. */
  completions: { mission: Mission; ts: number }[] = [];

  mission(id: string): Mission {
    const mission = this.missions.get(id) ?? new Mission(id);
    this.missions.set(id, mission);
    return mission;
  }

  logIn(handle: string | null, playerId: string | null = null): void {
    this.handle = handle ?? this.handle;
    this.playerId = playerId ?? this.playerId;
    this.meet(handle);
  }

  meet(handle: string | null | undefined): void {
    if (handle && handle !== 'unknown') this.handles.set(handle, true);
  }

  isMe(handleOrId: string): boolean {
    return handleOrId === this.playerId || handleOrId.toLowerCase() === this.handle?.toLowerCase();
  }

  /** True unless the handle is known to be someone else's: an excerpt of a log has no login. */
  mayBeMe(handle: string | null): boolean {
    this.meet(handle);
    return !handle || this.handle === null || this.isMe(handle);
  }

  /** For a line that is hardly ever about anyone else, and so can stand in for a login. */
  claim(handle: string | null, playerId: string | null = null): boolean {
    if (this.handle === null) this.logIn(handle, this.playerId ?? playerId);
    return this.mayBeMe(handle);
  }

  /** True if `text` is not what was last said on `topic`, within the given time. */
  isNews(topic: string, text: string, ts: number, withinMs = Infinity): boolean {
    const last = this.said.get(topic);
    this.said.set(topic, { text, ts });
    return last?.text !== text || Math.abs(ts - last.ts) > withinMs;
  }

  withoutHandles(text: string, target?: string | null): string {
    return masked(text, (word) => this.handles.get(word) ?? this.isMe(word), target);
  }
}
