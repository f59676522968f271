import { Page } from '@/components/layout/Page';

export function MissionsScreen() {
  return <Page title="Missions" />;
}
