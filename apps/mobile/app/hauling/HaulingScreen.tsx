import { Page } from '@/components/layout/Page';

export function HaulingScreen() {
  return <Page title="Hauling" />;
}
