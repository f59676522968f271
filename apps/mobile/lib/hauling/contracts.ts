import { groupedBy, statusWith, stopsFromEntry, withStopTicked } from '@companion/rules/hauling';
import type {
  ContractEntry,
  ContractSource,
  ContractStatus,
  ContractStop,
  ContractWithStops,
} from '@companion/shared/contracts';
import { desc, eq, inArray, isNotNull, max, or, type SQL } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { newId } from '@/lib/db/records';
import { contracts, contractStops } from '@/lib/db/tables/contracts';

export const CONTRACT_TABLES = [contracts, contractStops];

/** Newest first. */
export async function listContracts(sql: Sql, where?: SQL): Promise<ContractWithStops[]> {
  const rows = await sql.select().from(contracts).where(where).orderBy(desc(contracts.createdAt));
  const ids = sql.select({ id: contracts.id }).from(contracts).where(where);
  const stops = await sql
    .select()
    .from(contractStops)
    .where(inArray(contractStops.contractId, ids))
    .orderBy(contractStops.order);
  const stopsOf = groupedBy(stops, (stop) => stop.contractId);
  return rows.map((row) => ({ ...row, stops: stopsOf.get(row.id) ?? [] }));
}

const OPEN = inArray(contracts.status, ['accepted', 'inProgress']);

export const listOpenContracts = (sql: Sql): Promise<ContractWithStops[]> =>
  listContracts(sql, OPEN);

/** The open contracts and those with a stop ticked on the present haul, oldest first. */
export async function listHaulContracts(sql: Sql): Promise<ContractWithStops[]> {
  const ticked = sql
    .select({ id: contractStops.contractId })
    .from(contractStops)
    .where(isNotNull(contractStops.turn));
  return (await listContracts(sql, or(OPEN, inArray(contracts.id, ticked)))).reverse();
}

export const findContract = async (sql: Sql, id: string): Promise<ContractWithStops | null> =>
  (await listContracts(sql, eq(contracts.id, id)))[0] ?? null;

async function existingContract(sql: Sql, id: string): Promise<ContractWithStops> {
  const contract = await findContract(sql, id);
  if (!contract) throw new Error('That contract has been deleted.');
  return contract;
}

/** Leaves the ticks alone, so that setting the old status again undoes it. */
export async function setContractStatus(sql: Sql, id: string, status: ContractStatus) {
  await sql.update(contracts).set({ status }).where(eq(contracts.id, id));
}

export async function insertContract(sql: Sql, { stops, ...contract }: ContractWithStops) {
  await sql.insert(contracts).values(contract);
  if (stops.length > 0) await sql.insert(contractStops).values([...stops]);
}

export async function addContract(sql: Sql, entry: ContractEntry, source: ContractSource) {
  const id = newId();
  await insertContract(sql, {
    id,
    title: entry.title,
    payout: entry.payout,
    status: 'accepted',
    source,
    createdAt: Date.now(),
    stops: stopsFromEntry(entry, id, [], newId),
  });
}

/** Its stops go with it. Returns what `insertContract` needs to bring it back. */
export async function deleteContract(sql: Sql, id: string): Promise<ContractWithStops> {
  const contract = await existingContract(sql, id);
  await sql.delete(contracts).where(eq(contracts.id, id));
  return contract;
}

export async function editContract(sql: Sql, id: string, entry: ContractEntry) {
  const saved = await deleteContract(sql, id);
  const stops = stopsFromEntry(entry, id, saved.stops, newId);
  const { title, payout } = entry;
  await insertContract(sql, { ...saved, title, payout, stops, status: statusWith(saved, stops) });
}

/** Tells whether the tick finished the contract. */
export async function tickStop(sql: Sql, { id, contractId }: ContractStop, done: boolean) {
  const before = await existingContract(sql, contractId);
  const [last] = await sql.select({ turn: max(contractStops.turn) }).from(contractStops);
  const stops = withStopTicked(before.stops, id, done, last?.turn ?? 0);
  for (const stop of stops.filter((each) => !before.stops.includes(each))) {
    const tick = { done: stop.done, turn: stop.turn };
    await sql.update(contractStops).set(tick).where(eq(contractStops.id, stop.id));
  }
  const status = statusWith(before, stops);
  if (status !== before.status) await setContractStatus(sql, contractId, status);
  return { contract: before, finished: status === 'done' && before.status !== 'done' };
}

/** Takes the done stops off the haul's route. They stay done. */
export async function clearTurns(sql: Sql) {
  await sql.update(contractStops).set({ turn: null }).where(isNotNull(contractStops.turn));
}
