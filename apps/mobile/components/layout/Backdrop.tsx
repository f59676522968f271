import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { newestOfKind } from '@/lib/hooks/newest';
import { useScheme } from '@/lib/theme/useScheme';
import { GestureHandlerRootView, KeyboardAvoidingView } from './Device';

const useOnTop = newestOfKind();

interface BackdropProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the app under a sheet or a dialog, and keeps that above the keyboard. */
export function Backdrop({ label, onDismiss, children }: BackdropProps) {
  const { colors } = useScheme();
  const onTop = useOnTop();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!onTop}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
