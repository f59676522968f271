import { asPlanned, nextAction, runFigures, type Entry, type Run } from '@companion/rules/ledger';
import { auec, dotted, scu, signed } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { useArmed } from '@/lib/hooks/useSettled';
import { announced } from '@/lib/ledger/useLedger';
import { DEAL_VERBS } from '@/lib/ledger/wording';
import { useAtlas } from '@/lib/market/hooks';
import { useRunChanges } from '@/lib/runs/mutations';
import { actionLabel, gainTone } from '@/lib/runs/wording';
import { priceLabel } from '@/lib/trade/wording';
import { ActionPrice } from './ActionPrice';
import { LegLoads } from './LegLoads';
import { StepCard } from './StepCard';

export function NextStepCard({ run, onDeal }: { run: Run; onDeal: (deal: Entry) => void }) {
  const [atlas, navigation, { confirm }] = [useAtlas(), useNavigation(), useRunChanges()];
  const { real, cash } = runFigures(run);
  const next = nextAction(run, useQuotesOf());
  const settled = useArmed(next && `${next.leg.id} ${next.leg.deals.length}`);
  if (!next) {
    return (
      <Card>
        <Column gap="none">
          <Text variant="overline" tone="muted">
            Run done
          </Text>
          <Text variant="display" tone={gainTone(real)}>{`${signed(real)} aUEC`}</Text>
        </Column>
      </Card>
    );
  }

  const { kind, leg, price } = next;
  const buying = kind === 'buy';
  const terms = price === nextAction(run)?.price ? 'as planned' : `at ${priceLabel(price)}`;
  const shortBy = buying && cash !== null ? Math.round(price * next.scu - cash) : 0;
  const asShown = () =>
    announced(`${DEAL_VERBS[kind]} ${scu(next.scu)} ${leg.commodityName}`, confirm(next));
  const action =
    next.scu > 0
      ? { label: `${DEAL_VERBS[kind]} ${terms}`, disabled: !settled, onPress: asShown }
      : { label: 'Open Cargo Notes', onPress: () => navigation.navigate('CargoNotes') };
  const title = next.scu > 0 ? actionLabel(next) : `No room or no cash for ${leg.commodityName}`;
  return (
    <StepCard title={title} action={action} onAdjust={() => onDeal(asPlanned(next))}>
      <Text tone="muted">
        {dotted(atlas?.where(next.terminalId), next.scu > 0 && auec(price * next.scu))}
      </Text>
      {buying && <LegLoads leg={leg} />}
      {shortBy > 0 && (
        <Text
          variant="small"
          tone="warn"
        >{`That is ${auec(shortBy)} more than this run’s cash.`}</Text>
      )}
      <Row>
        <ActionPrice action={next} />
      </Row>
    </StepCard>
  );
}
