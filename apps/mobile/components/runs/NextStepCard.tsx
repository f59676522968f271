import { latestPrice, nextAction, runFigures } from '@companion/rules/runs';
import { planBoxes } from '@companion/rules/trade';
import { auec, dotted, signed } from '@companion/shared/format';
import type { Leg, RunWithLegs } from '@companion/shared/runs';
import { useState } from 'react';
import { PriceAge } from '@/components/market/PriceAge';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Txt } from '@/components/ui/Txt';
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
    <Txt kind="small" tone={warning ? 'warn' : 'muted'}>
      {dotted(boxes && `In ${boxes}`, warning)}
    </Txt>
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
          <Txt kind="overline" tone="muted">
            Run done
          </Txt>
          <Txt kind="display" tone={gainTone(real)}>{`${signed(real)} aUEC`}</Txt>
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
        <Txt kind="overline" tone="good">
          Next
        </Txt>
        <Txt kind="title" role="heading" aria-level={2}>
          {actionLabel(next)}
        </Txt>
        {!!where && <Txt tone="muted">{where}</Txt>}
        <Row wrap>
          <Txt>{`${priceLabel(price)} each, ${auec(price * leg.scu)}`}</Txt>
          <PriceAge observedAt={observedAt} />
        </Row>
        {shortBy > 0 && (
          <Txt
            kind="small"
            tone="warn"
          >{`That is ${auec(shortBy)} more than this run’s cash.`}</Txt>
        )}
        {buying && <Boxes leg={leg} maxBoxScu={run.maxBoxScu} />}
      </Column>
      <Row align="stretch">
        <Action
          grow
          label={`${buying ? 'Bought' : 'Sold'} ${terms}`}
          disabled={settling}
          onPress={asShown}
        />
        <Action
          look="tinted"
          icon="create-outline"
          label="Adjust"
          onPress={() => onDeal({ ...next, price })}
        />
      </Row>
    </Card>
  );
}
