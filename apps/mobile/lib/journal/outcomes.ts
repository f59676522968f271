import type { Change, Suggestion } from '@companion/rules/follow';
import { create } from 'zustand';
import type { Work } from '@/lib/db/sql';

const OUTCOMES_KEPT = 50;

/** A change that has been made from the log, and can still be undone. */
export interface Outcome {
  kind: Change['kind'];
  eventIds: readonly string[];
  text: string;
  madeAt: number;
  /** Set after a sale, from which the run can be chained. */
  chain?: { runId: string; legId: string };
  undo: Work<unknown>;
}

interface Outcomes {
  /** Newest first. */
  all: readonly Outcome[];
  /** The one that the bar shows for a while. */
  fresh: Outcome | null;
  /** The suggestion whose question is open in a sheet. */
  asked: Suggestion | null;
}

const NO_OUTCOMES: Outcomes = { all: [], fresh: null, asked: null };

/** These outlive the screen that they were made on, and end with the app. */
export const useOutcomes = create<Outcomes>(() => NO_OUTCOMES);

export const clearOutcomes = (): void => useOutcomes.setState(NO_OUTCOMES);

/** A start or a ship from before an outcome does not push it, and its Chain, off the bar. */
export const givesWay = (kind: string, at: number, fresh: Outcome | null): boolean =>
  (kind === 'start' || kind === 'ship') && fresh !== null && at <= fresh.madeAt;

export const addOutcome = (outcome: Outcome, at: number): void =>
  useOutcomes.setState(({ all, fresh }) => ({
    all: [outcome, ...all].slice(0, OUTCOMES_KEPT),
    fresh: givesWay(outcome.kind, at, fresh) ? fresh : outcome,
  }));

/** Takes an outcome off the bar. The journal's row still offers its Undo. */
export const putAway = (outcome: Outcome): void =>
  useOutcomes.setState(({ fresh }) => ({ fresh: fresh === outcome ? null : fresh }));

export const dropOutcomeOf = (eventId: string): void =>
  useOutcomes.setState(({ all, fresh }) => ({
    all: all.filter(({ eventIds }) => !eventIds.includes(eventId)),
    fresh: fresh?.eventIds.includes(eventId) ? null : fresh,
  }));
