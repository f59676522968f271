import type { Topic } from '@companion/rules/follow';
import { useState } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { EventList } from '@/components/journal/EventList';
import { SessionTiles } from '@/components/journal/SessionTiles';
import { Page } from '@/components/layout/Page';
import { Choices } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { TOPIC_CHOICES, useStanding } from '@/lib/journal/looks';

export function JournalScreen() {
  const [topic, setTopic] = useState<Topic | null>(null);
  const [query, setQuery] = useState('');
  const { summary } = useStanding();
  const { twoPanes } = useFormFactor();
  return (
    <Page title="Journal" subtitle={summary} fill>
      <EventList
        topic={topic}
        query={query}
        wide={twoPanes}
        header={(totals) => (
          <>
            <SessionTiles totals={totals} />
            <Column gap="none">
              <SearchField label="Search the journal" value={query} onChangeText={setQuery} />
              <Choices
                label="Show"
                options={TOPIC_CHOICES}
                value={topic}
                onChange={setTopic}
                scroll
              />
            </Column>
          </>
        )}
      />
    </Page>
  );
}
