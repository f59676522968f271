import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Reading } from '@/lib/scan/useScan';
import { corner } from '@/lib/theme/tokens';

export function ReadingCard(props: Reading & { onCancel(): void }) {
  const { index, count, share, picture, onCancel } = props;
  const title = count === 1 ? 'Reading the contract' : `Reading picture ${index + 1} of ${count}`;
  const progress = (index + share) / count;
  return (
    <Card>
      <Row>
        <Text variant="heading" grow>
          {title}
        </Text>
        <Text variant="label" tone="muted">
          {Math.round(progress * 100)}%
        </Text>
      </Row>
      <ProgressBar label={title} value={progress} max={1} />
      <Button label="Cancel" mode="contained-tonal" tone="neutral" onPress={onCancel} />
      {/* Shown only once the reader has accepted it, since drawing a huge picture could crash. */}
      {picture && (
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
