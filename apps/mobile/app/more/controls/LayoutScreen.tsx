import { inGroups, withGuards, type Tile, type TileGroup } from '@companion/rules/controls';
import { MAX_TILES } from '@companion/shared/controls';
import { useState } from 'react';
import { BindingsStatus } from '@/components/controls/BindingsStatus';
import { GroupPreview } from '@/components/controls/GroupPreview';
import { GROUP_CHOICES } from '@/components/controls/TileFields';
import { TileSheet } from '@/components/controls/TileSheet';
import { TileSorter } from '@/components/lazyGestures';
import { Inset } from '@/components/layout/Inset';
import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Choices } from '@/components/ui/Chip';
import { offerAllChangesAgain, useBindings } from '@/lib/controls/bindings';
import { NO_ROOM_TEXT, useTileChanges, useTiles } from '@/lib/controls/tiles';
import { ask } from '@/lib/feedback/question';
import { announce } from '@/lib/feedback/toast';
import { useFormFactor } from '@/lib/hooks/useFormFactor';

async function confirmAndReset(reset: () => Promise<boolean>) {
  const sure = await ask({
    title: 'Reset the built-in tiles?',
    message:
      'They all show again, in their first order and with the game’s default keys. Tiles that you added are kept.',
    yes: 'Reset tiles',
    destructive: true,
  });
  if (sure && (await reset())) await offerAllChangesAgain();
}

export function LayoutScreen() {
  const tiles = useTiles();
  const { twoPanes, short } = useFormFactor();
  const bindings = useBindings();
  const { resetBuiltIn } = useTileChanges();
  const [chosen, setGroup] = useState<TileGroup>();
  const group = chosen ?? 'power';
  const [editing, setEditing] = useState<{ tile?: Tile } | null>(null);
  const listed =
    inGroups(withGuards(tiles, bindings)).find((each) => each.group === group)?.tiles ?? [];
  const add = () =>
    tiles.length < MAX_TILES ? setEditing({}) : announce(NO_ROOM_TEXT, { failure: true });

  const list = (
    <TileSorter tiles={listed} onEdit={(tile) => setEditing({ tile })}>
      {tiles.length > 0 && listed.length === 0 && (
        <EmptyView
          icon="grid-outline"
          title="No tiles here yet"
          message="Add a tile for any key that you use in the game."
        />
      )}
      <BindingsStatus tiles={tiles} />
    </TileSorter>
  );

  return (
    <Page
      title="Layout editor"
      subtitle="Tap a tile to edit it, or drag its handle"
      fill
      footer={
        <>
          <Button
            label="Reset"
            mode="contained-tonal"
            tone="neutral"
            onPress={() => confirmAndReset(resetBuiltIn)}
          />
          <Button label="Add a tile" icon="add" onPress={add} grow={!twoPanes} />
        </>
      }
    >
      <Inset>
        <Choices
          label="Show group"
          options={GROUP_CHOICES}
          value={group}
          onChange={setGroup}
          scroll={short}
        />
      </Inset>
      <Panes share={0.56} left={list} right={twoPanes && <GroupPreview tiles={listed} />} />
      {editing && (
        <TileSheet
          tiles={tiles}
          tile={editing.tile}
          group={chosen ?? 'custom'}
          onSaved={setGroup}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
