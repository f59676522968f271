import type { Deal, LegRecord, RunRecord } from '@companion/shared/ledger';

/**
 * Some of the player's records, with every run and lot whole. A rule takes books and returns new
 * ones, in which each row that it left alone is the same object.
 */
export interface Books {
  runs: readonly RunRecord[];
  legs: readonly LegRecord[];
  deals: readonly Deal[];
}

export const EMPTY_BOOKS: Books = { runs: [], legs: [], deals: [] };

export type NewId = () => string;

/** The rows that a rule touched. A new row has no `before`, and a removed one no `after`. */
export interface BooksChange {
  before: Books;
  after: Books;
}

function without(books: Books, other: Books): Books {
  const only = <Row>(rows: readonly Row[], others: readonly Row[]) => {
    const shared = new Set(others);
    return rows.filter((row) => !shared.has(row));
  };
  return {
    runs: only(books.runs, other.runs),
    legs: only(books.legs, other.legs),
    deals: only(books.deals, other.deals),
  };
}

export const changeBetween = (before: Books, after: Books): BooksChange => ({
  before: without(before, after),
  after: without(after, before),
});

/** Undo. It touches the same rows alone, so whatever else was recorded meanwhile stays. */
export const reversed = ({ before, after }: BooksChange): BooksChange => ({
  before: after,
  after: before,
});

type Rows<Row> = readonly (Row & { id: string })[];

export function rowChanges<Row>(before: Rows<Row>, after: Rows<Row>) {
  const idsOf = (rows: Rows<Row>) => new Set(rows.map(({ id }) => id));
  const [was, is] = [idsOf(before), idsOf(after)];
  return {
    added: after.filter(({ id }) => !was.has(id)),
    changed: after.filter(({ id }) => was.has(id)),
    removed: before.filter(({ id }) => !is.has(id)),
  };
}

function appliedTo<Row>(rows: Rows<Row>, before: Rows<Row>, after: Rows<Row>): Rows<Row> {
  const { added, changed, removed } = rowChanges(before, after);
  const find = (among: Rows<Row>, id: string) => among.find((row) => row.id === id);
  return [
    ...rows.filter(({ id }) => !find(removed, id)).map((row) => find(changed, row.id) ?? row),
    ...added.filter(({ id }) => !find(rows, id)),
  ];
}

/**
 * Makes a change to books that may have moved on since. A row that has been removed stays removed,
 * a logged trade that has been taken up again is not doubled, and a deal outlives its leg.
 */
export function applied(books: Books, { before, after }: BooksChange): Books {
  const touched = new Set(before.deals.map(({ id }) => id));
  const retaken = (deal: Deal) =>
    deal.eventId !== null &&
    !touched.has(deal.id) &&
    books.deals.some(
      ({ id, eventId, lotId }) =>
        !touched.has(id) && eventId === deal.eventId && lotId === deal.lotId,
    );
  const runs = appliedTo(books.runs, before.runs, after.runs);
  const runIds = new Set(runs.map(({ id }) => id));
  const legs = appliedTo(books.legs, before.legs, after.legs).filter(({ runId }) =>
    runIds.has(runId),
  );
  const legIds = new Set(legs.map(({ id }) => id));
  const wanted = after.deals.filter((deal) => !retaken(deal));
  const deals = appliedTo(books.deals, before.deals, wanted).map((deal) =>
    deal.legId === null || legIds.has(deal.legId) ? deal : { ...deal, legId: null },
  );
  return { runs, legs, deals };
}

export const withoutDeals = (books: Books, drop: (deal: Deal) => boolean): Books => ({
  ...books,
  deals: books.deals.filter((deal) => !drop(deal)),
});

/** Changes a deal's amount at the same price. */
export function withAmount(books: Books, deal: Deal, scu: number): Books {
  const total = deal.total === null ? null : (deal.total * scu) / deal.scu;
  return {
    ...books,
    deals: books.deals.map((each) => (each === deal ? { ...deal, scu, total } : each)),
  };
}

export const withLeg = (books: Books, legId: string, change: Partial<LegRecord>): Books => ({
  ...books,
  legs: books.legs.map((leg) => (leg.id === legId ? { ...leg, ...change } : leg)),
});

/** Trading on a deferred leg takes it up again, or its profit would go uncounted. */
export function withDeals(books: Books, added: readonly Deal[]): Books {
  const resumes = (leg: LegRecord) =>
    leg.deferred && added.some(({ legId, kind }) => legId === leg.id && kind !== 'unload');
  return {
    runs: books.runs,
    legs: books.legs.map((leg) => (resumes(leg) ? { ...leg, deferred: false } : leg)),
    deals: [...books.deals, ...added],
  };
}
