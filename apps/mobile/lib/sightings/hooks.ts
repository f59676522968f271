import type { PriceList } from '@companion/shared/market';
import { amountHasLapsed, withSightings, type Sighting } from '@companion/shared/sightings';
import { preloadRecords, useRecordsMutation, useRecordsQuery } from '@/lib/db/records';
import { removeWithUndo } from '@/lib/feedback/removal';
import { useNow } from '@/lib/hooks/useNow';
import {
  deleteSightings,
  putSighting,
  readSightings,
  restoreSightings,
  SIGHTINGS,
  undoSighting,
  type StoredSighting,
} from './store';

const ALL = { ...SIGHTINGS, key: ['sightings'], read: readSightings };
const NONE: StoredSighting[] = [];

export const preloadSightings = (): Promise<void> => preloadRecords(ALL);

export const useSightings = (): StoredSighting[] => useRecordsQuery(ALL).data ?? NONE;

let last: { inputs: unknown[]; prices: PriceList } | undefined;

/** One list for every screen, so that what is built from it is built once. */
function seenPrices(reported: PriceList, sightings: Sighting[], now: number): PriceList {
  const lapsed = sightings.filter((sighting) => amountHasLapsed(sighting, now)).length;
  const inputs = [reported, sightings, lapsed];
  if (!last?.inputs.every((input, at) => input === inputs[at])) {
    last = { inputs, prices: withSightings(reported, sightings, now) };
  }
  return last.prices;
}

/** The provider's prices, with what the player has seen since. */
export function useSeenPrices(reported: PriceList | undefined): PriceList | undefined {
  const sightings = useSightings();
  const now = useNow();
  return reported && seenPrices(reported, sightings, now);
}

/** Records what a kiosk shows now. Resolves to its undo, or to false if it was not saved. */
export function useAddSighting() {
  const save = useRecordsMutation(SIGHTINGS);
  return async (seen: Omit<Sighting, 'seenAt'>) => {
    const added = await save((sql) => putSighting(sql, { ...seen, seenAt: Date.now() }));
    return added.ok && (() => save((sql) => undoSighting(sql, added.value)));
  };
}

export function useRemoveSighting() {
  const save = useRecordsMutation(SIGHTINGS);
  return (sighting: StoredSighting) =>
    removeWithUndo('Sighting removed', async () => {
      const { ok } = await save((sql) => deleteSightings(sql, [sighting.id]));
      return ok && (() => save((sql) => restoreSightings(sql, [sighting])));
    });
}
