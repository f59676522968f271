import { driftOf, type Leg, type Run } from '@companion/rules/ledger';
import { signed } from '@companion/shared/format';
import { Notice } from '@/components/ui/Notice';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { announced } from '@/lib/ledger/useLedger';
import { useLegStatus } from '@/lib/runs/mutations';
import { useReplan } from '@/lib/runs/useReplan';
import { driftLabel } from '@/lib/runs/wording';

function DriftNotice({ leg, onSell }: { leg: Leg; onSell: () => void }) {
  const drift = driftOf(leg, useQuotesOf()(leg.commodityId));
  const { set } = useLegStatus(leg);
  if (!drift) return null;
  return (
    <Notice
      tone="warn"
      title={`${leg.commodityName} now earns less`}
      message={driftLabel(leg, drift)}
      action={
        leg.status === 'bought'
          ? { label: 'Better buyers', onPress: onSell }
          : { label: 'Defer it', onPress: () => set('deferred') }
      }
    />
  );
}

/** The best plan from where the ship is, and each open leg that has become clearly worse. */
export function RunAdvice({ run, onSell }: { run: Run; onSell: () => void }) {
  const { offer, take } = useReplan(run);
  return (
    <>
      {offer && (
        <Notice
          tone={offer.gain > 0 ? 'good' : 'info'}
          icon="git-branch-outline"
          title={`Best plan from here: ${signed(offer.gain)}`}
          message={offer.label}
          action={{
            label: 'Take new plan',
            onPress: () => announced('The run has a new plan', take()),
          }}
        />
      )}
      {run.legs.map((leg) => (
        <DriftNotice key={leg.id} leg={leg} onSell={onSell} />
      ))}
    </>
  );
}
