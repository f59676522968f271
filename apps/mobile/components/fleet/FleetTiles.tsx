import { holdOfFleet, type KnownSum } from '@companion/rules/fleet';
import { counted, figure, orUnknown, scu } from '@companion/shared/format';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import type { Fleet } from '@/lib/fleet/hooks';
import { crewRange } from '@/lib/fleet/words';

const gapIn = ({ sum, unknown }: KnownSum) =>
  sum !== null && unknown > 0 ? `Unknown for ${counted(unknown, 'ship')}` : undefined;

export function FleetTiles({ ships, totals }: Fleet) {
  const { cargoScu, crewMin, crewMax, hardpoints } = totals;
  const together = holdOfFleet(ships).cargoScu;
  return (
    <FigureTiles>
      <FigureTile
        label="Total cargo"
        icon="cube-outline"
        value={scu(cargoScu)}
        note={together < Math.floor(cargoScu) ? `${scu(together)} can fly together` : undefined}
      />
      <FigureTile label="Ships" icon="rocket-outline" tone="info" value={figure(totals.ships)} />
      <FigureTile
        label="Crew"
        icon="people-outline"
        tone="neutral"
        value={crewRange(crewMin.sum, crewMax.sum)}
        note={gapIn(crewMax)}
      />
      <FigureTile
        label="Hardpoints"
        icon="locate-outline"
        tone="warn"
        value={orUnknown(hardpoints.sum, figure)}
        note={gapIn(hardpoints)}
      />
    </FigureTiles>
  );
}
