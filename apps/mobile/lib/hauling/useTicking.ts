import { withTicksForeseen, type HaulPlan } from '@companion/rules/hauling';
import type { ContractStop } from '@companion/shared/contracts';
import { startTransition, useOptimistic } from 'react';
import { holdUnload } from '@/lib/storage/holdUnload';
import { useContractChanges } from './mutations';

const afterFrame = () => new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));

/** A plan whose ticks show before they are saved, and go back if they cannot be. */
export function useTicking(saved: HaulPlan) {
  const [plan, foresee] = useOptimistic(saved, withTicksForeseen);
  const { tick, finishVisit } = useContractChanges();

  function showAndSave(stops: readonly ContractStop[], save: () => Promise<unknown>) {
    // Saving reads and plans the whole haul again, which would hold up the frame.
    const saving = afterFrame().then(save).finally(holdUnload());
    startTransition(async () => {
      foresee(stops.filter(({ done }) => !done));
      await saving;
    });
    return saving;
  }
  return {
    plan,
    onToggle: (stop: ContractStop) => showAndSave([stop], () => tick([stop], !stop.done)),
    onDone: (name: string, stops: ContractStop[]) =>
      showAndSave(stops, () => finishVisit(name, stops)),
  };
}
