import { openURL } from 'expo-linking';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';

const KEY_PAGE = 'https://uexcorp.space/api/apps';

const STEPS = [
  'Sign in at UEX, the players’ market database. It is free.',
  'Create an app there under any name, with no client version lock.',
  'Copy the app’s token and paste it below.',
];

export function KeySteps() {
  return (
    <Column gap="sm">
      <Column gap="none">
        {STEPS.map((step, index) => (
          <Step key={step} state="current" number={index + 1} last={index === STEPS.length - 1}>
            <Text variant="small">{step}</Text>
          </Step>
        ))}
      </Column>
      <Button
        role="link"
        mode="contained-tonal"
        icon="open-outline"
        label="Get a key at uexcorp.space"
        onPress={() => openURL(KEY_PAGE)}
      />
    </Column>
  );
}
