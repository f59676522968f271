import { BridgeSettings } from '@/components/bridge/BridgeSettings';
import { FollowSettings } from '@/components/journal/FollowSettings';
import { Page } from '@/components/layout/Page';
import { KeySettings } from '@/components/market/KeySettings';
import { About } from '@/components/profile/About';
import { DataSettings } from '@/components/profile/DataSettings';
import { DisplaySettings } from '@/components/profile/DisplaySettings';

export function ProfileScreen() {
  return (
    <Page title="Profile" subtitle="Settings for this device">
      <KeySettings />
      <DisplaySettings />
      <BridgeSettings />
      <FollowSettings />
      <DataSettings />
      <About />
    </Page>
  );
}
