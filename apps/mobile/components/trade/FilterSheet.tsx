import { NEW_INSTALL_ROUTE_OPTIONS } from '@companion/rules/trade';
import { optionalAmount } from '@companion/shared/amount';
import { counted } from '@companion/shared/format';
import { FieldRow } from '@/components/forms/FieldRow';
import { Labelled } from '@/components/forms/Labelled';
import { NumberSetting } from '@/components/forms/NumberField';
import { Toggle } from '@/components/forms/Toggle';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { usePreference } from '@/lib/db/preferences';
import {
  changeOptions,
  filterName,
  RANKINGS,
  removeOptions,
  SWITCH_NAMES,
  SWITCHES,
} from '@/lib/trade/filters';
import { routeOptionsPreference } from '@/lib/trade/preferences';
import { spanLabel } from '@/lib/trade/wording';
import { AvoidField } from './AvoidField';
import { PlaceField } from './PlaceField';

const AGES = [
  { value: null, label: 'Any' },
  ...[6, 24, 72, 168].map((value) => ({ value, label: spanLabel(value) })),
];

const minutesSchema = optionalAmount({ whole: true, min: 1, max: 24 * 60 });

const reset = () => removeOptions('Filters reset', () => NEW_INSTALL_ROUTE_OPTIONS);

/** Each change applies, and is remembered, at once. */
export function FilterSheet({ routeCount, onClose }: { routeCount?: number; onClose: () => void }) {
  const [options] = usePreference(routeOptionsPreference);
  const switches = (evening: boolean) =>
    SWITCH_NAMES.filter((name) => !!SWITCHES[name].evening === evening).map((name) => (
      <Toggle
        key={name}
        {...SWITCHES[name]}
        value={options[name]}
        onChange={(on) => changeOptions({ [name]: on })}
      />
    ));
  const footer = (
    <>
      <Button label="Reset" mode="contained-tonal" onPress={reset} />
      <Button
        grow
        label={routeCount === undefined ? 'Done' : `Show ${counted(routeCount, 'route')}`}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <Labelled label="Rank by" hint="Likely profit allows for prices and stock that have drifted.">
        <Choices
          label="Rank by"
          options={RANKINGS}
          value={options.rankBy}
          onChange={(rankBy) => changeOptions({ rankBy })}
        />
      </Labelled>
      <Section title="Plan an evening">
        <FieldRow>
          <NumberSetting
            label={filterName('maxMinutes')}
            placeholder="None"
            unit="min"
            schema={minutesSchema}
            value={options.maxMinutes}
            onChange={(maxMinutes) => changeOptions({ maxMinutes })}
          />
          <PlaceField
            label={filterName('endId')}
            value={options.endId}
            onChange={(endId) => changeOptions({ endId })}
          />
        </FieldRow>
        {switches(true)}
      </Section>
      <Section title="Goods and terminals">{switches(false)}</Section>
      <Labelled label={filterName('maxPriceAgeHours')}>
        <Choices
          label={filterName('maxPriceAgeHours')}
          options={AGES}
          value={options.maxPriceAgeHours}
          onChange={(maxPriceAgeHours) => changeOptions({ maxPriceAgeHours })}
        />
      </Labelled>
      <AvoidField />
    </Sheet>
  );
}
