import { courseOf, kioskStep, type KioskStep } from '@companion/rules/cockpit';
import type { Run } from '@companion/rules/ledger';
import { ageLabel, dotted, figure, scu, signed, staleBefore } from '@companion/shared/format';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { useNow } from '@/lib/hooks/useNow';
import { cargoLabel, DEAL_VERBS } from '@/lib/ledger/wording';
import { useRunChanges } from '@/lib/runs/mutations';
import type { Replan } from '@/lib/runs/useReplan';
import { staleHoursPreference } from '@/lib/settings/general';
import { useAddSighting } from '@/lib/sightings/hooks';
import { SIDE_WORDS } from '@/lib/sightings/words';
import { priceLabel } from '@/lib/trade/wording';
import type { PromptFact, PromptKey, Report, Task } from './prompt';
import type { Answers } from './useAnswers';

function snagOf({ kind, scu: wanted, onlyScu, price, breakEven }: KioskStep): string | null {
  if (wanted === 0) return 'No room or no cash for this load';
  if (onlyScu === 0) return kind === 'buy' ? 'The kiosk is sold out' : 'The kiosk won’t buy it';
  if (onlyScu !== null) return `The kiosk ${kind === 'buy' ? 'has' : 'takes'} only ${scu(onlyScu)}`;
  const loses = breakEven !== null && (kind === 'buy' ? price > breakEven : price < breakEven);
  return loses ? 'At this price the leg loses money' : null;
}

function factsOf(step: KioskStep, age: string, edit: () => void): PromptFact[] {
  const { price, breakEven, boxes } = step;
  const picks = boxes
    .map((plan) => plan.boxes.map(({ count, sizeScu }) => `${count}×${sizeScu}`).join(', '))
    .filter(Boolean);
  return [
    picks.length > 0
      ? { label: picks.length > 1 ? 'Boxes by ship' : 'Boxes', value: picks.join(' · ') }
      : { label: 'Total', value: figure(price * step.scu) },
    { label: dotted('Price', age), value: priceLabel(price), edit },
    ...(breakEven === null ? [] : [{ label: 'Break-even', value: priceLabel(breakEven) }]),
  ];
}

export async function takePlan({ offer, take }: Replan, report: Report): Promise<void> {
  if (offer) report(`New plan, ${signed(offer.gain)} aUEC`, await take());
}

export function useRunTask(
  run: Run | null,
  replan: Replan,
  { report, say, open }: Answers,
): Task | null {
  const quotesOf = useQuotesOf();
  const { confirm, setStatus } = useRunChanges();
  const addSighting = useAddSighting();
  const now = useNow();
  const [staleHours] = usePreference(staleHoursPreference);
  const step = run && kioskStep(run, quotesOf);
  if (!step) return null;

  const { kind, leg, terminalId, observedAt } = step;
  const cargo = step.scu > 0 ? cargoLabel({ ...leg, scu: step.scu }) : leg.commodityName;
  const { verb, none } = SIDE_WORDS[kind];
  const nothing = { terminalId, commodityId: leg.commodityId, side: kind, price: null, scu: 0 };
  const age = dotted(
    observedAt > 0 && ageLabel(observedAt, now),
    observedAt < staleBefore(now, staleHours) && 'stale',
  );
  const { stopIds, reached } = courseOf(run);
  const skip = async () =>
    report(`${leg.commodityName} deferred`, await setStatus(leg, 'deferred'));
  const done = DEAL_VERBS[kind];
  const record = async () => report(`${done} ${cargo}`, await confirm(step));
  const markNone = async () =>
    report(`${leg.commodityName}: ${none.toLowerCase()}`, await addSighting(nothing));
  const noPlan = replan.searching ? 'Still looking for a better plan' : 'No better plan from here';
  const replanNow = () => (replan.offer ? takePlan(replan, report) : say(noPlan));
  const main: PromptKey =
    step.scu === 0 || step.onlyScu === 0
      ? { label: 'Skip leg', icon: 'play-skip-forward', run: skip }
      : { label: done, icon: 'checkmark', run: record };
  return {
    id: `${leg.id} ${main.label} ${leg.deals.length}`,
    action: `${verb} ${cargo}`,
    placeId: terminalId,
    placeName: step.terminalName,
    stage: `Leg ${leg.number} of ${run.legs.at(-1)!.number}`,
    progress: reached / stopIds.length,
    snag: snagOf(step),
    facts: factsOf(step, age, () => open({ kind: 'sighting', action: step })),
    keys: [
      main,
      { label: 'Adjust', icon: 'create-outline', run: () => open({ kind: 'deal', action: step }) },
      { label: none, icon: 'ban-outline', run: markNone },
      { label: 'Re-plan', icon: 'git-branch-outline', run: replanNow },
    ],
  };
}
