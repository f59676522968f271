import { bridgeLacks } from '@companion/link/features';
import { UPDATE_BRIDGE_TEXT } from '@companion/link/wording';
import { Camera } from 'expo-camera';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { ItemRow } from '@/components/data/ItemRow';
import { Page } from '@/components/layout/Page';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLinkState } from '@/lib/bridge/status';
import { reportFailure } from '@/lib/feedback/toast';
import { needsCameraApp, photoFromCameraApp, pickPictures } from '@/lib/scan/picker';
import type { ScanQueue } from '@/lib/scan/useScan';
import { ScreenshotsRow } from './Arrivals';
import { ReadingCard } from './ReadingCard';
import { Viewfinder } from './Viewfinder';

const TITLE = 'Scan a contract';
const INSTEAD = 'Choose a screenshot, or enter the contract by hand.';
const SETTINGS = Platform.select({
  native: { label: 'Settings', onPress: () => Linking.openSettings() },
});

/** Gets pictures for the queue, and shows how their reading goes. */
export function ScanSources({ queue, onType }: { queue: ScanQueue; onType: () => void }) {
  const { read, reading, failure, skipped } = queue;
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied' | 'unavailable'>('closed');
  const outdated = useLinkState((state) => bridgeLacks(state, 'screenshots'));
  const problem = failure ?? [...new Set(skipped)].join(' ');

  // The permission is asked for only when the player reaches for the camera.
  async function openCamera() {
    if (needsCameraApp()) return photoFromCameraApp().then(read, reportFailure);
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCamera(granted ? 'open' : 'denied');
  }

  if (camera === 'open') {
    return (
      <Page title={TITLE} fill>
        <Viewfinder onPhoto={(picture) => read([{ from: 'camera', picture }])} onEnd={setCamera} />
      </Page>
    );
  }
  if (reading) {
    return (
      <Page title={TITLE}>
        <ReadingCard {...reading} onCancel={queue.cancel} />
      </Page>
    );
  }
  return (
    <Page title={TITLE}>
      {!!problem && (
        <Notice
          tone="bad"
          title={failure ? 'The reading stopped' : 'Nothing was read'}
          message={problem}
        />
      )}
      {camera === 'denied' && (
        <Notice tone="warn" title="Camera access is off" message={INSTEAD} action={SETTINGS} />
      )}
      {camera === 'unavailable' && (
        <Notice tone="warn" title="The camera could not start" message={INSTEAD} />
      )}
      {outdated && <Notice title="No screenshots from the PC" message={UPDATE_BRIDGE_TEXT} />}
      <ScreenshotsRow />
      <ItemRow
        icon="image-outline"
        title="Choose a screenshot"
        detail="One or several, from this device"
        chevron
        onPress={() => pickPictures().then(read, reportFailure)}
      />
      <ItemRow
        icon="camera-outline"
        title="Use the camera"
        detail="Photograph your monitor"
        chevron
        onPress={openCamera}
      />
      <ItemRow
        icon="create-outline"
        title="Enter by hand"
        detail="Type the payout and stops"
        chevron
        onPress={onType}
      />
      <Text variant="small" tone="muted">
        Open the contract in your mobiGlas and wait until all its objectives show. The text is read
        on this device, and no picture is kept.
      </Text>
    </Page>
  );
}
