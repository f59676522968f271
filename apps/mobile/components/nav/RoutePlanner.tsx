import type { Atlas } from '@companion/market/atlas';
import type { OwnedShip } from '@companion/shared/fleet';
import { useNavigation } from '@react-navigation/native';
import { ShipField } from '@/components/fleet/ShipField';
import { SystemMap } from '@/components/map/SystemMap';
import { LocationField } from '@/components/market/LocationField';
import { MarketGate } from '@/components/market/MarketGate';
import { IconButton } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { usePreference } from '@/lib/db/preferences';
import { useShip, type useShipChoice } from '@/lib/fleet/hooks';
import { useTravelTable } from '@/lib/market/hooks';
import { destinationPreference, originPreference } from '@/lib/nav/preferences';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { FlightSummary } from './FlightSummary';

const ENDS = ['station', 'planet', 'moon', 'terminal'] as const;

interface OutcomeProps {
  atlas: Atlas;
  ship: OwnedShip | null;
  fromId: string | null;
  toId: string | null;
}

function Outcome({ atlas, ship, fromId, toId }: OutcomeProps) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  if (!ship) {
    return (
      <EmptyView
        icon="rocket-outline"
        title="Add a ship first"
        message="The plan draws fuel from your ship’s own tank."
        action={{ label: 'Go to Fleet', onPress: () => openTab('Fleet') }}
      />
    );
  }
  const { fuelQuantumCapacity: tankScu, fuelPerGm: scuPerGm } = ship;
  if (tankScu === null || scuPerGm === null) {
    const missing = [tankScu === null && 'tank size', scuPerGm === null && 'fuel rate'];
    return (
      <EmptyView
        icon="help-circle-outline"
        tone="warn"
        title={`Unknown ${missing.filter(Boolean).join(' and ')}`}
        message={`Enter what the game shows for ${ship.name} to plan its fuel.`}
        action={{
          label: 'Enter figures',
          onPress: () => navigation.navigate('Ship', { shipId: ship.id }),
        }}
      />
    );
  }
  if (!fromId || !toId || !atlas.byId(fromId) || !atlas.byId(toId)) {
    return (
      <>
        <SystemMap stopIds={[fromId, toId].filter((id) => id !== null)} />
        <EmptyView icon="navigate-outline" title="Choose an origin and a destination" />
      </>
    );
  }
  const drive = { tankScu, scuPerGm };
  return <FlightSummary atlas={atlas} ship={ship} flight={{ fromId, toId, drive }} />;
}

interface RoutePlannerProps {
  atlas: Atlas;
  shipChoice: ReturnType<typeof useShipChoice>;
}

export function RoutePlanner({ atlas, shipChoice: [choice, choose] }: RoutePlannerProps) {
  const [fromId, setFromId] = usePreference(originPreference);
  const [toId, setToId] = usePreference(destinationPreference);
  const ship = useShip(choice);
  const distances = useTravelTable();
  return (
    <>
      <Card>
        <Row gap="xs">
          <Column grow>
            <LocationField label="Origin" kinds={ENDS} value={fromId} onChange={setFromId} />
            <LocationField label="Destination" kinds={ENDS} value={toId} onChange={setToId} />
          </Column>
          <IconButton
            icon="swap-vertical-outline"
            label="Swap origin and destination"
            onPress={() => Promise.all([setFromId(toId), setToId(fromId)])}
          />
        </Row>
        <ShipField icon="rocket-outline" value={choice} onChange={choose} />
      </Card>
      <MarketGate lists={[distances]} banners={false}>
        <Outcome atlas={atlas} ship={ship} fromId={fromId} toId={toId} />
      </MarketGate>
    </>
  );
}
