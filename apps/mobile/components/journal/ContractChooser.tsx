import { contractTitle, stopsDone } from '@companion/rules/hauling';
import type { ContractWithStops } from '@companion/shared/contracts';
import { auec } from '@companion/shared/format';
import { ItemRow } from '@/components/data/ItemRow';
import { Sheet } from '@/components/layout/Sheet';
import { Column } from '@/components/ui/Flex';

interface ContractChooserProps {
  choices: readonly ContractWithStops[];
  onChoose: (contractId: string) => unknown;
  onClose: () => void;
}

/** The log gives only a title, so the stops and the payout have to tell like contracts apart. */
export function ContractChooser({ choices, onChoose, onClose }: ContractChooserProps) {
  return (
    <Sheet title="Which contract ended?" onClose={onClose}>
      <Column gap="xs">
        {choices.map((contract) => (
          <ItemRow
            key={contract.id}
            bare
            title={contractTitle(contract)}
            subtitle={[...new Set(contract.stops.map((stop) => stop.locationName))].join(' → ')}
            detail={`${stopsDone(contract.stops)} of ${contract.stops.length} stops done`}
            figure={auec(contract.payout)}
            onPress={() => onChoose(contract.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
