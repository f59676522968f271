import { wordingOf, type Change, type KeptEvent, type Situation } from '@companion/rules/follow';
import { useRecordsMutation } from '@/lib/db/records';
import { ask } from '@/lib/feedback/question';
import { makeChange, unrecordTrade } from './changes';
import { addOutcome, dropOutcomeOf, useOutcomes, type Outcome } from './outcomes';
import { FOLLOWED } from './queries';
import { claim, nameGoods, settle, settleAllTrades } from './store';
import { LOGGED } from './waiting';

/** The change and the mark that its events are answered are one transaction: both, or neither. */
export function useAccept() {
  const save = useRecordsMutation(FOLLOWED);
  return async (change: Change, events: readonly KeptEvent[], situation: Situation) => {
    const saved = await save(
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
  };
}

export function useDismiss() {
  const save = useRecordsMutation(LOGGED);
  return (events: readonly KeptEvent[]) => save((sql) => settle(sql, events));
}

export function useDismissAllTrades() {
  const save = useRecordsMutation(LOGGED);
  return async () => {
    const title = 'Dismiss every waiting trade?';
    const message = 'They stay in this list, and each can still be recorded.';
    if (await ask({ title, message, yes: 'Dismiss them' })) await save(settleAllTrades);
  };
}

export function useNameGoods() {
  const save = useRecordsMutation(LOGGED);
  return (trade: KeptEvent, name: string) => save((sql) => nameGoods(sql, trade, name));
}

const undoing = new WeakSet<Outcome>();

/** The events stay answered, or they would be applied again at once. */
export function useUndoOutcome() {
  const save = useRecordsMutation(FOLLOWED);
  return async (outcome: Outcome) => {
    // The bar and the journal's row both offer it.
    if (undoing.has(outcome) || !useOutcomes.getState().all.includes(outcome)) return;
    undoing.add(outcome);
    if ((await save(outcome.undo)).ok) dropOutcomeOf(outcome.eventIds[0]!);
    undoing.delete(outcome);
  };
}

export function useUnrecordTrade() {
  const save = useRecordsMutation(FOLLOWED);
  return async ({ id }: KeptEvent) => {
    if ((await save((sql) => unrecordTrade(sql, id))).ok) dropOutcomeOf(id);
  };
}
