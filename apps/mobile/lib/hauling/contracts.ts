import {
  lastTicked,
  stopsFromEntry,
  withLoadsSplit,
  withStops,
  withStopTicked,
  withTicksRestored,
  type NamedPlace,
  type Split,
} from '@companion/rules/hauling';
import type {
  ContractEntry,
  ContractSource,
  ContractStop,
  ContractWithStops,
} from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import { and, desc, eq, inArray, isNotNull, max, or, sql as raw, type SQL } from 'drizzle-orm';
import type { Sql } from '@/lib/db/sql';
import { preferenceValue, writePreference } from '@/lib/db/preferences';
import { newId } from '@/lib/db/records';
import { contracts, contractStops } from '@/lib/db/tables/contracts';
import { marksPreference, startPreference } from './preferences';

export const CONTRACT_TABLES = [contracts, contractStops];
export const CONTRACTS = { tables: CONTRACT_TABLES };

/** Takes a change back, in a later transaction. */
export type Undo = (sql: Sql) => Promise<void>;

const allOf =
  (undos: readonly Undo[]): Undo =>
  async (sql) => {
    for (const undo of [...undos].reverse()) await undo(sql);
  };

/** Newest first. */
export async function listContracts(sql: Sql, where?: SQL): Promise<ContractWithStops[]> {
  const ids = sql.select({ id: contracts.id }).from(contracts).where(where);
  const [rows, stops] = await Promise.all([
    sql.select().from(contracts).where(where).orderBy(desc(contracts.createdAt)),
    sql
      .select()
      .from(contractStops)
      .where(inArray(contractStops.contractId, ids))
      .orderBy(contractStops.order),
  ]);
  const stopsOf = groupBy(stops, (stop) => stop.contractId);
  return rows.map((row) => ({ ...row, stops: stopsOf.get(row.id) ?? [] }));
}

const OPEN = inArray(contracts.status, ['accepted', 'inProgress']);
/** Done on the present haul. */
const TICKED = isNotNull(contractStops.turn);

/** The open contracts and those with a stop ticked on the present haul, oldest first. */
export async function listHaulContracts(sql: Sql): Promise<ContractWithStops[]> {
  const ticked = sql.select({ id: contractStops.contractId }).from(contractStops).where(TICKED);
  return (await listContracts(sql, or(OPEN, inArray(contracts.id, ticked)))).reverse();
}

export const findContract = async (sql: Sql, id: string): Promise<ContractWithStops | null> =>
  (await listContracts(sql, eq(contracts.id, id)))[0] ?? null;

async function existingContract(sql: Sql, id: string): Promise<ContractWithStops> {
  const contract = await findContract(sql, id);
  if (!contract) throw new Error('That contract has been deleted.');
  return contract;
}

export async function insertContract(sql: Sql, { stops, ...contract }: ContractWithStops) {
  await sql.insert(contracts).values(contract);
  if (stops.length > 0) await sql.insert(contractStops).values([...stops]);
}

/** Takes the done stops off the route, which then begins at `start`. They stay done. */
export async function restartHaul(sql: Sql, start: NamedPlace | null) {
  await sql.update(contractStops).set({ turn: null }).where(TICKED);
  const place = start && {
    locationId: start.locationId,
    locationName: start.locationName,
    bodyName: start.bodyName,
  };
  await writePreference(sql, startPreference, place);
}

/** The same, with a way back. Stops ticked since then come after those that return. */
export async function clearDoneStops(sql: Sql, start: NamedPlace | null): Promise<Undo> {
  const startBefore = preferenceValue(startPreference);
  const cleared = await sql.select().from(contractStops).where(TICKED);
  const lastTurn = Math.max(0, ...cleared.map(({ turn }) => turn!));
  await restartHaul(sql, start);
  return async (later) => {
    await later
      .update(contractStops)
      .set({ turn: raw`${contractStops.turn} + ${lastTurn}` })
      .where(TICKED);
    for (const { id, turn } of cleared) {
      const stillDone = and(eq(contractStops.id, id), eq(contractStops.done, true));
      await later.update(contractStops).set({ turn }).where(stillDone);
    }
    await writePreference(later, startPreference, startBefore);
  };
}

export async function addContract(
  sql: Sql,
  entry: ContractEntry,
  source: ContractSource,
  mission: string | null = null,
) {
  // The first contract after a finished haul begins a new one, where the old one ended.
  if ((await sql.$count(contracts, OPEN)) === 0) {
    const reached = lastTicked(await listHaulContracts(sql));
    if (reached) await restartHaul(sql, reached);
    await writePreference(sql, marksPreference, []);
  }
  const id = newId();
  await insertContract(sql, {
    id,
    title: entry.title,
    payout: entry.payout,
    status: 'accepted',
    source,
    mission,
    maxBoxScu: entry.maxBoxScu,
    createdAt: Date.now(),
    finishedAt: null,
    stops: stopsFromEntry(entry, id, [], newId),
  });
}

async function putContract(sql: Sql, contract: ContractWithStops) {
  await sql.delete(contracts).where(eq(contracts.id, contract.id));
  await insertContract(sql, contract);
}

/** Its stops go with it. */
export async function deleteContract(sql: Sql, id: string): Promise<Undo> {
  const contract = await existingContract(sql, id);
  await sql.delete(contracts).where(eq(contracts.id, id));
  return (later) => insertContract(later, contract);
}

export async function editContract(sql: Sql, id: string, entry: ContractEntry) {
  const saved = await existingContract(sql, id);
  const { title, payout, maxBoxScu } = entry;
  const stops = stopsFromEntry(entry, id, saved.stops, newId);
  const edited = withStops(saved, stops, Date.now(), saved.status === 'abandoned');
  await putContract(sql, { ...edited, title, payout, maxBoxScu });
}

export async function setPayout(sql: Sql, id: string, payout: number): Promise<Undo> {
  const before = await existingContract(sql, id);
  await sql
    .update(contracts)
    .set({ payout: Math.round(payout) })
    .where(eq(contracts.id, id));
  return async (later) => void (await setPayout(later, id, before.payout));
}

export async function splitLoads(sql: Sql, split: Split): Promise<Undo> {
  const undos: Undo[] = [];
  for (const { id, loads } of split.contracts) {
    const whole = await existingContract(sql, id);
    const stops = withLoadsSplit(whole, loads, split.holdScu, newId);
    if (!stops) throw new Error('That contract has changed, and can no longer be split.');
    await putContract(sql, withStops(whole, stops, Date.now()));
    undos.push((later) => putContract(later, whole));
  }
  return allOf(undos);
}

/** The one way to change a tick or a status, so that the two always agree. */
async function setTicks(
  sql: Sql,
  before: ContractWithStops,
  stops: readonly ContractStop[],
  abandoned = false,
): Promise<Undo> {
  for (const { id, done, turn } of stops.filter((stop) => !before.stops.includes(stop))) {
    await sql.update(contractStops).set({ done, turn }).where(eq(contractStops.id, id));
  }
  const { id, status, finishedAt } = withStops(before, stops, Date.now(), abandoned);
  await sql.update(contracts).set({ status, finishedAt }).where(eq(contracts.id, id));

  const earlier = before.stops.filter((stop) => !stops.includes(stop));
  return async (later) => {
    const present = await existingContract(later, id);
    const restored = withTicksRestored(present.stops, earlier);
    await setTicks(
      later,
      { ...before, stops: present.stops },
      restored,
      before.status === 'abandoned',
    );
  };
}

/** Ticks or unticks stops in the order given. That reopens an abandoned contract. */
export async function tickStops(
  sql: Sql,
  stops: readonly ContractStop[],
  done: boolean,
): Promise<Undo> {
  const undos: Undo[] = [];
  for (const { id, contractId } of stops) {
    const before = await existingContract(sql, contractId);
    const [last] = await sql.select({ turn: max(contractStops.turn) }).from(contractStops);
    undos.push(
      await setTicks(sql, before, withStopTicked(before.stops, id, done, last?.turn ?? 0)),
    );
  }
  return allOf(undos);
}

/** An open contract is accepted or in progress, as its ticks say. */
export type ChosenStatus = 'done' | 'abandoned' | 'open';

/** Marking a contract done ticks what is left of it. */
export async function setContractStatus(sql: Sql, id: string, status: ChosenStatus): Promise<Undo> {
  const contract = await existingContract(sql, id);
  if (status === 'done') return tickStops(sql, contract.stops, true);
  return setTicks(sql, contract, contract.stops, status === 'abandoned');
}
