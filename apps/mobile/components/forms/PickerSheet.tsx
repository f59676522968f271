import { searchOver, type SearchText } from '@companion/shared/search';
import { useMemo, useState, type ReactNode } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow, type ItemRowProps } from '@/components/data/ItemRow';
import { Inset } from '@/components/layout/Inset';
import { Sheet } from '@/components/layout/Sheet';
import { NoMatches } from '@/components/ui/EmptyView';
import { SearchField } from './SearchField';

interface PickerSheetProps<Item> {
  title: string;
  searchLabel?: string;
  /** Keep this and `textOf` stable between renders: the search index is built from them. */
  items: readonly Item[];
  textOf: (item: Item) => SearchText;
  keyOf: (item: Item) => string;
  rowOf: (item: Item) => ItemRowProps;
  /** Under the search field: filter chips, or a row that takes the text as typed. */
  above?: (typed: string) => ReactNode;
  /** Called after `onClose`. */
  onPick: (item: Item) => unknown;
  onClose: () => void;
}

function Picker<Item>(props: PickerSheetProps<Item>) {
  const { searchLabel = 'Search', items, textOf, keyOf, rowOf, onPick, onClose } = props;
  const [typed, setTyped] = useState('');
  const search = useMemo(() => searchOver(items, textOf), [items, textOf]);
  const found = useMemo(() => search(typed), [search, typed]);

  function pick(item: Item) {
    onClose();
    onPick(item);
  }

  return (
    <>
      <Inset>
        <SearchField
          label={searchLabel}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => typed && found[0] !== undefined && pick(found[0])}
          autoFocus
        />
        {props.above?.(typed)}
      </Inset>
      <ItemList
        dense
        items={found}
        topOn={typed}
        keyOf={keyOf}
        render={(item) => <ItemRow bare {...rowOf(item)} onPress={() => pick(item)} />}
        empty={<NoMatches />}
      />
    </>
  );
}

/** A searchable list in a sheet. Render it only while it is open. */
export function PickerSheet<Item>(props: PickerSheetProps<Item>) {
  return (
    <Sheet title={props.title} onClose={props.onClose} fill>
      <Picker {...props} />
    </Sheet>
  );
}
