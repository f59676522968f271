import type { ContractEdit, KeptEvent, Suggestion } from '@companion/rules/follow';
import { contractTitle, stopsDone } from '@companion/rules/hauling';
import { auec } from '@companion/shared/format';
import type { Commodity } from '@companion/shared/market';
import { ItemRow } from '@/components/data/ItemRow';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { Sheet } from '@/components/layout/Sheet';
import { Column } from '@/components/ui/Flex';
import { accept, answerGoods } from '@/lib/journal/mutations';
import { useReview } from '@/lib/journal/queries';
import { useCommodities } from '@/lib/market/hooks';

interface AskingProps {
  events: readonly KeptEvent[];
  onClose: () => void;
}

/** The log gives only a title, so the stops and the payout have to tell like contracts apart. */
function ContractChooser(props: AskingProps & { choices: readonly ContractEdit[] }) {
  const { choices, events, onClose } = props;
  const situation = useReview()?.situation;
  async function choose(edit: ContractEdit) {
    if (!situation) return;
    await accept({ kind: 'contract', edits: [edit] }, events, situation);
    onClose();
  }
  return (
    <Sheet title="Which contract was it?" onClose={onClose}>
      <Column gap="xs">
        {choices.map((edit) => {
          const { id, stops, payout } = edit.contract;
          return (
            <ItemRow
              key={id}
              bare
              title={contractTitle(edit.contract)}
              subtitle={[...new Set(stops.map((stop) => stop.locationName))].join(' → ')}
              detail={`${stopsDone(stops)} of ${stops.length} stops done`}
              figure={auec(payout)}
              onPress={() => choose(edit)}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}

const NO_COMMODITIES: readonly Commodity[] = [];
const textOf = ({ name }: Commodity) => ({ name });

function GoodsChooser({ events, onClose }: AskingProps) {
  const choose = (name: string) => answerGoods(events[0]!, name);
  return (
    <PickerSheet
      title="Which commodity was it?"
      items={useCommodities()?.all ?? NO_COMMODITIES}
      textOf={textOf}
      keyOf={({ id }) => id}
      rowOf={({ name }) => ({ title: name })}
      above={(typed) =>
        !!typed.trim() && (
          <ItemRow
            bare
            title={`Use “${typed.trim()}”`}
            onPress={() => choose(typed.trim()).then(onClose)}
          />
        )
      }
      onPick={({ name }) => choose(name)}
      onClose={onClose}
    />
  );
}

/** Asks what the log left open. */
export function QuestionSheet({ change, ...props }: Pick<Suggestion, 'change'> & AskingProps) {
  return change.kind === 'whichContract' ? (
    <ContractChooser {...props} choices={change.choices} />
  ) : (
    <GoodsChooser {...props} />
  );
}
