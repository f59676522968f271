import { format1Leg, format1Note, fromFormat1 } from '@companion/rules/ledger';
import { createSelectSchema } from 'drizzle-zod';
import { runs } from '@/lib/db/tables/runs';
import { anyRow, checkedList } from './problem';
import type { Row, TableName } from './tables';

export const FORMAT_1_LISTS = [
  'ships',
  'runs',
  'legs',
  'cargoNotes',
  'contracts',
  'contractStops',
  'loadouts',
  'tiles',
  'settings',
] as const;

/** As the database's migration does, it ticks what was left of a contract marked done. */
function upgradedStops(contracts: Row[], stops: Row[]): Row[] {
  const unticked = new Set(stops.filter(({ done }) => !done).map((stop) => stop.contractId));
  const markedDone = new Set(
    contracts.filter(({ id, status }) => status === 'done' && unticked.has(id)).map(({ id }) => id),
  );
  return stops.map((stop) => ({
    ...stop,
    bodyName: null,
    ...(markedDone.has(stop.contractId) && { done: true, turn: null }),
  }));
}

/** The lists of a format 1 backup, as format 2 has them. */
export function upgradedLists(given: Row): Record<TableName, readonly unknown[]> {
  const { cargoNotes, contracts, contractStops, tiles, ...kept } = Object.fromEntries(
    FORMAT_1_LISTS.map((name) => [name, checkedList(name, given[name], anyRow)]),
  ) as Record<(typeof FORMAT_1_LISTS)[number], Row[]>;
  return {
    ...kept,
    ...fromFormat1({
      runs: checkedList('runs', kept.runs, createSelectSchema(runs)),
      legs: checkedList('legs', kept.legs, format1Leg),
      cargoNotes: checkedList('cargoNotes', cargoNotes, format1Note),
    }),
    sightings: [],
    contracts: contracts.map((row) => ({
      ...row,
      mission: null,
      maxBoxScu: null,
      finishedAt: null,
    })),
    contractStops: upgradedStops(contracts, contractStops),
    tiles: tiles.map((tile) => ({ ...tile, doubleTap: false })),
  };
}
