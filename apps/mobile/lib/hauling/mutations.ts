import { contractTitle, type NamedPlace, type Split } from '@companion/rules/hauling';
import type { Contract, ContractStop } from '@companion/shared/contracts';
import { usePreference } from '@/lib/db/preferences';
import { useRecordsMutation } from '@/lib/db/records';
import type { Work } from '@/lib/db/sql';
import { removeWithUndo } from '@/lib/feedback/removal';
import { announceWithUndo } from '@/lib/feedback/toast';
import {
  CONTRACTS,
  deleteContract,
  restartHaul,
  setContractStatus,
  splitLoads,
  tickStops,
  type ChosenStatus,
  type Undo,
} from './contracts';
import { leftOutPreference } from './preferences';

/** Makes a change and gives its undo, or null if it could not be saved. */
export function useUndoableChange() {
  const save = useRecordsMutation(CONTRACTS);
  return async (change: Work<Undo>) => {
    const saved = await save(change);
    return saved.ok ? () => save(saved.value) : null;
  };
}

function useAnnouncedChange() {
  const make = useUndoableChange();
  return async (message: string, change: Work<Undo>) => {
    const undo = await make(change);
    if (undo) announceWithUndo(message, undo);
  };
}

/** A second tap takes it back, so it has no toast. */
export function useToggleStop() {
  const make = useUndoableChange();
  return (stop: ContractStop) => make((sql) => tickStops(sql, [stop], !stop.done));
}

export function useTickVisit() {
  const make = useAnnouncedChange();
  return (name: string, stops: readonly ContractStop[]) =>
    make(`Done at ${name}`, (sql) => tickStops(sql, stops, true));
}

const STATUS_NEWS = { done: 'Marked done', abandoned: 'Marked abandoned', open: 'Reopened' };

export function useChangeStatus() {
  const make = useAnnouncedChange();
  return (id: string, status: ChosenStatus) =>
    make(STATUS_NEWS[status], (sql) => setContractStatus(sql, id, status));
}

export function useSplitLoads() {
  const make = useAnnouncedChange();
  return (split: Split) => make('Split into trips', (sql) => splitLoads(sql, split));
}

export function useDeleteContract() {
  const make = useUndoableChange();
  return (contract: Contract) =>
    removeWithUndo(`${contractTitle(contract)} deleted`, () =>
      make((sql) => deleteContract(sql, contract.id)),
    );
}

export function useStartFrom() {
  const save = useRecordsMutation(CONTRACTS);
  return (start: NamedPlace | null) => save((sql) => restartHaul(sql, start));
}

export function usePutOnRoute() {
  const [leftOut, setLeftOut] = usePreference(leftOutPreference);
  return (id: string, on: boolean) => {
    const others = leftOut.filter((other) => other !== id);
    return setLeftOut(on ? others : [...others, id]);
  };
}
