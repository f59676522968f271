import type { ContractDraft, DraftField, DraftLoad, DraftName } from '@companion/shared/scan';
import { distance } from 'fastest-levenshtein';
import { resembles } from './names';
import { keyOf } from './spelling';

/**
 * Titles and rewards repeat across contracts, so two drafts are one contract by the weight of what
 * agrees. A score is that weight, and any outright conflict rules the pair out.
 */
const CONFLICT = -Infinity;
const LETTERS_PER_TITLE_SLIP = 10;

/** Pairs each of one list with at most one of the other: the best scores first, then in order. */
function pairUp<Left, Right>(
  lefts: readonly Left[],
  rights: readonly Right[],
  scoreOf: (left: Left, right: Right) => number,
): Map<Left, Right> {
  const candidates = lefts
    .flatMap((left) => rights.map((right) => ({ left, right, score: scoreOf(left, right) })))
    .filter(({ score }) => score >= 0)
    .sort((a, b) => b.score - a.score);
  const [pairs, taken] = [new Map<Left, Right>(), new Set<Right>()];
  for (const { left, right } of candidates) {
    if (pairs.has(left) || taken.has(right)) continue;
    pairs.set(left, right);
    taken.add(right);
  }
  return pairs;
}

function nameScore(one: DraftName, other: DraftName): number {
  if (one.value === null || other.value === null) return 0;
  if ((one.id && one.id === other.id) || keyOf(one.value) === keyOf(other.value)) return 2;
  return one.doubt || other.doubt ? 0 : CONFLICT;
}

/** The log's code says "Quartz" for raw quartz too, and an amount can change on accepting. */
function loadScore(one: DraftLoad, other: DraftLoad): number {
  const alike = resembles(one.commodity.value ?? '', other.commodity.value ?? '');
  return (
    Math.max(nameScore(one.commodity, other.commodity), alike ? 0 : CONFLICT) +
    nameScore(one.drop, other.drop) +
    (one.scu.value !== null && one.scu.value === other.scu.value ? 3 : 0)
  );
}

function sameTitle({ title: one }: ContractDraft, { title: other }: ContractDraft): boolean | null {
  if (one.value === null || other.value === null) return null;
  const slips = distance(keyOf(one.value), keyOf(other.value));
  return slips <= Math.min(3, one.value.length / LETTERS_PER_TITLE_SLIP);
}

export const isCutOff = ({ notices }: ContractDraft): boolean =>
  notices.some(({ kind }) => kind === 'cutOff');

/** How well `whole` bears out what `part` knows. */
function contractScore(part: ContractDraft, whole: ContractDraft): number {
  const pairs = [...pairUp(part.loads, whole.loads, loadScore)];
  if (pairs.length < part.loads.length && !isCutOff(whole)) return CONFLICT;
  const scores = pairs.map(([one, other]) => loadScore(one, other));
  const titled = sameTitle(part, whole);
  // A delivery that agrees in more than its goods outweighs a garbled title.
  const least = titled === null ? 1 : titled ? 0 : 5;
  if (!scores.some((score) => score >= least)) return CONFLICT;
  const evenly = part.loads.length === whole.loads.length;
  return scores.reduce((sum, score) => sum + score, (titled ? 2 : 0) + (evenly ? 1 : 0));
}

/** For each haul in the log, the scan that shows the same contract. Both lists are oldest first. */
export const pairWithScans = <
  Logged extends { draft: ContractDraft },
  Scanned extends { draft: ContractDraft },
>(
  logged: readonly Logged[],
  scanned: readonly Scanned[],
): Map<Logged, Scanned> =>
  pairUp(logged, scanned, (one, other) => contractScore(one.draft, other.draft));

/** Whether a scan is a later picture of a contract that an earlier scan caught cut off. */
export const supersedes = (later: ContractDraft, earlier: ContractDraft): boolean =>
  isCutOff(earlier) &&
  !isCutOff(later) &&
  earlier.payout.value === later.payout.value &&
  contractScore(earlier, later) >= 0 &&
  earlier.loads.every(
    ({ scu }) => scu.doubt || later.loads.some((load) => load.scu.value === scu.value),
  );

/** The first of two readings of a field, unless it is doubted and the second has more to give. */
const surer = <Field extends DraftField<unknown>>(first: Field, second: Field): Field =>
  first.doubt === null || (first.value !== null && second.doubt !== null) ? first : second;

/**
 * The log's draft, completed by a scan of the same contract. The log has the accepted amounts
 * exactly, so they stand; the scan brings the reward, the pickups and all that was not logged.
 */
export function completeDraft(logged: ContractDraft, scanned: ContractDraft): ContractDraft {
  const pairs = pairUp(scanned.loads, logged.loads, loadScore);
  const shown = new Set(pairs.values());
  const loads = scanned.loads.map((load) => {
    const known = pairs.get(load) ?? load;
    return {
      ...load,
      commodity: load.commodity.doubt ? surer(known.commodity, load.commodity) : load.commodity,
      scu: surer(known.scu, load.scu),
      drop: surer(known.drop, load.drop),
    };
  });
  return {
    ...scanned,
    title: surer(logged.title, scanned.title),
    loads: [...loads, ...logged.loads.filter((load) => !shown.has(load))],
  };
}
