import { driftOf } from '@companion/rules/runs';
import type { Leg } from '@companion/shared/runs';
import { Notice } from '@/components/ui/Notice';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { driftLabel } from '@/lib/runs/wording';

/** A warning for each open leg that newer prices have made clearly worse. */
export function DriftNotices(props: { legs: readonly Leg[]; onBuyers: (leg: Leg) => void }) {
  const quotesOf = useQuotesOf();
  return props.legs.map((leg) => {
    const drift = driftOf(leg, quotesOf(leg.commodityId));
    if (!drift) return null;
    return (
      <Notice
        key={leg.id}
        tone="warn"
        title={`${leg.commodityName} now earns less`}
        message={driftLabel(leg, drift)}
        action={{ label: 'Better buyers', onPress: () => props.onBuyers(leg) }}
      />
    );
  });
}
