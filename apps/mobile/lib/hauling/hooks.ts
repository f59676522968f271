import { gte } from 'drizzle-orm';
import { useRecordsQuery } from '@/lib/db/records';
import type { Work } from '@/lib/db/sql';
import { contracts } from '@/lib/db/tables/contracts';
import { CONTRACTS, findContract, listContracts, listHaulContracts } from './contracts';

/** Undefined while it loads. */
const useRead = <Result>(key: unknown[], read: Work<Result>) =>
  useRecordsQuery({ ...CONTRACTS, key: ['contracts', ...key], read }).data;

export const useContracts = () => useRead(['all'], listContracts);
export const useHaulContracts = () => useRead(['haul'], listHaulContracts);
export const useContract = (id: string) => useRead(['one', id], (sql) => findContract(sql, id));
export const useContractsDoneSince = (time: number) =>
  useRead(['done', time], (sql) => listContracts(sql, gte(contracts.finishedAt, time)));
