import { contractTitle, type NamedPlace, type Split } from '@companion/rules/hauling';
import type { Contract, ContractEntry, ContractStop } from '@companion/shared/contracts';
import { useRecordsMutation } from '@/lib/db/records';
import type { Work } from '@/lib/db/sql';
import { removeWithUndo } from '@/lib/feedback/removal';
import { announceWithUndo } from '@/lib/feedback/toast';
import * as stored from './contracts';

const STATUS_NEWS = { done: 'Marked done', abandoned: 'Marked abandoned', open: 'Reopened' };

/** What the player can do to saved contracts. */
export function useContractChanges() {
  const save = useRecordsMutation(stored.CONTRACTS);

  /** Gives the change's undo, or null if it could not be saved. */
  async function make(change: Work<stored.Undo>) {
    const saved = await save(change);
    return saved.ok ? () => save(saved.value) : null;
  }
  async function announce(message: string, change: Work<stored.Undo>) {
    const undo = await make(change);
    if (undo) announceWithUndo(message, undo);
  }

  return {
    /** It has no toast: a second tap takes a tick back. */
    tick: (stops: readonly ContractStop[], done: boolean) =>
      make((sql) => stored.tickStops(sql, stops, done)),
    finishVisit: (name: string, stops: readonly ContractStop[]) =>
      announce(`Done at ${name}`, (sql) => stored.tickStops(sql, stops, true)),
    setStatus: (id: string, status: stored.ChosenStatus) =>
      announce(STATUS_NEWS[status], (sql) => stored.setContractStatus(sql, id, status)),
    splitLoads: (split: Split) =>
      announce('Split into trips', (sql) => stored.splitLoads(sql, split)),
    startFrom: (start: NamedPlace | null) => save((sql) => stored.restartHaul(sql, start)),
    clearDoneStops: (start: NamedPlace | null) =>
      removeWithUndo('Done stops cleared', () => make((sql) => stored.clearDoneStops(sql, start))),
    edit: async (id: string, entry: ContractEntry) =>
      (await save((sql) => stored.editContract(sql, id, entry))).ok,
    remove: (contract: Contract) =>
      removeWithUndo(`${contractTitle(contract)} deleted`, () =>
        make((sql) => stored.deleteContract(sql, contract.id)),
      ),
  };
}
