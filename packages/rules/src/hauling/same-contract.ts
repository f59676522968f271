import type { ContractEntry, ContractStop, ContractWithStops } from '@companion/shared/contracts';
import { plainWords } from '@companion/shared/search';
import { totalScu } from './boxes';
import { groupedBy } from './cargo';
import { stopsFromEntry } from './form';
import { isOpenContract } from './progress';

/**
 * Stops that are alike count as one, since a load may have been split into trips. Pickup amounts
 * are left out, since the saved ones may have been corrected.
 */
function outlineOf(stops: readonly ContractStop[]): string {
  const alike = groupedBy(stops, ({ kind, locationName, commodityName }) =>
    [kind, plainWords(locationName), plainWords(commodityName)].join('|'),
  );
  return [...alike]
    .map(([what, group]) => (group[0]!.kind === 'drop' ? `${what}|${totalScu(group)}` : what))
    .sort()
    .join('\n');
}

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
