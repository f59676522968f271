import type { Change, ContractEdit, Situation } from '@companion/rules/follow';
import { withoutDeals, type LoggedDeal, type Placement } from '@companion/rules/ledger';
import { eq } from 'drizzle-orm';
import { writePreference, type Preference } from '@/lib/db/preferences';
import type { Sql, Work } from '@/lib/db/sql';
import { contracts } from '@/lib/db/tables/contracts';
import { loggedEvents } from '@/lib/db/tables/journal';
import { deals } from '@/lib/db/tables/runs';
import { activeShipPreference } from '@/lib/fleet/store';
import { setContractStatus, setPayout, tickStops } from '@/lib/hauling/contracts';
import { lotsWhere, readBooks } from '@/lib/ledger/read';
import { undoReceipt, writeBooks, type Receipt } from '@/lib/ledger/write';
import { recordTrade, type Context } from '@/lib/runs/logged';
import { tradeStartPreference } from '@/lib/trade/preferences';
import { setState } from './store';

export type Undo = Work<unknown>;

interface Made {
  undo: Undo;
  placements?: (Placement | null)[];
}

const keepReceipt = (sql: Sql, tradeId: string, receipt: Receipt | null) =>
  sql.update(loggedEvents).set({ receipt }).where(eq(loggedEvents.id, tradeId));

/** Takes a logged trade out of the books, and puts back whatever it had replaced. */
export async function unrecordTrade(sql: Sql, tradeId: string): Promise<void> {
  const [row] = await sql.select().from(loggedEvents).where(eq(loggedEvents.id, tradeId));
  if (row?.receipt) await undoReceipt(sql, row.receipt as Receipt);
  await keepReceipt(sql, tradeId, null);
  // A deal that has been split since, or that came from a backup, is on no receipt.
  const books = await readBooks(sql, { lotIds: await lotsWhere(sql, eq(deals.eventId, tradeId)) });
  const rest = withoutDeals(books, ({ eventId }) => eventId === tradeId);
  await writeBooks(sql, books, rest);
}

const lastFirst =
  (undos: readonly Undo[]): Undo =>
  async (sql) => {
    for (const undo of [...undos].reverse()) await undo(sql);
  };

/** One at a time, so that each has a receipt of its own. */
async function record(sql: Sql, trades: readonly LoggedDeal[], pilot: Context): Promise<Made> {
  const placements: (Placement | null)[] = [];
  const undos: Undo[] = [];
  for (const trade of trades) {
    const { placement, receipt } = await recordTrade(sql, trade, pilot);
    placements.push(placement);
    if (!placement) continue;
    await keepReceipt(sql, trade.eventId, receipt);
    undos.push((later) => unrecordTrade(later, trade.eventId));
  }
  return { placements, undo: lastFirst(undos) };
}

async function editContract(sql: Sql, edit: ContractEdit): Promise<Undo[]> {
  const { id, mission } = edit.contract;
  const tieTo = (on: Sql, key: string | null) =>
    on.update(contracts).set({ mission: key }).where(eq(contracts.id, id));
  await tieTo(sql, mission ?? edit.key);
  const undo = await ('status' in edit
    ? setContractStatus(sql, id, edit.status)
    : 'payout' in edit
      ? setPayout(sql, id, edit.payout)
      : tickStops(sql, edit.stops, true));
  return [(later) => tieTo(later, mission), undo];
}

async function choose(
  sql: Sql,
  preference: Preference<string | null>,
  id: string,
  before: string | null,
): Promise<Made> {
  await writePreference(sql, preference, id);
  return { undo: (later) => writePreference(later, preference, before) };
}

/** Makes the change, and gives the way back. */
export async function makeChange(sql: Sql, change: Change, situation: Situation): Promise<Made> {
  const { ships, activeShipId, tradeStartId } = situation;
  switch (change.kind) {
    case 'start':
      return choose(sql, tradeStartPreference, change.locationId, tradeStartId);
    case 'ship':
      return choose(sql, activeShipPreference, change.shipId, activeShipId);
    case 'trade':
      return record(sql, change.trades, { ships, activeShipId, separate: change.separate });
    case 'withdrawal':
      await unrecordTrade(sql, change.tradeId);
      return { undo: (later) => setState(later, [change.tradeId], 'waiting') };
    case 'contract': {
      const undos: Undo[] = [];
      for (const edit of change.edits) undos.push(...(await editContract(sql, edit)));
      return { undo: lastFirst(undos) };
    }
  }
}
