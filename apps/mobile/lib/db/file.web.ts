import { wrap } from 'comlink';
import { moveOutOfOpfs } from './opfs';
import { StorageProblem } from './problems';
import type { DatabaseFile } from './sql';
import type { OpenInWorker } from './sqliteWorker';

// One for both databases, started at once: the bridge that served the page may be gone later.
const worker = new Worker(new URL('./sqliteWorker', window.location.href));
const noWorker = new Promise<never>((_, reject) => {
  worker.onerror = () => reject(new StorageProblem('notFetched'));
});
const open = wrap<OpenInWorker>(worker);

export async function openFile(name: string): Promise<DatabaseFile> {
  const file = await Promise.race([open(name), noWorker]);
  if (await file.isNew) await moveOutOfOpfs(`${name}.db`, file.replace);
  return {
    exec: file.exec,
    rows: file.rows,
    async transaction(work) {
      try {
        await file.exec('BEGIN');
        const result = await work();
        await file.commit();
        return result;
      } catch (error) {
        await file.revert();
        throw error;
      }
    },
  };
}
