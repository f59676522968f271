import { boxesOf, scuOf, type Leg } from '@companion/rules/ledger';
import { dotted, scu } from '@companion/shared/format';
import { Text } from '@/components/ui/Text';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { boxesLabel, boxWarning } from '@/lib/trade/wording';

/** The boxes to pick at the kiosk, hull by hull for a fleet. */
export function LegLoads({ leg }: { leg: Leg }) {
  const quotesOf = useQuotesOf();
  const loads = leg.loads.filter((load) => load.scu > 0);
  return (
    <>
      {loads.map((load) => {
        const plan = boxesOf(leg, load, quotesOf);
        const [boxes, warning] = [boxesLabel(plan), boxWarning(plan)];
        return (
          <Text key={load.shipId} variant="small" tone={warning ? 'warn' : 'muted'}>
            {dotted(
              leg.shares.length > 0
                ? dotted(`${load.name}: ${scu(load.scu)}`, boxes)
                : boxes && `In ${boxes}`,
              warning,
            )}
          </Text>
        );
      })}
      {scuOf(loads) < leg.scu && (
        <Text variant="small" tone="warn">
          {`Cut from ${scu(leg.scu)}, to leave room for the cargo aboard.`}
        </Text>
      )}
    </>
  );
}
