import { LocationField } from '@/components/market/LocationField';
import { useTradingLocations } from '@/lib/trade/useTradingLocations';

interface PlaceFieldProps {
  label: string;
  /** Null is anywhere. */
  value: string | null;
  onChange: (id: string | null) => unknown;
}

/** A terminal that trades, or a place, body or system that has one. */
export function PlaceField(field: PlaceFieldProps) {
  const accept = useTradingLocations();
  return <LocationField {...field} accept={accept} onAnywhere={() => field.onChange(null)} />;
}
