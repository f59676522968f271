import { useNavigation } from '@react-navigation/native';
import { Arrivals } from '@/components/scan/Arrivals';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Row } from '@/components/ui/Flex';

/** The ways to a new contract. With no other contract, they are all that the page shows. */
export function AddContract({ first }: { first?: boolean }) {
  const navigation = useNavigation();
  const scan = { label: 'Scan a contract', onPress: () => navigation.navigate('HaulingScan') };
  const enter = {
    label: 'Enter a contract',
    onPress: () => navigation.navigate('ScanReview', { from: 'manual' }),
  };
  const short = { grow: true, mode: 'contained-tonal' } as const;
  return first ? (
    <>
      <Arrivals />
      <EmptyView
        icon="cube-outline"
        title="No open contracts"
        message="Scan a hauling contract from the game, and get its stops in an order that fits your ship."
        action={scan}
      >
        <Button mode="text" {...enter} />
      </EmptyView>
    </>
  ) : (
    <>
      <Row align="stretch">
        <Button {...short} {...scan} icon="scan-outline" label="Scan" aria-label={scan.label} />
        <Button
          {...short}
          {...enter}
          icon="create-outline"
          label="Enter"
          aria-label={enter.label}
        />
      </Row>
      <Arrivals />
    </>
  );
}
