import { IconAction } from '@/components/ui/Action';
import { usePrices } from '@/lib/market/hooks';

export function RefreshPrices() {
  const { data, refreshing, refresh } = usePrices();
  if (!data) return null;
  return (
    <IconAction
      icon="refresh-outline"
      label="Refresh prices"
      disabled={refreshing}
      onPress={refresh}
    />
  );
}
