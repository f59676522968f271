import { requiredAmount } from '@companion/shared/amount';
import { Labelled } from '@/components/forms/Labelled';
import { NumberSetting } from '@/components/forms/NumberField';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { usePreference } from '@/lib/db/preferences';
import {
  appearancePreference,
  STALE_HOURS_RULE,
  staleHoursPreference,
} from '@/lib/settings/general';

const APPEARANCES = [
  { value: 'system', label: 'System', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

const hoursField = requiredAmount(STALE_HOURS_RULE);

export function DisplaySettings() {
  const [hours, setHours] = usePreference(staleHoursPreference);
  const [appearance, setAppearance] = usePreference(appearancePreference);
  return (
    <Section title="Display">
      <Card>
        <NumberSetting
          label="Prices are stale after"
          unit="hours"
          hint="Older prices get a badge, and lose ties to fresh ones."
          decimal
          schema={hoursField}
          value={hours}
          onChange={setHours}
        />
        <Labelled label="Appearance">
          <Choices
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={setAppearance}
          />
        </Labelled>
      </Card>
    </Section>
  );
}
