import { hopsOf, nextAction } from '@companion/rules/runs';
import type { Leg, RunWithLegs } from '@companion/shared/runs';
import { useState } from 'react';
import { ScrollingPanes } from '@/components/layout/ScrollingPanes';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { BuyersSheet } from './BuyersSheet';
import { DealSheet, type DealRequest } from './DealSheet';
import { DriftNotices } from './DriftNotices';
import { LegStep } from './LegStep';
import { NextStepCard } from './NextStepCard';
import { RunTiles } from './RunTiles';

export function RunView({ run }: { run: RunWithLegs }) {
  const [deal, setDeal] = useState<DealRequest | null>(null);
  const [buyersFor, setBuyersFor] = useState<Leg | null>(null);
  const current = nextAction(run.legs)?.leg;

  const now = (
    <>
      <NextStepCard run={run} onDeal={setDeal} />
      <DriftNotices legs={run.legs} onBuyers={setBuyersFor} />
      <RunTiles run={run} />
    </>
  );
  const steps = (
    <Card>
      <Column gap="none">
        {hopsOf(run.legs).flatMap((hop, at) =>
          hop.map((leg) => (
            <LegStep
              key={leg.id}
              leg={leg}
              number={at + 1}
              current={leg === current}
              last={leg === run.legs.at(-1)}
              onDeal={setDeal}
              onBuyers={setBuyersFor}
            />
          )),
        )}
      </Column>
    </Card>
  );
  return (
    <>
      <ScrollingPanes share={0.48} left={now} right={steps} />
      {deal && <DealSheet {...deal} onClose={() => setDeal(null)} />}
      {buyersFor && (
        <BuyersSheet
          leg={buyersFor}
          needsLoadingDock={run.needsLoadingDock}
          onClose={() => setBuyersFor(null)}
        />
      )}
    </>
  );
}
