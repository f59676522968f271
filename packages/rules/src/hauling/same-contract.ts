import {
  contractFormSchema,
  type ContractEntry,
  type ContractStop,
  type ContractWithStops,
} from '@companion/shared/contracts';
import { groupBy } from '@companion/shared/groups';
import type { ContractDraft } from '@companion/shared/scan';
import { plainWords } from '@companion/shared/search';
import { totalScu } from './boxes';
import { formFromDraft, stopsFromEntry } from './form';
import { isOpenContract } from './progress';

/**
 * Stops that are alike count as one, since a load may have been split into trips. Pickup amounts
 * are left out, since the saved ones may have been corrected.
 */
function outlineOf(stops: readonly ContractStop[]): string {
  const alike = groupBy(stops, ({ kind, locationName, commodityName }) =>
    [kind, plainWords(locationName), plainWords(commodityName)].join('|'),
  );
  return [...alike]
    .map(([what, group]) => (group[0]!.kind === 'drop' ? `${what}|${totalScu(group)}` : what))
    .sort()
    .join('\n');
}

const outlineOfEntry = (entry: ContractEntry) => outlineOf(stopsFromEntry(entry, '', [], () => ''));

/**
 * The saved contract with this payout and these stops, an open one before a finished one. Titles
 * say nothing here: different contracts share them, and they are the likeliest to be misread.
 */
export function sameContractAmong(
  entry: ContractEntry,
  saved: readonly ContractWithStops[],
): ContractWithStops | null {
  const outline = outlineOfEntry(entry);
  const same = saved.filter(
    ({ payout, stops }) => payout === entry.payout && outlineOf(stops) === outline,
  );
  return same.find(isOpenContract) ?? same[0] ?? null;
}

/** Whether a draft with no blanks is the same contract as another draft or a saved one. */
export function repeatsAny(
  draft: ContractDraft,
  drafts: readonly ContractDraft[],
  saved: readonly ContractWithStops[],
): boolean {
  const entryOf = (one: ContractDraft) => contractFormSchema.safeParse(formFromDraft(one)).data;
  const entry = entryOf(draft);
  if (!entry) return false;
  const outlines = drafts
    .filter(({ payout }) => payout.value === entry.payout)
    .flatMap((other) => entryOf(other) ?? [])
    .map(outlineOfEntry);
  return outlines.includes(outlineOfEntry(entry)) || sameContractAmong(entry, saved) !== null;
}
