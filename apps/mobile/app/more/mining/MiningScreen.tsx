import { Page } from '@/components/layout/Page';

export function MiningScreen() {
  return <Page title="Mining" />;
}
