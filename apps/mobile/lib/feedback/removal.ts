import { announce, announceWithUndo, useToast } from './toast';

/** The second half of a double tap comes within this, and lands on the row that has moved up. */
const DOUBLE_TAP_MS = 400;

type Undo = () => unknown;

let readyAt = 0;
const undos = new WeakSet<Undo>();

/**
 * The one way to remove anything. `remove` gives its own undo, or nothing if the thing stays.
 * Undo then offers the removal before it, and so on back. Resolves to whether the thing is gone.
 */
export async function removeWithUndo(
  message: string,
  remove: () => Promise<Undo | false | null> | Undo,
): Promise<boolean> {
  const tappedAt = performance.now();
  if (tappedAt < readyAt) return false;
  readyAt = Infinity;
  try {
    const undo = await remove();
    if (!undo) return false;
    const { toast: earlier } = useToast.getState();
    const undoAndOfferEarlier = async () => {
      await undo();
      if (earlier?.action && undos.has(earlier.action.run)) {
        announce(earlier.message, { action: earlier.action });
      }
    };
    undos.add(undoAndOfferEarlier);
    announceWithUndo(message, undoAndOfferEarlier);
    return true;
  } finally {
    readyAt = tappedAt + DOUBLE_TAP_MS;
  }
}
