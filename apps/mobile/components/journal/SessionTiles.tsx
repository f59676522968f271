import { figure } from '@companion/shared/format';
import type { SessionTotals } from '@companion/shared/journal';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';

const UNKNOWN = 'Not logged yet';

export function SessionTiles({ place, ship, earned, spent }: SessionTotals) {
  const where = place?.name.replace(/^an? \w/, (start) => `A${start.slice(1)}`);
  return (
    <FigureTiles>
      <FigureTile label="Where I am" value={where ?? UNKNOWN} icon="location-outline" tone="info" />
      <FigureTile label="My ship" value={ship ?? UNKNOWN} icon="rocket-outline" tone="info" />
      <FigureTile
        label="Earned"
        value={figure(earned)}
        note="aUEC logged this session"
        icon="trending-up-outline"
      />
      <FigureTile
        label="Spent"
        value={figure(spent)}
        note="aUEC logged this session"
        icon="trending-down-outline"
        tone="warn"
      />
    </FigureTiles>
  );
}
