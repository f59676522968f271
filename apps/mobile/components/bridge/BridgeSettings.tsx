import { Section } from '@/components/layout/Section';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { usePaired } from '@/lib/bridge/status';
import { go } from '@/lib/navigation/go';
import { ConnectionSummary } from './ConnectionSummary';
import { ForgetAction } from './ForgetAction';

export function BridgeSettings() {
  const paired = usePaired();
  return (
    <Section title="Bridge">
      <Card>
        <ConnectionSummary />
        <Row wrap>
          <Action
            label={paired ? 'Manage pairing' : 'Pair with your PC'}
            look="tinted"
            onPress={() => go('BridgePairing')}
          />
          {paired && <ForgetAction />}
        </Row>
      </Card>
    </Section>
  );
}
