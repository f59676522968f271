import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { planRestore } from '@/lib/backup/actions';
import { explainFailure } from '@/lib/db/problems';
import { RestoreSheet } from './RestoreSheet';

interface RestoreFromFileProps {
  /** The controls, one of which picks the file. A refusal shows beneath them. */
  children: (pickFile: () => void) => ReactNode;
  onRestored?: () => void;
}

export function RestoreFromFile({ children, onRestored }: RestoreFromFileProps) {
  const picking = useMutation({ mutationFn: planRestore, networkMode: 'always', gcTime: 0 });
  const { data: plan, error, mutate, reset } = picking;
  return (
    <>
      {/* Not awaited: some browsers never report a cancelled picker, which would lock the button. */}
      {children(() => mutate())}
      {error && <Notice tone="bad" title="Nothing was restored" message={explainFailure(error)} />}
      {plan && <RestoreSheet plan={plan} onRestored={onRestored} onClose={reset} />}
    </>
  );
}
