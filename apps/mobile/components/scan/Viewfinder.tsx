import type { ScanPicture } from '@companion/shared/scan';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Column, Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
import { corner, space } from '@/lib/theme/tokens';

interface ViewfinderProps {
  onPhoto(picture: ScanPicture): void;
  onClose(): void;
  onUnavailable(): void;
}

export function Viewfinder({ onPhoto, onClose, onUnavailable }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);

  async function shoot() {
    const photo = await camera.current?.takePictureAsync({ quality: 0.95, shutterSound: false });
    if (photo) onPhoto({ uri: photo.uri, width: photo.width, height: photo.height });
  }

  return (
    <Column grow style={styles.page}>
      <Column grow style={styles.window}>
        <CameraView
          ref={camera}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      </Column>
      <Txt kind="small" tone="muted" center>
        Fill the frame with the contract, from its title to its last objective.
      </Txt>
      <Row gap="md">
        <Action label="Cancel" look="tinted" tone="neutral" onPress={onClose} />
        <Action label="Take photo" icon="camera-outline" grow disabled={!ready} onPress={shoot} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: space.md },
  window: { position: 'relative', borderRadius: corner.lg, overflow: 'hidden' },
});
