import type { Atlas } from '@companion/market/atlas';
import { cargoValue, topBuyers } from '@companion/rules/cargo';
import { auec, scu } from '@companion/shared/format';
import type { PriceQuote } from '@companion/shared/market';
import type { CargoNote } from '@companion/shared/runs';
import { memo } from 'react';
import { ILLEGAL_PILL } from '@/components/market/CommodityPicker';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { deleteCargoNote } from '@/lib/cargo/actions';
import { BuyerRow } from './BuyerRow';

interface CargoCardProps {
  note: CargoNote;
  quotes: readonly PriceQuote[];
  illegal: boolean;
  atlas: Atlas | undefined;
  onEdit: (note: CargoNote) => void;
}

export const CargoCard = memo(function CargoCard(props: CargoCardProps) {
  const { note, quotes, illegal, atlas, onEdit } = props;
  const name = note.commodityName;
  const value = cargoValue(quotes, note.scu);
  return (
    <Card role="group" aria-label={name}>
      <Row gap="none">
        <Column grow gap="none">
          <Row wrap>
            <Text variant="heading">{`${scu(note.scu)} ${name}`}</Text>
            {illegal && <Pill {...ILLEGAL_PILL} />}
          </Row>
          <Text variant="label" tone={value === null ? 'muted' : 'good'}>
            {value === null ? 'No buyer known' : `Worth up to ${auec(value)}`}
          </Text>
        </Column>
        <IconButton icon="create-outline" label={`Edit ${name}`} onPress={() => onEdit(note)} />
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          onPress={() => deleteCargoNote(note)}
        />
      </Row>
      <Column role="list">
        {topBuyers(quotes, note.scu).map((buyer, rank) => (
          <BuyerRow key={rank} buyer={buyer} scu={note.scu} atlas={atlas} />
        ))}
      </Column>
    </Card>
  );
});
