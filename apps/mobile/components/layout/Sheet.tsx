import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '@/components/ui/Action';
import { Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
import { askToDiscard } from '@/lib/feedback/question';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useUnloadGuard } from '@/lib/hooks/useUnloadGuard';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { Backdrop } from './Backdrop';
import { Overlays } from './Overlays';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing asks first. */
  unsaved?: boolean;
  /** As tall as it can be, with children that do their own scrolling. */
  fill?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on a tablet. Render it only while it is open. iOS shows
 * a second sheet only if it is rendered inside the first.
 */
export function Sheet({ title, onClose, unsaved, fill, footer, children }: SheetProps) {
  const styles = useStyles();
  const { tablet } = useFormFactor();
  const insets = useSafeAreaInsets();
  useUnloadGuard(!!unsaved);
  const close = async () => {
    if (!unsaved || (await askToDiscard())) onClose();
  };
  return (
    <Backdrop label={title} onDismiss={close}>
      <View style={[styles.place, tablet && styles.centred, { paddingTop: insets.top + space.lg }]}>
        <View
          style={[
            styles.sheet,
            tablet ? styles.dialog : { paddingBottom: insets.bottom },
            fill && styles.fill,
          ]}
        >
          <Row style={styles.header}>
            <Txt role="heading" aria-level={2} kind="heading" grow>
              {title}
            </Txt>
            <IconAction icon="close" label="Close" onPress={close} />
          </Row>
          {fill ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {!!footer && (
            <Row gap="md" style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </View>
      <Overlays />
    </Backdrop>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', padding: space.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    overflow: 'hidden',
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: colors.card,
  },
  dialog: { maxHeight: 760, borderRadius: corner.lg },
  fill: { flexGrow: 1, flexBasis: 0 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
