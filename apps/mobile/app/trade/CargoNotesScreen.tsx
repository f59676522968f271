import { Page } from '@/components/layout/Page';

export function CargoNotesScreen() {
  return <Page title="CargoNotes" />;
}
