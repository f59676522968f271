import { holdUnload } from '@/lib/storage/holdUnload';
import { openFile } from './file';
import { migrate } from './migrate';
import { sqlOn, type Work } from './sql';

/**
 * Reads and writes take turns, so a read never sees half a write. Calling either from inside
 * the other would wait forever: pass `sql` on instead.
 */
export interface Database {
  name: string;
  read<Result>(work: Work<Result>): Promise<Result>;
  /**
   * A screen's read. Those that are asked for at once share a turn and answer at once, so that a
   * screen is drawn once, and never from one fresh answer and one stale.
   */
  readTogether<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction. It refreshes no screen: write through `records`. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

export async function openDatabase(name: string): Promise<Database> {
  const file = await openFile(name);
  await migrate(file);
  const sql = sqlOn(file);

  let queue: Promise<unknown> = Promise.resolve();
  /** The last turn in the queue, while more reads can join it. */
  let shared: { begun: Promise<unknown>; reads: Promise<unknown>[] } | undefined;

  function inTurn<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    shared = undefined;
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  function sharedTurn() {
    const turn: NonNullable<typeof shared> = { begun: queue, reads: [] };
    void inTurn(() => {
      if (shared === turn) shared = undefined;
      return Promise.allSettled(turn.reads);
    });
    return turn;
  }

  return {
    name,
    read: (work) => inTurn(() => work(sql)),
    readTogether(work) {
      shared ??= sharedTurn();
      const result = shared.begun.then(() => work(sql));
      shared.reads.push(result);
      return queue.then(() => result);
    },
    // A setting shows before it is on disk, so the page must not close meanwhile.
    write: (work) => inTurn(() => file.transaction(() => work(sql))).finally(holdUnload()),
  };
}
