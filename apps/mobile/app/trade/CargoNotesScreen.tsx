import type { CargoNote } from '@companion/shared/runs';
import { useState } from 'react';
import { CargoList } from '@/components/cargo/CargoList';
import { CargoSheet } from '@/components/cargo/CargoSheet';
import { Page } from '@/components/layout/Page';
import { RefreshPrices } from '@/components/trade/RefreshPrices';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCargoNotes } from '@/lib/cargo/hooks';

export function CargoNotesScreen() {
  const notes = useCargoNotes().data;
  const [editing, setEditing] = useState<CargoNote | 'new' | null>(null);
  const add = () => setEditing('new');
  const any = !!notes?.length;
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
        {!notes && <Skeleton />}
        {any && <CargoList notes={notes} onEdit={setEditing} />}
        {notes && !any && (
          <EmptyView
            icon="cube-outline"
            title="No cargo noted"
            message="Note what you carry, and see who pays most for it."
            action={{ label: 'Add cargo', onPress: add }}
          />
        )}
      </Page>
      {editing && (
        <CargoSheet
          note={editing === 'new' ? null : editing}
          notes={notes ?? []}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
