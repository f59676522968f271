import { Page } from '@/components/layout/Page';

export function RunScreen() {
  return <Page title="Run" />;
}
