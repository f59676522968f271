import { Linking, Platform } from 'react-native';
import { ItemRow } from '@/components/data/ItemRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CameraState } from '@/lib/scan/useCamera';

interface ScanChoicesProps {
  camera: CameraState;
  /** Why the last picture gave no contract. */
  problem?: string;
  onCamera(): unknown;
  onPick(): unknown;
  onType(): unknown;
}

const INSTEAD = 'Choose a screenshot, or enter the contract by hand.';
const SETTINGS = Platform.select({
  native: { label: 'Settings', onPress: () => Linking.openSettings() },
});

export function ScanChoices({ camera, problem, onCamera, onPick, onType }: ScanChoicesProps) {
  return (
    <>
      {!!problem && <Notice tone="bad" title="Nothing was read" message={problem} />}
      {camera === 'denied' && (
        <Notice tone="warn" title="Camera access is off" message={INSTEAD} action={SETTINGS} />
      )}
      {camera === 'unavailable' && (
        <Notice tone="warn" title="The camera could not start" message={INSTEAD} />
      )}
      <ItemRow
        icon="image-outline"
        title="Choose a screenshot"
        detail="The most exact way"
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
        on this device, and the picture is not kept.
      </Text>
    </>
  );
}
