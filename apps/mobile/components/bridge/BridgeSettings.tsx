import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { usePaired } from '@/lib/bridge/status';
import { go } from '@/lib/navigation/go';
import { ConnectionSummary } from './ConnectionSummary';
import { ForgetButton } from './ForgetButton';

export function BridgeSettings() {
  const paired = usePaired();
  return (
    <Section title="Bridge">
      <Card>
        <ConnectionSummary />
        <Row wrap>
          <Button
            label={paired ? 'Manage pairing' : 'Pair with your PC'}
            mode="contained-tonal"
            onPress={() => go('BridgePairing')}
          />
          {paired && <ForgetButton />}
        </Row>
      </Card>
    </Section>
  );
}
