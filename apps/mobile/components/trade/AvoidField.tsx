import { useState } from 'react';
import { Labelled } from '@/components/forms/Labelled';
import { CommodityPicker } from '@/components/market/CommodityPicker';
import { LocationPicker } from '@/components/market/LocationPicker';
import { Chip, Chips } from '@/components/ui/Chip';
import { preferenceValue } from '@/lib/db/preferences';
import { changeOptions } from '@/lib/trade/filters';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { useActiveOptions } from '@/lib/trade/useActiveOptions';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';

type AvoidList = 'avoidLocationIds' | 'avoidCommodityIds';

const addTo =
  (list: AvoidList) =>
  ({ id }: { id: string }) =>
    changeOptions({ [list]: [...new Set([...preferenceValue(routeOptionsPreference)[list], id])] });

export function AvoidField() {
  const [list, setList] = useState<AvoidList>();
  const avoided = useActiveOptions().filter(({ avoids }) => avoids);
  const accept = useTradingLocations();
  const onClose = () => setList(undefined);
  return (
    <Labelled label="Avoid">
      <Chips>
        <Chip icon="add" label="Place or system" onPress={() => setList('avoidLocationIds')} />
        <Chip icon="add" label="Commodity" onPress={() => setList('avoidCommodityIds')} />
        {avoided.map(({ label, remove }, at) => (
          <Chip key={at} label={label} removable onPress={remove} />
        ))}
      </Chips>
      {list === 'avoidLocationIds' && (
        <LocationPicker
          title="Avoid a place"
          accept={accept}
          onPick={addTo(list)}
          onClose={onClose}
        />
      )}
      {list === 'avoidCommodityIds' && (
        <CommodityPicker title="Avoid a commodity" onPick={addTo(list)} onClose={onClose} />
      )}
    </Labelled>
  );
}
