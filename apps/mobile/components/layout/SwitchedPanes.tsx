import type { ReactNode } from 'react';
import { Choices, type ChoicesProps } from '@/components/ui/Chip';
import { useFormFactor } from '@/lib/hooks/useFormFactor';
import { Inset } from './Inset';
import { Panes } from './Panes';

interface SwitchedPanesProps<Value> extends ChoicesProps<Value> {
  /** The pane of the first option. */
  left: ReactNode;
  right: ReactNode;
}

/** Two equal panes. Where only one fits, chips choose which. */
export function SwitchedPanes<Value>({ left, right, ...choice }: SwitchedPanesProps<Value>) {
  const { twoPanes } = useFormFactor();
  const onLeft = choice.value === choice.options[0]?.value;
  return (
    <>
      {!twoPanes && (
        <Inset>
          <Choices {...choice} />
        </Inset>
      )}
      <Panes
        share={0.5}
        left={(twoPanes || onLeft) && left}
        right={(twoPanes || !onLeft) && right}
      />
    </>
  );
}
