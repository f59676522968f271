import { bestBuyer } from '@companion/rules/cargo';
import { scuOf, sum, type CargoLine } from '@companion/rules/ledger';
import { figure, scu } from '@companion/shared/format';
import { useState } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { MarketBanners } from '@/components/market/MarketBanners';
import { UexCredit } from '@/components/market/UexCredit';
import { Button } from '@/components/ui/Button';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { useQuotesOf } from '@/lib/cargo/hooks';
import { useCargoChanges } from '@/lib/cargo/mutations';
import { useFleet } from '@/lib/fleet/hooks';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { shipLabel } from '@/lib/ledger/wording';
import { useAtlas, useCommodities, useLocations, usePrices } from '@/lib/market/hooks';
import { CargoCard } from './CargoCard';
import { CargoSheet } from './CargoSheet';
import { SellCargoSheet } from './SellCargoSheet';

/** Cargo is the player's own, so it shows with or without prices. */
export function CargoList({ cargo }: { cargo: readonly CargoLine[] }) {
  const { twoPanes } = useFormFactor();
  const [prices, locations] = [usePrices(), useLocations()];
  const [atlas, commodities, quotesOf] = [useAtlas(), useCommodities(), useQuotesOf()];
  const { ships } = useFleet();
  const { unload } = useCargoChanges();
  const [editing, setEditing] = useState<CargoLine>();
  const [selling, setSelling] = useState(false);
  const worth = sum(cargo, (line) => bestBuyer(quotesOf(line.commodityId), line.scu)?.value ?? 0);

  const summary = (
    <>
      <MarketBanners lists={[prices, locations]} />
      <FigureTiles>
        <FigureTile label="Cargo" value={scu(scuOf(cargo))} icon="cube-outline" tone="info" />
        <FigureTile
          label="Worth up to"
          value={prices.data ? figure(worth) : 'unknown'}
          icon="wallet-outline"
        />
      </FigureTiles>
      <Button
        mode="contained-tonal"
        icon="navigate-outline"
        label="Sell what is aboard"
        onPress={() => setSelling(true)}
      />
    </>
  );
  const list = (
    <ItemList
      items={cargo}
      keyOf={({ key }) => key}
      render={(line) => (
        <CargoCard
          line={line}
          shipName={shipLabel(ships, line.shipId)}
          quotes={quotesOf(line.commodityId)}
          illegal={commodities?.byId(line.commodityId)?.illegal ?? false}
          atlas={atlas}
          onEdit={setEditing}
          onDelete={unload}
        />
      )}
      header={!twoPanes && summary}
      footer={<UexCredit list={prices} />}
      onRefresh={prices.refresh}
      refreshing={false}
    />
  );
  return (
    <>
      <Panes share={0.33} left={twoPanes && <Scroller>{summary}</Scroller>} right={list} />
      {editing && <CargoSheet line={editing} onClose={() => setEditing(undefined)} />}
      {selling && <SellCargoSheet onClose={() => setSelling(false)} />}
    </>
  );
}
