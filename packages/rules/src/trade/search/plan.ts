import type { Hop, Position } from './hop-finder';
import type { SearchSpace, Start } from './search-space';

/** A route as far as it has got. */
export interface Plan {
  start: Start;
  /** Equal for plans with the same first leg. */
  firstLeg: number;
  /** Both are null before the first leg. */
  before: Plan | null;
  hop: Hop | null;
  terminal: number;
  legsLeft: number;
  cash: number;
  value: number;
  /** Complete only in a search that time plays a part in. */
  minutes: number;
}

const NO_FIRST_LEG = -1;

export const planAt = ({ maxLegs, budget }: SearchSpace, start: Start): Plan => ({
  start,
  firstLeg: NO_FIRST_LEG,
  before: null,
  hop: null,
  terminal: start.terminal,
  legsLeft: maxLegs,
  cash: budget,
  value: 0,
  minutes: start.emptyHopMinutes ?? 0,
});

export function planAfter({ options, index }: SearchSpace, plan: Plan, hop: Hop): Plan {
  // With mixed cargoes a leg is a pair of terminals, whichever goods it carries.
  const source = options.fill ? plan.terminal : hop.loads[0]!.offer.at;
  return {
    start: plan.start,
    firstLeg: plan.hop ? plan.firstLeg : source * index.terminals.length + hop.to,
    before: plan,
    hop,
    terminal: hop.to,
    legsLeft: plan.legsLeft - 1,
    cash: plan.cash + hop.profit,
    value: plan.value + hop.value,
    minutes: plan.minutes + hop.minutes,
  };
}

export const positionOf = ({ maxMinutes }: SearchSpace, plan: Plan): Position => ({
  terminal: plan.terminal,
  cash: plan.cash,
  minutesLeft: maxMinutes - plan.minutes,
});

export const hopsOf = ({ before, hop }: Plan): Hop[] =>
  before && hop ? [...hopsOf(before), hop] : [];
