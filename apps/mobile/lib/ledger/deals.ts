import {
  corrected,
  entered,
  legsOf,
  loggedTwin,
  overloadOf,
  typedIn,
  withoutDeal,
  type Books,
  type Correction,
  type Entry,
} from '@companion/rules/ledger';
import { scu } from '@companion/shared/format';
import type { Deal } from '@companion/shared/ledger';
import { desc, eq, sql as raw } from 'drizzle-orm';
import { databaseOf } from '@/lib/db/databases';
import { newId, useRecordsQuery } from '@/lib/db/records';
import { deals, legs, runs } from '@/lib/db/tables/runs';
import { ask } from '@/lib/feedback/question';
import { removeWithUndo } from '@/lib/feedback/removal';
import { useFleet } from '@/lib/fleet/hooks';
import { BOOKS, idsOf, readBooks, type Part } from './read';
import { booksAtHand, useLedger, type Rule } from './useLedger';
import { shipLabel } from './wording';

export const PAGE = 20;
const LEGS_OFFERED = 50;

/** The deal at one position of the list of all deals, newest first. */
export function useDealAt(index: number): Deal | undefined {
  const offset = index - (index % PAGE);
  return useRecordsQuery({
    ...BOOKS,
    key: ['deals', offset],
    read: (sql) =>
      sql
        .select()
        .from(deals)
        .orderBy(desc(deals.at), desc(raw`rowid`))
        .limit(PAGE)
        .offset(offset),
  }).data?.[index % PAGE];
}

/** The legs that a deal could move to: its own, and those with its goods from around its time. */
export const useLegsFor = ({ commodityId, legId, at }: Entry) =>
  useRecordsQuery({
    ...BOOKS,
    key: ['legsFor', commodityId, legId, at],
    async read(sql) {
      const near = await sql
        .select({ id: legs.id })
        .from(legs)
        .innerJoin(runs, eq(runs.id, legs.runId))
        .where(eq(legs.commodityId, commodityId))
        .orderBy(raw`${legs.id} is not ${legId}`, raw`abs(${runs.createdAt} - ${at})`)
        .limit(LEGS_OFFERED);
      const books = await readBooks(sql, { lotIds: idsOf(near) });
      return legsOf(books).filter(({ leg }) => leg.commodityId === commodityId);
    },
  }).data;

/** Reads the books once, for every question that has to be asked before they are changed. */
const booksNow = (part: Part) => databaseOf().read((sql) => booksAtHand(sql, part));

/** Like `useLedger`, but it asks first if the change would overfill a hold. */
export function useCheckedChange() {
  const change = useLedger();
  const { ships } = useFleet();
  return async (part: Part, rule: Rule, books?: Books) => {
    const before = books ?? (await booksNow(part));
    const overload = overloadOf(before, rule(before, Date.now()), ships);
    const meant =
      !overload ||
      (await ask({
        title: 'More than the hold takes',
        message: `That makes ${scu(overload.aboardScu)} aboard ${shipLabel(ships, overload.shipId)}, which holds ${scu(overload.cargoScu)}.`,
        yes: 'Record it anyway',
        no: 'Go back',
      }));
    return meant ? change(part, rule) : null;
  };
}

/** `enter` and `correct` ask about anything doubtful first, and resolve to their undo. */
export function useDealChanges() {
  const [change, checkedChange] = [useLedger(), useCheckedChange()];
  return {
    async enter(draft: Entry) {
      const entry = { ...draft, at: Date.now() };
      const part = { lotIds: entry.legId ? [entry.legId] : [] };
      const before = await booksNow(part);
      const another =
        loggedTwin(before, entry).length > 0 &&
        (await ask({
          title: 'The game has logged this already',
          message: `The journal has just recorded ${scu(entry.scu)} ${entry.commodityName} here.`,
          yes: 'Add another',
          no: 'It is the same deal',
        }));
      const record = another ? entered : typedIn;
      return checkedChange(part, (books) => record(books, entry, newId), before);
    },
    correct: ({ id, lotId }: Deal, correction: Correction) =>
      checkedChange({ lotIds: [lotId, correction.legId ?? lotId] }, (books) =>
        corrected(books, id, correction, newId),
      ),
    remove: ({ id, lotId }: Deal) =>
      removeWithUndo('Deal removed', () =>
        change({ lotIds: [lotId] }, (books) => withoutDeal(books, id)),
      ),
  };
}
