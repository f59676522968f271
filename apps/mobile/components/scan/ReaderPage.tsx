import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { LOAD_FAILED, readerAsset } from '@/lib/scan/readerAsset';
import type { ReaderPageProps } from '@/lib/scan/usePageReader';

const DIED = 'The text reader ran out of memory. Close other apps and try again.';

/** Hermes has no WebAssembly, so the engine runs in a WebView that is never seen. */
export function ReaderPage({ client, handle }: ReaderPageProps) {
  const view = useRef<WebView>(null);
  const [uri, setUri] = useState<string | null>(null);
  useImperativeHandle(handle, () => ({ postMessage: (text) => view.current?.postMessage(text) }));
  useEffect(() => {
    // In a release build this only copies the page out of the app's own package.
    readerAsset()
      .downloadAsync()
      .then(
        ({ localUri }) => setUri(localUri),
        () => client.fail(LOAD_FAILED),
      );
  }, [client]);

  if (!uri) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        ref={view}
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowingReadAccessToURL={uri}
        onMessage={({ nativeEvent }) => client.receive(nativeEvent.data)}
        onError={() => client.fail(LOAD_FAILED)}
        onContentProcessDidTerminate={() => client.fail(DIED)}
        onRenderProcessGone={() => client.fail(DIED)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Transparent but laid out, so that the system has no reason to pause it.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
