import { scu } from '@companion/shared/format';
import { HaulRoute } from '@/components/hauling/HaulRoute';
import { Page } from '@/components/layout/Page';
import { useHold } from '@/lib/fleet/hooks';
import type { ScreenProps } from '@/lib/navigation/routes';

/** Without a ship, the route is for the active one. */
export function HaulRouteScreen({ route }: ScreenProps<'HaulRoute'>) {
  const ship = route.params?.ship ?? null;
  const hold = useHold(ship);
  return (
    <Page title="Haul route" subtitle={hold ? `${hold.name} · ${scu(hold.cargoScu)}` : undefined}>
      <HaulRoute ship={ship} />
    </Page>
  );
}
