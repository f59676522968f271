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
  /** One transaction. It refreshes no screen: write through `records`. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

const SLICE_MS = 8;

export async function openDatabase(name: string): Promise<Database> {
  const file = await openFile(name);
  await migrate(file);
  const sql = sqlOn(file);

  // In a browser SQLite shares the screen's thread, so a row of queries lets a tap through.
  let pausedAt = -Infinity;
  async function pause(): Promise<void> {
    if (performance.now() - pausedAt < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume));
    pausedAt = performance.now();
  }

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    const result = queue.then(pause).then(work);
    queue = result.catch(() => {});
    return result;
  }

  return {
    name,
    read: (work) => inTurn(() => work(sql)),
    // A setting shows before it is on disk, so the page must not close meanwhile.
    write: (work) => inTurn(() => file.transaction(() => work(sql))).finally(holdUnload()),
  };
}
