import { sql as raw } from 'drizzle-orm';
import { reloadAppAsync } from 'expo';
import { forgetPairing } from '@/lib/bridge/pairing';
import type { Database } from '@/lib/db/connection';
import { openRecords, openSample } from '@/lib/db/databases';
import { forgetMarket } from '@/lib/market/cache';
import { eraseSharedFiles } from './files';
import { erasePcCopies } from './pcCopy';

const empty = (database: Database) =>
  database.write(async (sql) => {
    await sql.run(raw`PRAGMA defer_foreign_keys = ON`);
    const tables = await sql.values<[string]>(
      raw`select name from sqlite_schema where type = 'table'`,
    );
    for (const [name] of tables) await sql.run(raw`delete from ${raw.identifier(name)}`);
  });

/** Leaves the app as it was installed. The restart clears what is held in memory. */
export async function eraseEverything(): Promise<void> {
  if (!(await erasePcCopies())) return;
  await forgetMarket();
  await forgetPairing();
  await empty(await openSample());
  await empty(await openRecords());
  eraseSharedFiles();
  await reloadAppAsync();
}
