import type { ScanPicture } from '@companion/shared/scan';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { corner } from '@/lib/theme/tokens';

interface ReadingCardProps {
  picture: ScanPicture;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function ReadingCard({ picture, progress, onCancel }: ReadingCardProps) {
  return (
    <Card>
      <Row>
        <Text variant="heading" grow>
          Reading the contract
        </Text>
        <Text variant="label" tone="muted">
          {Math.round(progress * 100)}%
        </Text>
      </Row>
      <ProgressBar label="Reading the contract" value={progress} max={1} />
      <Button label="Cancel" mode="contained-tonal" tone="neutral" onPress={onCancel} />
      {/* Shown only once the reader has accepted it, since drawing a huge picture could crash. */}
      {progress > 0 && (
        <Image
          source={{ uri: picture.uri }}
          resizeMode="contain"
          aria-hidden
          style={styles.picture}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9, borderRadius: corner.sm } });
