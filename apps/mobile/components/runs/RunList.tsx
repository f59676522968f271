import { figure, signed } from '@companion/shared/format';
import type { Deal } from '@companion/shared/ledger';
import { useState, type ReactNode } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { DealSheet } from '@/components/ledger/DealSheet';
import { EmptyView } from '@/components/ui/EmptyView';
import { Choices } from '@/components/ui/Chip';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { useRunTotals } from '@/lib/runs/hooks';
import { gainTone } from '@/lib/runs/wording';
import { DealItem } from './DealItem';
import { ProfitChart } from './ProfitChart';
import { RunRow } from './RunRow';

const LISTS = [
  { value: 'active', label: 'Active' },
  { value: 'done', label: 'Done' },
  { value: 'deals', label: 'Deals' },
] as const;

interface RunListProps {
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Puts the totals in a pane of their own. */
  split?: boolean;
}

/** Every run and deal, with totals and a chart. It fills its parent. */
export function RunList({ header, split }: RunListProps) {
  const openTab = useOpenTab();
  const findRoute = { label: 'Find a route', onPress: () => openTab('Trade') };
  const none = { icon: 'trail-sign-outline', action: findRoute } as const;
  const totals = useRunTotals();
  const [chosen, setChosen] = useState<(typeof LISTS)[number]['value']>();
  const [deal, setDeal] = useState<Deal>();
  const status = chosen ?? (totals?.active ? 'active' : totals?.done ? 'done' : 'deals');
  const count = totals?.[status] ?? 0;
  // From 1, since the list takes a row of 0 for a missing one.
  const positions = Array.from({ length: count }, (_, at) => at + 1);

  if (!totals || totals.active + totals.done + totals.deals === 0) {
    const message = 'Tap a route on Trade to start one.';
    return (
      <Scroller wide>
        {header}
        {totals ? <EmptyView {...none} title="No runs yet" message={message} /> : <Skeleton />}
      </Scroller>
    );
  }

  const summary = (
    <>
      {header}
      <FigureTiles>
        <FigureTile
          label="Total profit"
          value={signed(totals.profit)}
          icon="trending-up-outline"
          tone={gainTone(totals.profit)}
        />
        <FigureTile
          label="SCU sold"
          value={figure(totals.soldScu)}
          icon="cube-outline"
          tone="info"
        />
      </FigureTiles>
      {totals.soldScu > 0 && <ProfitChart />}
    </>
  );
  const options = LISTS.map(({ value, label }) => ({
    value,
    label: `${label} (${figure(totals[value])})`,
  }));
  const list = (
    <ItemList
      items={positions}
      keyOf={String}
      render={(_, index) =>
        status === 'deals' ? (
          <DealItem index={index} onPress={setDeal} />
        ) : (
          <RunRow status={status} index={index} />
        )
      }
      header={
        <>
          {!split && summary}
          <Choices label="Runs to show" options={options} value={status} onChange={setChosen} />
        </>
      }
      empty={
        <EmptyView {...none} title={status === 'deals' ? 'No deals yet' : `No ${status} runs`} />
      }
    />
  );
  return (
    <>
      <Panes left={split && <Scroller>{summary}</Scroller>} right={list} />
      {deal && <DealSheet deal={deal} onClose={() => setDeal(undefined)} />}
    </>
  );
}
