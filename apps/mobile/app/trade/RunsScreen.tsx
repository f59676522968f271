import { Page } from '@/components/layout/Page';
import { RunList } from '@/components/runs/RunList';
import { useFormFactor } from '@/lib/hooks/useFormFactor';

export function RunsScreen() {
  const { twoPanes } = useFormFactor();
  return (
    <Page title="Runs" fill>
      <RunList split={twoPanes} />
    </Page>
  );
}
