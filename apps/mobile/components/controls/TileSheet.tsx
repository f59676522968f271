import {
  BLANK_TILE,
  builtInFormSchema,
  dangerOf,
  tileFormSchema,
  type Tile,
  type TileForm,
  type TileGroup,
} from '@companion/rules/controls';
import { combinationText } from '@companion/shared/controls';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { SelectField } from '@/components/forms/SelectField';
import { FormText } from '@/components/forms/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { useBindings } from '@/lib/controls/bindings';
import { useTileChanges } from '@/lib/controls/tiles';
import { KeyPicker } from './KeyPicker';
import { TileFace } from './TileFace';
import { TileFields } from './TileFields';

const PREVIEW = { width: 132, height: 124 };

interface TileSheetProps {
  tiles: readonly Tile[];
  /** The tile to edit. Without one, a new tile is added to `group`. */
  tile?: Tile;
  group: TileGroup;
  onSaved: (group: TileGroup) => void;
  onClose: () => void;
}

export function TileSheet({ tiles, tile, group, onSaved, onClose }: TileSheetProps) {
  const { add, edit, remove } = useTileChanges();
  const form = useForm<TileForm>({
    resolver: zodResolver(tile?.builtIn ? builtInFormSchema : tileFormSchema),
    defaultValues: tile ?? { ...BLANK_TILE, group },
  });
  const { errors, isDirty, isSubmitted } = useFormState({ control: form.control });
  const [picking, setPicking] = useState(false);
  const draft = useWatch({ control: form.control }) as TileForm;
  const danger = dangerOf(tiles, useBindings())(draft.keys);

  function change(values: Partial<TileForm>) {
    for (const name of Object.keys(values) as (keyof TileForm)[]) {
      form.setValue(name, values[name]!, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  const save = form.handleSubmit(async (values) => {
    // Stored, so that the guard also holds when the game's bindings cannot be read.
    const guarded = { ...values, guarded: values.guarded || danger !== null };
    if (!(await (tile ? edit([{ ...guarded, id: tile.id }]) : add(guarded)))) return;
    onSaved(values.group);
    onClose();
  });

  const discard = async () => tile && (await remove(tile)) && onClose();

  return (
    <Sheet
      title={tile ? 'Edit tile' : 'New tile'}
      onClose={onClose}
      unsaved={isDirty}
      footer={
        <>
          {tile && !tile.builtIn && (
            <Button label="Delete" mode="contained-tonal" tone="bad" onPress={discard} />
          )}
          <Button label="Save tile" onPress={save} grow />
        </>
      }
    >
      <Row gap="lg">
        <Column grow>
          <FormText control={form.control} name="label" label="Label" />
          <SelectField
            label="Keys"
            value={combinationText(draft.keys)}
            error={errors.keys?.message}
            onPress={() => setPicking(true)}
          />
        </Column>
        <Column aria-hidden>
          <TileFace
            tile={{ ...draft, label: draft.label || 'Label', guarded: draft.guarded || !!danger }}
            size={PREVIEW}
            caption={draft.keys.length === 0 ? 'No key yet' : undefined}
          />
        </Column>
      </Row>
      <TileFields tile={draft} danger={danger} onChange={change} />
      {picking && (
        <KeyPicker
          keys={draft.keys}
          onChange={(keys) => change({ keys })}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
