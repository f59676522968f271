import { DEFAULT_ROUTE_OPTIONS } from '@companion/rules/trade';
import { counted } from '@companion/shared/format';
import { useState } from 'react';
import { Labelled } from '@/components/forms/Labelled';
import { Toggle } from '@/components/forms/Toggle';
import { Sheet } from '@/components/layout/Sheet';
import { CommodityPicker } from '@/components/market/CommodityPicker';
import { LocationPicker } from '@/components/market/LocationPicker';
import { Button } from '@/components/ui/Button';
import { Chip, Chips, Choices } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { usePreference } from '@/lib/db/preferences';
import {
  changeOptions,
  PRICE_AGE_HOURS,
  spanLabel,
  SWITCH_NAMES,
  SWITCHES,
  type ActiveOption,
  type AvoidList,
} from '@/lib/trade/filters';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';

const RANKINGS = [
  { value: 'profit', label: 'Profit' },
  { value: 'profitPerHour', label: 'Profit per hour' },
] as const;

const AGES = [
  { value: null, label: 'Any' },
  ...PRICE_AGE_HOURS.map((value) => ({ value, label: spanLabel(value) })),
];

function AvoidPicker({ list, onClose }: { list: AvoidList; onClose: () => void }) {
  const [options] = usePreference(routeOptionsPreference);
  const accept = useTradingLocations();
  const onPick = ({ id }: { id: string }) =>
    changeOptions({ [list]: [...new Set([...options[list], id])] });
  return list === 'avoidLocationIds' ? (
    <LocationPicker title="Avoid a place" accept={accept} onPick={onPick} onClose={onClose} />
  ) : (
    <CommodityPicker title="Avoid a commodity" onPick={onPick} onClose={onClose} />
  );
}

interface FilterSheetProps {
  active: readonly ActiveOption[];
  routeCount: number | undefined;
  onClose: () => void;
}

/** Each change applies, and is remembered, at once. */
export function FilterSheet({ active, routeCount, onClose }: FilterSheetProps) {
  const [options] = usePreference(routeOptionsPreference);
  const [avoiding, setAvoiding] = useState<AvoidList | null>(null);
  const footer = (
    <>
      <Button
        label="Reset"
        mode="contained-tonal"
        onPress={() => changeOptions(DEFAULT_ROUTE_OPTIONS)}
      />
      <Button
        grow
        label={routeCount === undefined ? 'Done' : `Show ${counted(routeCount, 'route')}`}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <Labelled label="Rank by" hint="Times are estimates, with loading included.">
        <Choices
          label="Rank by"
          options={RANKINGS}
          value={options.rankBy}
          onChange={(rankBy) => changeOptions({ rankBy })}
        />
      </Labelled>
      <Column gap="xs">
        {SWITCH_NAMES.map((name) => (
          <Toggle
            key={name}
            {...SWITCHES[name]}
            value={options[name]}
            onChange={(on) => changeOptions({ [name]: on })}
          />
        ))}
      </Column>
      <Labelled label="Maximum price age">
        <Choices
          label="Maximum price age"
          options={AGES}
          value={options.maxPriceAgeHours}
          onChange={(maxPriceAgeHours) => changeOptions({ maxPriceAgeHours })}
        />
      </Labelled>
      <Labelled label="Avoid">
        <Chips>
          <Chip
            icon="add"
            label="Place or system"
            onPress={() => setAvoiding('avoidLocationIds')}
          />
          <Chip icon="add" label="Commodity" onPress={() => setAvoiding('avoidCommodityIds')} />
          {active
            .filter(({ avoids }) => avoids)
            .map(({ key, label, without }) => (
              <Chip key={key} label={label} removable onPress={() => changeOptions(without)} />
            ))}
        </Chips>
      </Labelled>
      {avoiding && <AvoidPicker list={avoiding} onClose={() => setAvoiding(null)} />}
    </Sheet>
  );
}
