import { Page } from '@/components/layout/Page';

export function RunsScreen() {
  return <Page title="Runs" />;
}
