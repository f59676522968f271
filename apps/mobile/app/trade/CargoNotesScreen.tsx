import { entryFor, type Entry } from '@companion/rules/ledger';
import { useState } from 'react';
import { CargoList } from '@/components/cargo/CargoList';
import { Page } from '@/components/layout/Page';
import { DealSheet } from '@/components/ledger/DealSheet';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCargo } from '@/lib/cargo/hooks';
import { useFleet } from '@/lib/fleet/hooks';

export function CargoNotesScreen() {
  const cargo = useCargo();
  const shipId = useFleet().active?.id ?? null;
  const [note, setNote] = useState<Entry>();
  const add = () =>
    setNote(entryFor('note', { shipId, commodityId: '', commodityName: '', scu: 0 }));
  const any = !!cargo?.length;
  return (
    <>
      <Page
        title="Cargo Notes"
        fill={any}
        actions={
          any && (
            <>
              <RefreshPrices />
              <Button icon="add" label="Add" onPress={add} />
            </>
          )
        }
      >
        {!cargo && <Skeleton />}
        {any && <CargoList cargo={cargo} />}
        {cargo && !any && (
          <EmptyView
            icon="cube-outline"
            title="No cargo noted"
            message="What you buy on a run shows here. Note anything else that you carry, and see who pays most for it."
            action={{ label: 'Add cargo', onPress: add }}
          />
        )}
      </Page>
      {note && <DealSheet deal={note} onClose={() => setNote(undefined)} />}
    </>
  );
}
