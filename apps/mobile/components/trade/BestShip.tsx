import { signed, scu } from '@companion/shared/format';
import type { Hold } from '@companion/shared/fleet';
import { ItemRow } from '@/components/data/ItemRow';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { rankingUnit } from '@/lib/trade/filters';
import type { Found } from '@/lib/trade/search';
import { useShipEarnings } from '@/lib/trade/useShipEarnings';
import { Strip } from './Strip';

const LISTED_SHIPS = 5;

interface BestShipProps {
  found: Found<Hold> | undefined;
  /** A ranking, where there is room for more than one line. */
  listed: boolean;
  onShip: (shipId: string) => void;
}

/** Which owned ship earns most from this start. */
export function BestShip({ found, listed, onShip }: BestShipProps) {
  const { wanted, earnings, current } = useShipEarnings(found);
  if (!wanted) return null;
  const inUse = found?.query.ship.shipId;
  const unit = rankingUnit(found?.query.options?.rankBy);
  const [best] = earnings;

  if (listed) {
    if (!best) return null;
    return (
      <Section title="Best ship from this start">
        <Card flush aria-busy={!current}>
          {earnings.slice(0, LISTED_SHIPS).map(({ hold, earns }) => (
            <ItemRow
              key={hold.shipId}
              bare
              title={hold.name}
              detail={scu(hold.cargoScu)}
              figure={earns > 0 ? signed(earns) + unit : 'No route'}
              figureTone={earns > 0 ? 'good' : 'neutral'}
              selected={hold.shipId === inUse}
              onPress={() => onShip(hold.shipId!)}
            />
          ))}
        </Card>
      </Section>
    );
  }

  if (!best || best.earns <= 0) {
    const title = best ? 'None has a route' : 'Comparing your ships';
    return <Strip icon="trophy-outline" label="Best ship from this start" title={title} />;
  }
  const other = best.hold.shipId !== inUse;
  return (
    <Strip
      icon="trophy-outline"
      label={`Best ship from this start: ${signed(best.earns)}${unit}`}
      title={best.hold.name}
      action={other ? 'Switch' : undefined}
      onPress={other ? () => onShip(best.hold.shipId!) : undefined}
    />
  );
}
