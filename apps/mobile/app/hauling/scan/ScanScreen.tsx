import { Page } from '@/components/layout/Page';

export function ScanScreen() {
  return <Page title="Scan a contract" />;
}
