import {
  isOfLine,
  reassigned,
  recounted,
  takenOff,
  writtenOff,
  type CargoLine,
} from '@companion/rules/ledger';
import { newId } from '@/lib/db/records';
import { removeWithUndo } from '@/lib/feedback/removal';
import { useCheckedChange } from '@/lib/ledger/deals';
import { announced, useLedger } from '@/lib/ledger/useLedger';
import { cargoLabel } from '@/lib/ledger/wording';

/** The changes to a line resolve to whether they were made. */
export function useCargoChanges() {
  const [change, checkedChange] = [useLedger(), useCheckedChange()];
  const takeOff = (kind: 'unload' | 'writeOff', done: string) => (line: CargoLine) =>
    removeWithUndo(`${line.commodityName} ${done}`, () =>
      change({}, (books, now) => takenOff(books, kind, isOfLine(line), now, newId)),
    );
  return {
    edit: (line: CargoLine, { scu, shipId }: Pick<CargoLine, 'scu' | 'shipId'>) =>
      announced(
        `Changed to ${cargoLabel({ ...line, scu })}`,
        checkedChange({}, (books, now) =>
          reassigned(recounted(books, line, scu, now, newId), line, shipId),
        ),
      ),
    unload: takeOff('unload', 'deleted'),
    writeOff: takeOff('writeOff', 'written off'),
    /** All that a ship has aboard, which ends its bought legs. Resolves to its undo. */
    writeOffHold: (shipId: string) =>
      change({}, (books, now) => writtenOff(books, shipId, now, newId)),
  };
}
