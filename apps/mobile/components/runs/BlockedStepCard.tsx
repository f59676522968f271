import type { Action, Entry } from '@companion/rules/ledger';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { NextStep } from '@/lib/theme/parts';
import { AdjustButton } from './AdjustButton';

interface BlockedStepCardProps {
  next: Action;
  advice: { title?: string; message?: string; action: NextStep };
  searching: boolean;
  onDeal: (deal: Entry) => void;
}

/** Stands in for a next step that the kiosk does not allow. A report can be wrong, so Adjust stays. */
export function BlockedStepCard({ next, advice, searching, onDeal }: BlockedStepCardProps) {
  const { terminalName, leg } = next;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" tone="warn">
          Change of plan
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {`${terminalName} ${next.kind === 'buy' ? 'has no' : 'won’t buy'} ${leg.commodityName}`}
        </Text>
        <Text variant="strong" tone={advice.title ? 'good' : 'muted'}>
          {advice.title ??
            (searching ? 'Looking for another plan' : 'No better plan within your filters')}
        </Text>
        {!!advice.message && <Text>{advice.message}</Text>}
      </Column>
      <Row align="stretch" wrap>
        <Button grow {...advice.action} loading={searching} />
        <AdjustButton next={next} onDeal={onDeal} />
      </Row>
    </Card>
  );
}
