import type { ContractStop } from '@companion/shared/contracts';
import { cargoMinutes } from '../travel';
import { totalScu } from './boxes';
import type { Entry } from './entries';
import type { HaulMap } from './haul-map';
import { haulOf, restOf, type Haul, type HaulRequest, type ShortestHaul } from './haul-order';
import { loadingPlan, type PlannedStop, type PlannedVisit } from './loading-plan';
import { withMarksFor, type Marks } from './marks';
import { orderStops } from './order-stops';
import { orderDespiteShortfall, shortfallOf, type Shortfall } from './shortfall';
import { hullsTaking } from './stowage';

export interface HaulPlan {
  /** The visits ticked on this haul, then those to come. Loads that do not fit come last. */
  visits: PlannedVisit[];
  /** The index of the first visit with a stop left, or the count of visits. */
  next: number;
  /** It follows the shortest order that it was given, and not the greedy one. */
  isShortest: boolean;
  shortfall: Shortfall | null;
  /** Infinite with no ship. */
  holdScu: number;
  /** The size of a box that no hull takes. */
  oversizeBoxScu: number | null;
  marks: Marks;
  /** Cargo of stops that are done but no longer listed. */
  aboardAtStartScu: number;
  peakScu: number;
  stopsLeft: number;
  /** What is left to fly and to handle, without the `unmeasured` legs. */
  gm: number;
  minutes: number;
  unmeasured: number;
  payout: number;
  /** Over all the listed visits. Null if the length of a leg is not known. */
  payoutPerHour: number | null;
  /** Room is reserved for loads whose split between pickups is not known. */
  reserves: boolean;
}

/** What earlier plans of this haul settled. */
export interface HaulMemory {
  shortest?: ShortestHaul | null;
  marks?: Marks;
}

function greedy({ entries, setting }: Haul): { ahead: Entry[]; shortfall: Shortfall | null } {
  const order = orderStops(entries, setting);
  if (order.fits) return { ahead: order.steps.map(({ stop }) => stop), shortfall: null };
  return {
    ahead: orderDespiteShortfall(entries, setting),
    shortfall: shortfallOf(entries, setting.holdScu),
  };
}

const isUndone = ({ stop }: PlannedStop) => !stop.done;

/** `cargoMinutes` is for both ends of a cargo's way, and a visit is one. */
const minutesOf = (visits: readonly PlannedVisit[]) =>
  visits.reduce((sum, { trip, refuelling, stops }) => {
    const handling = cargoMinutes(totalScu(stops.map(({ stop }) => stop))) / 2;
    return sum + (trip?.minutes ?? 0) + (refuelling?.minutes ?? 0) + handling;
  }, 0);

function progressOf(visits: PlannedVisit[]) {
  const left = visits.filter(({ stops }) => stops.some(isUndone));
  const toReach = left.filter(({ stops }) => stops.every(isUndone));
  return {
    visits,
    next: visits.length - left.length,
    stopsLeft: left.reduce((count, { stops }) => count + stops.filter(isUndone).length, 0),
    gm: toReach.reduce((sum, { trip }) => sum + (trip?.gm ?? 0), 0),
    minutes: minutesOf(toReach),
    unmeasured: toReach.filter(({ unmeasured }) => unmeasured).length,
  };
}

/**
 * The plan as it will be once these stops of its next visit are ticked, without planning again. A
 * tick anywhere else may change the order, and is not foreseen.
 */
export function withTicksForeseen(plan: HaulPlan, ticked: readonly ContractStop[]): HaulPlan {
  const tick = (row: PlannedStop) =>
    ticked.some(({ id }) => id === row.stop.id)
      ? { ...row, stop: { ...row.stop, done: true } }
      : row;
  const visits = plan.visits.map((visit, index) =>
    index === plan.next ? { ...visit, stops: visit.stops.map(tick) } : visit,
  );
  return { ...plan, ...progressOf(visits) };
}

/**
 * The visits that finish the given contracts, going on from the last ticked stop. Ticking them in
 * order leaves the plan as it was, so nothing moves on screen.
 */
export function planHaul(request: HaulRequest, map: HaulMap, memory: HaulMemory = {}): HaulPlan {
  const { hulls, planFuel } = request;
  const haul = haulOf(request, map);
  const shortest = memory.shortest ? restOf(memory.shortest, haul) : null;
  const { ahead, shortfall } = shortest ? { ahead: shortest, shortfall: null } : greedy(haul);
  const order = [...haul.past, ...ahead];

  const resting = (request.leftOut ?? []).filter(({ status }) => status === 'inProgress');
  const stops = [...order.map(({ record }) => record), ...resting.flatMap((each) => each.stops)];
  const drops = stops.filter(({ kind }) => kind === 'drop');
  const marks = withMarksFor(memory.marks ?? [], drops, map);
  const marked = marks.map(map.placeOf);
  const markOf = (drop: ContractStop) => marked.indexOf(map.placeOf(drop));

  const { visits, aboardAtStartScu } = loadingPlan({ haul, order, hulls, planFuel, markOf });
  const payout = haul.hauled.reduce((sum, contract) => sum + contract.payout, 0);
  const isTimed = visits.length > 0 && !visits.some(({ unmeasured }) => unmeasured);
  const takesBoxes = hulls.length === 0 || hullsTaking(hulls, haul.largestBoxScu).length > 0;
  return {
    ...progressOf(visits),
    isShortest: shortest !== null,
    shortfall,
    holdScu: haul.setting.holdScu,
    oversizeBoxScu: takesBoxes ? null : haul.largestBoxScu,
    marks,
    aboardAtStartScu,
    peakScu: visits
      .flatMap((visit) => visit.stops)
      .reduce((peak, { aboardScu }) => Math.max(peak, aboardScu), aboardAtStartScu),
    payout,
    payoutPerHour: isTimed ? (60 * payout) / minutesOf(visits) : null,
    reserves: order.some(({ estimated }) => estimated),
  };
}
