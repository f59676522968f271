import { asPlanned, type Action, type Entry } from '@companion/rules/ledger';
import { Button } from '@/components/ui/Button';

/** Opens the deal's form with the step's planned figures. */
export function AdjustButton({ next, onDeal }: { next: Action; onDeal: (deal: Entry) => void }) {
  return (
    <Button
      mode="contained-tonal"
      icon="create-outline"
      label="Adjust"
      onPress={() => onDeal(asPlanned(next))}
    />
  );
}
