import { amountText, parseAmount } from './amount';

/**
 * A number field's text while it is edited. The marks that the field wrote are held as stand-ins,
 * so that they keep their meaning: one more 0 after its "250,000" is 2,500,000 and not 250.
 */
export type AmountDraft = string;

const GROUP = '\uE000';
const POINT = '\uE001';

/** The draft that a field starts from. Text that reads only one way is written out in full. */
export function draftOf(text: string, whole: boolean): AmountDraft {
  const parsed = parseAmount(text, { whole });
  if (!parsed.ok) return text;
  const [digits = '', decimals = ''] = amountText(parsed.value).split('.');
  const fraction = decimals.replace(/0+$/, '');
  return digits.replace(/\B(?=(\d{3})+$)/g, GROUP) + (fraction && POINT + fraction);
}

export const shownDraft = (draft: AmountDraft): string =>
  draft.replaceAll(GROUP, ',').replace(POINT, '.');

/** The draft as text that `parseAmount` reads. */
export function plainDraft(draft: AmountDraft): string {
  const text = draft.replaceAll(GROUP, '');
  // A fourth decimal keeps three from being read as a group.
  return text.replace(/\uE001(\d{3})(?!\d)/, (_, decimals) => `.${decimals}0`).replace(POINT, '.');
}

/** The draft after the player has changed what it shows to `typed`. */
export function editedDraft(draft: AmountDraft, typed: string): AmountDraft {
  const shown = shownDraft(draft);
  const most = Math.min(shown.length, typed.length);
  let [start, end] = [0, 0];
  while (start < most && shown[start] === typed[start]) start++;
  while (start + end < most && shown.at(-1 - end) === typed.at(-1 - end)) end++;
  const added = typed.slice(start, typed.length - end);
  const pastedOver = added.length > 1 && start + end < shown.length;
  return pastedOver ? typed : draft.slice(0, start) + added + draft.slice(draft.length - end);
}
