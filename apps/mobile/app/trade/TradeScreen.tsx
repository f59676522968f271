import { Page } from '@/components/layout/Page';

export function TradeScreen() {
  return <Page title="Trade" />;
}
