import {
  review,
  wordingOf,
  type Change,
  type Situation,
  type Suggestion,
} from '@companion/rules/follow';
import { eventId, type JournalEvent } from '@companion/shared/journal';
import { z } from 'zod';
import { create } from 'zustand';
import { definePreference } from '@/lib/db/preferences';
import { saveRecords } from '@/lib/db/records';
import {
  answersTo,
  FOLLOWED_TABLES,
  makeChange,
  markAnswered,
  readFollowed,
  type Undo,
} from './store';

const OUTCOMES_KEPT = 50;

export const autoApplyPreference = definePreference('journal.autoApply', z.boolean(), false);

/** A suggestion, with what it was worked out from. */
export interface Offer extends Suggestion {
  events: readonly JournalEvent[];
  situation: Situation;
}

/** A change that has been made, and can still be undone. */
export interface Outcome {
  eventIds: readonly string[];
  text: string;
  madeAt: number;
  /** Set after a sale, from which the run can be chained. */
  chain?: { runId: string; legId: string };
  undo: Undo;
}

interface Suggestions {
  offer: Offer | null;
  /** Newest first. */
  outcomes: readonly Outcome[];
  /** The outcome that the bar shows for a while. */
  fresh: Outcome | null;
}

export const NO_SUGGESTIONS: Suggestions = { offer: null, outcomes: [], fresh: null };

export const useSuggestions = create<Suggestions>(() => NO_SUGGESTIONS);

const narrowed = (change: Change, contractId?: string): Change | null => {
  if (change.kind !== 'contract') return change;
  const choices = change.choices.filter(({ id }) => id === (contractId ?? id));
  return choices.length === 1 ? { ...change, choices } : null;
};

/** The change and the mark that its events are answered are one transaction: both, or neither. */
export async function accept(offer: Offer, contractId?: string): Promise<void> {
  const saved = await saveRecords(
    { tables: FOLLOWED_TABLES },
    async (sql): Promise<Outcome | null> => {
      // The records may have moved on since the offer was shown, so it is worked out again.
      const situation = { ...offer.situation, ...(await readFollowed(sql)) };
      const events = offer.events.filter((event) => offer.eventIds.includes(eventId(event)));
      const { suggestion } = review(events, situation);
      const change = suggestion && narrowed(suggestion.change, contractId);
      if (change?.kind !== offer.change.kind || !suggestion) return null;
      const undo = await makeChange(sql, change, suggestion.at, situation);
      await markAnswered(sql, answersTo(suggestion));
      const sold = change.kind === 'leg' && change.side === 'sell' ? change.after : undefined;
      const chain = sold && { runId: sold.runId, legId: sold.id };
      const { eventIds } = suggestion;
      return { eventIds, text: wordingOf(change).done, madeAt: Date.now(), chain, undo };
    },
  );
  const outcome = saved.ok && saved.value;
  if (!outcome) return;
  useSuggestions.setState(({ outcomes, fresh }) => ({
    outcomes: [outcome, ...outcomes].slice(0, OUTCOMES_KEPT),
    fresh: fresh && canWait(offer, fresh) ? fresh : outcome,
  }));
}

export const dismiss = (offer: Offer) =>
  saveRecords({ tables: FOLLOWED_TABLES }, (sql) => markAnswered(sql, answersTo(offer)));

const undoing = new Set<Outcome>();

/** The events stay answered, or they would be applied again at once. */
export async function undo(outcome: Outcome): Promise<void> {
  // The bar and the journal's row both offer it.
  if (undoing.has(outcome) || !useSuggestions.getState().outcomes.includes(outcome)) return;
  undoing.add(outcome);
  const { ok } = await saveRecords({ tables: FOLLOWED_TABLES }, outcome.undo);
  undoing.delete(outcome);
  if (!ok) return;
  useSuggestions.setState(({ outcomes }) => ({
    outcomes: outcomes.filter((other) => other !== outcome),
  }));
  putAway(outcome);
}

/** Takes an outcome off the bar. The journal's row still offers its Undo. */
export const putAway = (outcome: Outcome): void =>
  useSuggestions.setState(({ fresh }) => ({ fresh: fresh === outcome ? null : fresh }));

/** A start or a ship from before an outcome does not push it, and its Chain, off the bar. */
const canWait = ({ change, at }: Offer, fresh: Outcome) =>
  (change.kind === 'start' || change.kind === 'ship') && at <= fresh.madeAt;

export const inFront = ({ offer, fresh }: Suggestions): Offer | Outcome | null =>
  offer && !(fresh && canWait(offer, fresh)) ? offer : fresh;
