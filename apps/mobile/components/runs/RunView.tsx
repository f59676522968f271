import { courseOf } from '@companion/rules/cockpit';
import { parcelsOfLegs, saleQueryOf, scuOf, type Entry, type Run } from '@companion/rules/ledger';
import { useState } from 'react';
import { SaleSheet } from '@/components/cargo/SaleSheet';
import { ScrollingPanes } from '@/components/layout/ScrollingPanes';
import { DealSheet } from '@/components/ledger/DealSheet';
import { SystemMap } from '@/components/map/SystemMap';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { useCargo } from '@/lib/cargo/hooks';
import { useStayAwake } from '@/lib/display/useStayAwake';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { announced } from '@/lib/ledger/useLedger';
import { useRunChanges } from '@/lib/runs/mutations';
import { LegStep } from './LegStep';
import { RunAdvice } from './RunAdvice';
import { RunTiles } from './RunTiles';

export function RunView({ run }: { run: Run }) {
  useStayAwake(run.status === 'active');
  const { twoPanes } = useFormFactor();
  const cargo = useCargo() ?? [];
  const { takePlan } = useRunChanges();
  const [deal, setDeal] = useState<Entry>();
  const [selling, setSelling] = useState(false);
  const sell = () => setSelling(true);
  const map = <SystemMap {...courseOf(run)} fill={twoPanes} />;

  const now = (
    <>
      <RunAdvice run={run} onDeal={setDeal} onSell={sell} />
      <RunTiles run={run} aboardScu={scuOf(parcelsOfLegs(cargo, run.legs))} />
      {twoPanes && map}
    </>
  );
  const steps = (
    <>
      <Card>
        <Column gap="none">
          {run.legs.map((leg) => (
            <LegStep key={leg.id} run={run} leg={leg} onDeal={setDeal} onSell={sell} />
          ))}
        </Column>
      </Card>
      {!twoPanes && map}
    </>
  );
  return (
    <>
      <ScrollingPanes share={0.48} left={now} right={steps} />
      {deal && <DealSheet deal={deal} onClose={() => setDeal(undefined)} />}
      {selling && (
        <SaleSheet
          queryOf={(given) => saleQueryOf(run, { ...given, cargo })}
          onTake={async (plan, names) => {
            const message = `Now bound for ${names.terminalName(plan.stops[0]!.terminalId)}`;
            const taken = takePlan(run.id, { kind: 'sale', plan }, names);
            setSelling(!(await announced(message, taken)));
          }}
          onClose={() => setSelling(false)}
        />
      )}
    </>
  );
}
