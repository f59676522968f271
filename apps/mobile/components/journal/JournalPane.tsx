import { Column } from '@/components/ui/Flex';
import { EventList } from './EventList';
import { SuggestionBar } from './SuggestionBar';

/** The journal and its suggestions, for a column beside another screen. It fills its parent. */
export function JournalPane() {
  return (
    <Column grow gap="none" role="complementary" aria-label="Journal">
      <EventList />
      <SuggestionBar />
    </Column>
  );
}
