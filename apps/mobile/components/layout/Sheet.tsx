import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { askToDiscard } from '@/lib/feedback/question';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useUnloadGuard } from '@/lib/hooks/useUnloadGuard';
import { space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';
import { Overlay } from './Overlay';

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

/** A bottom sheet on a phone and a dialog on a tablet. Render it only while it is open. */
export function Sheet({ title, onClose, unsaved, fill, footer, children }: SheetProps) {
  const styles = useStyles();
  const { tablet } = useFormFactor();
  useUnloadGuard(!!unsaved);
  const close = async () => {
    if (!unsaved || (await askToDiscard())) onClose();
  };
  return (
    <Overlay label={title} maxWidth={600} centred={tablet} tall={fill} onDismiss={close}>
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={close} />
      </Row>
      {fill ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {!!footer && (
        <Row wrap gap="md" style={styles.footer}>
          {footer}
        </Row>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
