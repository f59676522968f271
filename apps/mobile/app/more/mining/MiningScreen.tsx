import { Page } from '@/components/layout/Page';
import { ScrollingPanes } from '@/components/layout/ScrollingPanes';
import { Calculator } from '@/components/mining/Calculator';
import { RockCard } from '@/components/mining/RockCard';
import { SavedLoadouts } from '@/components/mining/SavedLoadouts';
import { useLoadoutForm } from '@/lib/mining/useLoadoutForm';

export function MiningScreen() {
  const form = useLoadoutForm();
  const reference = (
    <>
      <RockCard />
      <SavedLoadouts form={form} />
    </>
  );
  return (
    <Page title="Mining" fill>
      <ScrollingPanes share={0.5} left={<Calculator form={form} />} right={reference} />
    </Page>
  );
}
