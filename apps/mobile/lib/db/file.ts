import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { DatabaseFile } from './sql';

export async function openFile(name: string): Promise<DatabaseFile> {
  const file = await openDatabaseAsync(`${name}.db`);
  // secure_delete overwrites deleted rows, so that erasing leaves nothing in the file.
  await file.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  return {
    exec: (source) => file.execAsync(source),
    async rows(source, params) {
      const statement = await file.prepareAsync(source);
      try {
        return await (
          await statement.executeForRawResultAsync(params as SQLiteBindValue[])
        ).getAllAsync();
      } finally {
        // After a failed statement this fails too, with a message that would hide the real one.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    async transaction(work) {
      await file.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await work();
        await file.execAsync('COMMIT');
        return result;
      } catch (error) {
        // A full disk makes SQLite roll back by itself.
        if (await file.isInTransactionAsync()) await file.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
