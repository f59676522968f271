import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { WhileInFront } from '@/components/layout/WhileInFront';
import { KeyboardAwareScrollView } from '@/lib/device';
import { Box, Column } from '@/components/ui/Flex';
import { space } from '@/lib/theme/tokens';

interface ItemListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  render: (item: Item, index: number) => ReactElement | null;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement | null;
  /** The header has a text field, which must stay above the keyboard. */
  typing?: boolean;
  /** No gaps or margins, for bare rows. */
  dense?: boolean;
  /** Scrolls back to the top when this changes, as a search's text does. */
  topOn?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** Points drawn beyond each edge. Every row out of sight delays those in sight. */
const DRAW_AHEAD = 75;

/** FlashList would draw a new list two rows at a time, and lay the page out after each. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const Gap = () => <Box style={styles.gap} />;

/** A virtual list that fills its parent. Rows are recycled, so keep no state inside them. */
export function ItemList<Item>(props: ItemListProps<Item>) {
  const { items, keyOf, render, header, footer, empty, typing, dense, topOn, ref, ...rest } = props;
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => list.current!);
  useEffect(() => {
    if (topOn !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topOn]);
  return (
    <WhileInFront>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => render(item, index)}
        ItemSeparatorComponent={dense ? undefined : Gap}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
        ListEmptyComponent={empty}
        contentContainerStyle={dense ? undefined : styles.content}
        // Otherwise a re-ranked list would scroll to follow the row that used to be first.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        renderScrollComponent={typing ? KeyboardAwareScrollView : undefined}
        // Without it, a plain ScrollView on web reports only the start and the end of a scroll.
        scrollEventThrottle={1}
        drawDistance={DRAW_AHEAD}
        overrideProps={FIRST_DRAW}
        {...rest}
      />
    </WhileInFront>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  gap: { height: space.sm },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
