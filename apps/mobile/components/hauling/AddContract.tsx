import { useNavigation } from '@react-navigation/native';
import { Arrivals } from '@/components/scan/Arrivals';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Row } from '@/components/ui/Flex';

function useWaysIn() {
  const navigation = useNavigation();
  return {
    scan: () => navigation.navigate('HaulingScan'),
    enter: () => navigation.navigate('ScanReview', { from: 'manual' }),
  };
}

export function AddContract() {
  const { scan, enter } = useWaysIn();
  return (
    <>
      <Row align="stretch">
        <Button
          grow
          mode="contained-tonal"
          icon="scan-outline"
          label="Scan"
          aria-label="Scan a contract"
          onPress={scan}
        />
        <Button
          grow
          mode="contained-tonal"
          icon="create-outline"
          label="Enter"
          aria-label="Enter a contract"
          onPress={enter}
        />
      </Row>
      <Arrivals />
    </>
  );
}

export function NoContracts() {
  const { scan, enter } = useWaysIn();
  return (
    <>
      <Arrivals />
      <EmptyView
        icon="cube-outline"
        title="No open contracts"
        message="Scan a hauling contract from the game, and get its stops in an order that fits your ship."
        action={{ label: 'Scan a contract', onPress: scan }}
      >
        <Button mode="text" label="Enter a contract" onPress={enter} />
      </EmptyView>
    </>
  );
}
