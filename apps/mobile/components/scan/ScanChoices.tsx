import { bridgeLacks } from '@companion/link/features';
import { UPDATE_BRIDGE_TEXT } from '@companion/link/wording';
import { Linking, Platform } from 'react-native';
import { ItemRow } from '@/components/data/ItemRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLinkState } from '@/lib/bridge/status';
import type { CameraState } from '@/lib/scan/useCamera';
import { ScreenshotsRow } from './Arrivals';

interface ScanChoicesProps {
  camera: CameraState;
  /** Why the last reading stopped early. */
  failure?: string;
  /** Why its pictures gave no contract. */
  skipped: readonly string[];
  /** How many are new on the PC. */
  screenshots: number;
  onScreenshots(): unknown;
  onCamera(): unknown;
  onPick(): unknown;
  onType(): unknown;
}

const INSTEAD = 'Choose a screenshot, or enter the contract by hand.';
const SETTINGS = Platform.select({
  native: { label: 'Settings', onPress: () => Linking.openSettings() },
});

export function ScanChoices(props: ScanChoicesProps) {
  const { camera, failure, skipped, screenshots, onScreenshots, onCamera, onPick, onType } = props;
  const outdated = useLinkState((state) => bridgeLacks(state, 'screenshots'));
  const problem = failure ?? [...new Set(skipped)].join(' ');
  return (
    <>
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
      <ScreenshotsRow count={screenshots} onPress={onScreenshots} />
      <ItemRow
        icon="image-outline"
        title="Choose a screenshot"
        detail="One or several, from this device"
        chevron
        onPress={onPick}
      />
      <ItemRow
        icon="camera-outline"
        title="Use the camera"
        detail="Photograph your monitor"
        chevron
        onPress={onCamera}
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
    </>
  );
}
