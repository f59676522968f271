import type { SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';
import { StorageProblem } from './problems';

/** Brings a database up to this release's format, all or nothing. One it cannot trust is left alone. */
export async function migrate(file: SQLiteDatabase): Promise<void> {
  const pragma = async (name: string) =>
    Object.values((await file.getFirstAsync<object>(`PRAGMA ${name}`)) ?? {})[0];

  const version = Number(await pragma('user_version'));
  if (version > MIGRATIONS.length) throw new StorageProblem('newer');
  if ((await pragma('quick_check(1)')) !== 'ok') throw new StorageProblem('damaged');
  if (version === MIGRATIONS.length) return;

  await file.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await file.execAsync(migration);
    await file.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
