import type { OwnedShip } from '@companion/shared/fleet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { UnpairedPageNotice } from '@/components/bridge/UnpairedPageNotice';
import { ItemList } from '@/components/data/ItemList';
import { EmptyFleet } from '@/components/fleet/EmptyFleet';
import { FleetTiles } from '@/components/fleet/FleetTiles';
import { HullPicker } from '@/components/fleet/HullPicker';
import { ShipPane } from '@/components/fleet/ShipPane';
import { ShipRow } from '@/components/fleet/ShipRow';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { MarketBanners } from '@/components/market/MarketBanners';
import { UexCredit } from '@/components/market/UexCredit';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { askToDiscard } from '@/lib/feedback/question';
import { useAddShip } from '@/lib/fleet/mutations';
import { useFleet } from '@/lib/fleet/hooks';
import { setActiveShip } from '@/lib/fleet/store';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useHulls } from '@/lib/market/hooks';

export function FleetScreen() {
  const navigation = useNavigation();
  const fleet = useFleet();
  const addShip = useAddShip();
  const hulls = useHulls();
  const [adding, setAdding] = useState(false);
  // A form with unsaved input keeps its pane, even if the active ship or the width changes.
  const [editingId, setEditingId] = useState<string | null>(null);
  const twoPanes = useFormFactor().twoPanes || editingId !== null;
  const shown = fleet.ships.find(({ id }) => id === editingId) ?? fleet.active;

  async function open(ship: OwnedShip) {
    if (editingId !== null && editingId !== ship.id) {
      if (!(await askToDiscard())) return;
      setEditingId(null);
    }
    void setActiveShip(ship.id);
    if (!twoPanes) navigation.navigate('Ship', { shipId: ship.id });
  }

  const list = (
    <ItemList
      items={fleet.ships}
      extraData={fleet}
      keyOf={({ id }) => id}
      render={(ship) => (
        <ShipRow
          key={ship.id}
          ship={ship}
          active={ship === fleet.active}
          onPress={() => open(ship)}
        />
      )}
      header={
        <>
          <UnpairedPageNotice />
          <MarketBanners lists={[hulls]} />
          <FleetTiles {...fleet} />
        </>
      }
      footer={
        <>
          <Text variant="small" tone="muted" center>
            Tap a ship to make it active. Swipe left to delete.
          </Text>
          <UexCredit />
        </>
      }
    />
  );
  const pane = shown && <ShipPane key={shown.id} ship={shown} onEditing={setEditingId} />;

  return (
    <Page
      fill
      title="Fleet"
      subtitle={fleet.active ? `Flying ${fleet.active.name}` : 'No ships yet'}
      actions={
        <Button mode="contained-tonal" icon="add" label="Add" onPress={() => setAdding(true)} />
      }
    >
      {shown && <Panes left={list} right={twoPanes && pane} share={0.48} />}
      {fleet.loaded && !shown && (
        <Scroller wide>
          <UnpairedPageNotice />
          <EmptyFleet onAdd={() => setAdding(true)} />
        </Scroller>
      )}
      {adding && <HullPicker onPick={addShip} onClose={() => setAdding(false)} />}
    </Page>
  );
}
