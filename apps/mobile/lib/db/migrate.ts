import { MIGRATIONS } from './migrations';
import { StorageProblem } from './problems';
import type { DatabaseFile } from './sql';

/** Brings a database up to this release's format, all or nothing. One it cannot trust is left alone. */
export async function migrate(file: DatabaseFile): Promise<void> {
  const pragma = async (name: string) => (await file.rows(`PRAGMA ${name}`, []))[0]?.[0];

  const version = Number(await pragma('user_version'));
  if (version > MIGRATIONS.length) throw new StorageProblem('newer');
  if ((await pragma('quick_check(1)')) !== 'ok') throw new StorageProblem('damaged');
  if (version === MIGRATIONS.length) return;

  await file.transaction(async () => {
    for (const step of MIGRATIONS.slice(version).flat()) {
      await (typeof step === 'string' ? file.exec(step) : step(file));
    }
    await file.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
