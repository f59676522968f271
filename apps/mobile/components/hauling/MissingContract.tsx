import { Page } from '@/components/layout/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpenTab } from '@/lib/navigation/useOpenTab';

export function MissingContract({ loading }: { loading: boolean }) {
  const openTab = useOpenTab();
  const action = { label: 'Open Missions', onPress: () => openTab('Missions') };
  return (
    <Page title="Contract">
      {loading ? (
        <Skeleton />
      ) : (
        <EmptyView
          icon="clipboard-outline"
          title="This contract is not saved here"
          action={action}
        />
      )}
    </Page>
  );
}
