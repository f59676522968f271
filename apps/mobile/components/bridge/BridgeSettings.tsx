import { useNavigation } from '@react-navigation/native';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { usePaired } from '@/lib/bridge/status';
import { ConnectionSummary } from './ConnectionSummary';
import { ForgetButton } from './ForgetButton';

export function BridgeSettings() {
  const navigation = useNavigation();
  const paired = usePaired();
  return (
    <Section title="Bridge">
      <Card>
        <ConnectionSummary />
        <Row wrap>
          <Button
            label={paired ? 'Manage pairing' : 'Pair with your PC'}
            mode="contained-tonal"
            onPress={() => navigation.navigate('BridgePairing')}
          />
          {paired && <ForgetButton />}
        </Row>
      </Card>
    </Section>
  );
}
