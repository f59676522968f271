import { amountText, requiredAmount } from '@companion/shared/amount';
import { useState } from 'react';
import { Labelled } from '@/components/forms/Labelled';
import { TextField } from '@/components/forms/TextField';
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

function StaleHoursField() {
  const [hours, setHours] = usePreference(staleHoursPreference);
  const [typed, setTyped] = useState<string>();
  const error = typed === undefined ? undefined : hoursField.safeParse(typed).error;

  function change(text: string) {
    setTyped(text);
    const parsed = hoursField.safeParse(text);
    if (parsed.success) void setHours(parsed.data);
  }

  return (
    <TextField
      label="Prices are stale after"
      unit="hours"
      inputMode="decimal"
      hint="Older prices get a badge, and lose ties to fresh ones."
      value={typed ?? amountText(hours)}
      error={error?.issues[0]?.message}
      onChangeText={change}
      onBlur={() => !error && setTyped(undefined)}
    />
  );
}

export function DisplaySettings() {
  const [appearance, setAppearance] = usePreference(appearancePreference);
  return (
    <Section title="Display">
      <Card>
        <StaleHoursField />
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
