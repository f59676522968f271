import { VISIT_MS, type Books } from '@companion/rules/ledger';
import { between } from 'drizzle-orm';
import { useRecordsMutation } from '@/lib/db/records';
import type { Sql } from '@/lib/db/sql';
import { deals } from '@/lib/db/tables/runs';
import { announceWithUndo } from '@/lib/feedback/toast';
import { lotsAboard, lotsWhere, readBooks, type Part } from './read';
import { LEDGER_TABLES, undoReceipt, writeBooks } from './write';

export type Rule = (books: Books, now: number) => Books;
export type Undo = () => Promise<unknown>;

/** `part` of the books, with all that is aboard and the deals of the last minutes. */
export async function booksAtHand(sql: Sql, part: Part): Promise<Books> {
  const now = Date.now();
  const recent = await lotsWhere(sql, between(deals.at, now - VISIT_MS, now + VISIT_MS));
  const lotIds = [...(part.lotIds ?? []), ...recent, ...(await lotsAboard(sql))];
  return readBooks(sql, { ...part, lotIds });
}

/**
 * Applies a rule to the books as they are stored now, which the journal may have just changed.
 * Resolves to its undo, or to null if it could not be saved. It announces nothing.
 */
export function useLedger(): (part: Part, rule: Rule) => Promise<Undo | null> {
  const save = useRecordsMutation({ tables: LEDGER_TABLES });
  return async (part, rule) => {
    const saved = await save(async (sql) => {
      const books = await booksAtHand(sql, part);
      return writeBooks(sql, books, rule(books, Date.now()));
    });
    return saved.ok ? () => save((sql) => undoReceipt(sql, saved.value)) : null;
  };
}

/** Says what a change did and offers its Undo. Resolves to whether it was made. */
export async function announced(message: string, change: Promise<Undo | null>): Promise<boolean> {
  const undo = await change;
  if (undo) announceWithUndo(message, undo);
  return undo !== null;
}
