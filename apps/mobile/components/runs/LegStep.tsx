import {
  aboardScu,
  expectedProfit,
  plannedProfit,
  realProfit,
  resumed,
  saleOf,
  withCargoNoted,
  withStatus,
} from '@companion/rules/runs';
import { scu, signed } from '@companion/shared/format';
import { LEG_STATUSES, type Leg, type LegStatus } from '@companion/shared/runs';
import { ILLEGAL_PILL } from '@/components/market/CommodityPicker';
import { PriceAge } from '@/components/market/PriceAge';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { FigureLine } from '@/components/ui/FigureLine';
import { Pill } from '@/components/ui/Pill';
import { Step } from '@/components/ui/Step';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { changeLeg } from '@/lib/runs/actions';
import { courseLabel, gainTone, loadLabel, STATUS_LABELS } from '@/lib/runs/wording';
import { priceLabel } from '@/lib/trade/wording';
import type { DealRequest } from './DealSheet';

const STATUSES = LEG_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

function RealDeal({ text, plan, onPress }: { text: string; plan: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} accessibilityHint="Corrects these figures">
      <Row>
        <Column grow gap="none">
          <Text variant="small">{text}</Text>
          <Text variant="tiny" tone="muted">
            {plan}
          </Text>
        </Column>
        <Icon name="create-outline" size={18} />
      </Row>
    </Touchable>
  );
}

interface LegStepProps {
  leg: Leg;
  number: number;
  current: boolean;
  last: boolean;
  onDeal: (request: DealRequest) => void;
  onBuyers: (leg: Leg) => void;
}

export function LegStep({ leg, number, current, last, onDeal, onBuyers }: LegStepProps) {
  const { status, commodityName } = leg;
  const [sold, deferred] = [status === 'sold', status === 'deferred'];
  const profit = sold ? realProfit(leg) : expectedProfit(leg);
  const leftOver = sold || deferred ? aboardScu(leg) : 0;
  const planOf = (price: number) => `Plan: ${scu(leg.plannedScu)} at ${priceLabel(price)}`;

  function choose(next: LegStatus) {
    if (next === 'bought' || next === 'sold') {
      return onDeal({ kind: next === 'bought' ? 'buy' : 'sell', leg });
    }
    if (next === status) return;
    return changeLeg(leg, `${commodityName} is ${next}`, (stored, now) =>
      withStatus(stored, next, now),
    );
  }

  return (
    <Step
      state={sold ? 'done' : current ? 'current' : 'ahead'}
      number={number}
      icon={deferred ? 'pause' : undefined}
      last={last}
    >
      <Column gap="xs" role="group" aria-label={`Leg ${number}: ${commodityName}`}>
        <FigureLine words={<Text variant="strong">{loadLabel(leg)}</Text>}>
          {leg.illegal && <Pill {...ILLEGAL_PILL} />}
          {!deferred && (
            <Text
              variant={sold ? 'strong' : 'body'}
              tone={sold || profit < 0 ? gainTone(profit) : 'muted'}
            >
              {signed(profit)}
            </Text>
          )}
        </FigureLine>
        <Text variant="label" tone="muted">
          {courseLabel([leg])}
        </Text>
        <Column gap="none">
          {leg.boughtAt === null ? (
            <PriceAge price={`Buy at ${priceLabel(leg.buyPrice)}`} observedAt={leg.buyObservedAt} />
          ) : (
            <RealDeal
              text={`Bought ${scu(leg.scu)} at ${priceLabel(leg.buyPrice)}`}
              plan={planOf(leg.plannedBuyPrice)}
              onPress={() => onDeal({ kind: 'correctPurchase', leg })}
            />
          )}
          {sold ? (
            <RealDeal
              text={`Sold ${scu(saleOf(leg).scu)} at ${priceLabel(leg.sellPrice)}`}
              plan={`${planOf(leg.plannedSellPrice)}, for ${signed(plannedProfit(leg))}`}
              onPress={() => onDeal({ kind: 'sell', leg })}
            />
          ) : (
            <PriceAge
              price={`Sell at ${priceLabel(leg.sellPrice)}`}
              observedAt={leg.sellObservedAt}
            />
          )}
        </Column>
        <Choices even label="Status" options={STATUSES} value={status} onChange={choose} />
        {leg.notedScu > 0 && (
          <Text variant="small" tone="muted">{`${scu(leg.notedScu)} is in Cargo Notes.`}</Text>
        )}
        <Row wrap>
          {status === 'bought' && (
            <Button mode="contained-tonal" label="Other buyers" onPress={() => onBuyers(leg)} />
          )}
          {deferred && (
            <Button
              mode="contained-tonal"
              label="Resume"
              onPress={() => changeLeg(leg, `${commodityName} resumed`, resumed)}
            />
          )}
          {leftOver > 0 && (
            <Button
              mode="contained-tonal"
              label={`Add ${scu(leftOver)} to Cargo Notes`}
              onPress={() => changeLeg(leg, 'Added to Cargo Notes', withCargoNoted)}
            />
          )}
        </Row>
      </Column>
    </Step>
  );
}
