import { useRecords } from '@/lib/db/records';
import { CONTRACT_TABLES, findContract, listContracts, listOpenContracts } from './contracts';

/** Each is undefined while it loads. */
export const useContracts = () =>
  useRecords({ key: ['contracts'], tables: CONTRACT_TABLES, read: (sql) => listContracts(sql) })
    .data;

export const useOpenContracts = () =>
  useRecords({ key: ['contracts', 'open'], tables: CONTRACT_TABLES, read: listOpenContracts }).data;

export const useContract = (id: string) =>
  useRecords({
    key: ['contract', id],
    tables: CONTRACT_TABLES,
    read: (sql) => findContract(sql, id),
  }).data;
