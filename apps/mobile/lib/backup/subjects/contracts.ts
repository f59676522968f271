import { createSelectSchema } from 'drizzle-zod';
import { contracts, contractStops } from '@/lib/db/tables/contracts';
import type { BackedUp, Row } from './subject';

/** As the database's migration does, it ticks what was left of a contract marked done. */
function stopsFromFormat1({ contracts = [], contractStops = [] }: Record<string, Row[]>): Row[] {
  const unticked = new Set(
    contractStops.filter(({ done }) => !done).map((stop) => stop.contractId),
  );
  const markedDone = new Set(
    contracts.filter(({ id, status }) => status === 'done' && unticked.has(id)).map(({ id }) => id),
  );
  return contractStops.map((stop) => ({
    ...stop,
    bodyName: null,
    ...(markedDone.has(stop.contractId) && { done: true, turn: null }),
  }));
}

export const CONTRACT_LISTS = {
  contracts: {
    table: contracts,
    row: createSelectSchema(contracts),
    label: 'Contracts',
    fromFormat1: ({ contracts = [] }) =>
      contracts.map((row) => ({ ...row, mission: null, maxBoxScu: null, finishedAt: null })),
  },
  contractStops: {
    table: contractStops,
    row: createSelectSchema(contractStops),
    fromFormat1: stopsFromFormat1,
  },
} satisfies Record<string, BackedUp>;
