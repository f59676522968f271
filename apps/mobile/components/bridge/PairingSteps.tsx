import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { servedBy } from '@/lib/bridge/served';

const INSTALLED_STEPS = [
  ['Start the bridge on your gaming PC', 'If Windows Firewall asks, allow private networks.'],
  ['Join the same network', 'Your home Wi-Fi will do, with or without internet.'],
  [
    'Enter what the bridge shows',
    'Or point this device’s camera app at its QR code, which fills in the form.',
  ],
];

const SERVED_STEPS = [
  ['Look at the bridge’s window on your PC', 'If it shows no code, type “pair” there.'],
  ['Enter its code', 'Or point this device’s camera app at its QR code, which fills it in.'],
];

const STEPS = servedBy ? SERVED_STEPS : INSTALLED_STEPS;

export function PairingSteps() {
  return (
    <Card>
      <Column gap="none">
        {STEPS.map(([title, detail], at) => (
          <Step key={title} state="current" number={at + 1} last={at === STEPS.length - 1}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          </Step>
        ))}
      </Column>
    </Card>
  );
}
