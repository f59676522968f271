import {
  asPlanned,
  driftOf,
  nextAction,
  type Entry,
  type Leg,
  type Run,
} from '@companion/rules/ledger';
import { dotted, signed } from '@companion/shared/format';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { announced } from '@/lib/ledger/useLedger';
import { useRunChanges } from '@/lib/runs/mutations';
import { useReplan } from '@/lib/runs/useReplan';
import { detourLabel, driftLabel, statusLabel } from '@/lib/runs/wording';
import { NextStepCard } from './NextStepCard';
import { StepCard } from './StepCard';

interface RunAdviceProps {
  run: Run;
  onDeal: (deal: Entry) => void;
  onSell: () => void;
}

/** What to do next, the best plan from where the ship is, and each leg that has become worse. */
export function RunAdvice({ run, onDeal, onSell }: RunAdviceProps) {
  const quotesOf = useQuotesOf();
  const { setStatus } = useRunChanges();
  const { offer, searching, take } = useReplan(run);
  const next = nextAction(run, quotesOf);
  const drifts = run.legs.flatMap((leg) => {
    const drift = driftOf(leg, quotesOf(leg.commodityId));
    return drift ? { leg, drift } : [];
  });
  const blocked = drifts.find(({ leg, drift }) => leg === next?.leg && drift.scu === 0);
  const defer = (leg: Leg) => announced(statusLabel(leg, 'deferred'), setStatus(leg, 'deferred'));
  const wayOut = (leg: Leg) =>
    leg.status === 'bought'
      ? { label: 'Better buyers', onPress: onSell }
      : { label: 'Defer it', onPress: () => defer(leg) };
  const detour = offer && detourLabel(offer);
  const better = offer && {
    title: `Best plan from here: ${signed(offer.gain)}`,
    message: dotted(offer.label, detour && `${detour} more flying`),
    action: { label: 'Take new plan', onPress: () => announced('The run has a new plan', take()) },
  };

  return (
    <>
      {next && blocked ? (
        <StepCard
          blocked
          title={`${next.terminalName} ${next.kind === 'buy' ? 'has no' : 'won’t buy'} ${next.leg.commodityName}`}
          action={{ ...(better?.action ?? wayOut(next.leg)), loading: searching }}
          onAdjust={() => onDeal(asPlanned(next))}
        >
          <Text variant="strong" tone={better ? 'good' : 'muted'}>
            {better?.title ??
              (searching ? 'Looking for another plan' : 'No better plan within your filters')}
          </Text>
          {better && <Text>{better.message}</Text>}
        </StepCard>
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
