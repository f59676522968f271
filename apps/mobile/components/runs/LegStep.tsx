import {
  actionOf,
  asPlanned,
  destinationOf,
  expectedProfit,
  nextAction,
  parcelsOfLegs,
  plannedProfit,
  scuOf,
  type Entry,
  type Leg,
  type Run,
} from '@companion/rules/ledger';
import { scu, signed } from '@companion/shared/format';
import { LEG_STATUSES, type LegStatus, type Side } from '@companion/shared/ledger';
import { isLawless } from '@companion/shared/market';
import { DealRow } from '@/components/ledger/DealRow';
import { NameLink } from '@/components/lookup/NameLink';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { FigureLine } from '@/components/ui/FigureLine';
import { Column, Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { useCargo, useQuotesOf } from '@/lib/cargo/hooks';
import { announced } from '@/lib/ledger/useLedger';
import { useAtlas } from '@/lib/market/hooks';
import { useRunChanges } from '@/lib/runs/mutations';
import { gainTone, STATUS_LABELS, statusLabel } from '@/lib/runs/wording';
import { ILLEGAL_PILL, LAWLESS_PILL } from '@/lib/trade/badges';
import { ActionPrice } from './ActionPrice';
import { LegLoads } from './LegLoads';

const STATUSES = LEG_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

interface LegStepProps {
  run: Run;
  leg: Leg;
  onDeal: (deal: Entry) => void;
  onSell: () => void;
}

export function LegStep({ run, leg, onDeal, onSell }: LegStepProps) {
  const [atlas, quotesOf] = [useAtlas(), useQuotesOf()];
  const { setStatus, resume } = useRunChanges();
  const aboardScu = scuOf(parcelsOfLegs(useCargo() ?? [], [leg]));
  const { status, commodityName, number, real } = leg;
  const [sold, deferred] = [status === 'sold', status === 'deferred'];
  const profit = expectedProfit(leg, quotesOf);
  const { terminalId, terminalName } = destinationOf(leg);
  const lawless = [leg.fromTerminalId, terminalId].some((id) => isLawless(atlas?.path(id)[0]));
  const add = (side: Side) => onDeal(asPlanned(actionOf(leg, side, quotesOf)));

  function choose(next: LegStatus) {
    if (next === 'bought' && real.loadedScu === 0 && !sold) return add('buy');
    if (next === 'sold' && real.soldScu === 0 && (real.leftScu > 0 || leg.deals.length === 0))
      return add('sell');
    return next === status || announced(statusLabel(leg, next), setStatus(leg, next));
  }

  const carrying = !deferred && aboardScu > 0;
  const offers = [
    deferred && {
      label: 'Resume',
      onPress: () => announced(`${commodityName} resumed`, resume(leg)),
    },
    (status === 'bought' || real.leftScu < 0) && {
      label: 'Bought more',
      onPress: () => add('buy'),
    },
    carrying && sold && { label: 'Sold more', onPress: () => add('sell') },
    carrying && { label: sold ? 'Sell what is aboard' : 'Other buyers', onPress: onSell },
  ];

  return (
    <Step
      state={sold ? 'done' : leg === nextAction(run)?.leg ? 'current' : 'ahead'}
      number={number}
      icon={deferred ? 'pause' : undefined}
      last={leg === run.legs.at(-1)}
    >
      <Column gap="xs" role="group" aria-label={`Leg ${number}: ${commodityName}`}>
        <FigureLine
          words={
            <Text variant="strong">
              {`${scu(real.loadedScu || scuOf(leg.loads))} `}
              <NameLink commodityId={leg.commodityId}>{commodityName}</NameLink>
            </Text>
          }
        >
          {leg.illegal && <Pill {...ILLEGAL_PILL} />}
          {lawless && <Pill {...LAWLESS_PILL} />}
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
          <NameLink terminalId={leg.fromTerminalId}>{leg.fromName}</NameLink>
          {' → '}
          <NameLink terminalId={terminalId}>{terminalName}</NameLink>
        </Text>
        {status === 'planned' && <LegLoads leg={leg} />}
        {leg.deals.map((deal) => (
          <DealRow key={deal.id} deal={deal} shipId={run.shipId} onPress={onDeal} />
        ))}
        {sold ? (
          <Text
            variant="small"
            tone="muted"
          >{`The plan was ${scu(leg.scu)} for ${signed(plannedProfit(leg))}.`}</Text>
        ) : (
          <Row align="stretch" wrap>
            {real.loadedScu === 0 && <ActionPrice action={actionOf(leg, 'buy', quotesOf)} />}
            <ActionPrice action={actionOf(leg, 'sell', quotesOf)} />
          </Row>
        )}
        {real.leftScu < 0 && (
          <Text variant="small" tone="warn">
            {`${scu(-real.leftScu)} more has left than was bought. What was sold of that counts as cash, not as profit.`}
          </Text>
        )}
        {aboardScu > 0 && status !== 'bought' && (
          <Text variant="small" tone="info">{`${scu(aboardScu)} is in Cargo Notes.`}</Text>
        )}
        <Choices even label="Status" options={STATUSES} value={status} onChange={choose} />
        <Row wrap>
          {offers.map(
            (offer) => offer && <Button key={offer.label} grow mode="contained-tonal" {...offer} />,
          )}
        </Row>
      </Column>
    </Step>
  );
}
