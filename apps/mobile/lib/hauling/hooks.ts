import { gte } from 'drizzle-orm';
import { useRecordsQuery } from '@/lib/db/records';
import { contracts } from '@/lib/db/tables/contracts';
import { CONTRACTS, findContract, listContracts } from './contracts';

/** Each is undefined while it loads. */
export const useContracts = () =>
  useRecordsQuery({ ...CONTRACTS, key: ['contracts'], read: (sql) => listContracts(sql) }).data;

export const useContract = (id: string) =>
  useRecordsQuery({ ...CONTRACTS, key: ['contract', id], read: (sql) => findContract(sql, id) })
    .data;

export const useContractsDoneSince = (time: number) =>
  useRecordsQuery({
    ...CONTRACTS,
    key: ['contracts', 'done', time],
    read: (sql) => listContracts(sql, gte(contracts.finishedAt, time)),
  }).data;
