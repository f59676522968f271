import { Page } from '@/components/layout/Page';

export function FleetScreen() {
  return <Page title="Fleet" />;
}
