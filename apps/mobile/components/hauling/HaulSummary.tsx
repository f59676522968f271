import { figure, scu } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Toggle } from '@/components/forms/Toggle';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFreeHold } from '@/lib/cargo/hooks';
import { usePreference } from '@/lib/db/preferences';
import { wantsShortestPreference } from '@/lib/hauling/preferences';
import type { PlannedHaul } from '@/lib/hauling/useHaulPlan';
import { outlookLine, savingLine, visitsLine } from '@/lib/hauling/words';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { ShortfallNotice } from './ShortfallNotice';

export function TradeCargoNotice({ hold }: Pick<PlannedHaul, 'hold'>) {
  const navigation = useNavigation();
  const free = useFreeHold(hold);
  if (!hold || !free || free.cargoScu === hold.cargoScu) return null;
  return (
    <Notice
      title={`Trade cargo takes ${scu(hold.cargoScu - free.cargoScu)} of the hold`}
      action={{ label: 'Cargo Notes', onPress: () => navigation.navigate('CargoNotes') }}
    />
  );
}

/** What stands above the visits: any obstacle, the totals and the choice of order. */
export function HaulSummary({ haul, hold, plan, shortest }: PlannedHaul) {
  const openTab = useOpenTab();
  const [wantsShortest, setWantsShortest] = usePreference(wantsShortestPreference);
  if (plan.shortfall) return <ShortfallNotice haul={haul} shortfall={plan.shortfall} />;
  return (
    <>
      {!hold && (
        <Notice
          tone="warn"
          title="No ship yet, so capacity is not checked"
          action={{ label: 'Add a ship', onPress: () => openTab('Fleet') }}
        />
      )}
      {hold && plan.oversizeBoxScu !== null && (
        <Notice
          tone="warn"
          title={`Boxes of ${scu(plan.oversizeBoxScu)} are too big for ${hold.name}`}
        />
      )}
      <FigureTiles>
        <FigureTile
          label="Peak load"
          icon="cube-outline"
          value={scu(plan.peakScu)}
          note={hold ? `of ${scu(plan.holdScu)}` : undefined}
        />
        <FigureTile
          label="Stops left"
          icon="flag-outline"
          tone="info"
          value={figure(plan.stopsLeft)}
          note={visitsLine(plan)}
        />
      </FigureTiles>
      <Text variant="label">{outlookLine(plan)}</Text>
      <Toggle
        label="Shortest order"
        hint={savingLine(plan, shortest)}
        value={wantsShortest}
        onChange={setWantsShortest}
      />
    </>
  );
}
