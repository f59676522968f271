import { Page } from '@/components/layout/Page';

export function ChainScreen() {
  return <Page title="Chain" />;
}
