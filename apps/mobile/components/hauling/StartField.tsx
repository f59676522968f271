import type { NamedPlace } from '@companion/rules/hauling';
import { useState } from 'react';
import { ItemRow } from '@/components/data/ItemRow';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { SelectField } from '@/components/forms/SelectField';
import { LocationPicker } from '@/components/market/LocationPicker';
import { useContractChanges } from '@/lib/hauling/mutations';
import type { Haul } from '@/lib/hauling/useHaul';
import { useLastKnownPlace } from '@/lib/map/hooks';
import { useAtlas } from '@/lib/market/hooks';

const ANYWHERE = 'At the first stop';
const nameOf = ({ locationName }: NamedPlace) => locationName;
const textOf = (place: NamedPlace) => ({ name: nameOf(place) });
const placesIn = (contracts: Haul['open']) => [
  ...new Map(contracts.flatMap(({ stops }) => stops.map((stop) => [nameOf(stop), stop]))).values(),
];

/** With no market at hand, it offers the contracts' own places. */
export function StartField({ haul: { open, start, reached } }: { haul: Haul }) {
  const [picking, setPicking] = useState(false);
  const atlas = useAtlas();
  const changes = useContractChanges();
  const startFrom = reached ? changes.clearDoneStops : changes.startFrom;
  const unchosen = useLastKnownPlace() ? 'Where the game last saw me' : ANYWHERE;
  const here = reached ?? start;
  const onClose = () => setPicking(false);
  const clear = () => {
    onClose();
    return startFrom(null);
  };
  const sheet = {
    title: 'Start',
    onClose,
    above: () => <ItemRow bare title={unchosen} selected={!here} onPress={clear} />,
  };
  return (
    <>
      <SelectField
        label="Start"
        icon="location-outline"
        value={here ? nameOf(here) : ANYWHERE}
        onPress={() => setPicking(true)}
      />
      {picking && atlas && (
        <LocationPicker
          {...sheet}
          kinds={['station', 'moon', 'planet']}
          selectedId={here?.locationId}
          onPick={({ id, name }) => startFrom({ locationId: id, locationName: name })}
        />
      )}
      {picking && !atlas && (
        <PickerSheet<NamedPlace>
          {...sheet}
          items={placesIn(open)}
          textOf={textOf}
          keyOf={nameOf}
          rowOf={(place) => ({ title: nameOf(place) })}
          onPick={startFrom}
        />
      )}
    </>
  );
}
