import { latestPrice, nextAction, runFigures } from '@companion/rules/runs';
import { planBoxes } from '@companion/rules/trade';
import { auec, dotted, signed } from '@companion/shared/format';
import type { Leg, RunWithLegs } from '@companion/shared/runs';
import { useState } from 'react';
import { PriceAge } from '@/components/market/PriceAge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { useAtlas } from '@/lib/market/hooks';
import { actionLabel, gainTone } from '@/lib/runs/wording';
import { boxesLabel, boxWarning, priceLabel } from '@/lib/trade/wording';
import { recordDeal, type DealRequest } from './DealSheet';

/** The next action takes the button's place, where the second half of a double tap would land. */
const DOUBLE_TAP_MS = 400;

function Boxes({ leg, maxBoxScu }: { leg: Leg; maxBoxScu: number | null }) {
  const quotes = useQuotesOf()(leg.commodityId);
  const sizesAt = (id: string) =>
    quotes.find(({ terminalId }) => terminalId === id)?.boxSizes ?? [];
  const plan = planBoxes(
    leg.scu,
    sizesAt(leg.toTerminalId),
    sizesAt(leg.fromTerminalId),
    maxBoxScu,
  );
  const [boxes, warning] = [boxesLabel(plan), boxWarning(plan)];
  return (
    <Text variant="small" tone={warning ? 'warn' : 'muted'}>
      {dotted(boxes && `In ${boxes}`, warning)}
    </Text>
  );
}

interface NextStepCardProps {
  run: RunWithLegs;
  onDeal: (request: DealRequest) => void;
}

export function NextStepCard({ run, onDeal }: NextStepCardProps) {
  const atlas = useAtlas();
  const quotesOf = useQuotesOf();
  const { real, cash } = runFigures(run);
  const [settling, setSettling] = useState(false);
  const next = nextAction(run.legs);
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

  const { kind, leg } = next;
  const buying = kind === 'buy';
  const { price, observedAt } = latestPrice(next, quotesOf(leg.commodityId));
  const terms =
    price === (buying ? leg.buyPrice : leg.sellPrice) ? 'as planned' : `at ${priceLabel(price)}`;
  const shortBy = buying && cash !== null ? Math.round(price * leg.scu - cash) : 0;
  const where = atlas?.where(buying ? leg.fromTerminalId : leg.toTerminalId);
  const asShown = async () => {
    setSettling(true);
    await recordDeal(next, { scu: leg.scu, price });
    setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
  };
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" tone="good">
          Next
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {actionLabel(next)}
        </Text>
        {!!where && <Text tone="muted">{where}</Text>}
        <Row wrap>
          <Text>{`${priceLabel(price)} each, ${auec(price * leg.scu)}`}</Text>
          <PriceAge observedAt={observedAt} />
        </Row>
        {shortBy > 0 && (
          <Text
            variant="small"
            tone="warn"
          >{`That is ${auec(shortBy)} more than this run’s cash.`}</Text>
        )}
        {buying && <Boxes leg={leg} maxBoxScu={run.maxBoxScu} />}
      </Column>
      <Row align="stretch">
        <Button
          grow
          label={`${buying ? 'Bought' : 'Sold'} ${terms}`}
          disabled={settling}
          onPress={asShown}
        />
        <Button
          mode="contained-tonal"
          icon="create-outline"
          label="Adjust"
          onPress={() => onDeal({ ...next, price })}
        />
      </Row>
    </Card>
  );
}
