import { NavigationContainerRefContext, NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { holdFocus } from '@/components/ui/keyboard';
import { KeyboardAvoidingView } from '@/lib/device';
import { corner, space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

type Ids = readonly string[];

/** The open overlays, lowest first. */
const Stack = createContext<[Ids, (change: (ids: Ids) => Ids) => void]>([[], () => {}]);

function Layer({ covered, children }: { covered: boolean; children: ReactNode }) {
  const reach = { 'aria-hidden': covered, inert: covered };
  return (
    <View {...reach} style={plain.fill}>
      {children}
    </View>
  );
}

/** The one portal of sheets, pickers, questions and toasts. iOS cannot stack native modals. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const stack = useState<Ids>([]);
  return (
    <Stack value={stack}>
      <Portal.Host>
        <Layer covered={stack[0].length > 0}>{children}</Layer>
      </Portal.Host>
    </Stack>
  );
}

interface OverlayProps {
  label: string;
  maxWidth: number;
  /** In the middle of the screen, rather than at its foot. */
  centred: boolean;
  /** As tall as it can be. */
  tall?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

function Panel({ label, maxWidth, centred, tall, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  const id = useId();
  const [ids, changeIds] = use(Stack);
  const covered = ids.slice(0, -1).includes(id);
  const dialog = useRef<View>(null);
  const dismiss = useEffectEvent(onDismiss);
  useLayoutEffect(() => {
    changeIds((open) => [...open, id]);
    return () => changeIds((open) => open.filter((other) => other !== id));
  }, [id, changeIds]);
  useLayoutEffect(
    () => (covered ? undefined : holdFocus(dialog.current, () => dismiss())),
    [covered],
  );

  const room = useWindowDimensions().width - (centred ? 2 * space.xl : 0);
  const size = { width: Math.min(room, maxWidth), height: tall ? '100%' : undefined } as const;
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={plain.fill}>
      <Layer covered={covered}>
        <Modal
          visible
          onDismiss={onDismiss}
          style={centred ? styles.middle : styles.foot}
          contentContainerStyle={[styles.surface, centred && styles.rounded, size]}
        >
          <View
            ref={dialog}
            role="dialog"
            aria-modal
            aria-label={label}
            tabIndex={-1}
            style={[styles.dialog, !centred && { paddingBottom: bottom }]}
          >
            {children}
          </View>
        </Modal>
      </Layer>
    </KeyboardAvoidingView>
  );
}

/** A panel over the dimmed app, kept above the keyboard. Of its screen's contexts, only navigation's reach it. */
export function Overlay(props: OverlayProps) {
  return (
    <Portal>
      <NavigationContainerRefContext value={use(NavigationContainerRefContext)}>
        <NavigationContext value={use(NavigationContext)}>
          <Panel {...props} />
        </NavigationContext>
      </NavigationContainerRefContext>
    </Portal>
  );
}

const plain = StyleSheet.create({ fill: { flex: 1 } });

const useStyles = themedStyles(({ colors }) => ({
  middle: { alignItems: 'center', paddingVertical: space.xl },
  foot: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.lg },
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: colors.card,
  },
  rounded: { borderRadius: corner.lg },
  dialog: { flexGrow: 1, flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
}));
