import { Page } from '@/components/layout/Page';

export function ControlsScreen() {
  return <Page title="Controls" />;
}
