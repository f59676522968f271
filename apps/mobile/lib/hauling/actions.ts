import { contractTitle, lastTicked, type NamedPlace } from '@companion/rules/hauling';
import type {
  Contract,
  ContractEntry,
  ContractSource,
  ContractStatus,
  ContractStop,
} from '@companion/shared/contracts';
import { auec } from '@companion/shared/format';
import type { Sql } from '@/lib/db/sql';
import { preferenceValue, setPreference, writePreference } from '@/lib/db/preferences';
import { saveRecords } from '@/lib/db/records';
import { announce, announceWithUndo } from '@/lib/feedback/toast';
import {
  addContract,
  clearTurns,
  CONTRACT_TABLES,
  deleteContract,
  editContract,
  insertContract,
  listHaulContracts,
  listOpenContracts,
  setContractStatus,
  tickStop,
} from './contracts';
import { leftOutPreference, startPreference } from './preferences';
import { STATUS_PILLS } from './words';

const CONTRACTS = { tables: CONTRACT_TABLES };

/** Takes the done stops off the route, which then begins at `start`. */
async function restart(sql: Sql, start: NamedPlace | null) {
  await clearTurns(sql);
  const place = start && { locationId: start.locationId, locationName: start.locationName };
  await writePreference(sql, startPreference, place);
}

export const startFrom = (start: NamedPlace | null) =>
  saveRecords(CONTRACTS, (sql) => restart(sql, start));

export async function saveNewContract(
  entry: ContractEntry,
  source: ContractSource,
): Promise<boolean> {
  const { ok } = await saveRecords(CONTRACTS, async (sql) => {
    // The first contract after a finished haul begins a new one, where the old one ended.
    if ((await listOpenContracts(sql)).length === 0) {
      const reached = lastTicked(await listHaulContracts(sql));
      if (reached) await restart(sql, reached);
    }
    await addContract(sql, entry, source);
  });
  if (ok) announce('Contract saved');
  return ok;
}

export async function saveEdit(id: string, entry: ContractEntry): Promise<boolean> {
  return (await saveRecords(CONTRACTS, (sql) => editContract(sql, id, entry))).ok;
}

export async function removeContract(id: string): Promise<void> {
  const deleted = await saveRecords(CONTRACTS, (sql) => deleteContract(sql, id));
  if (!deleted.ok) return;
  announceWithUndo(`${contractTitle(deleted.value)} deleted`, () =>
    saveRecords(CONTRACTS, (sql) => insertContract(sql, deleted.value)),
  );
}

export async function changeStatus(contract: Contract, status: ContractStatus): Promise<void> {
  const set = (to: ContractStatus) =>
    saveRecords(CONTRACTS, (sql) => setContractStatus(sql, contract.id, to));
  if (!(await set(status)).ok) return;
  announceWithUndo(`Marked ${STATUS_PILLS[status].label.toLowerCase()}`, () =>
    set(contract.status),
  );
}

export async function tick(stop: ContractStop): Promise<void> {
  const ticked = await saveRecords(CONTRACTS, (sql) => tickStop(sql, stop, !stop.done));
  if (!ticked.ok || !ticked.value.finished) return;
  const { contract } = ticked.value;
  announce(`${contractTitle(contract)} is done: ${auec(contract.payout)}`);
}

export function putOnRoute(id: string, on: boolean): Promise<boolean> {
  const others = preferenceValue(leftOutPreference).filter((other) => other !== id);
  return setPreference(leftOutPreference, on ? others : [...others, id]);
}
