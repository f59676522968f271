import type { ContractEntry, ContractSource } from '@companion/shared/contracts';
import { saveRecords } from '@/lib/db/records';
import { addContract, CONTRACTS, editContract } from './contracts';

export const saveNewContract = async (entry: ContractEntry, source: ContractSource) =>
  (await saveRecords(CONTRACTS, (sql) => addContract(sql, entry, source))).ok;

export const saveEdit = async (id: string, entry: ContractEntry) =>
  (await saveRecords(CONTRACTS, (sql) => editContract(sql, id, entry))).ok;
