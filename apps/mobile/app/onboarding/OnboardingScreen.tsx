import { Frame } from '@/components/layout/Frame';
import { Action } from '@/components/ui/Action';
import { setPreference } from '@/lib/db/preferences';
import { onboardedPreference } from '@/lib/settings/general';

export function OnboardingScreen() {
  return (
    <Frame>
      <Action label="Skip" onPress={() => setPreference(onboardedPreference, true)} />
    </Frame>
  );
}
