import type { OwnedShip } from '@companion/shared/fleet';
import { useIsFocused } from '@react-navigation/native';
import { ShipButtons, ShipEditor } from '@/components/fleet/ShipEditor';
import { Page } from '@/components/layout/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import { useFleet } from '@/lib/fleet/hooks';
import { useShipForm } from '@/lib/fleet/useShipForm';
import { shipSubtitle } from '@/lib/fleet/words';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

function ShipPage({ ship, active }: { ship: OwnedShip; active: boolean }) {
  const form = useShipForm(ship, () => leave());
  const leave: () => void = useLeaveGuard(form.unsaved);
  return (
    <Page
      title={ship.name}
      subtitle={(active ? 'Active ship · ' : '') + shipSubtitle(ship)}
      footer={<ShipButtons form={form} />}
    >
      <ShipEditor ship={ship} form={form} />
    </Page>
  );
}

export function ShipScreen({ route }: ScreenProps<'Ship'>) {
  const openTab = useOpenTab();
  const { ships, active, loaded } = useFleet();
  const focused = useIsFocused();
  const ship = ships.find(({ id }) => id === route.params.shipId);
  if (ship) return <ShipPage key={ship.id} ship={ship} active={ship === active} />;
  return (
    <Page title="Ship">
      {loaded && focused && (
        <EmptyView
          icon="rocket-outline"
          title="This ship is not in your fleet"
          action={{ label: 'Open Fleet', onPress: () => openTab('Fleet') }}
        />
      )}
    </Page>
  );
}
