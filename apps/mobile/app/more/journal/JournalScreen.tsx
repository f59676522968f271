import { Page } from '@/components/layout/Page';

export function JournalScreen() {
  return <Page title="Journal" />;
}
