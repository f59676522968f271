import { Page } from '@/components/layout/Page';

export function NavScreen() {
  return <Page title="Nav" />;
}
