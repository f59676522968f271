import { nextAction, runFigures, type Entry, type Run } from '@companion/rules/ledger';
import { auec, dotted, scu, signed } from '@companion/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { useArmed } from '@/lib/hooks/useSettled';
import { announced } from '@/lib/ledger/useLedger';
import { DEAL_VERBS } from '@/lib/ledger/wording';
import { useAtlas } from '@/lib/market/hooks';
import { useConfirmAction } from '@/lib/runs/mutations';
import { actionLabel, gainTone } from '@/lib/runs/wording';
import { priceLabel } from '@/lib/trade/wording';
import { ActionPrice } from './ActionPrice';
import { AdjustButton } from './AdjustButton';
import { LegLoads } from './LegLoads';

export function NextStepCard({ run, onDeal }: { run: Run; onDeal: (deal: Entry) => void }) {
  const [atlas, navigation, confirm] = [useAtlas(), useNavigation(), useConfirmAction()];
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
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" tone="good">
          Next
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {next.scu > 0 ? actionLabel(next) : `No room or no cash for ${leg.commodityName}`}
        </Text>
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
      </Column>
      <Row align="stretch" wrap>
        {next.scu > 0 ? (
          <Button
            grow
            label={`${DEAL_VERBS[kind]} ${terms}`}
            disabled={!settled}
            onPress={asShown}
          />
        ) : (
          <Button grow label="Open Cargo Notes" onPress={() => navigation.navigate('CargoNotes')} />
        )}
        <AdjustButton next={next} onDeal={onDeal} />
      </Row>
    </Card>
  );
}
