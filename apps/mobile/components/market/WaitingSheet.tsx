import { Sheet } from '@/components/layout/Sheet';
import type { MarketList } from '@/lib/market/hooks';
import { MissingLists } from './MarketGate';

interface WaitingSheetProps {
  title: string;
  list: MarketList<unknown>;
  onClose: () => void;
}

/** A picker's sheet while its list is missing. */
export function WaitingSheet({ title, list, onClose }: WaitingSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <MissingLists lists={[list]} onLeave={onClose} />
    </Sheet>
  );
}
