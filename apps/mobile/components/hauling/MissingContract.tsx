import { Page } from '@/components/layout/Page';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { go } from '@/lib/navigation/go';

export function MissingContract({ loading }: { loading: boolean }) {
  const action = { label: 'Open Missions', onPress: () => go('Missions') };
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
