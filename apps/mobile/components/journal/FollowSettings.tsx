import { Toggle } from '@/components/forms/Toggle';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { usePreference } from '@/lib/db/preferences';
import { autoApplyPreference } from '@/lib/journal/preferences';

export function FollowSettings() {
  const [autoApply, setAutoApply] = usePreference(autoApplyPreference);
  return (
    <Section title="Follow the game">
      <Card>
        <Toggle
          label="Apply suggestions automatically"
          hint="Your game log updates legs, Cargo Notes, contracts, the active ship and Trade's start without a tap. Each change offers Undo."
          value={autoApply}
          onChange={setAutoApply}
        />
      </Card>
    </Section>
  );
}
