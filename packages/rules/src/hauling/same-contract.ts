import type { ContractEntry, ContractStop, ContractWithStops } from '@companion/shared/contracts';
import { plainWords } from '@companion/shared/search';
import { scuOf } from './boxes';
import { stopsFromEntry } from './form';
import { isOpenContract } from './progress';

/** Pickup amounts are left out, since the saved ones may have been corrected since. */
const outlineOf = (stops: readonly ContractStop[]) =>
  stops
    .map((stop) =>
      [
        stop.kind === 'drop' ? scuOf(stop) : 'pickup',
        plainWords(stop.locationName),
        plainWords(stop.commodityName),
      ].join('|'),
    )
    .sort()
    .join('\n');

/**
 * The saved contract with this payout and these stops, an open one before a finished one. Titles
 * say nothing here: different contracts share them, and they are the likeliest to be misread.
 */
export function sameContractAmong(
  entry: ContractEntry,
  saved: readonly ContractWithStops[],
): ContractWithStops | null {
  const outline = outlineOf(stopsFromEntry(entry, '', [], () => ''));
  const same = saved.filter(
    ({ payout, stops }) => payout === entry.payout && outlineOf(stops) === outline,
  );
  return same.find(isOpenContract) ?? same[0] ?? null;
}
