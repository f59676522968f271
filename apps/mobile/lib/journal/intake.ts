import { shiftFor } from '@companion/rules/follow';
import { eventId, type JournalUpdate } from '@companion/shared/journal';
import { writePreference } from '@/lib/db/preferences';
import { saveRecords } from '@/lib/db/records';
import { drafts } from '@/lib/db/tables/drafts';
import { loggedEvents } from '@/lib/db/tables/journal';
import { lastSessionPreference } from './preferences';
import { dropDemosBefore, isWorthKeeping, keepEvents, type Arrival } from './store';

/** Gathers the events that must outlast the app, so that a backlog is stored in one write. */
export class Intake {
  private unsaved: Arrival[] = [];
  private session: { id: string; demo: boolean; saved: boolean } | null = null;
  private hull: string | null = null;

  add(update: JournalUpdate, live: boolean): void {
    const shift = shiftFor(update, Date.now(), live);
    const demo = update.status.state === 'demo';
    for (const event of update.events) {
      if (event.session !== this.session?.id) {
        this.session = { id: event.session, demo, saved: false };
        this.hull = null;
      }
      if (event.kind === 'ship' && event.data) this.hull = event.data.hull;
      if (!isWorthKeeping(event)) continue;
      const at = Math.round(event.ts + shift);
      this.unsaved.push({ id: eventId(event), event, at, hull: this.hull, demo });
    }
  }

  /** What cannot be saved is tried again with the next events. */
  async save(): Promise<void> {
    const arrivals = this.unsaved.splice(0);
    const begun = this.session?.saved === false && this.session;
    if (arrivals.length === 0 && !begun) return;
    const { ok } = await saveRecords({ tables: [loggedEvents, drafts] }, async (sql) => {
      await keepEvents(sql, arrivals);
      if (!begun) return;
      await dropDemosBefore(sql, begun.id);
      if (!begun.demo) await writePreference(sql, lastSessionPreference, begun.id);
    });
    if (!ok) this.unsaved = [...arrivals, ...this.unsaved];
    else if (begun) begun.saved = true;
  }
}
