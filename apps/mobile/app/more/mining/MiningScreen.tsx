import { Page } from '@/components/layout/Page';
import { Panes } from '@/components/layout/Panes';
import { Scroller } from '@/components/layout/Scroller';
import { Calculator } from '@/components/mining/Calculator';
import { RockCard } from '@/components/mining/RockCard';
import { SavedLoadouts } from '@/components/mining/SavedLoadouts';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { useLoadoutForm } from '@/lib/mining/useLoadoutForm';

export function MiningScreen() {
  const { twoPanes } = useFormFactor();
  const form = useLoadoutForm();
  const reference = (
    <>
      <RockCard />
      <SavedLoadouts form={form} />
    </>
  );
  return (
    <Page title="Mining" fill>
      <Panes
        share={0.5}
        left={
          <Scroller>
            <Calculator form={form} />
            {!twoPanes && reference}
          </Scroller>
        }
        right={twoPanes && <Scroller>{reference}</Scroller>}
      />
    </Page>
  );
}
