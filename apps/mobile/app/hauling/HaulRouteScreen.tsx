import { scu } from '@companion/shared/format';
import { HaulRoute } from '@/components/hauling/HaulRoute';
import { Page } from '@/components/layout/Page';
import { useHaulHold } from '@/lib/hauling/useHaulPlan';

export function HaulRouteScreen() {
  const hold = useHaulHold();
  return (
    <Page
      title="Haul route"
      subtitle={hold ? `${hold.name} · ${scu(hold.cargoScu)}` : undefined}
      fill
    >
      <HaulRoute />
    </Page>
  );
}
