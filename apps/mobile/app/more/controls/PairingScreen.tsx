import { useState } from 'react';
import { AddressSheet } from '@/components/bridge/AddressSheet';
import { ConnectionSummary } from '@/components/bridge/ConnectionSummary';
import { ForgetButton } from '@/components/bridge/ForgetButton';
import { HomeScreenTip } from '@/components/bridge/HomeScreenTip';
import { PairingForm } from '@/components/bridge/PairingForm';
import { PairingSteps } from '@/components/bridge/PairingSteps';
import { PcCopies } from '@/components/bridge/PcCopies';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { pairingPreference } from '@/lib/bridge/pairing';
import { startingFields } from '@/lib/bridge/pairingForm';
import { dropLinkCode, servedBy, useLinkCode } from '@/lib/bridge/served';
import { useBridgeStatus, useLinkState } from '@/lib/bridge/status';
import { usePreference } from '@/lib/db/preferences';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

export function PairingScreen({ route, navigation }: ScreenProps<'BridgePairing'>) {
  const openTab = useOpenTab();
  const [pc] = usePreference(pairingPreference);
  const connected = useBridgeStatus() === 'connected';
  const forgotten = useLinkState(
    (link) => link.status === 'offline' && link.failure.cause === 'forgotten',
  );
  const [task, setTask] = useState<'move' | 'pair' | null>(null);
  const code = useLinkCode();
  // A served page pairs with the bridge that it came from, and no link can point it elsewhere.
  const start = startingFields(servedBy ? { code } : route.params, servedBy ?? pc);
  const pairing = !pc || forgotten || task === 'pair' || (!servedBy && start.code !== '');

  function finish() {
    setTask(null);
    // The link's code is used up, and should not come back with a reload.
    dropLinkCode();
    navigation.setParams({ host: undefined, port: undefined, code: undefined });
  }

  return (
    <Page title="Bridge pairing" subtitle="Encrypted, and only on your local network">
      <Card>
        <ConnectionSummary />
        {connected && !pairing && (
          <Button
            label="Open Controls"
            icon="game-controller"
            onPress={() => openTab('Controls')}
          />
        )}
        {pc && (
          <Row wrap>
            {!servedBy && (
              <Button
                label="Change address"
                mode="contained-tonal"
                onPress={() => setTask('move')}
              />
            )}
            {!pairing && (
              <Button label="Pair again" mode="contained-tonal" onPress={() => setTask('pair')} />
            )}
            <ForgetButton />
          </Row>
        )}
      </Card>
      {pairing && (
        <>
          <Section title={pc ? 'Pair again' : 'Pair with your PC'}>
            <PairingForm
              key={JSON.stringify([route.params, code])}
              start={start}
              onPaired={finish}
            />
          </Section>
          {start.code === '' && <PairingSteps />}
        </>
      )}
      {servedBy && connected && !pairing && (
        <>
          <PcCopies />
          <HomeScreenTip />
        </>
      )}
      {task === 'move' && <AddressSheet start={start} onClose={() => setTask(null)} />}
    </Page>
  );
}
