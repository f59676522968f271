import { ageLabel } from '@companion/shared/format';
import { standsIn, type Sighting } from '@companion/shared/sightings';
import { ItemList } from '@/components/data/ItemList';
import { ItemRow } from '@/components/data/ItemRow';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useNow } from '@/lib/hooks/useNow';
import { useAtlas, useCommodities, useReportedPrices } from '@/lib/market/hooks';
import { useRemoveSighting, useSightings } from '@/lib/sightings/hooks';
import { sightingLabel } from '@/lib/sightings/words';

export function SightingsScreen() {
  const remove = useRemoveSighting();
  const [atlas, goods, now] = [useAtlas(), useCommodities(), useNow()];
  const quotes = useReportedPrices().data?.quotes;
  const inUse = (seen: Sighting) =>
    quotes?.some(
      (quote) =>
        quote.terminalId === seen.terminalId &&
        quote.commodityId === seen.commodityId &&
        standsIn(seen, quote, now),
    );
  return (
    <Page title="Sightings" subtitle="What you saw at kiosks" fill>
      <ItemList
        items={useSightings()}
        keyOf={({ id }) => id}
        render={(seen) => {
          const title = `${goods?.name(seen.commodityId) ?? 'A good'} at ${atlas?.name(seen.terminalId) ?? 'a kiosk'}`;
          return (
            <ItemRow
              title={title}
              subtitle={sightingLabel(seen)}
              detail={`${ageLabel(seen.seenAt, now)} ago · ${inUse(seen) ? 'in use' : 'no longer in use'}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${title}`}
                  onPress={() => remove(seen)}
                />
              }
            />
          );
        }}
        empty={
          <EmptyView
            icon="eye-outline"
            title="No sightings"
            message="Tap any price to enter what the kiosk really shows."
          />
        }
      />
    </Page>
  );
}
