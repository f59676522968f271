import { cargoOf, type CargoLine } from '@companion/rules/ledger';
import { and, desc, isNotNull, sql as raw } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { deals } from '@/lib/db/tables/runs';
import { lotsAboard, readLots } from '@/lib/ledger/read';

export const readCargo = async (sql: Sql): Promise<CargoLine[]> =>
  cargoOf(await readLots(sql, await lotsAboard(sql)));

/** The terminal of a ship's latest deal, which is the best guess of where it is. */
export async function readLastTerminal(sql: Sql, shipId: string | null): Promise<string | null> {
  const [last] = await sql
    .select({ terminalId: deals.terminalId })
    .from(deals)
    .where(and(raw`${deals.shipId} is ${shipId}`, isNotNull(deals.terminalId)))
    .orderBy(desc(deals.at))
    .limit(1);
  return last?.terminalId ?? null;
}
