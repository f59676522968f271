import type { Topic } from '@companion/rules/follow';
import { useState } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { EventList } from '@/components/journal/EventList';
import { LoggedTrades } from '@/components/journal/LoggedTrades';
import { SessionTiles } from '@/components/journal/SessionTiles';
import { Page } from '@/components/layout/Page';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { useStayAwake } from '@/lib/display/useStayAwake';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { TOPIC_CHOICES, useStanding } from '@/lib/journal/looks';
import { useWaiting } from '@/lib/journal/waiting';

export function JournalScreen() {
  const [topic, setTopic] = useState<Topic | null>(null);
  const [query, setQuery] = useState('');
  const [listing, setListing] = useState(false);
  const waiting = useWaiting().trades;
  const { summary } = useStanding();
  const { twoPanes } = useFormFactor();
  useStayAwake();
  const trades = (
    <Button
      label={waiting > 0 ? `Trades (${waiting})` : 'Trades'}
      aria-label={waiting > 0 ? `Trades, ${waiting} waiting` : 'Trades'}
      mode="contained-tonal"
      tone={waiting > 0 ? 'warn' : 'good'}
      onPress={() => setListing(true)}
    />
  );
  return (
    <Page title="Journal" subtitle={summary} actions={trades} fill>
      <EventList
        topic={topic}
        query={query}
        wide={twoPanes}
        header={(totals) => (
          <>
            <SessionTiles {...totals} />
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
      {listing && (
        <Sheet title="Logged trades" onClose={() => setListing(false)} fill>
          <LoggedTrades />
        </Sheet>
      )}
    </Page>
  );
}
