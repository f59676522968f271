import { useRecordsQuery } from '@/lib/db/records';
import { CONTRACT_TABLES, findContract, listContracts } from './contracts';

/** Each is undefined while it loads. */
export const useContracts = () =>
  useRecordsQuery({
    key: ['contracts'],
    tables: CONTRACT_TABLES,
    read: (sql) => listContracts(sql),
  }).data;

export const useContract = (id: string) =>
  useRecordsQuery({
    key: ['contract', id],
    tables: CONTRACT_TABLES,
    read: (sql) => findContract(sql, id),
  }).data;
