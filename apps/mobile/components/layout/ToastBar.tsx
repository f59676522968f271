import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { dismissToast, useToast } from '@/lib/feedback/toast';
import { TOUCH_TARGET } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
/** Clears the tab bar and a page's footer buttons. */
const LIFT = 72;

/** Each toast enters the portal anew: above the sheets that are open, and beneath later ones. */
export function ToastBar() {
  const { colors } = useScheme();
  const { toast, clearance } = useToast();
  if (!toast) return null;
  const { id, message, action, failure } = toast;
  const dismiss = () => dismissToast(id);
  return (
    <Portal key={id}>
      <Snackbar
        visible
        role={failure ? 'alert' : 'status'}
        duration={action || failure ? LONG_MS : BRIEF_MS}
        action={
          action && {
            label: action.label,
            onPress: () => action.run(),
            contentStyle: styles.button,
          }
        }
        icon={() => <Icon name="close" color={colors.onInverse} />}
        iconAccessibilityLabel="Dismiss"
        onIconPress={dismiss}
        onDismiss={dismiss}
        wrapperStyle={[styles.place, { bottom: LIFT + clearance }]}
        style={styles.bar}
      >
        <Text variant="label" color={colors.onInverse}>
          {message}
        </Text>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center', maxWidth: 536 },
  bar: { alignItems: 'center' },
  button: { minHeight: TOUCH_TARGET },
});
