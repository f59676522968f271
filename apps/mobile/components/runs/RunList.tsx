import { figure, signed } from '@companion/shared/format';
import { RUN_STATUSES, type RunStatus } from '@companion/shared/runs';
import { useMemo, useState, type ReactNode } from 'react';
import { ItemList } from '@/components/data/ItemList';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { EmptyView } from '@/components/ui/EmptyView';
import { Choices } from '@/components/ui/Chip';
import { FigureTile, FigureTiles } from '@/components/ui/FigureTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenTab } from '@/lib/navigation/useOpenTab';
import { useRunTotals } from '@/lib/runs/hooks';
import { gainTone } from '@/lib/runs/wording';
import { ProfitChart } from './ProfitChart';
import { RunRow } from './RunRow';

const LABELS: Record<RunStatus, string> = { active: 'Active', done: 'Done' };

interface RunListProps {
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Puts the totals in a pane of their own. */
  split?: boolean;
}

/** Every run, with totals and a chart. It fills its parent. */
export function RunList({ header, split }: RunListProps) {
  const openTab = useOpenTab();
  const findRoute = { label: 'Find a route', onPress: () => openTab('Trade') };
  const totals = useRunTotals().data;
  const [chosen, setChosen] = useState<RunStatus>();
  const status = chosen ?? (totals?.active ? 'active' : 'done');
  const count = totals?.[status] ?? 0;
  // From 1, since the list takes a row of 0 for a missing one.
  const positions = useMemo(() => Array.from({ length: count }, (_, at) => at + 1), [count]);

  if (!totals || totals.active + totals.done === 0) {
    const message = 'Tap a route on Trade to start one.';
    return (
      <Scroller wide>
        {header}
        {totals ? (
          <EmptyView
            icon="trail-sign-outline"
            title="No runs yet"
            message={message}
            action={findRoute}
          />
        ) : (
          <Skeleton />
        )}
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
  const options = RUN_STATUSES.map((value) => ({
    value,
    label: `${LABELS[value]} (${figure(totals[value])})`,
  }));
  const list = (
    <ItemList
      items={positions}
      keyOf={String}
      render={(_, index) => <RunRow status={status} index={index} />}
      header={
        <>
          {!split && summary}
          <Choices label="Runs to show" options={options} value={status} onChange={setChosen} />
        </>
      }
      empty={<EmptyView icon="trail-sign-outline" title={`No ${status} runs`} action={findRoute} />}
    />
  );
  return <Panes left={split && <Scroller>{summary}</Scroller>} right={list} />;
}
