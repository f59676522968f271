import { gainFromLifting } from '@companion/rules/trade';
import { signed } from '@companion/shared/format';
import { useMemo } from 'react';
import { filterName, rankingUnit, switchOff } from '@/lib/trade/filters';
import { indexOf, type Found } from '@/lib/trade/search';
import { useAfterthought } from '@/lib/trade/useAfterthought';
import { Strip } from './Strip';

function* weigh({ market, query, routes }: Found) {
  return yield* gainFromLifting(yield* indexOf(market), query, routes[0]);
}

/** What Legal only and Same system cost. */
export function LiftingLine({ found }: { found: Found }) {
  const { legalOnly, sameSystem, rankBy } = found.query.options ?? {};
  const wanted = (legalOnly || sameSystem) && found.routes.length > 0;
  const start = useMemo(() => (wanted ? () => weigh(found) : null), [wanted, found]);
  const { result } = useAfterthought(start);
  if (!wanted) return null;
  if (!result) {
    const title =
      result === null ? 'Lifting them would earn no more' : 'Working out what they cost';
    return <Strip icon="shield-checkmark-outline" label="Safety filters" title={title} />;
  }
  const risks = [
    result.route.illegal && 'contraband',
    result.route.lawless && 'lawless space',
  ].filter(Boolean);
  return (
    <Strip
      icon="shield-checkmark-outline"
      label={`Without ${result.filters.map(filterName).join(' and ')}`}
      title={[`${signed(result.gain)}${rankingUnit(rankBy)}`, ...risks].join(', ')}
      action="Lift"
      onPress={() => switchOff(result.filters)}
    />
  );
}
