import type { Atlas } from '@companion/market/atlas';
import { bestBuyer, topBuyers } from '@companion/rules/cargo';
import type { CargoLine } from '@companion/rules/ledger';
import { auec, dotted, figure } from '@companion/shared/format';
import type { PriceQuote } from '@companion/shared/market';
import { NameLink } from '@/components/lookup/NameLink';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ILLEGAL_PILL } from '@/lib/trade/badges';
import { BuyerRow } from './BuyerRow';

interface CargoCardProps {
  line: CargoLine;
  shipName: string;
  quotes: readonly PriceQuote[];
  illegal: boolean;
  atlas: Atlas | undefined;
  onEdit: (line: CargoLine) => void;
  onDelete: (line: CargoLine) => unknown;
}

export function CargoCard(props: CargoCardProps) {
  const { line, shipName, quotes, illegal, atlas, onEdit, onDelete } = props;
  const name = line.commodityName;
  const best = bestBuyer(quotes, line.scu);
  const where = best && atlas ? ` at ${atlas.name(best.quote.terminalId)}` : '';
  return (
    <Card role="group" aria-label={name}>
      <Column gap="none">
        <Row gap="none">
          <Row grow wrap>
            <Text variant="heading">
              {`${figure(line.scu, 2)} SCU `}
              <NameLink commodityId={line.commodityId}>{name}</NameLink>
            </Text>
            {illegal && <Pill {...ILLEGAL_PILL} />}
          </Row>
          <IconButton icon="create-outline" label={`Edit ${name}`} onPress={() => onEdit(line)} />
          <IconButton
            icon="trash-outline"
            label={`Delete ${name}`}
            onPress={() => onDelete(line)}
          />
        </Row>
        <Text variant="small" tone="muted">
          {dotted(shipName, line.cost === null ? 'cost unknown' : `cost ${figure(line.cost)}`)}
        </Text>
        <Text variant="label" tone={best ? 'good' : 'muted'}>
          {best ? `Worth up to ${auec(best.value)}${where}` : 'No buyer with room is known'}
        </Text>
      </Column>
      <Column role="list" gap="xs">
        {topBuyers(quotes, line.scu).map((buyer, rank) => (
          <BuyerRow
            key={rank}
            buyer={buyer}
            title={atlas?.name(buyer.quote.terminalId)}
            system={atlas?.path(buyer.quote.terminalId)[0]}
            scu={line.scu}
          />
        ))}
      </Column>
    </Card>
  );
}
