import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { NextStep } from '@/lib/theme/parts';

interface StepCardProps {
  title: string;
  /** The kiosk does not allow the step. A report can be wrong, so Adjust stays. */
  blocked?: boolean;
  action: NextStep & { disabled?: boolean; loading?: boolean };
  onAdjust: () => void;
  children: ReactNode;
}

export function StepCard({ title, blocked, action, onAdjust, children }: StepCardProps) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" tone={blocked ? 'warn' : 'good'}>
          {blocked ? 'Change of plan' : 'Next'}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
      </Column>
      <Row align="stretch" wrap>
        <Button grow {...action} />
        <Button mode="contained-tonal" icon="create-outline" label="Adjust" onPress={onAdjust} />
      </Row>
    </Card>
  );
}
