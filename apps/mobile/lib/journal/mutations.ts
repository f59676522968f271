// No component owns these writes: the follower makes them too, and an Undo outlives its screen.
import {
  isQuestion,
  wordingOf,
  type Change,
  type KeptEvent,
  type Situation,
  type Suggestion,
} from '@companion/rules/follow';
import { saveRecords, type Resource } from '@/lib/db/records';
import { ask } from '@/lib/feedback/question';
import { CONTRACT_TABLES } from '@/lib/hauling/contracts';
import { LEDGER_TABLES } from '@/lib/ledger/write';
import { makeChange, unrecordTrade } from './changes';
import { addOutcome, dropOutcomeOf, useOutcomes, type Outcome } from './outcomes';
import { claim, nameGoods, settle, settleAllTrades } from './store';
import { LOGGED } from './waiting';

const WITH_BOOKS = { tables: [...LOGGED.tables, ...LEDGER_TABLES] };

/** What each kind of change can write, so that an arrival has no books read again. */
const WRITTEN: Record<Change['kind'], Resource> = {
  start: LOGGED,
  ship: LOGGED,
  trade: WITH_BOOKS,
  withdrawal: WITH_BOOKS,
  contract: { tables: [...LOGGED.tables, ...CONTRACT_TABLES] },
};

/** The change and the mark that its events are answered are one transaction: both, or neither. */
export async function accept(change: Change, events: readonly KeptEvent[], situation: Situation) {
  const saved = await saveRecords(
    WRITTEN[change.kind],
    async (sql) => (await claim(sql, events)) && makeChange(sql, change, situation),
  );
  if (!saved.ok || !saved.value) return;
  const { undo, placements = [] } = saved.value;
  const sold = change.kind === 'trade' && change.trades[0]!.side === 'sell' && placements[0]?.leg;
  const outcome = {
    kind: change.kind,
    eventIds: events.map(({ id }) => id),
    text: wordingOf({ change, events }, placements, situation.ships).done,
    madeAt: Date.now(),
    chain: sold ? { runId: sold.runId, legId: sold.id } : undefined,
    undo,
  };
  if (change.kind === 'withdrawal') dropOutcomeOf(change.tradeId);
  addOutcome(outcome, events[0]!.at);
}

/** Makes the change, or opens the sheet that asks what the log left open. */
export const takeUp = (suggestion: Suggestion, situation: Situation) =>
  isQuestion(suggestion.change)
    ? useOutcomes.setState({ asked: suggestion })
    : accept(suggestion.change, suggestion.events, situation);

export const dismiss = (events: readonly KeptEvent[]) =>
  saveRecords(LOGGED, (sql) => settle(sql, events));

export async function dismissAllTrades() {
  const title = 'Dismiss every waiting trade?';
  const message = 'They stay in this list, and each can still be recorded.';
  if (await ask({ title, message, yes: 'Dismiss them' }))
    await saveRecords(LOGGED, settleAllTrades);
}

export const answerGoods = (trade: KeptEvent, name: string) =>
  saveRecords(LOGGED, (sql) => nameGoods(sql, trade, name));

const undoing = new WeakSet<Outcome>();

/** The events stay answered, or they would be applied again at once. */
export async function undoOutcome(outcome: Outcome) {
  // The bar and the journal's row both offer it.
  if (undoing.has(outcome) || !useOutcomes.getState().all.includes(outcome)) return;
  undoing.add(outcome);
  const { ok } = await saveRecords(WRITTEN[outcome.kind], outcome.undo);
  if (ok) dropOutcomeOf(outcome.eventIds[0]!);
  undoing.delete(outcome);
}

export async function unrecord({ id }: KeptEvent) {
  if ((await saveRecords(WITH_BOOKS, (sql) => unrecordTrade(sql, id))).ok) dropOutcomeOf(id);
}
