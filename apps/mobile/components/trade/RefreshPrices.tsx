import { IconButton } from '@/components/ui/Button';
import { usePrices } from '@/lib/market/hooks';

export function RefreshPrices() {
  const { data, refreshing, refresh } = usePrices();
  if (!data) return null;
  return (
    <IconButton
      icon="refresh-outline"
      label="Refresh prices"
      disabled={refreshing}
      onPress={refresh}
    />
  );
}
