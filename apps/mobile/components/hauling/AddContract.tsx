import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Row } from '@/components/ui/Flex';
import { go } from '@/lib/navigation/go';

const scan = () => go('HaulingScan');
const enter = () => go('ScanReview', { from: 'manual' });

export function AddContract() {
  return (
    <Row align="stretch">
      <Action
        grow
        look="tinted"
        icon="scan-outline"
        label="Scan"
        aria-label="Scan a contract"
        onPress={scan}
      />
      <Action
        grow
        look="tinted"
        icon="create-outline"
        label="Enter"
        aria-label="Enter a contract"
        onPress={enter}
      />
    </Row>
  );
}

export function NoContracts() {
  return (
    <Blank
      icon="cube-outline"
      title="No open contracts"
      message="Scan a hauling contract from the game, and get its stops in an order that fits your ship."
      action={{ label: 'Scan a contract', onPress: scan }}
    >
      <Action look="plain" label="Enter a contract" onPress={enter} />
    </Blank>
  );
}
