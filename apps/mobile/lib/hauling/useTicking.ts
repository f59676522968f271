import { withTicksForeseen, type HaulPlan } from '@companion/rules/hauling';
import type { ContractStop } from '@companion/shared/contracts';
import { startTransition, useOptimistic } from 'react';
import { holdUnload } from '@/lib/storage/holdUnload';
import { useTickVisit, useToggleStop } from './mutations';

const afterFrame = () => new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));

/** A plan whose ticks show before they are saved, and go back if they cannot be. */
export function useTicking(saved: HaulPlan) {
  const [plan, foresee] = useOptimistic(saved, withTicksForeseen);
  const toggleStop = useToggleStop();
  const tickVisit = useTickVisit();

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
    onToggle: (stop: ContractStop) => showAndSave([stop], () => toggleStop(stop)),
    onDone: (name: string, stops: ContractStop[]) =>
      showAndSave(stops, () => tickVisit(name, stops)),
  };
}
