import { Page } from '@/components/layout/Page';

export function ShopScreen() {
  return <Page title="Shop" />;
}
