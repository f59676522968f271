import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Row } from '@/components/ui/Flex';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { Icon } from '@/components/ui/Icon';
import { dismissToast, type Toast } from '@/lib/feedback/toast';
import { useBarHeight } from '@/lib/journal/suggestions';
import { space } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useScheme';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
/** Clears the tab bar and a page's footer buttons. */
const LIFT = 72;

export function ToastBar({ toast }: { toast: Toast }) {
  const { colors } = useScheme();
  const suggestionHeight = useBarHeight();
  const { id, message, action, failure } = toast;
  const dismiss = () => dismissToast(id);
  return (
    <Snackbar
      key={id}
      visible
      role={failure ? 'alert' : 'status'}
      duration={action || failure ? LONG_MS : BRIEF_MS}
      onDismiss={dismiss}
      wrapperStyle={[styles.place, { bottom: LIFT + suggestionHeight }]}
      style={styles.bar}
    >
      <Row gap="none" style={styles.content}>
        <Txt kind="label" grow color={colors.onInverse} style={styles.message}>
          {message}
        </Txt>
        {action && (
          <Tap
            style={styles.button}
            onPress={() => {
              dismiss();
              action.run();
            }}
          >
            <Txt kind="strong" color={colors.inverseAccent}>
              {action.label}
            </Txt>
          </Tap>
        )}
        <Tap aria-label="Dismiss" style={styles.button} onPress={dismiss}>
          <Icon name="close" color={colors.onInverse} />
        </Tap>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', paddingHorizontal: space.lg },
  bar: { width: '94%', maxWidth: 520 },
  // The buttons take the room that Paper leaves around plain text.
  content: { marginVertical: -14, marginRight: -space.lg },
  message: { paddingVertical: space.md },
  button: { alignItems: 'center', paddingHorizontal: space.sm },
});
