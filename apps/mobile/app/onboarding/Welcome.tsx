import { Image, StyleSheet } from 'react-native';
import icon from '@/assets/icon.png';
import { Column, Row } from '@/components/ui/Flex';
import { IconSquare } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { corner } from '@/lib/theme/tokens';

const JOBS = [
  ['trending-up-outline', 'Trade', 'The best routes for your hold and your cash.'],
  ['cube-outline', 'Haul', 'Scan a contract and get its stops in order.'],
  ['game-controller-outline', 'Fly', 'Flight keys and a live journal from your PC.'],
] as const;

/** What the app is for. A phone gets one sentence, so that the key's field stays in view. */
export function Welcome({ full }: { full: boolean }) {
  return (
    <Column gap={full ? 'xl' : 'md'}>
      <Row gap="md">
        <Image source={icon} style={styles.icon} aria-hidden />
        <Column grow gap="none">
          <Text role="heading" aria-level={1} variant={full ? 'display' : 'title'}>
            Second Screen
          </Text>
          <Text variant="small" tone="muted">
            Beside your keyboard in Star Citizen
          </Text>
        </Column>
      </Row>
      {full ? (
        JOBS.map(([name, title, about]) => (
          <Row key={title} gap="md">
            <IconSquare name={name} size={48} />
            <Column grow gap="none">
              <Text variant="strong">{title}</Text>
              <Text tone="muted">{about}</Text>
            </Column>
          </Row>
        ))
      ) : (
        <Text>Trade routes sized to your ship, hauling plans, flight keys and a live journal.</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ icon: { width: 56, height: 56, borderRadius: corner.lg } });
