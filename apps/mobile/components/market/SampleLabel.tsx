import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSampleMode } from '@/lib/settings/sampleMode';
import { space } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useScheme';

/** Stands on every page in sample mode, so that nobody flies a route on invented prices. */
export function SampleLabel() {
  const styles = useStyles();
  if (!useSampleMode()) return null;
  return (
    <Row gap="xs" style={styles.strip}>
      <Icon name="flask-outline" size={13} tone="info" />
      <Text variant="tiny" tone="info">
        Sample data, invented prices. Turn it off in Profile.
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  strip: {
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: tones.info.wash,
  },
}));
