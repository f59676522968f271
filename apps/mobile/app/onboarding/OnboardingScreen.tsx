import { HOME_SYSTEM_ID } from '@companion/market/uex/ids';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from '@/lib/device';
import { Frame } from '@/components/layout/Frame';
import { KeyForm } from '@/components/market/KeyForm';
import { KeySteps } from '@/components/market/KeySteps';
import { RestoreFromFile } from '@/components/profile/RestoreFromFile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { savePreference, setPreference } from '@/lib/db/preferences';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { onboardedPreference } from '@/lib/settings/general';
import { setSampleMode } from '@/lib/settings/sampleMode';
import { space } from '@/lib/theme/tokens';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { Welcome } from './Welcome';

async function finish(): Promise<void> {
  // From anywhere, a newcomer's best routes would lie inside Pyro. The sample market has other ids.
  await savePreference({ ...tradeStartPreference, scope: 'device' }, HOME_SYSTEM_ID);
  await setPreference(onboardedPreference, true);
}

async function trySample(): Promise<void> {
  if (await setSampleMode(true)) await finish();
}

export function OnboardingScreen() {
  const { twoPanes } = useFormFactor();
  const [restored, setRestored] = useState(false);
  return (
    <Frame>
      <KeyboardAwareScrollView
        // Room for the field's error and its button above the keyboard.
        bottomOffset={space.xxl * 4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, twoPanes && styles.sideBySide]}
      >
        <Column style={[styles.half, twoPanes && styles.shrinking]}>
          <Welcome full={twoPanes} />
        </Column>
        <Column gap="sm" style={[styles.half, twoPanes && styles.shrinking]}>
          {restored && (
            <Notice
              tone="good"
              title="Your records are back"
              message="A backup holds no key. Add yours, or skip."
            />
          )}
          <Card>
            <Text role="heading" aria-level={2} variant="heading">
              Add your market key
            </Text>
            <KeySteps />
            <KeyForm label="UEX API key" onAccepted={finish} />
          </Card>
          <RestoreFromFile onRestored={() => setRestored(true)}>
            {(pickFile) => (
              <Row justify="center" wrap>
                <Button mode="text" label="Try with sample data" onPress={trySample} />
                <Button mode="text" label="Restore a backup" onPress={pickFile} />
                <Button mode="text" tone="neutral" label="Skip" onPress={finish} />
              </Row>
            )}
          </RestoreFromFile>
          <Text variant="tiny" tone="muted" center>
            No account, no tracking. Your key is sent only to UEX.
          </Text>
        </Column>
      </KeyboardAwareScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  sideBySide: { flexDirection: 'row', gap: space.xxl * 2, padding: space.xxl },
  half: { width: '100%', maxWidth: 440 },
  shrinking: { flexShrink: 1 },
});
