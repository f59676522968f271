import { driftOf, nextAction, type Entry, type Leg, type Run } from '@companion/rules/ledger';
import { signed } from '@companion/shared/format';
import { Notice } from '@/components/ui/Notice';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { announced } from '@/lib/ledger/useLedger';
import { useLegStatus } from '@/lib/runs/mutations';
import { useReplan } from '@/lib/runs/useReplan';
import { driftLabel } from '@/lib/runs/wording';
import { BlockedStepCard } from './BlockedStepCard';
import { NextStepCard } from './NextStepCard';

interface RunAdviceProps {
  run: Run;
  onDeal: (deal: Entry) => void;
  onSell: () => void;
}

/** What to do next, the best plan from where the ship is, and each leg that has become worse. */
export function RunAdvice({ run, onDeal, onSell }: RunAdviceProps) {
  const quotesOf = useQuotesOf();
  const { set } = useLegStatus();
  const { offer, searching, take } = useReplan(run);
  const next = nextAction(run, quotesOf);
  const drifts = run.legs.flatMap((leg) => {
    const drift = driftOf(leg, quotesOf(leg.commodityId));
    return drift ? { leg, drift } : [];
  });
  const blocked = drifts.find(({ leg, drift }) => leg === next?.leg && drift.scu === 0);
  const wayOut = (leg: Leg) =>
    leg.status === 'bought'
      ? { label: 'Better buyers', onPress: onSell }
      : { label: 'Defer it', onPress: () => set(leg, 'deferred') };
  const better = offer && {
    title: `Best plan from here: ${signed(offer.gain)}`,
    message: offer.label,
    action: { label: 'Take new plan', onPress: () => announced('The run has a new plan', take()) },
  };

  return (
    <>
      {next && blocked ? (
        <BlockedStepCard
          next={next}
          advice={better ?? { action: wayOut(next.leg) }}
          searching={searching}
          onDeal={onDeal}
        />
      ) : (
        <>
          <NextStepCard run={run} onDeal={onDeal} />
          {better && (
            <Notice {...better} tone={offer.gain > 0 ? 'good' : 'info'} icon="git-branch-outline" />
          )}
        </>
      )}
      {drifts
        .filter((each) => each !== blocked)
        .map(({ leg, drift }) => (
          <Notice
            key={leg.id}
            tone="warn"
            title={`${leg.commodityName} now earns less`}
            message={driftLabel(leg, drift)}
            action={wayOut(leg)}
          />
        ))}
    </>
  );
}
