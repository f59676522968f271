import { createSelectSchema } from 'drizzle-zod';
import { contracts, contractStops } from '@/lib/db/tables/contracts';
import type { BackedUp } from './subject';

export const CONTRACT_LISTS = {
  contracts: { table: contracts, row: createSelectSchema(contracts), label: 'Contracts' },
  contractStops: { table: contractStops, row: createSelectSchema(contractStops) },
} satisfies Record<string, BackedUp>;
