import type { ScanPicture } from '@companion/shared/scan';
import { Image, StyleSheet } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Meter } from '@/components/ui/Meter';
import { Txt } from '@/components/ui/Txt';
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
        <Txt kind="heading" grow>
          Reading the contract
        </Txt>
        <Txt kind="label" tone="muted">
          {Math.round(progress * 100)}%
        </Txt>
      </Row>
      <Meter label="Reading the contract" value={progress} max={1} />
      <Action label="Cancel" look="tinted" tone="neutral" onPress={onCancel} />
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
