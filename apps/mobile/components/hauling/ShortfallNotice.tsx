import { planHaul, type Shortfall } from '@companion/rules/hauling';
import { WHOLE_FLEET } from '@companion/shared/fleet';
import { scu } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useHold, useShipChoice } from '@/lib/fleet/hooks';
import { useContractChanges } from '@/lib/hauling/mutations';
import { putOnRoute } from '@/lib/hauling/preferences';
import type { Haul } from '@/lib/hauling/useHaul';
import { useHaulMap } from '@/lib/hauling/useHaulMap';
import { useHaulRequest } from '@/lib/hauling/useHaulPlan';
import { shortfallLine } from '@/lib/hauling/words';

/** Offers only the remedies that would change something. */
export function ShortfallNotice({ haul, shortfall }: { haul: Haul; shortfall: Shortfall }) {
  const { exceedsBy, cause, reason, canLeaveOut, split } = shortfall;
  const navigation = useNavigation();
  const { splitLoads } = useContractChanges();
  const [, chooseShip] = useShipChoice('haul');
  const map = useHaulMap();
  const byFleet = useHaulRequest(haul, useHold(WHOLE_FLEET));
  const fleetFits = byFleet && !planHaul(byFleet, map).shortfall;

  const remedies = [
    split && { label: 'Split into trips', onPress: () => splitLoads(split) },
    fleetFits && { label: 'Use the fleet', onPress: () => chooseShip(WHOLE_FLEET) },
    canLeaveOut && { label: 'Leave it out', onPress: () => putOnRoute(cause.id, false) },
    reason === 'leftOut' && { label: 'Put it back', onPress: () => putOnRoute(cause.id, true) },
    { label: 'Open it', onPress: () => navigation.navigate('Contract', { contractId: cause.id }) },
  ];
  return (
    <Column gap="sm">
      <Notice
        tone="bad"
        title={`Exceeds capacity by ${scu(exceedsBy)}`}
        message={shortfallLine(shortfall)}
      />
      <Row wrap>
        {remedies.map(
          (remedy) =>
            remedy && <Button key={remedy.label} grow mode="contained-tonal" {...remedy} />,
        )}
      </Row>
    </Column>
  );
}
