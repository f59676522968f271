import { format1Leg, format1Note, fromFormat1 } from '@companion/rules/ledger';
import { detourSchema, shareSchema } from '@companion/shared/ledger';
import { maxTime } from 'date-fns/constants';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { deals, legs, runs } from '@/lib/db/tables/runs';
import { checkedList, damaged } from '../problem';
import type { BackedUp, Row } from './subject';

const runRow = createSelectSchema(runs);

const upgraded = (name: 'legs' | 'deals') => (lists: Record<string, Row[]>) =>
  fromFormat1({
    runs: checkedList('runs', lists.runs, runRow),
    legs: checkedList('legs', lists.legs, format1Leg),
    cargoNotes: checkedList('cargoNotes', lists.cargoNotes, format1Note),
  })[name].map((row): Row => ({ ...row }));

export const RUN_LISTS = {
  runs: { table: runs, row: runRow, label: 'Runs' },
  legs: {
    table: legs,
    row: createSelectSchema(legs).extend({
      shares: z.array(shareSchema),
      detours: z.array(detourSchema),
    }),
    fromFormat1: upgraded('legs'),
  },
  deals: {
    table: deals,
    row: createSelectSchema(deals).extend({ at: z.int().min(0).max(maxTime) }),
    label: 'Deals and notes',
    fromFormat1: upgraded('deals'),
  },
} satisfies Record<string, BackedUp>;

export function checkRunsHaveLegs(lists: Record<'runs' | 'legs', Row[]>): void {
  const withLegs = new Set(lists.legs.map(({ runId }) => runId));
  const bare = lists.runs.findIndex(({ id }) => !withLegs.has(id));
  if (bare >= 0) throw damaged(`entry ${bare + 1} of its runs has no legs`);
}
