import type { ScanPicture } from '@companion/shared/scan';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { corner, space } from '@/lib/theme/tokens';

interface ViewfinderProps {
  onPhoto(picture: ScanPicture): void;
  onEnd(camera: 'closed' | 'unavailable'): void;
}

export function Viewfinder({ onPhoto, onEnd }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const close = () => onEnd('closed');

  async function shoot() {
    const photo = await camera.current?.takePictureAsync({ quality: 0.95, shutterSound: false });
    if (!photo) return;
    close();
    onPhoto({ uri: photo.uri, width: photo.width, height: photo.height });
  }

  return (
    <Column grow style={styles.page}>
      <Column grow style={styles.window}>
        <CameraView
          ref={camera}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setReady(true)}
          onMountError={() => onEnd('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      </Column>
      <Text variant="small" tone="muted" center>
        Fill the frame with the contract, from its title to its last objective.
      </Text>
      <Row gap="md">
        <Button label="Cancel" mode="contained-tonal" tone="neutral" onPress={close} />
        <Button label="Take photo" icon="camera-outline" grow disabled={!ready} onPress={shoot} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: space.md },
  window: { position: 'relative', borderRadius: corner.lg, overflow: 'hidden' },
});
