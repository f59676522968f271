import { counted } from '@companion/shared/format';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import type { useTicking } from '@/lib/hauling/useTicking';
import { space } from '@/lib/theme/tokens';
import { VisitStep } from './VisitStep';

/** With more done visits than this, the list opens with them folded away. */
const FEW_VISITS = 2;

/** A tick makes a new plan, in which few visits differ. */
const KeptVisitStep = memo(
  VisitStep,
  (before, after) => replaceEqualDeep(before, after) === before,
);

interface VisitListProps extends ReturnType<typeof useTicking> {
  header: ReactNode;
  footer: ReactNode;
}

/** Not an `ItemList`, whose recycled rows a screen reader or the Tab key would meet out of order. */
export function VisitList({
  plan: { visits, next, holdScu },
  header,
  footer,
  ...handlers
}: VisitListProps) {
  const [folded, setFolded] = useState(next > FEW_VISITS ? next : 0);
  if (next < folded) setFolded(next);
  return (
    <FlatList
      data={visits.slice(folded)}
      keyExtractor={({ stops }) => stops[0]!.stop.id}
      renderItem={({ item, index }) => {
        const at = folded + index;
        return (
          <KeptVisitStep
            visit={item}
            number={at + 1}
            state={at < next ? 'done' : at === next ? 'current' : 'ahead'}
            first={index === 0}
            last={at === visits.length - 1}
            holdScu={holdScu}
            {...handlers}
          />
        );
      }}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {folded > 0 && (
            <Button
              mode="text"
              label={`Show ${counted(folded, 'earlier visit')}`}
              onPress={() => setFolded(0)}
            />
          )}
        </Column>
      }
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      contentContainerStyle={styles.content}
      initialNumToRender={5}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 760, padding: space.lg, paddingTop: space.xs },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
